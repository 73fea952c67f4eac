import { circle, defineMotif, grow, limb, spiral, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Garden Snail',
  tags: ['easy', 'shell', 'spiral', 'slow', 'escargot', 'garden', 'woodland', 'rain', 'nursery'],
  sizeIn: 9,
  draw(piece) {
    const body = piece(
      'body',
      'sand',
      weld(
        unite(
          spline(
            '0,66! 16,60 40,54 62,52 72,42 76,31 84,27 91,32 89,43 86,57 78,67 64,69 52,67.6 38,69.6 24,67.6 12,68.6',
          ),
          limb('81,30,3.6 78,18,2 75,11,1.8'),
          circle(74.6, 10, 2.4),
          limb('86,30,3.6 92,19,2 97,14,1.8'),
          circle(97.6, 13.2, 2.4),
        ),
        1,
      ),
    );
    piece('foot', 'tan', spline('-2,65! 20,63.6 38,65 52,63 66,64 77,60 84,50 90,42! 90,74! -2,74!'), body);
    const shell = piece('shell', 'brown', spline('12,38 18,18 37,8 57,13 68,29 70,44 72,51! 60,58 38,61 20,54'));
    piece(
      'outer whorl',
      'rust',
      unite(spiral(39, 35, [1, 22], [-380, 350], [3.4, 14]), stroke('60.4,30,14 62,42,13 64,52,13')),
      grow(shell, -1.2),
    );
    piece(
      'whorl highlight',
      'gold',
      unite(spiral(39, 35, [1, 23], [-380, 350], [1.6, 5.4]), stroke('61.4,30,5.4 63.4,41,4 64,52,0')),
    );
    piece('eye', 'black', circle(85.4, 35, 1.7));
  },
});
