import { circle, defineMotif } from '../../src/kit';

export default defineMotif({
  title: 'Circle',
  tags: ['round', 'dot', 'disc', 'ball', 'berry', 'shape'],
  sizeIn: 4,
  draw(piece) {
    piece('circle', 'gold', circle(0, 0, 50));
  },
});
