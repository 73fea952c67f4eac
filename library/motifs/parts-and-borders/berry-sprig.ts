import { defineMotif, ellipse, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Berry Sprig',
  tags: ['stem', 'berries', 'twig', 'red', 'winter', 'christmas', 'autumn', 'filler'],
  sizeIn: 8,
  draw(piece) {
    piece('left leaf', 'green', spline('19,70! 7,62 4,46 3,29! 16,39 25,55'));
    piece('right leaf', 'green', spline('33,79! 43,69 59,68 79,72! 63,81 46,86'));
    const twigs = [
      '16,100,3.8 24,77,3.4 34,53,3 48,32,2.6 71,12,2.2',
      '31,60,2.4 44,53,2.2 58,53,2.2',
      '37,48,2.4 36,36,2.2 31,25,2.2',
      '47,33,2.2 49,22,2.2 48,11,2.2',
      '52,28,2.2 63,27,2.2 76,31,2.2',
      '23,80,2.2 14,56,2 6,36,0',
      '21,85,2.2 35,78.4,2.1 52,75.4,1.9 71,73,0',
    ];
    piece('twig', 'brown', weld(unite(...twigs.map(stroke)), 0.6));
    for (const [x, y, radius, degrees, fabric] of [
      [55, 42, 7, -20, 'wine'],
      [62, 52, 7.8, 10, 'red'],
      [39, 17, 6.8, -120, 'wine'],
      [30, 25, 7.6, -130, 'red'],
      [49, 9, 7.2, -80, 'red'],
      [77, 31, 7.4, 15, 'red'],
      [73, 10, 6.8, -40, 'red'],
    ] as const) {
      piece('berry', fabric, ellipse(x, y, radius * 1.06, radius, degrees));
    }
  },
});
