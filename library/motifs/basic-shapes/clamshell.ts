import { circle, defineMotif, rectangle, subtract, unite, wedge } from '../../src/kit';

export default defineMotif({
  title: 'Clamshell',
  tags: ['scallop', 'fan', 'fish scale', 'tessellation', 'traditional', 'shape'],
  sizeIn: 4,
  draw(piece) {
    piece(
      'clamshell',
      'coral',
      subtract(unite(wedge(0, 0, 50, 180, 360), rectangle(-50, 0, 100, 50)), circle(-50, 50, 50), circle(50, 50, 50)),
    );
  },
});
