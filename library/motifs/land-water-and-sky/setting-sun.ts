import { circle, defineMotif, rectangle, spline, stroke, subtract } from '../../src/kit';

export default defineMotif({
  title: 'Setting Sun',
  tags: ['sunset', 'sunrise', 'dusk', 'evening', 'sky', 'disc', 'orange', 'sun'],
  sizeIn: 6,
  draw(piece) {
    const sun = piece('sun', 'orange', circle(50, 50, 50));
    piece(
      'golden heart',
      'yellow',
      subtract(
        circle(50, 46, 34),
        stroke('8,45,6 30,45,5 62,45,0'),
        stroke('32,56,0 64,56,5.6 92,56,7'),
        rectangle(0, 66, 100, 30),
      ),
    );
    piece('haze streak', 'scarlet', stroke('-2,67,6 30,68,7 86,66,0'), sun);
    piece('low glow', 'scarlet', spline('-2,82! 22,80 44,81! 36,78! 68,76 102,72! 102,102! -2,102!'), sun);
    piece('ember', 'wine', spline('10,92! 40,90 66,90 90,87! 90,102! 10,102!'), sun);
  },
});
