import {
  circle,
  defineMotif,
  leaf,
  move,
  range,
  rectangle,
  stretch,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Berry Border Vine',
  tags: ['border', 'vine', 'berries', 'garland', 'repeat', 'edging', 'winter', 'christmas', 'autumn'],
  sizeIn: 24,
  draw(piece) {
    // Two whole waves, so that one length runs on into the next.
    const height = (x: number): number => 4.6 * Math.sin((x * Math.PI) / 30);
    const set = (shape: Region, bay: number): Region => move(stretch(shape, 1, bay % 2 ? 1 : -1), bay * 30, 0);
    for (const bay of range(4)) {
      piece('dark leaf', 'forest', set(leaf(16, -4.7, -12, 14, 4.6, -1.2), bay));
      piece(
        'light leaves',
        'moss',
        set(unite(leaf(2.2, -1.2, 58, 12.4, 4.6, 1), leaf(2.2, -0.9, -48, 11.6, 4, -1), circle(2.6, -1.2, 0.7)), bay),
      );
    }
    const vine = stroke(range(43).map(step => [step * 3 - 3, height(step * 3 - 3), 1.4]));
    const stalks = unite(
      stroke('5,-2.3,1 10,-1.2,0.9 15,2.4,0.8 23,6,0.8'),
      stroke('10,-1.2,0.8 12,2,0.8 13,6,0.8'),
      stroke('10,-1.2,0.8 15,-1.2,0.8 19,0.6,0.8'),
    );
    piece(
      'vine',
      'bark',
      weld(unite(vine, ...range(4).map(bay => set(stalks, bay))), 0.25),
      rectangle(0, -10, 120, 20),
    );
    for (const bay of range(4)) {
      for (const [x, y, radius, fabric] of [
        [19.6, 0.8, 2.4, 'wine'],
        [13, 6.6, 2.3, 'wine'],
        [23.4, 6, 2.3, 'red'],
        [17.8, 4.6, 2.6, 'scarlet'],
      ] as const) {
        piece('berry', fabric, set(circle(x, y, radius), bay));
      }
    }
  },
});
