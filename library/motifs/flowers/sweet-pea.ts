import { circle, defineMotif, leaf, place, spiral, spline, stroke, tufts, turn, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Sweet Pea',
  tags: ['lathyrus', 'vine', 'tendril', 'april', 'cottage garden', 'fragrant', 'pastel', 'flower'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'vine',
      'moss',
      weld(
        unite(
          stroke('40,108,2.6 46,86,2.4 44,60,2.2 47,28,1.8'),
          stroke('45,78,1.8 35,68 25,62'),
          stroke('45,76,1.8 56,66 67,59'),
          stroke('45,90,1.6 62,83,1.4 78,84,1.2'),
          spiral(78, 77, [7, 1.8], [90, -400], [1.2, 1]),
          stroke('45,48,1.4 30,33,1.2 16,25,1.2'),
          spiral(19, 19.8, [6, 1.6], [120, 590], [1.2, 1]),
          stroke('59,84,1.4 60,89'),
        ),
        0.5,
      ),
    );
    for (const [x, y, degrees] of [
      [45, 90, -152],
      [44, 92, 158],
    ] as const) {
      piece('leaf', 'forest', leaf(x, y, degrees, 27, 12, 1));
      piece('leaf vein', 'moss', leaf(x, y, degrees, 22, 1.6, 1));
    }
    piece('pod', 'lime', leaf(59.6, 87, 52, 27, 6.4, 2.4));
    piece('pod cap', 'forest', tufts('59.6,86.6 59.7,86.6', 3, 25, 105, 7, 2.8));
    // A blossom seen from the side, growing from its calyx at 0,0.
    const banner = spline(
      '0,1! -8,-3 -11,-8 -14,-13 -12,-18 -11,-24 -5,-26 0,-29 5,-26! 10,-28 14,-24 19,-22 19,-16 20,-11 12,-3',
    );
    const wing = spline('0,0! 5,-7 12,-9 17,-6 22,-4 21,1 18,6 12,6 6,5');
    for (const [light, deep, pale, pose] of [
      ['lilac', 'plum', 'silver', { x: 25, y: 62, turn: -12, scale: 0.95, flip: true }],
      ['coral', 'wine', 'pink', { x: 67, y: 59, turn: 16 }],
      ['pink', 'wine', 'lilac', { x: 47, y: 28, turn: -8 }],
    ] as const) {
      piece('banner petal', light, place(banner, pose));
      piece(
        'banner pleats',
        deep,
        place(unite(stroke('2,0,4 -4,-10,2.2 -7,-19,0'), stroke('2,0,4 2.6,-13,2.4 5,-24,0')), pose),
      );
      piece('far wing petal', deep, place(turn(wing, -27), pose));
      piece('wing petal', pale, place(turn(wing, 6), pose));
      piece('calyx', 'forest', place(unite(circle(-0.6, 1, 2.6), tufts('-1,1 -.9,1', 3, -105, 15, 8, 3.2)), pose));
    }
  },
});
