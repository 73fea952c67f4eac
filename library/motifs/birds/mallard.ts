import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  intersect,
  leaf,
  polygon,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

// Known by its green head, white collar over a chestnut breast, and curled black tail feather.
export default defineMotif({
  title: 'Mallard',
  tags: ['duck', 'drake', 'greenhead', 'pond', 'lake', 'waterfowl', 'swimming', 'green', 'marsh'],
  sizeIn: 14,
  scenery: ['water', 'near ripple', 'ripple glint'],
  draw(piece) {
    piece('water', 'lake', spline('0,60! 20,55 60,54 88,55 102,59! 90,62! 94,65! 66,68 36,68 10,65! 16,62.6!'));
    piece('tail', 'silver', spline('22,40! 10,37 1,33! 3,38! 0,39! 5,44! 4,45.6! 18,53!'));
    piece('tail light', 'white', spline('22,41! 10,38 2.6,35! 6,41 16,49!'));
    piece('tail curl', 'black', stroke('22,40,4 16,36,3 14.6,32,2.2 17.4,30,1.7 19.6,32.4,0'));
    const body = piece(
      'body',
      'silver',
      spline('7,39! 20,38 34,33 50,33 62,36 66,32! 78,32! 84,41 86,51 81,61! 24,61! 15,52'),
    );
    piece('flank shadow', 'grey', spline('20,48! 36,54! 33,51! 48,55! 46,52.6! 68,54! 68,63! 20,63!'), body);
    piece('rump', 'black', spline('4,36! 26,34! 23,46 27,62! 10,60'), body);
    const breast = piece(
      'breast',
      'brown',
      spline('60,33! 88,28! 90,63! 66,63! 62,57! 65,56! 61,51! 64,50! 60,44'),
      body,
    );
    piece(
      'breast light',
      'rust',
      unite(ellipse(77, 39, 9, 6), tufts('70,39 76,42 83,41', 4, 108, 92, 14, 5, -1)),
      intersect(breast, body),
    );
    const wing = piece('wing', 'brown', spline('62,40 55,33.6 42,31.6 30,34 17,36! 26,42 38,48.6 53,48'));
    piece('wing patch edge', 'white', polygon('29,42 46,43 49,51 34,50'), wing);
    piece('blue wing patch', 'blue', polygon('31.6,42 43.6,43 46.6,51 36.6,50'), wing);
    piece(
      'long feathers',
      'sand',
      unite(leaf(56, 36, 181, 33, 4.4, 2), leaf(56, 39, 180, 31, 4.4), leaf(58, 42, 180, 25, 4.4, -1.4)),
      wing,
    );
    piece('shoulder', 'tan', unite(ellipse(57, 40, 6, 8), feathers('57,36 58,45', 3, 188, 178, 14, 5.2)), wing);
    const head = piece(
      'head',
      'forest',
      spline('85,14! 82,7.6 74,4.6 66,8 63,16 65,25 65.6,33! 72,34.6 78.6,33! 77.6,27 80,23.6 85,21!'),
    );
    piece(
      'head sheen',
      'moss',
      spline('81,9.6! 74,6.8 68,9.6 65.6,16 68,24! 69.4,19.6! 72,23! 73,19! 78,20! 74,14.6 75.6,10.6'),
      head,
    );
    piece('collar', 'white', stroke('65,31.6,2.4 72,33.4,2.6 79,31.8,2.4'));
    piece('lower bill', 'tan', spline('82.6,20! 96,23! 94,25 88,23.4 83,22.6!'));
    piece('bill', 'yellow', spline('85,13.6! 90,18 97,21 98.6,23.4 95,23.8 88,21.8 81.6,20.6! 84,17.6'));
    piece('eye ring', 'tan', circle(78.4, 13.4, 2.2));
    piece('eye', 'black', circle(78.5, 13.4, 1.7));
    piece('eye glint', 'white', circle(79, 12.9, 0.6));
    piece('near ripple', 'sea', stroke('10,57,0 26,60.6,3.6 44,60.6,4 62,61.4,4 80,60.8,3.6 97,57.6,0'));
    piece('ripple glint', 'white', stroke('32,64.8,0 50,65.4,1.6 70,65,0'));
  },
});
