import {
  circle,
  defineMotif,
  ellipse,
  limb,
  polygon,
  radial,
  rectangle,
  rim,
  soften,
  spline,
  star,
  stretch,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Police Car',
  tags: ['car', 'police', 'patrol car', 'cruiser', 'sheriff', 'cop', 'emergency', 'vintage', 'vehicle'],
  sizeIn: 16,
  draw(piece) {
    piece('chassis and far tire', 'black', unite(ellipse(84, 63, 7.6, 9), polygon('6,48 96,50 96,62 62,67 6,58')));
    piece('red light', 'scarlet', spline('41,19! 41.4,13 44,11 50,11! 50,19!'));
    piece('blue light', 'blue', spline('50,11! 56,11 58.6,13 59,19! 50,19!'));
    piece('light bar', 'silver', unite(rectangle(48.2, 10.4, 3.6, 8, 0.8), limb('40,17.4,1.8 60,17.4')));
    const cabin = piece('cabin', 'white', spline('14,40! 20,27 28,20.4 44,18 60,18.6 69,22 77,38! 60,44!'));
    piece('roof shade', 'silver', rim(cabin, 1.4, 1.6));
    const glass = piece(
      'window',
      'blue',
      soften(
        unite(
          spline('19.6,37! 24,28 31,24.4! 31,37.2!'),
          polygon('33.4,37.3 33.4,24 44,23.6 45.6,37.8'),
          spline('49,37.6! 47.4,23.6! 58,23.4 67,24.6! 73,36! 60,36'),
        ),
        1.4,
      ),
    );
    piece('window gleam', 'silver', polygon('59,22 64,22 58,38 53,38'), glass);
    const arches = unite(ellipse(59, 64, 9.6, 12), ellipse(16, 59, 7.6, 10));
    const body = piece(
      'body',
      'char',
      subtract(
        spline('1,57! 1,47 5,41 15,38.6! 47,40! 62,38 77,37.4 88,39.6 94,43! 98,46 99,60! 72,66! 44,64!'),
        arches,
      ),
    );
    piece('body shade', 'black', spline('0,52! 14,46 24,50! 46,54! 58,48 70,51 84,48 100,49! 100,68! 0,68!'), body);
    piece('door', 'white', spline('23,39! 47,40! 48,50 46.6,64! 26,61.4! 25,50'), body);
    piece(
      'star badge',
      'gold',
      stretch(unite(star(36, 50.6, 6, 7.4, 4.2), radial(circle(36, 43.4, 1.1), 6, 36, 50.6)), 0.88, 1, 36, 50),
    );
    piece(
      'hood shine',
      'silver',
      unite(
        stroke('64,40.6,0 79,40.6,1.8 89,44,0'),
        stroke('50,45,0 59,43.2,1.6 68,44.6,0'),
        stroke('4,46,0 9,42.4,1.5 19,41.6,0'),
      ),
    );
    piece(
      'grille',
      'silver',
      subtract(
        spline('75,63! 76,55 80,51.6 88,50.4 95,51.4 98,55 98,60!'),
        limb('80,55,1.4 94,53.8'),
        limb('78.4,58.2,1.4 95.6,56.6'),
      ),
    );
    for (const [x, y, r] of [
      [72, 50, 4],
      [96, 47.4, 3.3],
    ] as const) {
      piece('headlight rim', 'silver', ellipse(x, y, r * 0.9, r));
      piece('headlight', 'gold', ellipse(x + 0.3, y, r * 0.6, r * 0.7));
    }
    for (const [x, y, r] of [
      [15, 59.6, 9],
      [58, 64.6, 11],
    ] as const) {
      piece('tire', 'black', ellipse(x + 0.8, y, r * 0.84, r));
      piece('whitewall', 'white', ellipse(x - 0.3, y, r * 0.52, r * 0.68));
      piece('hubcap', 'grey', ellipse(x - 0.5, y, r * 0.3, r * 0.4));
    }
    piece('bumper', 'grey', unite(limb('69,63.6,4 77,64,4.4 90,62.4 100,59,3.6'), limb('0,56,3 6,57.4')));
  },
});
