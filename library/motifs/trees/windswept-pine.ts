import { defineMotif, place, polygon, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Windswept Pine',
  tags: ['jack pine', 'white pine', 'lone pine', 'evergreen', 'coast', 'cliff', 'wind', 'north woods'],
  sizeIn: 18,
  scenery: ['rock', 'rock face', 'rock highlight'],
  draw(piece) {
    const limbs = [
      '30,90,10 32,79,6.6 31,66,5.6 38,50,4.8 43,32,3.4 54,13,1.4',
      '32,65,3.4 46,62,2.6 58,64,2 76,61,1',
      '38,50,3 53,46,2.4 66,44,1.8 80,40,1',
      '43,33,2.4 55,31,1.8 70,26,1',
      '35,56,2.6 27,50,2 21,43,1',
      '42,36,2 36,31,1.6 33,26,1',
    ];
    const trunk = piece(
      'trunk',
      'brown',
      weld(unite(...limbs.map(stroke), stroke('31,73,2.4 24,70,1.6 20,65,0')), 0.8),
    );
    piece('bark highlight', 'rust', stroke('27.6,88,1.6 30.4,79,2 29.6,66,2 37,49,1.7 42,33,0'), trunk);
    const bough = spline(
      '-16,2! -11,-3 -4,-6.6! -4.6,-4.6! 5,-7.6! 4,-4.8! 14,-6.4! 11,-3! 21,-3! 14,0.4! 18,2! 8,2.6! 9,4.6! 0,3! -2,5! -8,3',
    );
    const sunlight = spline(
      '-16,2! -11,-3 -4,-6.6! -4.6,-4.6! 5,-7.6! 4,-4.8! 14,-6.4! 6,-1.6! 1,-2! -3,0.4! -7,-0.6!',
    );
    for (const [x, y, size, tilt] of [
      [59, 12, 1, -6],
      [34, 25, 0.6, -8],
      [70, 25, 1.05, 0],
      [21, 42, 0.66, -4],
      [55, 41, 0.66, -4],
      [80, 40, 1, 0],
      [71, 59, 1.05, 5],
    ] as const) {
      const pose = { x, y, scale: size, turn: tilt };
      piece('bough', size < 1 ? 'pine' : 'forest', place(bough, pose));
      piece('sunlit needles', 'moss', place(sunlight, pose));
    }
    const rock = piece('rock', 'char', polygon('8,99 14,90 24,86 40,87 50,91 57,92 64,99'));
    piece('rock face', 'grey', polygon('6,99 12,84 42,85 50,91 36,92 30,97 24,93 18,99'), rock);
    piece('rock highlight', 'silver', polygon('14,90 24,86 36,86.8 27,90 21,89.6 12,94'), rock);
  },
});
