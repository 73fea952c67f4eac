import {
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  move,
  polygon,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Unicorn Head',
  tags: ['unicorn', 'fantasy', 'horse', 'magic', 'fairy tale', 'portrait', 'nursery', 'kids'],
  sizeIn: 12,
  draw(piece) {
    piece(
      'mane',
      'purple',
      spline(
        '38,27! 50,19 65,21 76,30 87,31! 82,39! 85,49 94,54! 87,59! 88,70 96,78! 87,80! 86,91 77,103! 75,93 64,88 52,50',
      ),
    );
    piece('horn', 'gold', soften(polygon('28,34 10,-2 38,28'), 0.5));
    const head = piece(
      'head shade',
      'lilac',
      weld(
        unite(
          spline(
            '42,26 31,31 24,43 16,55 10,62 10,69 16,73 22,72 27,67 36,64 43,62! 42,73 36,86 33,98! 48,104 65,101 76,91! 76,66 70,43 57,29',
          ),
          leaf(48, 32, -72, 24, 10.6),
        ),
        1,
      ),
    );
    piece(
      'face and neck',
      'white',
      soften(
        subtract(
          intersect(grow(head, -1.1), move(head, 0, -3.4)),
          ellipse(13, 68, 13, 10.6, 42),
          stroke('51,45,0 50,55,3 42,63,5'),
          stroke('45,59,6 44,74,8 36,98,3'),
          leaf(49.4, 28, -72, 14, 4),
        ),
        0.7,
      ),
    );
    piece('nostril', 'purple', ellipse(15.6, 63.6, 2.2, 1.4, -50));
    piece(
      'closed eye',
      'purple',
      unite(
        stroke('29.6,45,.6 33,48,1.9 38,48,1.9 42,44.6,.6'),
        stroke('35,48,1.8 35.4,52.4,.5'),
        stroke('38,47.6,1.8 40.2,51.4,.5'),
        stroke('40,46,1.8 43.6,48.6,.5'),
      ),
    );
    piece(
      'mane locks',
      'pink',
      spline(
        '56,27! 67,27 74,35 81,40! 71,40! 78,51 86,57! 76,57! 79,69 86,77! 77,76! 74,86 64,93 55,92! 64,85 66,74 63,64! 59,73! 60,57 59,43 55,35',
      ),
    );
    piece('forelock', 'pink', spline('47,27! 40,24 31,27 25,36 17,40! 26,42 33,38! 32,42! 41,38 46,33'));
    piece('golden lock', 'gold', stroke('59,31,0 66,44,3.6 71,62,4.4 71,77,3.4 65,88,0'));
  },
});
