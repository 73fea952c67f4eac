import { circle, defineMotif, ellipse, leaf, limb, puff, spline, stroke, tufts, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Cottontail Rabbit',
  tags: ['bunny', 'rabbit', 'easter', 'clover', 'meadow', 'garden', 'woodland', 'nursery', 'spring', 'brown', 'hare'],
  sizeIn: 14,
  scenery: ['grass'],
  draw(piece) {
    piece(
      'grass',
      'moss',
      unite(spline('0,94! 20,88 76,88 98,93! 76,97 20,97'), tufts('7,94 15,92', 4, -118, -84, 19, 3, 1.2)),
    );
    const tail = piece('tail shadow', 'silver', puff('82,75 88,73 91,79 87,85 81,83', 8, 3.6));
    piece('cotton tail', 'white', puff('82,75 87,73.6 88.6,77.6 85,81', 6, 3.2), tail);
    piece('far foreleg', 'bark', unite(limb('29,70,9 28,82,5 27,89,4.4'), ellipse(24.6, 90, 5, 2.6)));
    const body = piece(
      'body',
      'tan',
      spline('24,46 40,42 50,47 64,48 77,56 83,70 81,84 72,92 48,90 34,82 24,72 20,59'),
    );
    piece(
      'back',
      'bark',
      spline(
        '36,40! 70,42 90,62 84,94! 70,94! 77,82 77,70! 74,72! 73.6,65.2 71,59! 69.8,60.8 68,62! 66.2,57.6 63,54! 62.3,56.2 61,58! 58.4,55 55,53! 54.4,55.7 53,58! 50.5,54.5 47,52! 46.3,54.2 45,56! 43.4,53.2 41,51!',
      ),
      body,
    );
    piece(
      'haunch shadow',
      'bark',
      spline('66,63! 56,67 52,76 55,85 62,92! 38,92! 38.1,83.7 41,76! 42.8,77.3 45,78! 49,69 56,63.6'),
      body,
    );
    piece(
      'haunch light',
      'sand',
      spline(
        '68,65.6! 58,68.6 54.6,76 59,86! 58.6,81.9 59.6,78! 61.4,80.9 64,83! 63,78.5 63.6,74! 66,76.5 69,78! 67.4,74.7 67,71! 69.4,71.9 72,72!',
      ),
    );
    piece('hind foot', 'cream', spline('46,92 49,88 57,87.6 68,89 75,88.6 74,93.4 60,94'));
    const foreleg = piece(
      'near foreleg',
      'tan',
      weld(unite(stroke('38,64,0 38.6,72,10 38.6,81,6.6 37,90,5'), ellipse(34.6, 91.6, 5.6, 2.8)), 1),
    );
    piece('front paw', 'cream', spline('28,88! 35,86! 37,88! 39,85! 42,88! 42,97! 28,97!'), foreleg);
    piece(
      'bib',
      'parch',
      spline(
        '21,48! 28.8,50.4 37,50! 35.3,56.9 36,64! 34,62! 32.1,67.3 32,73! 30.5,71.2 29.6,69! 28.1,72.9 28,77! 25.2,72.8 24,68! 22.4,71! 19.4,60',
      ),
    );
    piece('far ear', 'bark', spline('26,31! 23.6,19 25,7 29,1 33,8 34,20 32,31!'));
    piece('near ear', 'tan', spline('30,31! 34,18 42,7 49,3.6 50,11 46,23 37,34!'));
    piece('ear lining', 'cream', leaf(34.6, 31, -61, 28, 7.4, 0.6));
    piece('inner ear', 'pink', leaf(35.6, 30, -60, 22, 4, 0.8));
    piece(
      'chin shadow',
      'bark',
      spline('22,52! 40,38! 42.4,42.7 43,48! 41,47.6! 40.7,52 39,56! 37,54! 35.3,56.3 33,58! 28,56'),
    );
    const head = piece('head', 'tan', spline('9.6,44 13,37 19,30 28,27 37,30 41,39 38,49 29,53.6 18,52.6 12,49.6'));
    piece('forehead', 'bark', spline('9,43! 16,37 22,31.6 31,29! 28,24 12,30'), head);
    piece('cheek', 'cream', spline('8,45! 15,43.4 21,46 32,44! 30.8,46.1 29,47.6! 32.6,47.9 36,47! 30,56 12,55'), head);
    piece('eye ring', 'parch', ellipse(24, 38.2, 4.8, 3.8, -25));
    piece('eye', 'black', spline('20.6,40.2! 22,36 27.4,36.2! 25.8,40.2'));
    piece('eye glint', 'white', circle(23.2, 37.2, 0.75));
    piece('mouth', 'brown', stroke('11,45,1 12.4,48.4,1! 15,49 17.6,48.2,0.3'));
    piece('nose', 'brown', spline('9.2,43.4 10.6,42.8 13.4,42.6! 11,45.8 9.6,45'));
  },
});
