import {
  circle,
  defineMotif,
  ellipse,
  polygon,
  rectangle,
  rim,
  soften,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Harbor Seal',
  tags: ['seal', 'pup', 'sea lion', 'coast', 'rock', 'ocean', 'spotted', 'gray'],
  sizeIn: 16,
  scenery: ['rock', 'rock top'],
  draw(piece) {
    const rock = piece('rock', 'bark', polygon('6,80 8,73 13,66 24,62 60,62 80,66 84,71 90,73 93,81 50,83'));
    piece('rock top', 'tan', polygon('8,70 14,58 84,58 83,69 68,73 58,72 44,75 28,71 19,73'), rock);
    piece('far hind flipper', 'char', soften(spline('80,45! 84,36 87,28 92,20! 93,25 96.6,25! 94,35 88,46!'), 0.7));
    const body = piece(
      'body',
      'grey',
      soften(
        spline(
          '4,24 6,20.6 11,17.6 16,13.6 24,12.4 32,16 37.6,23 45,29 56,33.6 68,39 78,41.4 86,39 93,33.6 103,30! 100.6,34 102,35.6! 100.6,38 104,41! 97,44.4 90,47 83,56 71,64.6 54,69 34,69 21,63 15,52 14.6,42 13,35 8.4,31.6 5,28',
        ),
        0.6,
      ),
    );
    piece(
      'back',
      'slate',
      unite(
        spline('10,17! 20,16 28,19.6 33,27 41,35 55,41 68,45 79,45 92,34! 70,24 30,4'),
        tufts('36,29 46,36 64,42', 4, 62, 30, 9, 3.6),
      ),
      body,
    );
    piece(
      'chest',
      'silver',
      unite(
        spline('6,30! 17,30.6 25,32 29,41 31,52 42,57 58,58 73,55 88,48! 76,76 20,78 6,56'),
        tufts('24,33 27,42 29,50', 4, 25, 35, 8, 3.2),
      ),
      body,
    );
    piece('chest light', 'white', stroke('16,35,0 21,44,5 22,54,5.4 31,63,0'), body);
    piece('belly shadow', 'mist', rim(body, 0, -3), rectangle(14, 48, 76, 30));
    for (const [fabric, spots] of [
      [
        'char',
        [
          [38, 42, 1.3],
          [45, 47, 1.7],
          [57, 48, 1.1],
          [63, 52, 1.5],
          [72, 49.6, 1.1],
        ],
      ],
      [
        'silver',
        [
          [45, 33.6, 0.9],
          [54, 37, 1.1],
        ],
      ],
    ] as const)
      piece('spot', fabric, unite(...spots.map(([x, y, r]) => ellipse(x, y, r * 1.4, r * 0.85, 70 - x))));
    piece(
      'hind toes',
      'slate',
      unite(stroke('86,44,1 94,37.6,1.6 101,34,0'), stroke('86,44,1 94,41,1.6 101,38,0')),
      body,
    );
    const flipper = piece(
      'front flipper',
      'steel',
      spline('31,51! 38,52 44,59 50,68 52,72! 48,71.6! 47,73.6! 43.6,72! 41.6,73.4! 36,66 33,58'),
    );
    piece('flipper light', 'slate', stroke('33,52,0 38,57,4 43,65,3 47,71,0'), flipper);
    piece('mouth', 'char', stroke('5,27.4,.9 9.6,28.8,1 14.6,28.4,0'), body);
    piece('muzzle', 'silver', spline('3,25 7,22.4 11.6,23.4 14,26.6 10.6,28.8 5,28'), body);
    piece(
      'whiskers',
      'white',
      unite(stroke('9,25.6,.9 15,26.4,.8 25,30.6,0'), stroke('9,25.6,.9 14.6,29.6,.8 20,36,0')),
    );
    piece('nose', 'black', spline('3.7,23.4 5.4,21 7.8,21.4 6.6,23.4 4.6,25'));
    piece('eye', 'black', spline('15,22.4! 16.4,20.2 19.2,20 21.4,22.8! 18.2,24.2'));
    piece('eye glint', 'white', circle(17.3, 21.4, 0.56));
  },
});
