import { circle, defineMotif, leaf, limb, spline, stroke, unite } from '../../src/kit';

// Known by its long black neck, white chinstrap and brown wings, here on the downstroke.
export default defineMotif({
  title: 'Canada Goose in Flight',
  tags: ['goose', 'geese', 'canadian', 'flying', 'migration', 'autumn', 'fall', 'waterfowl', 'honker'],
  sizeIn: 18,
  draw(piece) {
    const farWing = piece(
      'far wing',
      'brown',
      spline(
        '56,45! 56,32 52,22 40,11 22,3! 26,9! 22,9.6! 28,15! 25,16.6! 31,21! 28.6,23! 34,27! 32,30! 36,33! 34,36! 38,46!',
      ),
    );
    piece(
      'far wing coverts',
      'bark',
      spline('58,46! 59,26 46,13 33,9! 41,18! 37,18! 43,25! 39,26! 44,31! 40,33! 45,37! 42,40! 46,46!'),
      farWing,
    );
    piece('far wing edge', 'tan', stroke('54,44,3 54,32,5 50,22,4 39,11,0'), farWing);
    piece('tail', 'black', spline('20,46.4! 10,48.6 3,49! 5,51.6! 2.6,53! 6,54.6! 5,56.6! 20,56!'));
    const body = piece('body', 'sand', spline('11,52! 19,46 34,41 52,39.4 65,41! 68,48.6! 63,57 48,63 30,62 19,57.6'));
    piece('back', 'tan', spline('18,46! 36,38 62,38! 57,43! 60,45! 50,48 22,51!'), body);
    piece('breast', 'cream', spline('70,38! 62,40! 61,48 52,54 44,66! 70,58'), body);
    piece('rump', 'white', spline('8,44! 21,44! 22,50 30,54! 26,55.4! 32,64! 8,62!'), body);
    piece('feet', 'char', unite(limb('30,60,2.2 22,61.6,1.7'), spline('24,60.4! 15,59.6! 16.6,62! 15,64.6! 24,62.4!')));
    const neck = piece(
      'neck and head',
      'black',
      spline('63,40.4! 73,39 80,35 86,30.6 92,31.2 95.4,34.6! 94.4,39 88,41 81,42 74,45 67.6,50! 66,45'),
    );
    piece('chinstrap', 'white', spline('84.4,34 86.4,33.4 88,37 91.6,40! 88,43 84,42! 84,37'), neck);
    piece('bill', 'char', spline('94.4,34.2! 98,36 102,37.6 101,38.8 93,38.8! 93.4,36.4'));
    piece('eye', 'sand', circle(90.6, 34.4, 1.25));
    piece('pupil', 'black', circle(90.7, 34.4, 0.85));
    const wing = piece(
      'near wing',
      'brown',
      spline(
        '51,48 56,55 57,66 51,80 33,97! 36,89! 31,91! 35,83! 31,83.6! 35.6,76! 32,75.6! 36,70! 32.6,68! 36,64! 33,61! 36,57! 33,54! 34,48! 43,46.6',
      ),
    );
    piece(
      'flight feathers',
      'sand',
      unite(
        leaf(54, 68, 126, 31, 2.4, -1.2),
        leaf(53, 66, 134, 25, 2.4),
        leaf(52, 62, 144, 20, 2.4),
        leaf(51, 58, 152, 17, 2.4),
        leaf(50, 54, 160, 16, 2.4),
        stroke('49,53,3 54,69'),
      ),
      wing,
    );
    piece(
      'shoulder',
      'bark',
      spline(
        '32,46! 44,43 55,45.6 59.4,54 59.4,66 50,81! 52,72! 47,74! 50,66! 44,67! 48,61! 42,60.4! 45,55.6! 39,54! 41,51!',
      ),
      wing,
    );
    piece(
      'wing edge',
      'tan',
      spline(
        '44,48.6! 51,50 54.6,56 55.4,65 53.4,71! 53,64! 50.6,64.6! 51.6,59! 48,58.4! 49.6,55! 45.6,53.4! 47.6,51.4!',
      ),
    );
  },
});
