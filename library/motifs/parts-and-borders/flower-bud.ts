import { defineMotif, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Flower Bud',
  tags: ['bloom', 'flower', 'bud', 'rosebud', 'opening', 'pink', 'spring', 'sepals'],
  sizeIn: 4,
  draw(piece) {
    piece('inner petals', 'wine', spline('36,40! 38,16 48,5 59,0! 63,12 68,30 60,50'));
    piece('furled petal', 'pink', spline('38,44! 46,24 57,14 67,9! 70,30 62,56'));
    piece('right petal', 'coral', spline('44,76! 44,50 57,31 73,20! 73,36 74,56 65,73'));
    piece('left petal', 'pink', spline('34,13! 45,25 57,42 62,60 54,77 36,74 25,56 28,34'));
    piece(
      'side sepals',
      'forest',
      unite(
        spline('50,84! 31,78 20,62 17,48 9,38! 22,43 30,58 42,68 52,72!'),
        spline('48,84! 67,78 78,65 82,53 91,45! 78,48 69,61 58,69 46,72!'),
      ),
    );
    piece(
      'calyx',
      'moss',
      weld(
        unite(spline('47,46! 54,60 58,73 59,82 50,91 39,83 39,72 42,60'), stroke('49,86,7 48,96,6.4 45,104,6.4')),
        2,
      ),
    );
  },
});
