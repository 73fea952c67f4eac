import { circle, defineMotif, ellipse, leaf, limb, polygon, spline, stroke, unite, weld } from '../../src/kit';

// Known by its red crown, black neck and black-edged white wings, flung open in its dance.
export default defineMotif({
  title: 'Dancing Crane',
  tags: [
    'crane',
    'red-crowned crane',
    'japanese',
    'whooping crane',
    'marsh',
    'courtship',
    'wading bird',
    'white',
    'asian',
  ],
  sizeIn: 20,
  draw(piece) {
    piece(
      'raised leg',
      'char',
      unite(
        limb('50,62,2.2 61,71,1.9! 54,83,1.3'),
        limb('51,89,0.8 54,83,1.4! 56,89,0.8'),
        limb('54,83,1.2 49,85,0.8'),
      ),
    );
    piece(
      'standing leg',
      'char',
      unite(
        limb('44,62,2.4 41.6,81,1.9! 44,100,1.3'),
        limb('40,101,0.8 44,100,1.4! 52,100,0.8'),
        limb('44,100,1.3 49.6,103,0.8'),
      ),
    );
    piece(
      'far black plumes',
      'black',
      spline('58,46! 80,32! 86,37 90,45! 83,43! 84,51! 78,48! 78,56! 72,52! 71,59! 66,55! 63,61! 58,54!'),
    );
    const farWing = piece(
      'far wing',
      'silver',
      spline(
        '55,45! 65,35 72,25 84,17 99,12! 95,18! 100,18! 94,23.6! 98,25! 91,29! 94,32! 86,34! 88,37.6! 76,42 60,52!',
      ),
    );
    piece(
      'far wing shadow',
      'mist',
      spline('54,44! 70,22 88,15! 80,23! 85,24! 77,29! 81,32! 73,34.6! 75,39! 68,40! 68,45! 60,49!'),
      farWing,
    );
    piece('tail plumes', 'char', spline('42,55! 32,58 22,67! 29,65! 25,73! 32,69! 31,77! 38,69 43,63!'));
    const body = piece(
      'body',
      'silver',
      spline('55,36! 60,36! 63,45 61,55 53,63 47,65 44,70! 41,65 33,63! 38,54 47,46 54,42'),
    );
    piece('breast', 'white', spline('55,35! 59.4,35! 62.2,45 60,54 52,61! 53,57! 46,61! 48,56! 41,58! 46,47'), body);
    piece(
      'near black plumes',
      'black',
      spline('46,48! 22,28! 14,34 8,41! 16,40! 13,48! 21,45! 20,53! 27,49! 27,57! 33,52.6! 35,58! 44,56!'),
    );
    const wing = piece(
      'near wing',
      'silver',
      spline('54,47 46,35 40,22 26,11 6,3! 10,10! 3,9! 9,16.6! 2,17! 10,23! 4,25! 13,29! 9,32! 19,35 30,45 46,54'),
    );
    piece(
      'feather shadows',
      'slate',
      unite(...[207, 194, 180, 166].map(degrees => leaf(35, 23, degrees, 27, 2))),
      wing,
    );
    piece(
      'wing coverts',
      'white',
      spline(
        '55,48 45.4,35.4 39.4,22.6 26,11.8 15,7.6! 24,16! 18,16! 25,22! 19,24! 27,28! 22,32! 31,34! 28,39! 36,40! 35,45! 42,45! 43,51! 50,53',
      ),
    );
    const neck = piece(
      'neck',
      'black',
      weld(
        unite(
          stroke('57.2,37,5.6 55,30,4.4 53,21,3.8 55,13,4.4'),
          ellipse(56.6, 11, 4.6, 3.1, -35),
          polygon('54.2,36 59.6,35 62.4,42 59.6,40 58.6,44 56.8,40.4 54.2,43'),
        ),
        0.5,
      ),
    );
    piece('nape', 'white', spline('56.4,9.6! 55.4,13 53,17 51,23! 48,14 53,7'), neck);
    piece('bill', 'gold', spline('58.8,7.6! 70,1.4! 61.6,8.4! 70.6,5! 60,11.4!'));
    piece('crown', 'red', ellipse(56.2, 8.3, 3.1, 1.5, -25));
    piece('eye', 'gold', circle(57.6, 10.7, 1));
    piece('pupil', 'black', circle(57.7, 10.7, 0.5));
  },
});
