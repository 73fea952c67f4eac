import { defineMotif, polygon } from '../../src/kit';

export default defineMotif({
  title: 'Diamond',
  tags: ['rhombus', 'lozenge', 'tumbling block', '60 degree', 'geometric', 'shape'],
  sizeIn: 6,
  draw(piece) {
    const halfWidth = 50 * Math.tan(Math.PI / 6);
    piece('diamond', 'purple', polygon(`0,-50 ${halfWidth},0 0,50 ${-halfWidth},0`));
  },
});
