import { defineMotif, ellipse, polygon, puff, spline, stroke, subtract, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Fallen Log',
  tags: ['perch', 'log', 'hollow log', 'trunk', 'wood', 'moss', 'woodland', 'forest'],
  sizeIn: 18,
  draw(piece) {
    const log = piece(
      'log',
      'brown',
      weld(
        unite(
          spline('14,14! 44,13 70,11 95,10! 92,14! 99,16! 95,20! 100,25! 95,27! 98,33! 70,37 44,40 15,44!'),
          stroke('68,16,9 73,7,6.4 76,2,6'),
        ),
        1.4,
      ),
    );
    piece(
      'bark',
      'bark',
      subtract(
        spline('14,0! 102,-4! 102,26! 80,30 66,30! 72,32! 44,35 14,37!'),
        stroke('28,25,0 42,24,1.7 60,21.6,0'),
        stroke('30,32,0 44,30,1.7 62,28,0'),
        stroke('62,25,0 76,23.6,1.6 92,22,0'),
        stroke('66,18,0 74,18,1.5 89,15,0'),
      ),
      log,
    );
    piece(
      'sunlit bark',
      'tan',
      spline('14,10! 66,8! 72,-2! 76,0! 72,9 71,13! 90,11.6! 78,15.6 60,17.6! 68,19! 46,21.6 32,22.4! 36,23.6! 14,26!'),
      log,
    );
    piece('cut limb', 'cream', ellipse(76, 2.2, 3.3, 1.9, 28));
    piece('end bark', 'tan', ellipse(14, 29, 12, 15.2, -4));
    piece('cut end', 'cream', subtract(ellipse(13.6, 29, 10, 13.2, -4), polygon('13,28 20,15 22,18')));
    piece('hollow', 'brown', spline('13,20 18,23 20,30 18,36 13,38 8.6,34 7.6,26'));
    piece('moss', 'moss', puff('26,14 40,13 58,11.6 55,15 48,16 42,19 35,17.6 30,18', 20, 1.7, 0.3, 3));
    piece('low moss', 'moss', puff('70,36 76,33 84,31 91,32.6 82,35', 12, 1.6, 0.3, 5));
  },
});
