import { defineMotif, rectangle, spline, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Grassy Bank',
  tags: [
    'shore',
    'riverbank',
    'slope',
    'foreground',
    'corner',
    'grass',
    'ground',
    'landscape',
    'green',
    'backdrop',
    'hill',
  ],
  sizeIn: 20,
  draw(piece) {
    const frame = rectangle(0, -10, 100, 37);
    const slope = spline('0,27! 16,19.6 34,14.4 66,10.4 84,6 100,1! 100,27!');
    piece(
      'sunlit grass',
      'lime',
      unite(
        slope,
        tufts('23,19 28,18', 4, -130, -70, 7, 1.7, 0.6, 2),
        tufts('68,12 74,11', 5, -130, -65, 8.6, 1.8, 0.8, 4),
        tufts('89,7 95,5', 4, -125, -75, 9, 1.9, 0.8, 7),
      ),
      frame,
    );
    piece('bank', 'moss', spline('2,27! 20,20.6 38,16.6 56,15! 50,13.8! 70,12.6 88,8.6 100,4.6! 100,27!'));
    piece(
      'ferny slope',
      'fern',
      unite(
        spline('12,27! 34,21.6 62,19 84,15 100,11! 100,27!'),
        tufts('40,23 47,22', 4, -130, -70, 7, 2, 0.6, 3),
        tufts('78,18 87,16', 5, -125, -65, 8, 2.1, 0.7, 8),
      ),
      frame,
    );
    piece(
      'near grass',
      'forest',
      unite(
        spline('42,27! 66,24.6 86,22.6 100,19.6! 100,27!'),
        tufts('60,26.6 67,26', 4, -125, -65, 7, 2, 0.6, 5),
        tufts('90,24 97,23', 4, -125, -80, 9, 2.2, 0.7, 6),
      ),
      frame,
    );
  },
});
