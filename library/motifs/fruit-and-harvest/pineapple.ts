import { cells, defineMotif, grow, leaf, mirror, polygon, range, spline, unite } from '../../src/kit';

export default defineMotif({
  title: 'Pineapple',
  tags: ['fruit', 'tropical', 'hawaii', 'welcome', 'hospitality', 'summer', 'kitchen', 'gold'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'far crown',
      'forest',
      mirror(
        unite(
          leaf(2, 44, -22, 27, 7, -4),
          leaf(1, 42, -52, 35, 8, -4),
          leaf(0, 40, -74, 40, 8, -2),
          leaf(0, 40, -90, 44, 8),
        ),
      ),
    );
    piece(
      'middle crown',
      'moss',
      mirror(unite(leaf(1, 45, -38, 28, 6, -4), leaf(0, 44, -64, 33, 6.4, -3), leaf(0, 42, -83, 36, 5.4, -1))),
    );
    const fruit = piece(
      'fruit',
      'rust',
      spline('0,41 13,43.6 21,55 23,72 20,89 11,99 0,101 -11,99 -20,89 -23,72 -21,55 -13,43.6'),
    );
    const seeds = range(6)
      .flatMap(row =>
        (row % 2 ? [-13, 0, 13] : [-19, -6.6, 6.6, 19]).map(x => [x, 49 + row * 9.2 - x * x * 0.006] as const),
      )
      .filter(([x, y]) => y > 50 || Math.abs(x) < 10);
    cells(seeds, grow(fruit, -0.4), 1.4, 0.8).forEach((plate, index) => {
      const [x, y] = seeds[index] ?? [0, 0];
      piece('scale', x > 10 ? 'orange' : x < -3 ? 'yellow' : 'gold', plate);
      if (Math.abs(x) < 15)
        piece(
          'prickle',
          'bark',
          polygon(`${x},${y - 2.6} ${x + 2.4},${y + 1.8} ${x},${y + 0.8} ${x - 2.4},${y + 1.8}`),
        );
    });
    piece(
      'near crown',
      'lime',
      mirror(unite(leaf(0, 43, -8, 17, 4.6, -2.6), leaf(0, 44, -54, 19, 5, -2), leaf(0, 44, -90, 23, 5.6))),
    );
  },
});
