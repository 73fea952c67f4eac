import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  leaf,
  limb,
  mirror,
  place,
  polygon,
  ring,
  soften,
  spline,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A spectacled owl tips its head over an open book.
export default defineMotif({
  title: 'Owl with Book',
  tags: ['owl', 'reading', 'wise owl', 'library', 'teacher', 'school', 'glasses', 'bird'],
  sizeIn: 14,
  pack: '2027-09',
  draw(piece) {
    piece('tail', 'brown', unite(feathers('56,80 62,76', 3, 62, 34, 24, 8), circle(58, 78, 6)));
    for (const x of [39, 56])
      piece(
        'foot',
        'gold',
        unite(
          limb(`${x},86,4 ${x},93,3.6 ${x - 5},97,2.6`),
          limb(`${x},92,3.4 ${x},98.6,2.8`),
          limb(`${x},92,3.4 ${x + 5},97,2.6`),
        ),
      );
    const body = piece('body', 'bark', spline('28,36 48,30 70,38 76,58 70,80 58,91 38,91 25,78 21,56'));
    piece(
      'breast',
      'sand',
      unite(spline('32,42 62,42 67,66 62,82 48,85 33,81 28,64'), tufts('34,78 48,82 61,78', 5, 100, 80, 10, 6)),
      body,
    );
    const onHead = (shape: Region): Region => place(shape, { x: 47, y: 28, turn: -10 });
    const both = (half: Region): Region => onHead(mirror(half));
    piece('ruff', 'brown', unite(ellipse(49, 40, 22, 8, -8), tufts('30,44 49,47 67,39', 7, 112, 62, 10, 6)));
    piece(
      'head',
      'rust',
      both(spline('-.1,-19! 12,-18 19,-21 25,-27! 25,-20! 28,-21! 24.6,-11! 27,1 22,14 11,19 -.1,20!')),
    );
    piece('face', 'parch', both(spline('-.1,-4! 7,-11 16,-12 23,-4 22,8 13,15.6 -.1,15!')));
    piece('brow', 'brown', both(unite(stroke('4,-12,0 9,-15.4,3 17,-15.6,3.2 23,-21,0'), leaf(0, -19, 90, 11, 3.6))));
    piece('eye', 'gold', both(circle(11, 1, 7.6)));
    piece('pupil', 'black', both(circle(10.2, 2.2, 4.4)));
    piece('glint', 'parch', onHead(unite(circle(8.8, 0.4, 1.3), circle(-11.6, 0.4, 1.3))));
    piece('beak', 'gold', both(spline('-.1,4! 3.4,8 2.4,13 -.1,17.6!')));
    piece(
      'spectacles',
      'black',
      both(unite(ring(11.4, 1, 8.4, 1.6), stroke('-.2,-1,1.6 4,0'), stroke('19,-1,1.6 26,-4'))),
    );
    piece('pages', 'parch', spline('21,57! 24,51! 37,52 48,59! 59,51 72,49! 76,55! 48,76!'));
    const cover = piece(
      'book cover',
      'sea',
      soften(spline('18,55! 34,57 48,63! 62,56 78,53! 76,77! 62,80 49,86! 36,81 22,79!'), 0.8),
    );
    piece('back cover', 'deep', polygon('48,50 90,50 90,90 49,90'), cover);
    piece('title plate', 'gold', soften(polygon('29,63 43,67.6 43.4,73.6 29.6,69'), 0.8));
    for (const wing of [
      unite(spline('27,44! 16,51 12,64 17,74 21,68 23,56'), feathers('15,62 15,70', 3, -8, 22, 13, 5)),
      unite(spline('68,39! 79,45 85,60 80,72 76,66 74,52'), feathers('82,60 82,68', 3, 188, 158, 14, 5)),
    ])
      piece('wing', 'rust', weld(wing, 0.4));
  },
});
