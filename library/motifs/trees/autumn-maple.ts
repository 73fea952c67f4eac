import { defineMotif, place, polygon, puff, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Autumn Maple',
  tags: ['maple tree', 'sugar maple', 'fall', 'foliage', 'october', 'new england', 'orange', 'red'],
  sizeIn: 16,
  scenery: ['fallen leaves', 'falling leaf'],
  draw(piece) {
    piece(
      'far foliage',
      'red',
      puff('50,8 70,18 82,38 85,60 72,64 60,54 42,54 29,65 15,60 18,38 30,18', 26, 4.4, 0.3, 7),
    );
    const limbs = [
      '50,98,11 50,91,6.6 50,76,6 48,60,4 51,44,2.8 50,20,1',
      '50,80,4 40,69,3.2 33,58,2.2 27,42,1',
      '50,76,4 60,65,3.2 65,52,2.2 68,30,1',
      '41,70,2.2 30,67,1.8 20,61,1',
      '59,67,2.2 70,65,1.8 80,59,1',
      '48,59,2.4 41,48,1.8 36,30,1',
      '50,50,2 57,42,1.6 61,28,1',
    ];
    const trunk = piece('trunk', 'brown', weld(unite(...limbs.map(stroke)), 0.8));
    piece('bark highlight', 'tan', stroke('46.6,97,0 48.4,89,1.7 48,80,1.6 42,71,0'), trunk);
    // Rounded above and pointed below, as a maple's leaves hang.
    const bough = spline(
      '-16,5! -13,-2 -9,-3! -6,-8 -1,-8! 4,-10 9,-5! 13,-3 17,5! 12,4! 12,9! 7,6! 4,11! 0,6.6! -5,10! -7,5.4! -12,8.6! -12,4!',
    );
    const sunlight = spline(
      '-15,2! -13,-2 -9,-3! -6,-8 -1,-8! 4,-10 10,-2! 5,-3! 4,2! 0,-1! -3,3.6! -6,0! -10,3.4! -10.6,0.6!',
    );
    for (const [x, y, size, shade, light] of [
      [19, 60, 0.9, 'scarlet', 'orange'],
      [82, 59, 0.9, 'scarlet', 'orange'],
      [23, 42, 1, 'orange', 'yellow'],
      [78, 41, 0.95, 'scarlet', 'orange'],
      [68, 25, 1, 'scarlet', 'orange'],
      [32, 25, 1, 'orange', 'yellow'],
      [50, 11, 1.1, 'orange', 'yellow'],
      [52, 35, 0.72, 'orange', 'gold'],
    ] as const) {
      const pose = { x, y, scale: size, turn: (x - 50) * 0.6, flip: x > 70 };
      piece('foliage', shade, place(bough, pose));
      piece('sunlit leaves', light, place(sunlight, pose));
    }
    piece('fallen leaves', 'rust', spline('24,100! 36,96.6 50,96 64,96.6 78,100!'));
    const fallingLeaf = polygon('0,-3.6 1.2,-1.2 3.4,-1.6 2,1.6 0,2.4 -2,1.6 -3.4,-1.6 -1.2,-1.2');
    piece('falling leaf', 'orange', place(fallingLeaf, { x: 72, y: 79, turn: 130 }));
    piece('falling leaf', 'scarlet', place(fallingLeaf, { x: 31, y: 85, turn: -110 }));
  },
});
