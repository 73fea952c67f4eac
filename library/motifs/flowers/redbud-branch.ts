import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  petal,
  place,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

// Pink pea flowers burst straight from a dark zigzag twig that ends in heart-shaped leaves.
export default defineMotif({
  title: 'Redbud Branch',
  tags: ['redbud', 'blossom', 'pink', 'heart leaves', 'spring', 'tree', 'branch', 'judas tree'],
  sizeIn: 16,
  pack: '2027-04',
  draw(piece) {
    const clusters = [
      [15, 75, [-160, -108, 62]],
      [41, 63, [-96, 36, 88]],
      [26, 38, [-178, -126, -74, -22]],
    ] as const;
    const wings = unite(ellipse(15, -3, 4.6, 3, -48), ellipse(15, 3, 4.6, 3, 48), ellipse(17.4, 0, 4.4, 3));
    const keel = unite(stroke('0,0,1.3 9,0,1.2'), petal(6, 0, 0, 11, 5.2));
    for (const [x, y, bearings] of clusters) {
      for (const degrees of bearings) piece('blossom', 'pink', place(wings, { x, y, turn: degrees }));
      piece(
        'flower stalks',
        'magenta',
        unite(circle(x, y, 1.4), ...bearings.map(degrees => place(keel, { x, y, turn: degrees }))),
      );
    }
    piece(
      'buds',
      'magenta',
      unite(...[14, 60].map(degrees => place(keel, { x: 54, y: 48, turn: degrees, scale: 0.76 }))),
    );
    const branch = piece(
      'branch',
      'brown',
      weld(
        unite(
          stroke('0,87,5.4 22,70,4.6! 40,64,4! 54,48,3.2! 70,41,2.4! 79,29,1.4'),
          limb('22,70,3.2 28,52,2.8! 26,38,2.8'),
          stroke('70,41,1.6 77,47,1.3 80,56,1.2'),
          stroke('54,48,1.8 55,36,1.3 59,25,1.2'),
        ),
        0.8,
      ),
    );
    piece('branch light', 'tan', stroke('0,85.6,1.6 22,68.8,1.4! 40,63,1.2! 53,48,0'), branch);
    const half = spline('-.1,0! 4,3.6 10,2.6 13,-4 10,-12 4,-18 -.1,-24!');
    for (const pose of [
      { x: 78, y: 30, turn: 46 },
      { x: 79.6, y: 55, turn: 158, scale: 1.1 },
      { x: 59, y: 26, turn: 2, scale: 0.82 },
    ]) {
      piece('leaf', 'lime', place(mirror(half), pose));
      piece('leaf shade', 'moss', place(unite(half, leaf(0.4, -2, -135, 13, 1.7, -1)), pose));
    }
  },
});
