import { defineMotif, rim, rough, spline, stroke, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Split-Rail Fence',
  tags: ['wooden fence', 'rustic', 'ranch', 'farm', 'pasture', 'country', 'posts', 'brown'],
  sizeIn: 20,
  scenery: ['far grass', 'near grass'],
  draw(piece) {
    const rails = [
      '62,15,2.2 78,14.6,3.2 97,16,2',
      '62,25,2.2 80,25,3.2 97,23.6,2',
      '34,13,2.6 52,15,4 70,14.6,2.4',
      '34,26,2.6 52,25.4,4 70,25.6,2.4',
      '0,11,3 20,12,5 42,14,2.8',
      '0,27,3 20,28,5 42,26,2.8',
    ];
    for (const line of rails) {
      const rail = piece('rail', 'bark', stroke(line));
      piece('rail top', 'tan', rim(rail, 0, 1.6));
    }
    for (const [x, top, foot, width] of [
      [92, 10, 33, 4],
      [66, 7, 36, 4.8],
      [38, 4, 39, 5.6],
      [8, 0, 42, 6.6],
    ] as const) {
      const half = width / 2;
      const post = piece(
        'post',
        'brown',
        rough(
          [
            [x - half, foot],
            [x - half + 0.6, top + 1.4],
            [x + half - 0.6, top],
            [x + half, foot],
          ],
          0.05,
          x,
        ),
      );
      piece(
        'post light',
        'tan',
        stroke(
          `${x - half * 0.5},${top - 1},${width * 0.8} ${x - half * 0.6},${top + 14},${half} ${x - half * 0.5},${foot},${half * 0.7}`,
        ),
        post,
      );
    }
    piece(
      'far grass',
      'moss',
      unite(
        spline('0,43! 14,38.6 40,36.6 68,33.6 90,31.6 100,33.6! 70,39 36,44'),
        tufts('61,36 70,35', 5, -125, -60, 7.4, 1.8, 0.6, 3),
        tufts('88,33 95,33', 4, -120, -60, 6, 1.6, 0.6, 6),
      ),
    );
    piece(
      'near grass',
      'green',
      unite(
        spline('0,45! 12,41 36,40 58,41! 30,45.6'),
        tufts('4,43 15,43', 6, -120, -55, 11, 2.2, 0.8, 2),
        tufts('33,42 43,42', 5, -125, -55, 9.4, 2, 0.8, 8),
      ),
    );
  },
});
