import {
  cells,
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  leaf,
  polygon,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Beaver',
  tags: ['dam', 'lodge', 'pond', 'river', 'canada', 'oregon', 'woodland', 'north woods', 'log', 'brown'],
  sizeIn: 16,
  scenery: ['bank'],
  draw(piece) {
    piece('bank', 'moss', spline('4,92! 30,85 70,83 92,85.6 106,91! 80,95.6 40,96.6'));
    const tail = piece('tail', 'black', spline('34,76! 24,77 14,73.6 2,75 -6,82 -2,89 11,91 24,87 36,86!'));
    piece('tail scale', 'char', unite(...cells('-2,82 4,77 4,87 10,82 16,77 16,87 22,82', grow(tail, -0.9), 1.1)));
    const body = piece(
      'body',
      'brown',
      spline(
        '72,25 60,27 46,31 33,42 26,56! 28,55.4! 23.6,65 23,73! 24.6,72! 27,83 37,89.6 54,90 67,86 73,77! 74,79! 77,68 78,58 82,46',
      ),
    );
    piece(
      'coat',
      'bark',
      unite(
        spline('76,22 44,26 26,48 34,58 48,54 60,50 66,42'),
        tufts('31,54 41,54 52,50 61,44', 5, 116, 108, 15, 7, -1, 3),
      ),
      body,
    );
    piece(
      'sunlit back',
      'tan',
      spline('68,22! 64,30 55,37! 56.6,33! 50,37 45,44! 45.6,39.6! 40,44 36,52! 36,47! 31,52 28,58! 24,40 44,24'),
      body,
    );
    piece('chest', 'tan', spline('70,46! 86,44! 80,66 73,78! 72.4,73! 69.6,77! 70,70 68,62'), body);
    const haunch = piece(
      'haunch',
      'bark',
      spline('33,81! 37,72 44,66 54,63.6 63,69 65,78 58,86! 56,81! 48,86! 49,80! 40,85! 41,78!'),
    );
    piece(
      'haunch light',
      'tan',
      spline('43,66! 55,61 65,69 63,78! 61.6,73! 58,77! 57.6,70.6! 52,74! 53,68.6! 46,71! 48,67.6!'),
      haunch,
    );
    piece(
      'webbed foot',
      'char',
      spline('47,88 52,85.6 62,86 70,84.6 77,85.4! 74.4,87.6! 78.6,90! 74,90.8! 75,93.6! 63,91.6 50,91.4'),
    );
    const branch = piece(
      'peeled branch',
      'tan',
      unite(stroke('84,90,5 88,66,4.6 94,48,4 100,35,2.6 103,23,1.4'), stroke('93,51,1.8 98,49,1.4 101,49,1.2')),
    );
    piece('branch bark', 'rust', polygon('78,76 85,71 86,76 91,70 90,94 78,94'), branch);
    piece('leaf', 'moss', unite(leaf(102.8, 25, -96, 14, 8, 0.6), leaf(99, 49, 32, 13, 7.4, -0.6)));
    piece('arm shadow', 'brown', spline('58,52! 68,52 78,60! 78,68 66,68 58,62'), body);
    piece('near arm', 'bark', spline('55,44! 65,48 72,57 84,60! 84,65! 72,65.6 63,63! 64.6,61.6! 57,57! 59,56!'));
    piece('front paw', 'char', unite(feathers('84,61.2 84,63.8', 3, -10, 26, 7.6, 2.2), ellipse(84, 62.5, 3, 2.8)));
    piece('jaw shadow', 'brown', spline('66,28! 61,36 59,43! 62.6,41.6! 63,48! 66,46.6! 69,52! 71,50! 76,52 84,46!'));
    piece('teeth', 'yellow', spline('86.6,40! 91.6,39! 91.6,43 90.6,46.6! 87,46.2!'));
    const head = piece(
      'head',
      'bark',
      spline(
        '64,29 70,23.4 79,22.6 87,26 93,31.6 94.2,37 91.4,41 86.6,41.6! 86,45.6 80,48 72,47! 73,45.4! 66,43! 67.6,41.6! 64,36',
      ),
    );
    piece('crown', 'tan', spline('66,22! 82,19 95,32! 87,28.6 80,26.6 72,29! 74,26.6!'), head);
    piece('cheek', 'tan', spline('96,33! 88,32.6 81,35.6 71,36! 74,38.4! 69.6,40! 75,42! 73.6,44! 82,47 96,44!'), head);
    piece('ear', 'brown', ellipse(67.6, 25.4, 3.2, 3.8, -30));
    piece('inner ear', 'tan', ellipse(68.2, 26, 1.3, 2, -30));
    piece(
      'nose and mouth',
      'black',
      unite(
        spline('89,31.4 92,30.4 94.6,33 94,35.8 91,34.6'),
        stroke('93.8,35,0.9 91.4,40.4,1 86.6,41.4,1.2 83,42.4,0.3'),
      ),
    );
    piece('eye', 'black', spline('78.6,30.4! 81.4,28.8 83.6,31.6! 80.8,32.4'));
    piece('eye glint', 'white', circle(81.5, 30.2, 0.6));
  },
});
