import { circle, defineMotif, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Rose Head',
  tags: ['bloom', 'flower', 'rose', 'flower head', 'red', 'love', 'valentine', 'garden'],
  sizeIn: 6,
  draw(piece) {
    piece(
      'back petals',
      'red',
      unite(
        spline('50,52! 22,34 21,18! 32,8 47,2! 58,7 66,18'),
        spline('46,48! 76,34 92,42 99,57! 91,72 77,80! 60,72'),
        spline('54,46! 52,82 40,91 22,86! 11,74 9,58! 26,46'),
        circle(50, 50, 20),
      ),
    );
    piece(
      'outer petals',
      'scarlet',
      unite(
        spline('48,50! 54,14 63,5! 76,9 88,18! 91,32 86,46'),
        spline('50,46! 80,68 77,84! 67,92 54,97! 44,89 38,76'),
        spline('52,50! 20,64 7,58 0,43! 6,29 18,20! 32,24'),
        circle(50, 50, 20),
      ),
    );
    const creases = [
      '54,18,5 56,12,3 61,6.4,0',
      '80,46,5 86,45,3 90,38,0',
      '74,62,5 79,68,3 79.6,78,0',
      '39,72,5 39,80,3 44,89,0',
      '27,63,5 19,64,3 9,59.4,0',
      '35,27,5 28,22,3 20,19.6,0',
    ];
    piece(
      'deep shadow',
      'wine',
      weld(
        unite(
          spline('19,44 24,33 28,21 42,15 58,15 72,21 78,34 81,46 77,63 67,75 52,81 35,76 23,63'),
          ...creases.map(stroke),
        ),
        1,
      ),
    );
    piece('back cup petal', 'scarlet', spline('26,36! 29,23 40,17! 53,16.6 66,19! 73,26 75,36! 66,27 51,23 36,26'));
    piece(
      'furled heart',
      'coral',
      stroke('53,36,0 47,35.4,2.8 46,31,3.2 53,28.6,3.6 61,33,4.4 56,42,5.6 43,42,5.6 36,35,4 38,28,0'),
    );
    piece('left wrap', 'red', spline('24,35! 36,46 52,50 64,62 52,76 35,69 26,53'));
    piece('left lip', 'coral', spline('23,34! 37,45 55,49! 44,54 31,51! 26,43'));
    piece('right wrap', 'scarlet', spline('77,35! 64,47 48,55 39,70! 52,77 67,69 75,54'));
    piece('right lip', 'coral', spline('78,33! 65,44 51,51 42,62! 54,57 68,55! 75,45'));
  },
});
