import { defineMotif, spline, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Single Hill',
  tags: ['knoll', 'hilltop', 'meadow', 'grass', 'ground', 'landscape', 'green', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const hill = piece('sunlit hill', 'lime', spline('0,36! 0,20! 16,11 38,0 60,5 82,18 100,23! 100,36!'));
    piece('hillside', 'moss', spline('43,-1! 101,0! 101,37! -1,37! -1,26! 22,22 42,13 48,5'), hill);
    piece('shaded slope', 'green', spline('66,7! 101,10! 101,37! 10,37! 44,28 64,18'), hill);
    piece('footpath', 'cream', spline('37,.6! 31,5 39,11 24,19 31,27 22,37! 40,37! 41,27 30,19.4 42,11.4 33,5'), hill);
    piece(
      'near grass',
      'forest',
      unite(
        spline('46,37! 70,32.6 101,28! 101,37!'),
        tufts('66,35 72,34', 4, -125, -65, 7, 1.8, 0.6, 3),
        tufts('86,32 94,31', 5, -125, -65, 8, 1.9, 0.6, 5),
      ),
      hill,
    );
  },
});
