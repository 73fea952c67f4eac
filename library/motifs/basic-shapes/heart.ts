import { defineMotif, spline } from '../../src/kit';

export default defineMotif({
  title: 'Heart',
  tags: ['love', 'valentine', 'wedding', 'sweetheart', 'red', 'shape'],
  sizeIn: 5,
  draw(piece) {
    piece(
      'heart',
      'red',
      spline('0,19! 10,5.4 25,0 42.6,7.6 50,27 43,49 22,72 0,92! -22,72 -43,49 -50,27 -42.6,7.6 -25,0 -10,5.4'),
    );
  },
});
