import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  intersect,
  leaf,
  limb,
  polygon,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

// Known by the black V on its yellow breast, its striped head and long bill. It sings from a fence post.
export default defineMotif({
  title: 'Meadowlark',
  tags: ['bird', 'songbird', 'prairie', 'yellow', 'western meadowlark', 'state bird', 'singing', 'spring'],
  sizeIn: 14,
  pack: '2027-04',
  scenery: ['post', 'post shade', 'post top', 'grass'],
  draw(piece) {
    const post = piece('post', 'tan', polygon('35,80 57,80 58,102 34,102'));
    piece('post shade', 'bark', polygon('49,80 60,80 60,104 40,104 41,88 44,101 48,97'), post);
    piece('post top', 'cream', ellipse(46, 80, 11.2, 3.2));
    piece(
      'grass',
      'moss',
      unite(
        tufts('30,102 36,102', 3, -125, -92, 19, 3.2, 1),
        tufts('56,102 62,102', 3, -84, -52, 17, 3.2, -1),
        limb('30,102,2.4 62,102'),
      ),
    );
    piece(
      'leg',
      'bark',
      unite(limb('43,64,2.2 44,71,1.7 41,79,1.6! 37,80,1.3'), limb('52,64,2.2 54,71,1.7 51,79.4,1.6! 46,80.6,1.3')),
    );
    const tail = piece('tail', 'brown', spline('66,52! 90,65! 89,69 85,72! 62,63!'));
    piece('tail edge', 'white', stroke('64,63,3 87,72,4'), tail);
    piece(
      'bill',
      'bark',
      unite(spline('28,12! 20,8.6 12,7! 19,12 27,17!'), spline('27,15! 19,14.8 11,14.4! 19,17.6 28,20!')),
    );
    const body = piece(
      'body',
      'cream',
      spline('25,12! 31,8 39,9 44,16 48,26 60,35 69,48 75,61! 64,64 52,68 38,65 28,55 24,41 26,28 24.6,19! 26.6,16!'),
    );
    const breast = piece('breast', 'yellow', spline('22,18! 29,19.6 35,25 38,34 42,46 50,57 54,70! 26,66 18,40'), body);
    piece(
      'breast shade',
      'gold',
      spline('24,49! 33,57! 32,52! 41,59! 40,54! 52,60! 56,72! 28,68'),
      intersect(body, breast),
    );
    piece('bib', 'black', spline('23,29! 27,33 30,38! 34,33 37,26! 39.6,32 36,41 30,47! 25,42 22,36!'), body);
    piece('back', 'tan', spline('40,14! 50,16 76,48 78,62! 60,54 41,34! 41,25'), body);
    piece('crown', 'brown', stroke('25,11,1.6 32,8,5 40,10,5.6 45,21,2'), body);
    piece('eyebrow', 'yellow', leaf(26.6, 14.6, -14, 8, 3));
    piece('eye stripe', 'brown', stroke('33,15.4,2 38,17,2.4 42,22,0'));
    const wing = piece('wing', 'brown', spline('42,35 49,31 59,36 68,47 77,62! 62,58 50,52 43,44'));
    piece(
      'wing feathers',
      'tan',
      unite(leaf(52, 37, 43, 30, 3.2, -1), leaf(49, 41, 39, 28, 3.2), leaf(46, 44, 38, 22, 3), stroke('53,37,4 45,44')),
      wing,
    );
    piece('shoulder', 'cream', unite(feathers('43,37 48,32', 3, 66, 36, 14, 5.6), ellipse(46, 35, 5, 4, -30)), wing);
    piece(
      'speckle',
      'brown',
      unite(leaf(45, 38, 62, 7, 2.2), leaf(48, 35.6, 48, 8, 2.2), leaf(50, 56.6, 30, 7, 2), leaf(57, 61, 8, 7, 1.8)),
    );
    piece('eye', 'black', circle(33, 15.4, 2));
    piece('eye glint', 'white', circle(32.5, 14.8, 0.6));
  },
});
