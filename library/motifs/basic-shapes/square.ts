import { defineMotif, rectangle } from '../../src/kit';

export default defineMotif({
  title: 'Square',
  tags: ['block', 'box', 'patch', 'charm', 'cornerstone', 'shape'],
  sizeIn: 4,
  draw(piece) {
    piece('square', 'blue', rectangle(0, 0, 100, 100));
  },
});
