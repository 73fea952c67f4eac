import { circle, defineMotif, ellipse, spline, stroke, tufts, unite } from '../../src/kit';

export default defineMotif({
  title: 'Koi',
  tags: ['carp', 'fish', 'pond', 'japanese', 'water garden', 'zen', 'swimming', 'orange', 'good luck'],
  sizeIn: 16,
  draw(piece) {
    const fins = piece(
      'fin',
      'orange',
      unite(
        spline('33,24! 22,26 11,35 11,43 21,43 31,36 37,30!'),
        spline('45,13! 54,3 66,-1 70,5 64,13 52,19!'),
        spline('52,45! 44,51 42,60! 50,58 56,52!'),
        spline('68,36! 78,37 84,44! 77,47 70,44!'),
        spline('59,73! 48,74 36,72 23,76! 31,83 43,85! 38,93 37,104! 49,99 58,89 63,78!'),
      ),
    );
    piece(
      'fin rays',
      'dawn',
      unite(
        tufts('35,26 35,27 35,28', 3, 160, 128, 22, 3),
        tufts('47,15 48,16 48,17', 3, -48, -18, 21, 3),
        ...['61,75,3 46,78,3.4 28,77,0', '61,76,3 53,82,2.6 44,85,0', '62,76,3 53,89,3.4 40,100,0'].map(stroke),
      ),
      fins,
    );
    piece('barbel', 'orange', unite(stroke('19,11,1.4 14,15,1.2 13,21,0.4'), stroke('22,5,1.4 23,-1,1.2 29,-3,0.4')));
    const body = piece(
      'body',
      'white',
      spline('17,6 22,3.4 34,5 49,12 63,24 72,40 73,56 69,70 61,80! 56,75! 58,65 56,53 48,42 36,33 25,23 18,13'),
    );
    piece('side shadow', 'silver', stroke('18,12,0 26,24,5 36,33,6 48,42,7 56,54,6 57,75,4'), body);
    piece(
      'orange patch',
      'orange',
      unite(
        spline('38,22 44,18 46,9 60,17 70,32 63,36 60,43 52,40 48,33 40,31'),
        spline('59,52 66,48 76,48 72,68 64,70 62,61'),
      ),
      body,
    );
    piece(
      'red patch',
      'scarlet',
      unite(
        spline('24,10 30,8.6 37,11 39,16 34,21 28,19'),
        spline('45,24 50,19 51,13 61,20 66,30 59,31 55,35 51,29'),
        spline('64,54 74,52 71,63 66,63'),
      ),
      body,
    );
    piece(
      'black patch',
      'black',
      unite(
        spline('41,29 46,31 49,38 45,40 40,35'),
        spline('66,39 71,38 73,45 68,46'),
        spline('58,60 62,62 62,67 58,68'),
      ),
      body,
    );
    piece('dorsal fin', 'parch', spline('49,24! 59,30 66,42 66,58! 62,44 57,34'));
    piece('eye', 'black', unite(ellipse(23.6, 18, 2.1, 1.5, 56), ellipse(31.4, 6.2, 2.1, 1.4, 20)));
    piece('eye glint', 'white', unite(circle(23.3, 17.4, 0.5), circle(30.8, 6, 0.5)));
    piece('lips', 'coral', stroke('17.6,10,0.6 17.6,6,1.8 22,3.8,0.6'));
  },
});
