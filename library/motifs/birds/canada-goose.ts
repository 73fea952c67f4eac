import { along, circle, defineMotif, feathers, leaf, polygon, spline, stroke, unite } from '../../src/kit';

// Known by its long black neck, white chinstrap and brown wings, here at the top of their beat.
export default defineMotif({
  title: 'Canada Goose in Flight',
  tags: ['goose', 'geese', 'canadian', 'flying', 'migration', 'autumn', 'fall', 'waterfowl', 'honker'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far flight feathers',
      'char',
      unite(
        spline('48,64! 46,44 52,28 62,26 64,42 60,64!'),
        ...[0, 1, 2, 3].map(n => leaf(61 - n * 2, 34 + n * 3, -92 - n * 9, 31 - n * 2, 6.4, 1)),
      ),
    );
    piece('far wing', 'brown', spline('52,66! 53,44 57,33! 58.6,36! 61.6,19! 66,32 67.6,43 64,54 63,66!'));
    piece('tail', 'black', spline('18,69.4! 8,71.6 -1,73! 1.6,75! 0,77! 9,78.4 18,79!'));
    piece('foot', 'char', spline('30,78! 20,80 10,80.6! 12,82.4! 10.6,85! 21,83.4 32,82.6!'));
    const neck = piece(
      'neck and head',
      'black',
      spline('62,62! 71,60.6 79,56 84,51.4 90,50.6 94.6,53.6 101.6,57 101.4,58.8 93,59 87,60.6 80,64.6 73,71 66,75!'),
    );
    piece('bill', 'char', polygon('95,51 105,55 105,62 93,61 93.4,56.6'), neck);
    piece('chinstrap', 'white', spline('85,53.4 87.4,53.8 88.4,57 91,61! 83,64! 83.6,58'), neck);
    piece('eye ring', 'tan', circle(90.8, 54, 1.35));
    piece('eye', 'black', circle(90.9, 54, 0.75));
    const body = piece(
      'body',
      'tan',
      spline(
        '10,74.6! 13.6,73.4! 12,70.6! 24,67 38,62 54,60.6 66,61.4! 69.6,66 70.6,73! 63,79.6 48,83.6 32,83 21,80.4 12,78.6! 13.6,76.4!',
      ),
    );
    piece('breast', 'cream', spline('58,58! 76,58! 72,80 44,86! 53,79! 48,78! 56,74! 52,72! 58,68'), body);
    piece('flank bar', 'bark', unite(...[0, 1, 2].map(n => leaf(33 + n * 5.4, 71, 96, 11 - n, 2.2, -1.4))), body);
    piece('undertail', 'white', spline('10,68! 19,67! 22,73 29,76! 26,77.4! 32,85! 10,84!'), body);
    const primaries = along('42,33 41,39 40,45', 6).map(({ x, y, t }) =>
      leaf(x, y, -122 - t * 44, 48 - t * 24, 6.8, 1.6),
    );
    piece(
      'flight feathers',
      'brown',
      unite(
        ...primaries,
        feathers('40,46 41,56 44,66', 6, 188, 166, [21, 19], 6.2),
        spline('40,28 50,40 56,66 42,70 34,50'),
      ),
    );
    piece(
      'wing coverts',
      'bark',
      unite(
        spline('32,14! 44,26 54,41 56,54 60,66 50,70 42,64 39,42'),
        feathers('44,34 45,46 48,65', 8, -136, -192, [21, 14], 5.6),
      ),
    );
    piece(
      'shoulder',
      'tan',
      unite(
        spline('37,19.6! 46,28 54.4,41 56.6,54 61,66 54,70 48,62 47,42'),
        feathers('49,38 51,50 53,66', 7, -136, -190, [13, 11], 5),
      ),
    );
    piece('leading edge', 'sand', stroke('42,24,0 52.4,40,3.4 55,54,3.6 59,68,0'));
  },
});
