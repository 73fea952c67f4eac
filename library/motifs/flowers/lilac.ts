import {
  circle,
  defineMotif,
  feathers,
  mirror,
  place,
  puff,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Lilac',
  tags: ['syringa', 'purple', 'spring', 'fragrant', 'shrub', 'new hampshire', 'cottage', 'flower'],
  sizeIn: 16,
  draw(piece) {
    const lean = (shape: Region): Region => turn(shape, 16, 0, 80);
    piece('branch', 'bark', lean(stroke('0,60,2.6 0,84,2.8 4,106,3.2')));
    const half = spline('-.1,-7! 6,-5 12,-10 12,-20 5,-30 -.1,-38!');
    for (const pose of [
      { x: 0, y: 82, turn: -92 },
      { x: 0, y: 84, turn: 84, scale: 0.95 },
    ]) {
      piece('leaf', 'forest', lean(place(mirror(half), pose)));
      piece('leaf light', 'moss', lean(place(unite(half, stroke('0,0,1.6 0,-9')), pose)));
    }
    piece('buds', 'purple', lean(unite(feathers('-3,14 0,10 3,14', 5, -150, -30, 11, 4.2), circle(0, 13, 4))));
    piece(
      'cluster',
      'plum',
      lean(puff('0,11 10,19 17,34 24,50 23,64 10,70 -10,70 -23,63 -23,49 -17,34 -10,19', 21, 3.8)),
    );
    const floret = spline(
      '1.3,-1.3! 4,-2.3 6.4,0! 4,2.3 1.3,1.3! 2.3,4 0,6.4! -2.3,4 -1.3,1.3! -4,2.3 -6.4,0! -4,-2.3 -1.3,-1.3! -2.3,-4 0,-6.4! 2.3,-4',
    );
    // The eye of each floret is a hole that shows the cluster.
    const pierced = subtract(floret, circle(0, 0, 0.9));
    for (const [fabric, spots] of [
      [
        'lilac',
        [
          [2, 16],
          [-12, 27],
          [12, 29],
          [-19, 42],
          [17, 44],
          [-24, 54],
          [-3, 49],
          [21, 59],
          [-15, 66],
          [8, 67],
          [-7, 19],
        ],
      ],
      [
        'pink',
        [
          [-11, 37],
          [7, 55],
        ],
      ],
      [
        'silver',
        [
          [-1, 27],
          [2, 40],
          [-13, 52],
          [-4, 60],
        ],
      ],
    ] as const)
      for (const [x, y] of spots)
        piece('floret', fabric, lean(place(pierced, { x, y, turn: x * 13 + y * 7, scale: 0.86 + y / 220 })));
  },
});
