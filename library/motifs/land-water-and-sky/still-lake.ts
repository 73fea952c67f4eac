import { defineMotif, rectangle, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Still Lake',
  tags: ['water', 'calm', 'reflection', 'shore', 'bay', 'landscape', 'blue', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const lake = piece('lake', 'lake', rectangle(0, 0, 100, 46));
    piece(
      'shore reflection',
      'slate',
      spline('-1,-1! 101,-1! 101,7.6! 88,7.8 74,7! 84,5.8! 64,5.8 44,7! 50,5.4! 30,6 18,7.2! 27,8.2! 12,9 -1,8.6!'),
      lake,
    );
    piece(
      'far shore band',
      'deep',
      spline('-1,-1! 101,-1! 101,4.4! 76,3.6 54,5! 60,3.4! 30,4.4 12,4.6! 18,5.6! -1,6!'),
      lake,
    );
    piece(
      'sky reflection',
      'sky',
      spline(
        '22,17! 44,14.6 66,14.4 84,15.6! 68,17.4! 92,19.6! 74,21.4 58,22.2! 72,24.4! 50,25.6 30,24.6! 42,22.4! 24,22 10,20.6! 36,18.4!',
      ),
    );
    piece(
      'near water',
      'slate',
      spline(
        '-1,47! -1,37! 14,36.6 32,38! 20,39.4! 38,40 56,41.6! 46,42.8! 64,42.8 82,41.2! 70,40! 86,38.6 101,38.6! 101,47!',
      ),
      lake,
    );
    piece(
      'ripple',
      'slate',
      unite(
        stroke('62,32.4,0 76,32,1.2 92,32.4,0'),
        stroke('6,30,0 16,29.7,1 28,30,0'),
        stroke('38,35,0 48,34.8,1 58,35.2,0'),
      ),
    );
    piece('glint', 'sky', unite(stroke('4,42.6,0 16,42.3,1.1 30,42.8,0'), stroke('56,10.6,0 67,10.4,.9 78,10.6,0')));
  },
});
