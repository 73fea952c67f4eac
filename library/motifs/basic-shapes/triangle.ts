import { defineMotif, polar, polygon, range } from '../../src/kit';

export default defineMotif({
  title: 'Triangle',
  tags: ['equilateral', 'pyramid', 'point', 'pennant', 'geometric', 'shape'],
  sizeIn: 5,
  draw(piece) {
    piece('triangle', 'green', polygon(range(3).map(corner => polar(0, 0, 58, corner * 120 - 90))));
  },
});
