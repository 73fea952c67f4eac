import { circle, defineMotif, rim, scallops, spline, stroke, subtract, unite } from '../../src/kit';

export default defineMotif({
  title: 'Goldfish',
  tags: ['fish', 'pet', 'fantail', 'aquarium', 'fishbowl', 'pond', 'orange'],
  sizeIn: 12,
  draw(piece) {
    piece(
      'tail',
      'sunset',
      spline(
        '52,36! 62,22 76,12 90,11 101,6! 98,20 89,31 80,40! 91,46 96,58 95,72! 88,66! 86,76 78,86! 74,74 64,62 53,48!',
      ),
    );
    piece(
      'tail rays',
      'yellow',
      unite(
        stroke('54,41,4 68,25,3.4 92,14,0'),
        stroke('54,42,4 72,35,3 88,25,0'),
        stroke('54,43,4 76,47,3.4 91,62,0'),
        stroke('54,44,4 71,57,3.4 79,76,0'),
      ),
    );
    piece(
      'top and belly fins',
      'scarlet',
      unite(
        spline('23,26! 29,12 40,5 55,4! 50,11 51,19 54,25! 50,34!'),
        spline('27,26! 48,30! 48,52! 56,61 58,71! 47,66 40,58! 39,68 42,78! 31,71 26,57!'),
      ),
    );
    piece('eye', 'black', circle(15, 37, 4.6));
    const body = spline(
      '1.4,41! 4,39.4! 9,31 19,24 33,21.6 46,27 54,36 61,40! 59,43 60,48! 53,50 44,58 30,61 16,57 7,50 4.6,47.4! 2,46.6! 4.6,43.8!',
    );
    const eyeHole = subtract(circle(15, 37, 3.3), circle(13.2, 34.8, 1.5));
    piece('body', 'orange', subtract(body, eyeHole));
    piece('belly', 'yellow', spline('4,48! 16,50.6 32,52 46,49 58,45! 50,66! 8,64!'), body);
    piece('front scales', 'yellow', rim(scallops('27,31 29,38 28,44', 3, 4.6), -2.4, 0));
    piece('back scales', 'yellow', rim(scallops('38,33 40,38 39,43', 2, 5.4), -2.4, 0));
    piece('side fin', 'scarlet', spline('21,47! 29,48 38,55! 32,56.6 29,63! 23,56'));
  },
});
