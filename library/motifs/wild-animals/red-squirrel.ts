import { circle, defineMotif, ellipse, feathers, leaf, limb, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Red Squirrel',
  tags: ['squirrel', 'acorn', 'nut', 'bushy tail', 'woodland', 'forest', 'backyard', 'fall', 'autumn', 'orange'],
  sizeIn: 14,
  draw(piece) {
    const tail = piece(
      'tail',
      'rust',
      spline(
        '56,90! 66,76 63,60 55,44 54,25 63,11 77,7 90,13 97,25 98,41! 96.4,38.2 94,36! 93.9,41.7 92,47! 87,39 82,35! 85,45 92,56! 90.1,55.2 88,55! 90.3,62.3 90,70! 88.8,68.2 87,67! 86.7,74.3 84,81! 82,78! 79,84.7 74,90! 73,87.6! 64,93',
      ),
    );
    piece(
      'tail plume',
      'orange',
      spline(
        '67,84! 71,72 68,58 60,43 59,27 66,15.6 77,12 87,16 92,24 93,33! 91,29.6 88,27! 88.8,31.5 88,36! 82,28 77,29 77,38 83,52! 81.2,50.7 79,50! 82.3,57.2 83,65! 81.6,63.2 79.6,62! 80.5,69.1 79,76! 78,73.8 76.4,72!',
      ),
      tail,
    );
    piece(
      'tail glow',
      'gold',
      spline('73,60! 64,42 63,29 68,19.6 77,16 85,20! 77,21 72,27 71,36! 69.6,34! 70.1,41.3 73,48! 70.6,46!'),
      tail,
    );
    piece('far foot', 'brown', unite(limb('30,88,4 44,88,5'), feathers('31,87 31,89', 3, 188, 170, 9, 2.4)));
    piece('shadow on the tail', 'brown', stroke('56,46,0 65,61,5 68,76,5 60,91,2'), tail);
    const body = piece('body', 'orange', spline('26,38 40,33 48,42 59,52 66,67 65,83 56,92 40,91 30,81 26,66 25,50'));
    piece(
      'back',
      'rust',
      spline('36,32! 72,50! 72,96! 40,96! 36,76 43,65 53,63! 51.7,58.7 49,55! 48,58! 46.9,52.2 44,47! 42,50!'),
      body,
    );
    piece('belly', 'parch', spline('20,36! 26.2,39.1 33,40! 33,52 37,62! 35,72 37,82 43,94! 20,90!'), body);
    const haunch = piece('haunch', 'orange', spline('39,78 43,69 52,66.6 60,72 61,83 54,91 44,88'));
    piece(
      'haunch shadow',
      'rust',
      spline(
        '60,68! 59.5,74.3 57,80! 56.3,77.8 55,76! 53.8,80.8 51,85! 50.4,82.3 49,80! 47,83.4 44,86! 41.5,82.5 38,80! 44,96! 66,90!',
      ),
      haunch,
    );
    piece(
      'hind foot',
      'rust',
      unite(
        spline('34,91 39,89.4 46,89 55,87.6 57,91.6 52,94 36,94.6'),
        feathers('38,91 38,93.4', 3, 186, 172, 10, 2.6),
      ),
    );
    piece('acorn', 'tan', spline('10,48! 21,46! 21.6,53 17.6,59! 12,55'));
    piece(
      'acorn cap',
      'brown',
      unite(spline('8.4,49.4! 10,45 15,43 20,43.6 22.6,47! 15.6,49'), limb('15,44,1.4 13.6,41,1.2')),
    );
    piece(
      'near arm',
      'rust',
      unite(
        spline('43,48! 43,56 37,61.6 28,60 21,57 22,53 29,54.6 35,52.6'),
        feathers('24,54.4 23.6,56.6', 3, 216, 176, 7, 2),
      ),
    );
    piece('far ear', 'brown', spline('25,21! 25,12 29,1! 28.9,4.6 30,8! 30.5,14.3 33,20!'));
    const head = piece(
      'head',
      'orange',
      spline('11.6,32 15,25.6 22,19.6 31,18 39,22 42,31 38,39 29,41.6 19,39.6 13.6,36.4'),
    );
    piece('crown', 'rust', spline('10,32! 18,26 24,22 32,22.4 37,28 37,38! 46,34 40,14 18,16'), head);
    piece('cheek', 'parch', spline('10,34! 17,33 23,35 31,35! 29,37! 34,38! 30,44 14,42'), head);
    piece('near ear', 'rust', spline('32,23! 33,13 41,0! 40,2.9 40,6! 43,4! 41.6,15 39,25!'));
    piece('inner ear', 'sand', leaf(35.6, 23, -78, 13, 3.4));
    piece('eye ring', 'parch', ellipse(24.6, 27.8, 4.3, 3.3, -20));
    piece('eye', 'black', spline('21.4,29.4! 23,25.8 27.6,26.2! 26,29.8'));
    piece('eye glint', 'white', circle(23.9, 27, 0.65));
    piece(
      'nose and mouth',
      'brown',
      unite(ellipse(12.6, 32, 1.7, 1.5), stroke('12.8,32,1 14,35.2,1! 16.4,36,1 19,35.4,0.3')),
    );
  },
});
