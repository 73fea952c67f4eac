import { circle, defineMotif, ellipse, leaf, move, polygon, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Donkey',
  tags: ['burro', 'mule', 'jenny', 'farm', 'long ears', 'nativity', 'barnyard', 'gray', 'southwest'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far leg',
      'char',
      unite(
        stroke('55,62,10 53,76,5.6 52.6,81,5 52,90,3.8 52.4,93,4.6'),
        stroke('24,60,13 26,72,8 24,81,4.8 27,90,3.8 28,93,4.6'),
      ),
    );
    piece('tail', 'grey', stroke('15,46,4.4 6,52,2.6 3.6,66,2.2'));
    piece('tail tuft', 'black', leaf(3.8, 63, 96, 15, 5.4, -1));
    piece(
      'mane',
      'black',
      spline('74,20! 68,19! 68,22! 63,22! 64,25! 59,27! 60,29.6! 55,32! 56.6,34.6! 51,38! 52,40! 46,44! 60,46! 76,28!'),
    );
    piece('far ear', 'char', leaf(78, 24, -76, 25, 7.6, 1));
    const body = piece(
      'body',
      'grey',
      weld(
        unite(
          spline(
            '73,21 81,21 87,28 91,38 96,46 95,52 89,54 82,50 75,46! 70,54 67,63 60,69 48,72 35,71 24,66 13,62 9,52 14,44 25,42 40,45 52,43 62,33',
          ),
          stroke('61,60,12 62,73,7 62,81,5 62,83,5.4 62,86,4 62,92,4 62.6,95,4.8'),
          stroke('18,54,17 17,67,12 12.6,77,6 11,81,5.2 11.6,86,4 12,92,4 12.6,95,4.8'),
        ),
        1,
      ),
    );
    piece('belly', 'silver', spline('26,62! 36,64! 38,62! 44,65! 47,62.6! 55,64! 57,76! 23,74!'), body);
    piece(
      'back and shoulder stripe',
      'char',
      unite(stroke('11,47,2 24,42,4.4 40,45,4.4 54,42,4'), stroke('52,43,4.4 55,51,3 55,60,0')),
      body,
    );
    piece('jaw shadow', 'char', stroke('71,32,0 71.6,40,2.6 76,46.6,3 82,50,0'), body);
    piece('thigh shadow', 'char', stroke('26,52,0 26.6,61,2.2 22,70,2 17,77,0'), body);
    piece('muzzle', 'white', spline('93,38! 87,42 84,47 84,56! 102,56! 100,42!'), body);
    piece('nostril', 'char', ellipse(92.4, 46, 1.1, 1.9, -25));
    piece('smile', 'char', stroke('93.6,51.6,0.9 89.6,51,0.9 86.6,48.4,0.4'));
    const ear = piece('near ear', 'grey', leaf(75, 26, -108, 27, 9, -1));
    piece('ear tip', 'black', circle(66, 0, 6.4), ear);
    piece('inner ear', 'parch', leaf(74.2, 23, -109, 19, 4.4, -0.8));
    piece('forelock', 'black', spline('76,20! 82,19.6 86,23 88,29! 84,26! 83,28! 80,24'));
    piece('eye ring', 'silver', spline('76.6,31! 81,29.4 85,32 86.4,37! 80,36'));
    piece('eye', 'black', spline('78,31.4! 81.6,30.8 83.8,32.6 84.4,35.2! 80.4,34.8'));
    piece('eye glint', 'white', circle(81.8, 32.4, 0.6));
    piece('neck highlight', 'silver', spline('68,35! 68,45 65,56! 63.6,52! 61,59! 61,47'));
    piece(
      'hoof',
      'black',
      unite(
        ...(
          [
            [12.6, 95],
            [28, 93],
            [52.4, 93],
            [62.6, 95],
          ] as const
        ).map(([x, y]) => move(polygon('-2.5,-1 2.5,-1 3.8,2.8 -2.6,2.8'), x, y)),
      ),
    );
    const blanket = piece('blanket', 'scarlet', spline('30,42! 40,44.2 49,43! 50,59! 40,60.4 30,59!'));
    piece('blanket stripe', 'yellow', stroke('29,55,1.8! 33,52! 36.6,56! 40,52.4! 43.4,56! 47,52! 51,55!'), blanket);
    piece('blanket band', 'aqua', stroke('29,47.4,2 40,49,2 51,47.6,2'), blanket);
  },
});
