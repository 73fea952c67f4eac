import { cells, defineMotif, grow, puff, rectangle, spline, stretch, subtract, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Garden Path',
  tags: ['path', 'backdrop', 'walkway', 'flagstone', 'trail', 'winding', 'lawn', 'garden', 'landscape'],
  sizeIn: 24,
  draw(piece) {
    const frame = rectangle(0, -20, 100, 72);
    piece(
      'far shrubs',
      'forest',
      unite(
        puff('-1,12 3,5 15,1 24,5 34,5 44,10', 16, 3.4, 0.25, 2),
        rectangle(0, 9, 100, 6),
        puff('66,11 72,5 82,5 90,1 99,4 99,12', 14, 3.4, 0.25, 5),
      ),
      frame,
    );
    piece('lawn', 'lime', spline('0,12! 26,10.6 56,8.4 80,10 100,12! 100,52! 0,52!'));
    const path = spline(
      '54,8.4! 43,13 41,19 47,26 42,35 29,43 22,52! 65,52! 66,43 71,33 66,24 55,17.6 55,12.6 60,8.4!',
    );
    piece('flagstones', 'parch', grow(path, -0.2));
    // The stones are laid out square-on, then foreshortened.
    const stones = cells(
      '52,22 47,33 50,43 53,55 65,55 48,74 62,71 36,94 56,92',
      stretch(grow(path, -0.5), 1, 2),
      1.7,
      2.6,
    );
    piece('gravel', 'tan', subtract(path, ...stones.map(stone => stretch(stone, 1, 0.5))));
    for (const [flowers, leaves, ground, count, size] of [
      [
        '68,17 73,13 84,13.6 97,13 100,20 82,20',
        '68,21 82,24 98,24',
        '65,19.6! 82,21.6 100,21! 100,25.4! 80,25',
        7,
        2.5,
      ],
      ['0,31 1,20 10,18 20,21 31,22 34,27 18,31', '2,36 18,35 34,31', '0,32! 18,31 38,29! 20,36.6 0,38!', 8, 2.9],
      ['75,46 78,37 87,34 98,31 101,46', '73,52 98,51', '68,52! 78,47.6 100,46! 100,52!', 7, 3.2],
    ] as const) {
      piece('flower bed', 'magenta', puff(flowers, count * 2, size, 0.2, count), frame);
      piece(
        'bed foliage',
        'forest',
        unite(spline(ground), tufts(leaves, count, -118, -62, size * 3.2, size, 0.5, count)),
        frame,
      );
    }
  },
});
