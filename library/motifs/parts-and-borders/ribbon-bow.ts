import { defineMotif, ellipse, spline, stroke, subtract, unite } from '../../src/kit';

export default defineMotif({
  title: 'Ribbon Bow',
  tags: ['banner', 'bow', 'ribbon', 'gift', 'present', 'wreath', 'birthday', 'christmas'],
  sizeIn: 8,
  draw(piece) {
    piece('left tail', 'red', spline('45,30! 53,35! 44,52 37,68 27,84! 23,73! 10,74! 23,60 32,44'));
    piece('right tail', 'red', spline('47,35! 55,30! 68,43 77,56 92,66! 80,68! 77,79! 64,67 56,52'));
    piece(
      'loop linings',
      'wine',
      unite(
        spline('50,26! 24,22 4,30! 6,42 18,47 36,43 50,35!'),
        spline('50,26! 76,19 97,25! 96,38 84,44 66,42 50,35!'),
        ellipse(50, 35, 11, 8),
      ),
    );
    const left = subtract(
      spline('49,27! 35,12 18,3 7,7 3,20 4,35! 12,31 28,34 48,36!'),
      stroke('47,30,3.4 36,25,2.6 24,22.6,0'),
    );
    const right = subtract(
      spline('51,27! 64,10 80,0 92,3 97,16 97.4,31! 89,28 72,32 52,36!'),
      stroke('53,30,3.4 64,24,2.6 76,20.4,0'),
    );
    piece('left loop', 'red', left);
    piece('right loop', 'red', right);
    piece('left sheen', 'coral', spline('8,24! 9,13 16,7.6 27,11 38,20! 26,15.6 16,15'));
    piece('right sheen', 'coral', spline('92,21! 90,10 82,4.6 72,9 62,19! 73,13.6 84,12'));
    piece('knot', 'scarlet', spline('44,22 50,21 56,22 58,30 56,39 50,40 44,39 42,30'));
    piece('knot sheen', 'coral', stroke('48,23,0 46.4,29,3.2 47.6,37,0'));
  },
});
