import {
  cells,
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  leaf,
  limb,
  polygon,
  soften,
  spline,
  stroke,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Beaver',
  tags: ['dam', 'lodge', 'pond', 'river', 'canada', 'oregon', 'woodland', 'north woods', 'log', 'brown'],
  sizeIn: 16,
  draw(piece) {
    const tail = piece('tail', 'black', spline('34,77! 24,77 14,73 2,74 -6,81 -2,89 11,92 24,88 36,87!'));
    const scales = cells('-2,81 4,76 4,87 10,81.6 16,76 16,88 22,82.4', grow(tail, -0.8), 1.1);
    piece('tail scale', 'char', unite(...scales));
    piece('far foot', 'black', spline('62,85! 72,84 81,86! 78,87.6! 81,90! 62,90!'));
    piece('far arm', 'brown', limb('68,46,9 78,50,6 85,47,4'));
    const body = piece('body', 'bark', spline('54,22 44,32 32,43 25,60 25,77 34,89 52,91 67,86 74,73 75,57 74,38'));
    piece(
      'back',
      'brown',
      spline(
        '54,18! 51.6,25.8 52,34! 49.2,38.2 48,43! 46.7,41.2 46,39! 42.4,45.1 41,52! 39.7,50.2 39,48! 35.8,54.7 35,62! 33.7,60.2 33,58! 33,73 40,84 54,86 62,78 60,68 52,62! 63,65 68,74 76,72! 70,96! 18,94! 16,40',
      ),
      body,
    );
    piece(
      'chest',
      'tan',
      spline('60,36! 80,36! 78,74! 74.9,77.1 71,79! 71.3,74.4 70,70! 68.8,71.8 67,73! 66.9,67.3 65,62! 62,60!'),
      body,
    );
    piece(
      'haunch light',
      'tan',
      spline(
        '41,66! 49,63.6 57,68 59.6,77 54,85! 54.6,80.5 53.6,76! 51.6,78.4 49,80! 49.8,75.5 49,71! 46.8,72.9 44,74!',
      ),
    );
    piece('webbed foot', 'black', spline('42,88 50,86.6 59,87 68,87.6! 65.6,90! 70,92! 66,93! 67,95! 54,94 43,93'));
    const stick = piece(
      'peeled stick',
      'sand',
      unite(stroke('80,92,5.4 84,62,5 88,36,4.4 89.6,29,0.4'), stroke('85,56,2 92,50,1.6 96,42,1.2')),
    );
    piece('stick bark', 'rust', spline('76,72! 82,68! 83,72! 88,67! 88,96! 74,96!'), stick);
    piece('leaf', 'moss', unite(leaf(95.6, 43, -72, 13, 7.4, 0.6), leaf(91.6, 50.6, 6, 12, 7, -0.6)));
    piece(
      'near arm',
      'brown',
      spline('52,46! 60,47 68,54 79,56! 79,61.6! 66,63 57,60! 58,58.6! 54.6,56.8 52,54! 54,53!'),
    );
    piece(
      'front paw',
      'black',
      unite(
        feathers('78,57.4 78,60.4', 3, -12, 16, 9, 2.4),
        limb('78,58.8,5 80,58.8,4.6'),
        feathers('83,46.4 83,48', 3, -30, 20, 6.4, 2.2),
      ),
    );
    piece(
      'chin shadow',
      'brown',
      spline('50,26! 48,31.8 48,38! 52,38! 52.3,42.2 54,46! 55.8,44.7 58,44! 60.2,46.4 63,48! 72,44 75,36!'),
    );
    piece('teeth', 'yellow', soften(polygon('73,32 80,31 79.6,40.6 74.2,41'), 0.7));
    piece('gap in the teeth', 'brown', stroke('76.8,33,1 77.1,40.6,0.85'));
    const head = piece(
      'head',
      'bark',
      spline('50,24 55,15 65,12 75,15 82,21 84,28 80,33.6 74,35 71,41 63,43! 64,41! 56,41! 57,38.6! 51,35'),
    );
    piece('crown', 'tan', spline('52,14! 70,6 86,22! 78,25 70,26 60,26! 61.2,24.2 63,23! 59.6,21.9 56,22!'), head);
    piece(
      'muzzle',
      'sand',
      spline('86,25! 78,23.6 71,27 61,29! 64,31! 61.8,32.9 59,34! 61.4,34.9 64,35! 62,38! 70,40 74,38! 80.2,38 86,36!'),
      head,
    );
    piece('ear', 'brown', ellipse(55, 17, 3.8, 4.4, -25));
    piece('inner ear', 'tan', ellipse(55.4, 17.6, 1.7, 2.3, -25));
    piece(
      'nose and mouth',
      'black',
      unite(
        spline('78.4,22.4 81.4,21 84.4,23.4 84,26.6 80.6,26'),
        stroke('82,26,0.9 80.6,31.6,0.9 76,34.2,1 71,33.4,0.3'),
      ),
    );
    piece('eye', 'black', ellipse(69.6, 21.6, 2.2, 2));
    piece('eye glint', 'white', circle(70.2, 21, 0.6));
  },
});
