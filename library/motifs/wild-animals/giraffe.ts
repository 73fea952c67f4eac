import {
  cells,
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  move,
  polygon,
  rectangle,
  spline,
  stroke,
  subtract,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Giraffe',
  tags: ['safari', 'africa', 'savanna', 'zoo', 'spots', 'long neck', 'tall', 'nursery', 'orange'],
  sizeIn: 20,
  draw(piece) {
    piece(
      'far leg',
      'bark',
      unite(
        stroke('42,62,7 46,73,4 49.4,82,2.7 50,84,3.1 50.4,87,2.1 52.6,97,1.9 53.2,99,2.6 54,102,2.4'),
        stroke('17,62,9 21,73,5 20,82,2.8 19.6,84.6,3.2 20.8,88,2.1 24,97,1.9 24.6,99,2.6 25.6,102,2.4'),
      ),
    );
    piece('tail', 'tan', stroke('10,55,2 6,63,1.3 4.6,73,1.1'));
    piece('tail tuft', 'brown', leaf(4.7, 71, 98, 12, 3.4, -0.6));
    piece(
      'mane',
      'brown',
      unite(stroke('50,9,2 44.6,19,3.6 40,32,4 34,44,3.4'), tufts('49,12 44.6,20 40,33 35,43', 11, -128, -122, 4.4, 3)),
    );
    const body = weld(
      unite(
        spline('50,9 45,20 41,32 35,43 26,48.6 15,51.6 9,57 10,66 20,68 30,69 40,68 46,62 47.6,52 49,38 52,25 57,15'),
        stroke('40,60,10 39,72,5 38.6,82,2.9 38.6,84.6,3.5 38.4,87.6,2.3 38,97,2.1 38,99.4,2.8 38.4,102,2.6'),
        stroke('15,59,12 14,70,8 10,80,3.4 8,84.6,3.5 7.8,88,2.3 7,97,2.1 7,99.4,2.8 7.4,102,2.6'),
      ),
      1,
    );
    const coat = intersect(grow(body, -0.25), rectangle(0, 13, 60, 65));
    const patches = cells(
      '51,16 47.6,21.6 49,26.6 43.6,31 48.6,34 41,38 47,41 37,45 44,46.6 30,50 38,52.6 45,54 22,53 13,55 30,57.6 38,60 44,62 21,60.6 12,62.6 26,66 33,65.6 39,68 15,68.6 12,75 39,75',
      coat,
      1.05,
      0.6,
    );
    // Reverse appliqué: the patches are windows cut in the coat, with darker cloth beneath.
    const beneath = piece('patches', 'rust', grow(coat, -0.1));
    piece('sunlit patches', 'orange', spline('54,10! 48,30 43,46 41,58 30,63 18,62 4,68! 4,82! 60,82!'), beneath);
    piece('coat', 'cream', subtract(body, ...patches));
    piece('lower leg', 'sand', polygon('0,84 9,82 12,78 14,84 36,84 38.6,79 44,86 44,104 0,104'), body);
    piece(
      'hoof',
      'brown',
      unite(...[7.3, 25.2, 38.3, 53.7].map(x => move(spline('-1.6,100.4! 1.4,100.2! 2.8,103.2! -1.6,103.2!'), x, 0))),
    );
    piece(
      'horns',
      'brown',
      unite(limb('52.6,8,2 51,2,1.4'), circle(50.8, 1.2, 1.3), limb('54,8,2.4 54.8,1.6,1.4'), circle(54.8, 0.9, 1.3)),
    );
    const head = piece(
      'head',
      'sand',
      unite(
        spline('49.6,9 52.6,5.8 57,6 60,8.6 66,12.6 67.6,15.4 65.4,17.4 60,16.4 54,16 50.6,13.4'),
        leaf(51.6, 9.6, -158, 9.6, 3.8),
      ),
    );
    piece('blaze', 'rust', spline('51,6! 55,7.6 59,10.6 62.6,13.6 63,19! 72,16 60,3'), head);
    piece('inner ear', 'bark', leaf(50.4, 9.1, -158, 6.4, 1.6));
    piece('eye', 'black', spline('53.6,9.8! 56,9.2 57.4,11.6! 55,11.6'));
    piece('eye glint', 'white', circle(55.7, 10.1, 0.4));
    piece('nostril', 'black', ellipse(65.4, 14.2, 1, 0.5, 40));
  },
});
