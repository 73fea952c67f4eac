import { defineMotif, leaf, spline, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Golden Pear',
  tags: ['easy', 'fruit', 'orchard', 'bartlett', 'fall', 'autumn', 'kitchen', 'yellow'],
  sizeIn: 8,
  draw(piece) {
    piece('stem', 'bark', stroke('51,24,2.8 52,12,2.8 59,1,4.4'));
    const pear = piece(
      'pear',
      'gold',
      spline('51,19 61,23 65,37 70,50 80,64 81,82 70,96 52,99 34,97 21,85 20,67 30,52 38,39 41,25'),
    );
    piece('blush', 'orange', spline('66,45! 75,66 72,83 58,93 44,95 29,93! 44,104 84,98 86,60'), pear);
    piece('pear light', 'yellow', spline('49,21 56,28 58,44 66,62 63,78 48,87 30,84 16,70 30,40 38,22'), pear);
    piece('shine', 'white', stroke('38,52,0 30,63,4 29,76,0'));
    piece('leaf', 'moss', leaf(52, 13, 172, 39, 15, 4));
  },
});
