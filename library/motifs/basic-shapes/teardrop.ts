import { circle, defineMotif, polar, polygon, unite } from '../../src/kit';

export default defineMotif({
  title: 'Teardrop',
  tags: ['raindrop', 'drop', 'petal', 'water', 'rain', 'shape'],
  sizeIn: 4,
  draw(piece) {
    piece(
      'teardrop',
      'slate',
      unite(circle(0, 0, 32), polygon([[0, -64], polar(0, 0, 32, -30), polar(0, 0, 32, -150)])),
    );
  },
});
