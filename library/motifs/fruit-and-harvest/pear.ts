import { defineMotif, spline, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Golden Pear',
  tags: ['fruit', 'orchard', 'bartlett', 'fall', 'autumn', 'kitchen', 'yellow'],
  sizeIn: 8,
  draw(piece) {
    piece('stem', 'bark', stroke('53,24,3 53,12,2.6 60,1,4.4'));
    const pear = piece(
      'pear',
      'yellow',
      spline('53,19 62,24 66,38 72,51 81,65 81,83 70,96 58,99 51,98 43,99 30,95 19,82 20,65 31,51 39,39 43,25'),
    );
    piece(
      'shaded side',
      'gold',
      spline('55,18! 59,32 59,47! 61,44! 65,57 65,71! 62,66! 60,78 51,87! 52,82! 39,89 21,83! 20,104! 90,104! 90,18!'),
      pear,
    );
    piece(
      'blush',
      'orange',
      spline('68,44! 73,60 74,76! 72,73! 68,85 58,93! 59,90! 49,95 34,96! 40,104! 90,104! 90,44!'),
      pear,
    );
    const blade = piece('leaf', 'forest', spline('54,14! 44,5.6 30,6 20,14 13,26! 27,25 42,22'));
    piece('leaf light', 'moss', spline('55,14! 40,12.6 26,17 12,26.6! 10,0! 54,0!'), blade);
  },
});
