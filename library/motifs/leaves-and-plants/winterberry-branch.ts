import { circle, defineMotif, leaf, limb, place, polar, spline, unite, weld } from '../../src/kit';

// Slender dark twigs, hugged by scarlet berries, with the last few leaves.
export default defineMotif({
  title: 'Winterberry Branch',
  tags: ['berries', 'red berries', 'winter', 'twig', 'ilex', 'christmas', 'xmas', 'woodland'],
  sizeIn: 14,
  pack: '2027-01',
  draw(piece) {
    for (const pose of [
      { x: 24, y: 84, turn: 8 },
      { x: 22, y: 85, turn: -122 },
      { x: 50, y: 51, turn: -10, scale: 0.9 },
    ]) {
      const blade = piece('leaf', 'forest', place(leaf(0, 0, 0, 27, 11, 1), pose));
      piece('leaf light', 'moss', place(spline('0,0! 12,1 28,0! 14,-9'), pose), blade);
    }
    piece(
      'branch',
      'brown',
      weld(
        unite(
          limb('12,98,3.6 30,76,3 46,57,2.6 62,30,2 80,6,1.2'),
          limb('34,71,2.4 30,48,2 32,28,1.6 26,10,1.1'),
          limb('38,67,2.4 60,69,2 78,60,1.6 96,57,1.1'),
          limb('60,34,1.8 78,32,1.5 92,24,1.1'),
          limb('31,34,1.5 44,18,1.1'),
        ),
        0.8,
      ),
    );
    for (const [x, y, degrees] of [
      [30, 50, 10],
      [31, 26, 170],
      [56, 40, 200],
      [70, 19, 20],
      [58, 69, 280],
      [81, 59, 70],
    ] as const) {
      piece('shaded berry', 'wine', circle(...polar(x, y, 4, degrees + 120), 3.4));
      piece('berry', 'red', circle(...polar(x, y, 4.2, degrees + 235), 3.7));
      piece('bright berry', 'scarlet', circle(...polar(x, y, 4, degrees), 3.9));
      piece('berry glint', 'white', circle(...polar(x - 1.2, y - 1.4, 4, degrees), 0.9));
    }
    for (const [x, y] of [
      [40, 21],
      [78, 35],
      [86, 25],
      [43, 55],
    ] as const) {
      piece('berry', 'red', circle(x, y, 3.5));
      piece('berry glint', 'white', circle(x - 1.1, y - 1.2, 0.8));
    }
  },
});
