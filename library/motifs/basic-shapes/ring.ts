import { defineMotif, ring } from '../../src/kit';

export default defineMotif({
  title: 'Ring',
  tags: ['hoop', 'round frame', 'wreath base', 'halo', 'donut', 'shape'],
  sizeIn: 6,
  draw(piece) {
    piece('ring', 'teal', ring(0, 0, 40, 16));
  },
});
