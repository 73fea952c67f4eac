import { defineMotif, limb, puff, rectangle, rough, soften, spline, tufts, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Misty Ridges',
  tags: [
    'backdrop',
    'blue ridge',
    'smoky mountains',
    'appalachian',
    'fog',
    'haze',
    'morning',
    'landscape',
    'blue',
    'hills',
  ],
  sizeIn: 24,
  draw(piece) {
    const frame = rectangle(0, 0, 100, 58);
    piece(
      'farthest ridge',
      'lilac',
      soften(rough('0,28 0,11 9,7 18,10 31,3 37,4 48,11 58,8 70,1 79,6 88,9 100,5 100,28', 0.2, 3), 0.3),
    );
    piece(
      'far ridge',
      'mist',
      rough('0,34 0,14 8,16 20,12 34,18 46,13 53,10 66,17 79,15 89,11 100,15 100,34', 0.22, 5),
    );
    piece('high mist', 'silver', puff('26,24 38,22 52,23 66,22 64,30 38,30', 24, 2.4, 0.35, 2));
    piece(
      'middle ridge',
      'slate',
      rough('0,44 0,21 11,17 22,21 34,24 48,29 62,25 74,19 82,21 92,25 100,23 100,44', 0.22, 8),
    );
    piece('valley haze', 'mist', spline('0,31! 14,29 34,30 60,34 82,30 100,31! 100,42! 0,42!'));
    piece('near ridge', 'steel', rough('0,52 0,36 12,33 27,27 35,28 47,34 60,38 74,37 88,32 100,34 100,52', 0.22, 2));
    piece('low haze', 'slate', spline('8,40! 24,40.6 42,44.6 60,41.6 80,39! 70,52! 22,52!'));
    piece('dark ridge', 'indigo', rough('0,56 0,39 10,40 24,45 40,49 56,46 70,41 81,37 90,39 100,43 100,56', 0.2, 6));
    piece(
      'drifting mist',
      'silver',
      weld(
        unite(
          limb('56,28.6,1.2 70,28.4,2 84,28.6,1.6'),
          limb('70,30,2 80,30'),
          limb('64,31.6,1.6 80,31.6,2 96,31.4,1.2'),
        ),
        0.5,
      ),
    );
    piece(
      'drifting mist',
      'silver',
      weld(
        unite(
          limb('5,36.6,1.2 20,36.6,2.2 34,36.8,1.8'),
          limb('22,38.4,2.4 30,38.4'),
          limb('16,40.2,1.8 32,40.2,2.4 50,40,1.2'),
        ),
        0.6,
      ),
    );
    piece(
      'forest',
      'pine',
      unite(
        spline('0,58! 0,50! 20,52 50,56 78,54 100,51! 100,58!'),
        tufts('1,53 20,55 40,58', 15, -90, -90, 8.4, 3.2, 0, 4),
        tufts('62,58 80,56 99,54', 14, -90, -90, 7.4, 3.2, 0, 7),
      ),
      frame,
    );
  },
});
