import {
  circle,
  defineMotif,
  petal,
  place,
  polygon,
  puff,
  radial,
  scallops,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Blossoming Tree',
  tags: ['cherry tree', 'sakura', 'blossom', 'flowering tree', 'crabapple', 'spring', 'orchard', 'pink'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far blossom',
      'magenta',
      unite(
        polygon('18,38 27,21 66,14 82,42 68,42 52,36 38,42'),
        scallops('22,38 38,41 54,36 68,42 80,42', 10, 3.9, 0.2, 3),
      ),
    );
    const limbs = [
      '40,83,10 42,77,8.4 48,68,7.4 46,58,6.6',
      '46,60,5.4 37,52,4.2 27,50,3 13,43,1.2',
      '47,64,5.4 58,55,4.4 71,53,3 87,45,1.2',
      '46,59,5 50,46,4 45,35,2.8 47,16,1.2',
      '58,55,3 63,44,2.4 74,30,1.2',
      '37,52,3 33,41,2.2 25,28,1.2',
      '50,46,2.6 57,34,2 62,18,1',
    ];
    const trunk = piece(
      'trunk',
      'brown',
      weld(unite(...limbs.map(stroke), spline('27,85! 36,80 43,74 47,80 55,85! 41,84.6')), 0.9),
    );
    piece('bark highlight', 'tan', stroke('35,85,0 40,77,2.4 45.6,68,2.2 43,59,1.6 36,52,0'), trunk);
    const drifts = ['-13,3 -8,-2 -1,-6 7,-4 13,2 7,5 0,3.6 -7,6', '-13,4 -7,-4 2,-5 7,-1 14,3 5,6 -4,4'] as const;
    for (const [x, y, size, tilt, outline] of [
      [66, 16, 1.05, 16, drifts[1]],
      [43, 12, 1.2, -6, drifts[0]],
      [22, 26, 1.1, -18, drifts[1]],
      [79, 30, 1.1, 16, drifts[0]],
      [50, 29, 0.66, 4, drifts[1]],
      [14, 44, 0.95, -16, drifts[0]],
      [85, 48, 0.9, 20, drifts[1]],
    ] as const) {
      const pose = { x, y, scale: size, turn: tilt };
      piece('blossom shadow', 'coral', place(scallops('-8,5.6 -1,6 8,5.6', 3, 4.6, 0.1, y), pose));
      piece('blossom cloud', 'pink', place(puff(outline, 11, 3, 0.2, x), pose));
    }
    const blossom = unite(circle(0, 0, 1.4), radial(circle(0, -1.9, 1.25), 5));
    for (const [x, y, size] of [
      [36, 10, 1.15],
      [64, 13, 1],
      [17, 24, 1.1],
      [79, 26, 1.1],
      [48, 27, 0.85],
      [9, 43, 1],
      [84, 46, 0.95],
    ] as const) {
      piece('blossom', 'white', place(blossom, { x, y, turn: x * 9, scale: size }));
    }
    piece(
      'falling petal',
      'pink',
      unite(petal(71, 61, 50, 4.4, 2.8), petal(81, 68, 110, 4.4, 2.8), petal(68, 75, 20, 4.4, 2.8)),
    );
  },
});
