import { along, defineMotif, ellipse, leaf, polar, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Bighorn Ram',
  tags: ['bighorn sheep', 'ram', 'horns', 'aries', 'portrait', 'rocky mountains', 'desert', 'western', 'brown'],
  sizeIn: 16,
  draw(piece) {
    const neck = piece(
      'neck',
      'bark',
      spline(
        '36,44! 56,26 72,44 80,66 90,84! 86.4,84.1 83,83! 81.7,87.9 82,93! 78.2,91.6 75,89! 71.7,93.6 70,99! 66.6,97 64,94! 59.7,97.9 57,103! 53.9,99.9 52,96! 47.6,97.8 44,101! 42.3,97.2 42,93! 38.4,92.9 35,94! 33,80 36,64',
      ),
    );
    piece(
      'neck shadow',
      'brown',
      spline(
        '30,46! 60,20! 96,80! 80,88! 76.6,82.9 75,77! 73.3,80.8 73,85! 68.7,80.6 66,75! 63.9,78.2 63,82! 58.7,77.6 56,72! 53.7,73.7 52,76! 46,65 34,62!',
      ),
      neck,
    );
    piece(
      'chest',
      'tan',
      spline('32,64! 36.2,66.8 41,68! 47,84! 44,82! 44.4,88.8 47,95! 43.4,92 41,88! 38.7,92.2 38,97! 32.4,94.4 28,90!'),
      neck,
    );
    const farHorn = piece('far horn', 'tan', stroke('31,27,11 30,15,12 38,6,11 52,6,9'));
    piece(
      'far horn ridge',
      'bark',
      unite(leaf(22, 19, -4, 14, 1.8), leaf(24, 8, 32, 14, 1.8), leaf(33, 0, 62, 14, 1.8)),
      farHorn,
    );
    const head = piece(
      'head',
      'bark',
      spline('4,50 8,42 16,33 24,25 36,20 52,24 60,38 54,52 40,59 26,60 16,62 9,60.6 5,56'),
    );
    piece(
      'face',
      'tan',
      spline('12,54! 22,52 31,46! 28,45! 33.4,43.4 38,40! 35,39! 39.1,36.1 42,32! 36,14 4,36'),
      head,
    );
    piece('bridge of nose', 'sand', spline('8,46! 16,40 22,32 32,26! 26,18 6,36'), head);
    piece('muzzle', 'parch', spline('7,41! 13,45 18,52 20,64! 2,64 0,48'), head);
    piece(
      'nose and mouth',
      'black',
      unite(spline('3.6,49.6 5.6,47.6 11.6,47! 8.6,50.4 5.4,52.4'), stroke('5,51,1 6.4,56,1.1! 12,56.6,1.1 18,55,0.3')),
    );
    piece('eyelid', 'cream', spline('23,39! 26,33 31,31.4 35.6,33! 32,38'));
    piece('eye rim', 'black', spline('24.4,38.4! 26.6,34 30.6,32.6 34.2,33.4! 31,37'));
    piece('eye', 'gold', ellipse(29.4, 35, 2.5, 1.7, -18));
    piece('pupil', 'black', ellipse(29.2, 34.9, 1.6, 0.85, -12));
    const curl = '39,24,15 47,13,18 64,9,18 79,20,16.6 82,39,14.4 71,55,12 55,58,9 43,51,5.6 38,41,0.8';
    piece('inside of the curl', 'brown', spline('47,24 62,14 80,30 76,50 58,56 45,49 47,38'));
    piece('ear', 'bark', spline('43,35! 50,29 58,26 66,26! 61,34 53,40 44,43!'));
    piece('inner ear', 'tan', spline('48,36! 54,30.4 63,28! 58,34 50,39! 54,34!'));
    const horn = piece('horn', 'sand', unite(stroke(curl), ellipse(39, 24, 7.5, 4, 16)));
    piece('horn light', 'parch', stroke('33,21,0 44,7.6,7 65,2.6,8 84,16,7 89,36,0'), horn);
    piece(
      'horn shadow',
      'tan',
      stroke('42,32,9 51,19,9 63,17,9 73,24,9 75,38,9 68,50,8 56,54,6 45,49,4 39,40,2'),
      horn,
    );
    const ridges = along(curl, 14)
      .slice(1, -2)
      .map(({ x, y, degrees, t }) =>
        leaf(...polar(x, y, 11 - 6 * t, degrees + 90), degrees - 90, 21 - 10 * t, 2.1, 1.4),
      );
    piece('horn ridge', 'bark', unite(...ridges), horn);
  },
});
