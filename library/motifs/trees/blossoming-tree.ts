import { circle, defineMotif, petal, place, puff, radial, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Blossoming Tree',
  tags: ['cherry tree', 'sakura', 'blossom', 'flowering tree', 'crabapple', 'spring', 'orchard', 'pink'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far blossom',
      'coral',
      puff('9,42 18,24 38,12 62,11 83,22 94,42 80,46 66,38 50,36 36,40 22,48', 26, 4.4, 0.3, 3),
    );
    const limbs = [
      '43,82,9 44,78,8 49,68,7 47,58,6.4',
      '47,60,5 37,51,4 27,47,2.8 14,39,1',
      '48,62,5 59,52,4 72,48,2.8 87,38,1',
      '47,59,4.4 49,45,3.4 44,33,2.4 46,18,1',
      '58,53,3 62,40,2.2 70,26,1',
      '37,51,2.6 33,38,2 27,27,1',
      '49,43,2.2 56,32,1.6 57,21,0.9',
      '29,48,2 23,51,1.4 16,51,0.9',
      '71,48,2 79,52,1.4 87,53,0.9',
    ];
    const trunk = piece(
      'trunk',
      'brown',
      weld(unite(...limbs.map(stroke), spline('30,85! 39,80 45,74 49,80 56,85! 43,84.6')), 0.9),
    );
    piece('bark highlight', 'bark', stroke('39,85,3 42.6,77,2.6 47,68,2.4 44,57,0'), trunk);
    for (const [x, y, size, tilt] of [
      [50, 13, 1.2, 0],
      [26, 22, 1.1, -26],
      [75, 21, 1.1, 22],
      [11, 40, 0.9, -30],
      [89, 36, 0.85, 34],
      [87, 54, 0.65, 10],
      [17, 52, 0.65, -10],
      [50, 33, 0.62, 0],
    ] as const) {
      const pose = { x, y, scale: size, turn: tilt };
      piece('blossom cloud', 'pink', place(puff('-11,2 -6,-4 3,-5 11,0 8,4 -2,4', 10, 3, 0.3, x), pose));
    }
    const blossom = unite(circle(0, 0, 1.4), radial(circle(0, -1.9, 1.25), 5));
    for (const [x, y] of [
      [42, 12],
      [55, 10],
      [21, 23],
      [31, 18],
      [71, 17],
      [81, 23],
      [10, 39],
      [90, 35],
      [49, 32],
      [16, 51],
      [86, 53],
    ] as const) {
      piece('blossom', 'white', place(blossom, { x, y, turn: x * 9 }));
    }
    piece(
      'falling petal',
      'pink',
      unite(petal(70, 60, 50, 4.4, 2.8), petal(80, 67, 110, 4.4, 2.8), petal(68, 74, 20, 4.4, 2.8)),
    );
  },
});
