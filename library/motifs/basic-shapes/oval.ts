import { defineMotif, ellipse } from '../../src/kit';

export default defineMotif({
  title: 'Oval',
  tags: ['ellipse', 'round', 'egg', 'cameo', 'label', 'shape'],
  sizeIn: 5,
  draw(piece) {
    piece('oval', 'aqua', ellipse(0, 0, 50, 35));
  },
});
