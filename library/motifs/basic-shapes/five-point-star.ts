import { defineMotif, star } from '../../src/kit';

export default defineMotif({
  title: 'Five-Point Star',
  tags: ['star', 'patriotic', 'americana', 'night', 'yellow', 'shape'],
  sizeIn: 5,
  draw(piece) {
    // At this inner radius the edges of opposite points lie on one line.
    piece('star', 'yellow', star(0, 0, 5, 50, 25 * (3 - Math.sqrt(5))));
  },
});
