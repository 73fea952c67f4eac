import { circle, defineMotif, leaf, limb, petal, place, star, turn, unite, weld } from '../../src/kit';

// Arching canes, known by the four-petaled yellow bells that open before the leaves.
export default defineMotif({
  title: 'Forsythia',
  tags: ['spring', 'yellow', 'branch', 'shrub', 'march', 'blossom', 'garden', 'golden bells'],
  sizeIn: 14,
  pack: '2027-03',
  draw(piece) {
    piece(
      'branch',
      'bark',
      weld(
        unite(
          limb('8,100,3.2 22,68,2.8 42,38,2.2 66,17,1.7 88,10,1.2'),
          limb('19,75,2.4 44,62,2 70,59,1.6 92,68,1.2'),
          limb('27,59,2 21,38,1.6 23,15,1.2'),
        ),
        0.8,
      ),
    );
    piece(
      'new leaves',
      'moss',
      unite(
        ...(
          [
            [87, 10, -8],
            [91, 67.6, 28],
            [23, 16, -84],
          ] as const
        ).map(([x, y, degrees]) =>
          unite(circle(x, y, 1.2), leaf(x, y, degrees - 24, 13, 5), leaf(x, y, degrees + 30, 10, 4.4)),
        ),
      ),
    );
    for (const [x, y, degrees] of [
      [13, 88, -150],
      [56, 24, 50],
      [62, 59, -70],
    ] as const) {
      piece('bud', 'gold', petal(x, y, degrees, 13, 5));
      piece('bud base', 'moss', petal(x, y, degrees, 5.4, 3.6));
    }
    const cross = unite(circle(0, 0, 2), ...[0, 82, 180, 265].map(degrees => petal(0, 0, degrees, 13.6, 6.4, 1.2)));
    for (const [x, y, degrees, size] of [
      [74, 14, 30, 0.82],
      [21, 28, 50, 0.9],
      [78, 62, 20, 0.88],
      [50, 26, 10, 1],
      [55, 66, 52, 1],
      [17, 51, 20, 0.96],
      [40, 46, 48, 1.06],
      [29, 74, 18, 1.08],
    ] as const) {
      const pose = { x, y, turn: degrees, scale: size };
      piece('blossom', degrees === 20 ? 'gold' : 'yellow', place(cross, pose));
      piece('throat', degrees === 20 ? 'rust' : 'orange', place(turn(star(0, 0, 4, 8.4, 1.7), 5), pose));
    }
  },
});
