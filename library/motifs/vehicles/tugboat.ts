import {
  defineMotif,
  ellipse,
  intersect,
  limb,
  polygon,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Tugboat',
  tags: ['tug', 'boat', 'harbor', 'ship', 'nautical', 'sea', 'towboat', 'vehicle'],
  sizeIn: 14,
  scenery: ['wave', 'foam'],
  draw(piece) {
    const hull = spline('3,54! 24,58 50,55 76,46! 88,45.6 95,47! 93,62 80,80! 44,81 12,75! 5,66');
    const stack = piece(
      'funnel and windows',
      'indigo',
      unite(spline('24,10! 30,8 37,9! 39,46! 26,46!'), rectangle(45, 21, 29, 28), rectangle(21, 42, 40, 14)),
    );
    piece('funnel band', 'white', stroke('22,17,5.6 31,17.6 40,15.6'), stack);
    const windows = unite(
      soften(
        unite(
          polygon('46,25 53,24 53,34 46,35'),
          polygon('58,23.4 65,23.4 65.4,33.6 58,33.6'),
          polygon('67.4,23.6 73,24.6 73.6,34.4 67.8,33.8'),
        ),
        1.8,
      ),
      ellipse(26, 48, 2.5, 2.9),
      ellipse(36, 48, 2.7, 3.1),
      ellipse(48, 46, 2.8, 3.2),
    );
    piece('wheelhouse', 'yellow', subtract(soften(polygon('17,62 18,40 42,38 43,19 75,19 78,58'), 2.6), windows));
    piece('roof', 'scarlet', soften(spline('39,23! 44,16 59,12.6 73,15 80,22! 59,19.6'), 1));
    piece('hull', 'scarlet', hull);
    piece(
      'shaded bow and tires',
      'indigo',
      subtract(
        unite(
          intersect(
            hull,
            unite(spline('79,44! 81,62 76,84! 100,84! 100,44!'), stroke('0,59,2.4 24,63.4 51,60.6 82,51')),
          ),
          ellipse(20, 65, 4.6, 5.2),
          ellipse(41, 65, 5.4, 6),
          ellipse(64, 60.6, 6, 6.6),
        ),
        ellipse(20, 65, 2, 2.4),
        ellipse(41, 65, 2.4, 2.8),
        ellipse(64, 60.6, 2.7, 3.2),
      ),
    );
    piece('gunwale', 'white', limb('3,54,3.2 24,58 50,55,3.8 77,46,4.4 88,45.4 95,47,3.4'));
    const swell = spline(
      '-4,77! 5,75 11,71! 19,76 29,77 36,74.6! 46,78 57,77 63,74! 72,76 83,73 92,66 101,67! 96,71 97,77 105,80! 84,85! 89,88! 48,89 16,84',
    );
    piece('wave', 'sea', swell);
    piece('foam', 'white', stroke('50,84,0 72,81,3.4 86,76,3 95,68,0'));
  },
});
