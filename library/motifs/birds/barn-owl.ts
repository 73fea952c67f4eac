import {
  along,
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  leaf,
  limb,
  mirror,
  move,
  polygon,
  rectangle,
  spline,
  tufts,
  turn,
  unite,
} from '../../src/kit';

// Known by its white heart-shaped face, dark eyes and golden, gray-dusted wings.
export default defineMotif({
  title: 'Barn Owl',
  tags: ['owl', 'heart face', 'night', 'farm', 'raptor', 'bird of prey', 'fence post', 'halloween', 'gold'],
  sizeIn: 14,
  scenery: ['fence post', 'post grain', 'post top'],
  draw(piece) {
    const post = piece('fence post', 'bark', polygon('29,81 54,80 55,100 28,100'));
    piece(
      'post grain',
      'brown',
      unite(
        polygon('49,79 56,79 56,101 47,101'),
        leaf(35, 101, -90, 14, 2.6),
        leaf(42, 101, -88, 11, 2.4),
        rectangle(28, 98.6, 26, 2),
      ),
      post,
    );
    piece('post top', 'sand', ellipse(41.5, 80.6, 12.6, 3));
    piece('tail', 'tan', spline('52,62! 64,62! 69,84 68,89! 64.6,87! 63,90! 60,87! 58,88! 55,76'));
    const foot = unite(
      limb('1,-14,5 0,-6,2.8 0,0,2.6'),
      limb('-3.6,3.4,1.3 -2.6,1,1.8 0,0! 2.6,1 3.4,3.4,1.3'),
      limb('0,0,2 0,4.4,1.3'),
    );
    piece('leg', 'silver', unite(move(foot, 36.6, 78.6), move(foot, 46, 78.6)));
    piece('body', 'gold', spline('38,1 50,4 56,14 57,26 63,38 65,56 58,68 46,69 34,69 25,56 21,42 23,30 20,18 25,6'));
    piece('far wing', 'tan', spline('24,32! 19.6,42 21.6,56 32,71! 32,50'));
    const breast = piece(
      'breast',
      'cream',
      spline('25,33! 36,36 47,33! 52,50 56,70! 49,71! 47,74! 42,70! 37,74! 32,68 25.6,56 23.4,43'),
    );
    piece(
      'breast light',
      'white',
      unite(spline('25,35 36,37 44,35 42,48 26,48'), tufts('27,46 33,48 40,46', 4, 78, 84, 17, 5.6)),
      breast,
    );
    piece(
      'breast spot',
      'tan',
      unite(leaf(30, 43, 88, 4, 1.8), leaf(37, 46, 88, 4, 1.8), leaf(33, 53, 82, 4, 1.8), leaf(40, 56, 82, 4, 1.8)),
    );
    const wing = piece('wing', 'rust', spline('51,30 60,33 67,46 71,66 73,87! 62,77 50,62 44,47 45,36'));
    piece(
      'flight feathers',
      'tan',
      unite(
        leaf(49, 50, 56, 36, 4, 1.6),
        leaf(55, 47, 66, 41, 4.2),
        leaf(62, 44, 77, 34, 4, -1),
        ellipse(57, 52, 9, 7),
      ),
      wing,
    );
    piece(
      'wing coverts',
      'gold',
      unite(ellipse(55, 41, 15, 14), feathers('47,42 55,43 62,40', 4, 76, 72, 19, 6)),
      wing,
    );
    const spots = along('52,37 55,44 61,45 58,38', 4).map(({ x, y }) => circle(x, y, 0.95));
    piece('shoulder', 'grey', unite(ellipse(57, 35, 9, 6, 20), tufts('50,35 56,38 63,37', 4, 80, 68, 15, 5.6)), wing);
    piece('shoulder spot', 'white', unite(...spots));
    const face = turn(mirror(spline('37,10! 41,6.6 47,7 51,13 50.4,22 45,29.6 37,34!'), 37), -7, 37, 20);
    piece('face rim', 'rust', grow(face, 1.5));
    piece('face', 'white', face);
    piece(
      'eye shadow',
      'sand',
      turn(mirror(spline('38.4,24! 39.4,17 43,14 47,16.6 46,20.6 41.6,21.6'), 37), -7, 37, 20),
    );
    piece('eye', 'black', turn(mirror(ellipse(43.2, 17.8, 2.8, 2.5, -20), 37), -7, 37, 20));
    piece('eye glint', 'white', unite(circle(42.2, 16.2, 0.7), circle(29.9, 17.7, 0.7)));
    piece('beak', 'tan', leaf(37.2, 22, 83, 7.4, 2.8));
  },
});
