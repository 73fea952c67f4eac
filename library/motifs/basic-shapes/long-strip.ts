import { defineMotif, rectangle } from '../../src/kit';

export default defineMotif({
  title: 'Long Strip',
  tags: ['rectangle', 'bar', 'line', 'stripe', 'sashing', 'shape'],
  sizeIn: 6,
  draw(piece) {
    piece('strip', 'rust', rectangle(0, 0, 96, 16));
  },
});
