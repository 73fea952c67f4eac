import { defineMotif, polar, polygon, range } from '../../src/kit';

export default defineMotif({
  title: 'Hexagon',
  tags: ['hexie', 'honeycomb', 'six sides', 'flower garden', 'geometric', 'shape', "grandmother's flower garden"],
  sizeIn: 4,
  draw(piece) {
    piece('hexagon', 'orange', polygon(range(6).map(corner => polar(0, 0, 50, corner * 60))));
  },
});
