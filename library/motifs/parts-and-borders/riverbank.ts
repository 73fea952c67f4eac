import { defineMotif, leaf, limb, place, rectangle, spline, stroke, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Riverbank',
  tags: ['bank', 'backdrop', 'river', 'stream', 'creek', 'shore', 'cattails', 'water', 'landscape'],
  sizeIn: 24,
  draw(piece) {
    const frame = rectangle(0, -20, 100, 68);
    piece('river', 'lake', rectangle(0, 14, 100, 34));
    piece(
      'reflection',
      'sea',
      spline('0,14! 100,14! 100,35! 80,34 66,32! 76,30.6! 54,28.6 40,26.4! 50,25! 26,23.4 8,23.6! 16,21.6! 0,21!'),
    );
    piece('ripple', 'sea', unite(leaf(40, 37, 1, 30, 1.6, -0.5), leaf(54, 37.6, 6, 36, 1.8, 0.6)));
    piece(
      'earth',
      'bark',
      spline('0,9! 100,9! 100,30! 88,29.6 76,26.6 64,25.6 52,21.6 38,20.6 24,18.4 12,18.8 0,17.6!'),
    );
    piece(
      'meadow',
      'lime',
      unite(
        spline(
          '0,5! 22,3 50,6 78,3 100,1! 100,23! 92,22.6! 90,24.6! 85,22! 81,23! 76,20! 70,19.6! 67,21.4! 62,18.4! 58,19! 52,16! 44,15.6! 41,17! 37,14.6! 26,13.6! 23,15.2! 19,13.6! 9,14.6! 0,13!',
        ),
        tufts('32,6 38,6.6', 4, -120, -65, 7, 1.6, 0.6, 4),
      ),
    );
    piece(
      'far rushes',
      'forest',
      unite(
        spline('56,14! 76,12 100,9! 100,17! 80,16'),
        tufts('72,14 78,14', 4, -125, -70, 9, 1.8, 0.7, 2),
        tufts('87,13 96,12', 5, -120, -76, 15, 2.1, 1, 5),
      ),
      frame,
    );
    const cattails = [
      [11, 28, -1],
      [18, 30.6, 9],
      [5, 31, -7],
    ] as const;
    piece(
      'near reeds',
      'forest',
      unite(
        spline('0,42! 14,42.6 30,45 50,48! 0,48!'),
        tufts('3,46 28,47', 7, -104, -56, 16, 2.2, -1, 3),
        ...cattails.map(([x, y, degrees]) => place(stroke('0,-8,0.6 0,30,1.1'), { x, y, turn: degrees })),
      ),
      frame,
    );
    for (const [x, y, degrees] of cattails)
      piece('cattail', 'bark', place(limb('0,-5,2.5 0,1,2.5'), { x, y, turn: degrees }));
  },
});
