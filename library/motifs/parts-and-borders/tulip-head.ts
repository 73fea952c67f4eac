import { defineMotif, leaf, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Tulip Head',
  tags: ['bloom', 'flower', 'tulip', 'flower head', 'spring', 'easter', 'dutch', 'red'],
  sizeIn: 5,
  draw(piece) {
    piece(
      'back petals',
      'wine',
      unite(spline('48,80! 26,44 25,18 33,3! 46,10 54,32'), spline('50,80! 46,32 54,11 68,3! 76,20 74,46')),
    );
    piece('middle petal', 'orange', spline('50,92! 30,58 34,17 51,0! 67,17 70,58'));
    piece('stem tip', 'moss', stroke('50,88,12 50,98,7.4 49.4,106,7'));
    const right = piece('right petal', 'red', spline('44,95! 42,66 50,36 65,17 82,10! 84,32 87,60 80,84 63,95'));
    piece('petal shadow', 'wine', spline('48,32! 63,50 68,72 64,90 56,99! 40,98!'), right);
    piece('right flame', 'orange', stroke('72,82,0 78,56,6 77,22,0'));
    const left = piece('left petal', 'red', spline('18,10! 36,17 53,38 62,66 59,87 47,96 27,90 14,68 15,36'));
    piece(
      'left flame',
      'orange',
      weld(unite(leaf(46, 98, -106, 78, 13, -3), leaf(42, 98, -113, 54, 9, -8), leaf(46, 98, -89, 52, 10, 5)), 0.6),
      left,
    );
  },
});
