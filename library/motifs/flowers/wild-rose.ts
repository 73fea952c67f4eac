import {
  circle,
  defineMotif,
  ellipse,
  grow,
  mirror,
  move,
  place,
  polar,
  range,
  rectangle,
  rim,
  spline,
  stroke,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Wild Rose',
  tags: ['pink', 'prairie rose', 'dog rose', 'briar', 'rose hip', 'wildflower', 'summer', 'alberta', 'hedgerow'],
  sizeIn: 12,
  draw(piece) {
    piece(
      'briar',
      'bark',
      weld(
        unite(
          stroke('44,44,2.4 40,72,2.4 26,98,3'),
          stroke('37,79,1.8 56,78,1.6 74,80,1.4'),
          stroke('56,44,2 78,38,1.8 87,26,1.6'),
          spline('33,85! 27,83! 31,90!'),
          spline('30,93! 36,94! 32,88!'),
        ),
        0.5,
      ),
    );
    const leaflet = mirror(spline('-.1,0! 4,-2 6,-7! 5,-7.4! 5.6,-11.4! 4.4,-11.4! 3.6,-15.4! 2.6,-15! -.1,-19!'));
    for (const pose of [
      { x: 72, y: 79.6, turn: 98 },
      { x: 64, y: 79, turn: 48, scale: 0.95 },
      { x: 58, y: 78, turn: 156 },
      { x: 24, y: 56, turn: -134, scale: 1.15 },
      { x: 25, y: 22, turn: -48, scale: 1.1 },
    ]) {
      const shape = piece('leaf', 'forest', place(leaflet, pose));
      piece('leaf light', 'moss', place(rectangle(-8, -20, 8, 21), pose), shape);
    }
    piece('hip sepals', 'moss', unite(circle(89, 18, 2), tufts('88,18 90,18', 3, -130, -20, 9, 2.8, 1)));
    const hip = piece('rose hip', 'scarlet', ellipse(87.4, 24, 4.8, 6.6, 18));
    piece('rose hip shadow', 'wine', rim(hip, -2.2, -1));

    const heart = spline('0,2! -10,-10 -15.6,-22 -13,-31 -6,-33.6 0,-30.6! 7,-34 14,-30 15.6,-21 10,-9');
    for (const [bearing, size] of [
      [8, 1],
      [150, 0.92],
      [-66, 1.02],
      [78, 0.98],
      [222, 0.94],
    ] as const) {
      const pose = { x: 45, y: 39, turn: bearing, scale: size, flip: size < 1 };
      piece('petal edge', 'coral', place(heart, pose));
      piece('petal', 'pink', place(move(grow(heart, -1.7), 0.7, 0.8), pose));
    }
    piece('pale eye', 'white', unite(circle(45, 39, 9), tufts('45,39 45.2,39', 12, 0, 330, 15, 7, 0.5, 2)));
    piece(
      'stamens',
      'gold',
      unite(
        circle(45, 39, 5.4),
        ...range(11).map(index => {
          const tip = polar(45, 39, index % 2 ? 8 : 9.6, index * 32.7);
          return unite(stroke(`45,39,1.2 ${tip}`), circle(...tip, 1.4));
        }),
      ),
    );
    piece('flower center', 'lime', circle(45, 38.6, 3.4));
  },
});
