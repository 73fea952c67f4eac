import { circle, defineMotif, leaf, limb, spline, unite } from '../../src/kit';

// Known by its raised wings, fanned tail and olive sprig.
export default defineMotif({
  title: 'Peace Dove',
  tags: ['dove', 'peace', 'olive branch', 'white', 'wedding', 'christmas', 'easter', 'flying', 'faith', 'christian'],
  sizeIn: 10,
  draw(piece) {
    piece(
      'olive sprig',
      'moss',
      unite(
        limb('87,34,1.5 92,45 91,58'),
        leaf(87.6, 35, -108, 12, 4.8),
        leaf(89.6, 39, -42, 12, 4.8),
        leaf(92, 49, 36, 12, 4.8),
        leaf(92, 52, 134, 11, 4.6),
        leaf(91, 57, 88, 12, 4.8),
      ),
    );
    piece(
      'far wing',
      'mist',
      spline('64,48! 67,34 66,20 60,8 52,0! 50,7 52,13! 47,10! 47,17 50,22! 45,21! 46,32 52,48!'),
    );
    piece(
      'body and tail',
      'silver',
      spline(
        '91.6,44! 85,40.6! 81,36 74,36 67,43 54,50 38,61 22,64 6,63! 8,68 15,71! 7,75! 12,78.6 19,78! 14,85! 20,85.6 26,82! 25,90! 32,85 41,75 56,73 71,67 79,57 82,49 85.6,45.6!',
      ),
    );
    piece(
      'breast and near wing',
      'white',
      spline(
        '84.4,41.6 80.6,37 74.4,37 67,44.6! 59,36 49,24 31,15 9,8! 12,16 20,22! 11,22! 16,29 25,32! 18,34! 24,40 32,41! 27,45! 33,49 40,49! 37,53! 45,57! 37,64 21,70! 33,69! 26,77! 40,70 55,69 69,64.6 77.6,56 81,48',
      ),
    );
    piece(
      'wing shadow',
      'mist',
      spline('62,52! 56,41 46,31 27,22! 37,31! 30,31! 41,39! 36,41! 47,46! 44,49.6! 53,53.4'),
    );
    piece('eye', 'black', circle(79, 41.4, 1.5));
  },
});
