import { defineMotif, ellipse, leaf, mirror, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Bleeding Heart',
  tags: ['dicentra', 'pink', 'hearts', 'valentine', 'spring', 'shade', 'cottage', 'garden'],
  sizeIn: 16,
  draw(piece) {
    const hearts = [
      [26, 15, 24, 1.1],
      [51, 8, 19, 1.04],
      [74, 12, 23, 0.88],
      [92, 21.8, 32, 0.66],
    ] as const;
    piece(
      'stem',
      'olive',
      weld(
        unite(
          stroke('12,94,2.6 5,52,2.3 16,22,2 48,8,1.8 78,13.6,1.5 102,32,1.1'),
          stroke('9,82,1.8 26,76,1.6'),
          ...hearts.map(([x, from, y]) => stroke(`${x - 1},${from},1.1 ${x},${y + 3}`)),
        ),
        0.6,
      ),
    );
    piece('bud', 'coral', leaf(101.4, 31, 76, 10, 5));
    const lobe = unite(leaf(0, 0, 0, 27, 5.6), leaf(4, 0, -42, 17, 5, 1), leaf(4, 0, 42, 17, 5, -1));
    for (const [fabric, pose] of [
      ['forest', { x: 24, y: 77, turn: -16, scale: 1.6 }],
      ['green', { x: 10, y: 87, turn: 24, scale: 1 }],
      ['forest', { x: 7.4, y: 76, turn: -136, scale: 0.76 }],
    ] as const) {
      piece('leaf', fabric, place(lobe, pose));
      piece('leaf vein', 'lime', place(stroke('0,0,1.2 10,0,1.2 22,0,0'), pose));
    }
    const heart = mirror(
      spline('-.1,2! 4,-.8 9,1.4 10,7.6 6.6,13.6 3.4,17.6 6,19.4 10,16.6! 8.6,21.4 3.6,22 -.1,16.6!'),
    );
    for (const [x, , y, size] of hearts) {
      const pose = { x, y, turn: 8 - x / 6, scale: size };
      const drop = piece('drop', 'white', place(spline('0,12! 3,22 3.6,27 0,31 -3.6,27 -3,22'), pose));
      piece('drop shadow', 'lilac', place(ellipse(3.6, 26, 3, 8), pose), drop);
      piece('heart', 'coral', place(heart, pose));
      piece(
        'heart face',
        'pink',
        place(spline('0,2! 3.6,.4 7.4,2.4 7.6,8 0,16! -6.6,13.6 -11,7.6 -9,0 -4,-1.6'), pose),
        place(heart, pose),
      );
    }
  },
});
