import { circle, defineMotif, limb, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Curling Vine',
  tags: ['tendril', 'scroll', 'swirl', 'border', 'garland', 'berries', 'folk', 'green'],
  sizeIn: 18,
  draw(piece) {
    const stems = [
      '0,34,2.2 14,26,2.2 30,30,2.1 46,39,2 62,36,1.8 74,26,1.6 87,24,1.4 95,31,1.2 92,39,1.1 85,38,1 86,32,0.8',
      '20,26.6,1.5 32,24,1.3 39,16,1.2 35,9,1.1 28,11,1 30,16.6,0.8',
      '44,38.4,1.5 56,44,1.3 62,52,1.2 57,59,1.1 50,56,1 53,51,0.8',
      '64,35,1.3 71,38,1.1 74,44,1',
      '11,27,1.3 15,33,1.1 15,39,1',
    ];
    piece('vine', 'forest', weld(unite(...stems.map(limb)), 0.5));
    for (const [x, y, degrees, length] of [
      [7, 29, -72, 20],
      [25, 28, 70, 22],
      [43, 38, -62, 22],
      [41, 37, 100, 16],
      [63, 35, -96, 19],
      [76, 25, -52, 18],
      [62, 52, 20, 14],
    ] as const) {
      const pose = { x, y, turn: degrees, scale: length / 20 };
      const blade = piece('leaf', 'lime', place(spline('-0.6,-0.6! 5,-4.6 12,-4 20,1! 13,3.6 6,4.6 -0.6,0.6!'), pose));
      piece('shaded half', 'moss', place(spline('-1,0! 10,-0.6 21,1! 10,9!'), pose), blade);
      piece('leaf vein', 'forest', place(stroke('-0.6,0,1.3 8,-0.6,1.1 16,0.2,0'), pose));
    }
    for (const [x, y, fabric] of [
      [12.6, 40, 'red'],
      [17.2, 40, 'wine'],
      [15, 43.6, 'scarlet'],
      [76.6, 43.6, 'wine'],
      [73, 45, 'scarlet'],
    ] as const) {
      piece('berry', fabric, circle(x, y, 2.5));
    }
  },
});
