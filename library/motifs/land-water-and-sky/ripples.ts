import { defineMotif, move, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Ripples',
  tags: ['water', 'glints', 'reflection', 'shimmer', 'waves', 'lake', 'sunset', 'easy'],
  sizeIn: 8,
  draw(piece) {
    for (const line of [
      '0,1,0 12,-1,2.6 26,1.6,4 41,-1.2,4.8 56,1.6,4.8 71,-1,4 86,1.2,2.8 100,-1,0',
      '22,13,0 33,14.8,3 47,12.4,4.2 61,14.8,4.2 75,12.6,3 88,14.4,0',
      '37,27,0 47,25.2,3.2 58,27,3.2 69,25,0',
    ]) {
      const glint = stroke(line);
      piece('ripple', 'slate', move(glint, 0, 2.2));
      piece('glint', 'dawn', glint);
    }
  },
});
