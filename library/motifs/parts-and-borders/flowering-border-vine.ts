import {
  circle,
  defineMotif,
  leaf,
  move,
  petal,
  place,
  radial,
  range,
  rectangle,
  spline,
  stretch,
  stroke,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Flowering Border Vine',
  tags: ['border', 'vine', 'flowers', 'floral', 'garland', 'blossoms', 'repeat', 'edging', 'spring'],
  sizeIn: 24,
  draw(piece) {
    // Two whole waves, so that one length runs on into the next.
    const height = (x: number): number => -6 * Math.sin((x * Math.PI) / 30);
    const set = (shape: Region, bay: number): Region => move(stretch(shape, 1, bay % 2 ? -1 : 1), bay * 30, 0);
    for (const bay of range(4)) {
      piece(
        'flower leaves',
        'moss',
        set(unite(leaf(15, 4, 166, 14.4, 5.6, -0.8), leaf(14, 4, 16, 14.4, 5.6, 0.8)), bay),
      );
      piece('leaf', 'lime', set(leaf(19, -5.6, -14, 10.8, 4.2, -1), bay));
      piece('bud', 'red', set(leaf(5.4, -4.6, -118, 5.8, 3.4), bay));
    }
    const vine = stroke(range(43).map(step => [step * 3 - 3, height(step * 3 - 3), 1.4]));
    const stalks = unite(
      stroke('6,-3.5,1 11,-3,1 15,2,1'),
      spline('6.8,-3.6! 4.4,-3.6 2.6,-5.6! 5,-5.4! 6.4,-7.4! 6.9,-5.4'),
    );
    piece(
      'vine',
      'forest',
      weld(unite(vine, ...range(4).map(bay => set(stalks, bay))), 0.25),
      rectangle(0, -10, 120, 20),
    );
    for (const bay of range(4)) {
      const posed = (shape: Region): Region => set(place(shape, { x: 14.8, y: 3, turn: bay * 20 }), bay);
      piece('flower', bay % 2 ? 'coral' : 'pink', posed(unite(circle(0, 0, 3), radial(petal(0, 0, 0, 6.8, 5.4), 5))));
      piece(
        'flower eye',
        bay % 2 ? 'red' : 'wine',
        posed(unite(circle(0, 0, 2.2), radial(leaf(0, 0, 0, 4.8, 2.4), 5))),
      );
      piece('flower center', 'yellow', posed(circle(0, 0, 1.6)));
    }
  },
});
