import { defineMotif, spline, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Whale Tail',
  tags: ['fluke', 'ocean', 'diving', 'whale watching', 'nautical', 'wave', 'blue'],
  sizeIn: 12,
  draw(piece) {
    piece('far wave', 'sea', spline('8,73! 22,66 34,58! 36,64 50,66 68,63 78,57! 80,66 94,73! 50,78'));
    const tail = piece(
      'tail',
      'indigo',
      spline(
        '39,73! 43,58 42,46 33,40 17,35 6,25 2,13! 12,19 28,18 41,20 48,27! 53,18 66,13 82,11 93,2! 92,15 83,28 68,36 59,43 58,57 62,73!',
      ),
    );
    piece('fluke highlight', 'blue', spline('7,20! 15,23 29,22 40,24.6 47,33 49,48 46,68! 46,50 40,37 19,30'), tail);
    piece('fluke highlight', 'blue', spline('89,10! 80,15 66,17 56,22 52,38! 61,30 80,22'), tail);
    const wave = piece(
      'near wave',
      'aqua',
      spline('2,80! 16,76 27,67! 31,71.6 40,71.6 50,65! 54,70 63,70.6 72,66! 79,75 98,80! 74,84 50,86 26,84'),
    );
    piece('foam', 'white', stroke('17,79,0 28,75,2 39,77,2.6 51,74,2.6 62,76.6,2.4 72,75,2 84,79,0'), wave);
  },
});
