import { circle, defineMotif, leaf, mirror, spline, stroke, unite, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Tree of Life',
  tags: ['family tree', 'folk art', 'birds', 'fruit', 'palampore', 'shaker', 'traditional', 'symmetrical', 'green'],
  sizeIn: 20,
  draw(piece) {
    const boughs = [
      '0,72,4 13,62,3 27,62,2.2 37,65,1.3',
      '0,58,4 12,46,2.8 26,43,2 38,42,1.3',
      '0,44,3.4 9,31,2.4 20,25,1.8 28,20,1.3',
    ];
    const fan = (x: number, y: number, degrees: number): Region =>
      unite(
        circle(x, y, 1.4),
        leaf(x, y, degrees, 14, 6.4),
        leaf(x, y, degrees - 56, 11.6, 5.4),
        leaf(x, y, degrees + 56, 11.6, 5.4),
      );
    piece('mound', 'moss', spline('-36,99! -20,92 0,89.6 20,92 36,99!'));
    piece(
      'leaf cluster',
      'forest',
      mirror(unite(fan(36, 64.6, 20), fan(37, 42, -8), fan(27, 20.6, -38), fan(0, 12, -90))),
    );
    for (const [x, y, degrees] of [
      [15, 61, -48],
      [14, 62, 62],
      [17, 44, -50],
      [11, 29, -78],
    ] as const)
      piece('leaf', 'moss', mirror(leaf(x, y, degrees, 14, 6.6)));
    const stalks = ['28,62,1.1 28,70', '29,43,1.1 31,52', '23,24,1.1 30,31'];
    const half = unite(
      spline('-.1,10! .8,11! 2,40 3.4,70 5,85 10,92 18,95.6! 8,95.6 3,93.4! -.1,97!'),
      ...boughs.map(stroke),
      ...stalks.map(stroke),
    );
    piece('trunk and boughs', 'brown', mirror(half));
    piece('fruit', 'scarlet', mirror(unite(circle(28, 71.6, 3.8), circle(31, 52.6, 4), circle(31, 32.4, 3.6))));
    piece(
      'bird',
      'blue',
      mirror(spline('10,83! 13.6,81.4! 17,79.6 20.4,83 25,86 36,81! 32,89 24,94 17,92 13.6,84.6!')),
    );
    piece('bird wing', 'gold', mirror(leaf(18.6, 87.4, 10, 10, 4, 1)));
    piece('bird eye', 'white', mirror(circle(16.6, 82.8, 0.85)));
  },
});
