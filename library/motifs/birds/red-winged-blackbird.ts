import { circle, defineMotif, ellipse, feathers, leaf, limb, rim, spline, stroke, unite } from '../../src/kit';

// Known by its scarlet, yellow-edged shoulders, flared as it sings from a cattail.
export default defineMotif({
  title: 'Red-Winged Blackbird',
  tags: ['blackbird', 'redwing', 'songbird', 'cattail', 'marsh', 'wetland', 'spring', 'singing', 'black'],
  sizeIn: 14,
  scenery: ['reed leaf', 'cattail stem', 'cattail', 'cattail shadow'],
  draw(piece) {
    piece(
      'reed leaf',
      'moss',
      unite(stroke('63,100,2.4 76,82,4.4 86,70,3.4 97,68,0'), stroke('63,100,2.4 54,88,3.6 40,84,0')),
    );
    piece('cattail stem', 'forest', stroke('63,101,2.4 63,72,2.2 72,48,2 88,18,1'));
    const cattail = piece('cattail', 'bark', limb('75.6,42,6.4 84.4,25,6'));
    piece('cattail shadow', 'brown', rim(cattail, -2.4, -1));
    piece(
      'leg',
      'char',
      unite(
        limb('52,52,2.2 60,59,1.6 67,59,1.5'),
        limb('70,57,1.2 66,59,1.5! 68.6,62,1.2'),
        limb('44,56,2.4 50,68,1.7! 62,73,1.5'),
        limb('65.4,71,1.2 61,72.6,1.5! 65,76,1.2'),
      ),
    );
    const tail = piece(
      'tail',
      'black',
      spline('30,54! 40,60! 34,73 27,86! 24,83! 19,85! 17.6,81! 12,81! 12.6,77! 9,75! 20,65'),
    );
    piece('tail sheen', 'steel', unite(...[112, 124, 136].map(degrees => leaf(34, 58, degrees, 27, 2.6))), tail);
    const body = piece(
      'body',
      'black',
      spline('61,10! 55,6.4 48,8 43,15 40,24 33,36 29,50 27,62! 36,64! 48,59 58,50 63,37 62,25 63,17!'),
    );
    piece('breast sheen', 'indigo', spline('57,24! 61,33 60,43 52,53! 54,46! 50,49! 54,37'), body);
    piece('crown sheen', 'steel', stroke('56,8.6,0 49,10.4,2.6 44,20,0'));
    const wing = piece(
      'wing',
      'black',
      spline('51,28 44,21.6 32,24 18,36 3,57! 11,53! 10,58! 18,53! 19,57! 26,52! 28,55! 35,49! 38,51! 49,40'),
    );
    piece(
      'flight feathers',
      'steel',
      unite(leaf(30, 30, 136, 33, 3, 1), leaf(33, 32, 132, 27, 3), leaf(37, 34, 129, 24, 3), leaf(42, 34, 124, 22, 3)),
      wing,
    );
    piece(
      'shoulder edge',
      'yellow',
      unite(ellipse(38, 29, 9, 5, 25), feathers('33,25 39,28 47,31', 4, 146, 116, 14, 6)),
      wing,
    );
    piece(
      'shoulder',
      'red',
      unite(spline('32,23 44,21 51,28 47,34 37,30'), feathers('34,24.6 40,27 47.6,30', 4, 146, 116, 10.6, 6)),
      wing,
    );
    piece('bill', 'char', spline('60.6,10! 66,8.6 73,8.4! 64.6,13.4! 72.6,15! 62.6,17! 59.6,14!'));
    piece('eye ring', 'grey', circle(54.4, 13.6, 2.3));
    piece('eye', 'black', circle(54.5, 13.6, 1.7));
    piece('eye glint', 'white', circle(55, 13.1, 0.62));
  },
});
