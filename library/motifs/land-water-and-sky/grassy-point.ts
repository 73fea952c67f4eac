import { defineMotif, spline, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Grassy Point',
  tags: ['shore', 'peninsula', 'lakeside', 'headland', 'grass', 'ground', 'landscape', 'green', 'backdrop'],
  sizeIn: 12,
  draw(piece) {
    piece('shoreline', 'bark', spline('0,10! 50,14 84,23 100,28! 86,31 72,31.6 56,35.4 36,36.4 20,39 0,39.4!'));
    piece('sandy edge', 'sand', spline('0,10! 50,13 82,21.4 98,27.2! 84,28.6 70,29 55,32.4 36,33.2 20,35.8 0,36!'));
    const turf = piece(
      'turf',
      'moss',
      unite(
        spline('0,2! 22,3 50,8 74,17 91,24.6! 70,26 54,29 36,30 20,32.4 0,32.6!'),
        tufts('63,16 69,18', 4, -112, -48, 10, 2.6, -1, 3),
      ),
    );
    piece('sunlit grass', 'lime', spline('-1,0! 40,0! 60,12.4! 42,10! 52,15.6! 26,11! 34,16.4! 14,12.4 -1,12!'), turf);
    piece(
      'shaded grass',
      'forest',
      unite(
        spline('-1,26! 20,27 44,26.6 70,25.6! 60,36! -1,36!'),
        tufts('3,29 14,29', 4, -100, -55, 11, 3, -1, 2),
        tufts('26,29 35,29', 4, -105, -50, 8.4, 2.8, -1, 5),
      ),
      turf,
    );
  },
});
