import { defineMotif, leaf, spline, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Red Apple',
  tags: ['fruit', 'orchard', 'teacher', 'school', 'fall', 'autumn', 'kitchen', 'red'],
  sizeIn: 8,
  draw(piece) {
    const apple = piece(
      'apple',
      'wine',
      spline('50,30 63,24.6 79,28 89,43 88,64 78,85 64,96 51,93.6 38,96 23,85 12,64 11,43 21,28 37,24.6'),
    );
    piece(
      'apple cheek',
      'scarlet',
      spline('50,38 62,35 67,30! 77,34 82,47 79,65 71,81 61,88 50,87 37,90 22,80 6,56 14,26 34,22! 34,31 40,36'),
      apple,
    );
    piece('shine', 'cream', stroke('28,35,0 20.6,44,5 20,55,4 24,66,0'));
    piece('stem', 'bark', stroke('50,35,2.6 49,22,3 43,8,4.8'));
    const blade = piece('leaf', 'forest', leaf(49, 21, -24, 39, 17, -3));
    piece('leaf light', 'lime', spline('48,21! 65,10.6 86,5! 66,-4 48,6'), blade);
  },
});
