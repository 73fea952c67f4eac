import { arc, circle, defineMotif, ellipse, leaf, mirror, move, puff, spline, tufts, unite } from '../../src/kit';

// Known by his drooping red cap, rosy cheeks and great white beard.
export default defineMotif({
  title: 'Santa Claus',
  tags: [
    'christmas',
    'xmas',
    'father christmas',
    'st nick',
    'holiday',
    'december',
    'beard',
    'red',
    'saint nicholas',
    'kris kringle',
  ],
  sizeIn: 14,
  draw(piece) {
    const beard = piece(
      'beard shadow',
      'silver',
      spline(
        '24,36! 16,46 15,57 10,64! 16,65! 17,76 16,83! 23,81! 29,92 32,99! 37,95! 46,103 58,108! 56,101! 66,94 70,86! 77,88! 76,78 79,66! 85,65! 80,56 79,46 72,36!',
      ),
    );
    piece(
      'beard',
      'white',
      unite(
        spline('24,38 19,52 24,68 48,80 71,68 76,52 71,38'),
        tufts('23,56 30,70 47,78 64,70 72,56', 8, 108, 76, 21, 8.6, 1.6, 3),
      ),
      beard,
    );
    piece(
      'beard curl',
      'silver',
      unite(leaf(35, 73, 92, 15, 2.4, 2), leaf(47, 79, 82, 16, 2.6, 2), leaf(60, 73, 88, 15, 2.4, -2)),
    );
    const face = piece('face', 'cream', spline('28,32! 68,32! 69,48 64,60 48,66 32,60 27,48'));
    piece('cheek', 'pink', mirror(ellipse(34.6, 54, 5.4, 4.4), 48), face);
    piece('mouth', 'wine', ellipse(48, 66, 7, 6.4));
    piece('lip', 'coral', arc(48, 65, 6.6, 35, 145, 2.2));
    const mustache = mirror(spline('48.1,57! 41,56.6 33,61 26,62 20,58! 23,66.6 33,70 42,68 48.1,63!'), 48);
    piece('mustache shadow', 'grey', move(mustache, 0, 1.5));
    piece('mustache', 'white', mustache);
    piece('nose', 'coral', spline('48,50.6 51.4,52.6 53.4,56 48,59.4 42.6,56 44.6,52.6'));
    piece('nose shine', 'parch', ellipse(46.8, 53.6, 1.6, 1, -30));
    piece('eye', 'indigo', mirror(spline('35.4,48.8! 36.8,45.4 39.4,44.2 41.8,45.4 42.6,48.4! 39.4,48'), 48));
    piece('eye glint', 'white', unite(circle(40, 46, 0.8), circle(57.4, 46, 0.8)));
    const cap = piece('cap', 'red', spline('23,30! 29,14 42,3 60,0 76,7 87,22 91,42! 85,42! 79,28 73,22! 74,32!'));
    piece('cap light', 'scarlet', unite(leaf(29, 26, -42, 36, 8, -4), leaf(42, 22, -34, 24, 4, -2)), cap);
    piece('cap fold', 'wine', spline('60,9! 72,14 82,26 88,43! 68,36! 68,20'), cap);
    const brim = piece(
      'fur shadow',
      'silver',
      puff('21,30 34,25 48,23.6 62,25 75,30 74,37 62,34 48,33 34,34 22,37', 24, 3.5, 0.15),
    );
    piece(
      'fur',
      'white',
      puff('22,30 34,25.6 48,24 62,25.6 73,30 72,33 62,31 48,29.6 34,31 23,34', 21, 3, 0.2, 5),
      brim,
    );
    const brows = mirror(leaf(44, 40.6, 172, 13, 3.4, 2.8), 48);
    piece('eyebrow shadow', 'grey', move(brows, 0, 0.9));
    piece('eyebrow', 'white', brows);
    piece('pompom shadow', 'silver', puff('84,46 89,41 94,46 89,51', 9, 3, 0.1));
    piece('pompom', 'white', puff('85,45 88.4,41.6 92,45 88.4,48.6', 7, 2.6, 0.1));
  },
});
