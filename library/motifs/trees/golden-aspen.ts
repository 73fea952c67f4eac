import { defineMotif, leaf, place, polygon, puff, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Golden Aspen',
  tags: ['quaking aspen', 'poplar', 'colorado', 'rockies', 'fall', 'autumn', 'yellow', 'gold'],
  sizeIn: 18,
  scenery: ['falling leaf', 'dry grass'],
  draw(piece) {
    piece('far foliage', 'orange', puff('50,6 62,17 69,38 70,58 58,62 48,56 33,63 30,44 37,20', 24, 3.6, 0.3, 5));
    const limbs = [
      '49,100,6.6 50,88,5 49,66,4.4 51,42,3.2 50,16,1.4',
      '49,72,2.4 41,63,1.9 35,52,1.1',
      '50,66,2.4 59,58,1.9 65,47,1.1',
      '50,50,2 43,42,1.5 40,32,1',
      '51,42,2 57,34,1.5 59,25,1',
    ];
    const trunk = piece('trunk', 'white', weld(unite(...limbs.map(stroke)), 0.6));
    piece('trunk shadow', 'grey', stroke('52,100,3 52.4,88,2.6 51.2,68,2.2 51.8,52,0'), trunk);
    for (const [x, y] of [
      [46, 93],
      [47, 84],
      [46.4, 76],
    ] as const) {
      piece('bark eye', 'black', leaf(x, y, -6, 5, 1.8), trunk);
    }
    for (const [x, y, size] of [
      [50, 10, 1.05],
      [61, 23, 0.95],
      [39, 26, 1.05],
      [67, 41, 1.05],
      [32, 45, 1.05],
      [70, 59, 0.8],
      [29, 62, 0.75],
    ] as const) {
      const pose = { x, y, scale: size };
      piece('foliage', 'gold', place(puff('-7,4 -5,-3 0,-8 5,-3 7,4 0,6', 9, 2.7, 0.3, x), pose));
      piece('sunlit leaves', 'yellow', place(puff('-6,0 -4,-4 0,-8 2,-4 -1,-1', 7, 2.2, 0.25, y), pose));
    }
    piece(
      'falling leaf',
      'gold',
      unite(leaf(64, 73, 50, 5, 3.8), leaf(36, 78, 120, 5, 3.8), leaf(68, 86, 100, 5, 3.8)),
    );
    piece('dry grass', 'tan', polygon('37,102 35,96 42,99 43,95 48,99 53,96.6 55,99 61,94 60,99 65,98 62,102'));
  },
});
