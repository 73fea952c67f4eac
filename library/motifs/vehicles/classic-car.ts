import {
  band,
  defineMotif,
  ellipse,
  grow,
  limb,
  polygon,
  rim,
  soften,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Classic Car',
  tags: ['car', 'convertible', 'vintage', 'fifties', 'tail fins', 'retro', 'cruiser', 'automobile', 'vehicle'],
  sizeIn: 18,
  draw(piece) {
    piece('chassis and far tire', 'black', unite(ellipse(84, 55, 7.6, 8.6), polygon('8,40 96,42 96,55 62,59 8,51')));
    const screen = piece('windshield frame', 'silver', soften(spline('41,33! 42,17! 56,15.6 68,17! 76,32!'), 1));
    piece('windshield', 'sky', grow(screen, -1.3));
    piece(
      'seat',
      'coral',
      unite(spline('16,33! 17,27.6 22,26 31,26.4 33,33!'), spline('30,35! 31,27 36,25 58,25 62,27 63,35!')),
    );
    piece('steering wheel', 'black', band(ellipse(62, 29, 4.6, 5.4), 1.2));
    piece('windshield post', 'silver', limb('42.6,17.4,1.5 44,26 47,33'));
    const arches = unite(ellipse(55, 55, 9.6, 11.6), ellipse(17, 51, 7.4, 8));
    const body = piece(
      'body',
      'aqua',
      subtract(
        spline('0,24! 12,28.6 28,32 46,32! 60,30.4 76,30.6 92,32.6 98,34.6! 97.6,41 99,52! 70,58! 40,55.4! 3,49! 2,38'),
        arches,
      ),
    );
    piece('body shade', 'sea', spline('0,43! 30,46 46,44 56,40.6 66,44! 74,43 100,41! 100,60! 0,60!'), body);
    piece('fin flash', 'white', spline('2.6,28.4! 20,34 42,37 62,38! 40,39.6 22,40 4,38.6!'));
    piece(
      'hood crease',
      'sea',
      unite(stroke('48,33,0 64,33.8,1.4 73,37,2.2 76,43,1'), stroke('76,32,0 87,34.6,1.4 91,42,1')),
    );
    piece('hood shine', 'white', stroke('62,32.4,0 76,34.4,1.8 84,39,0'));
    piece('taillight', 'coral', limb('.6,26,2 1.6,33,2.4'));
    const mouth = piece('grille opening', 'black', spline('70,53! 72,47 82,45 94,44.4 98,46 98.6,51!'));
    piece(
      'grille',
      'silver',
      unite(
        band(grow(mouth, 0.6), 1.4),
        ...[76, 80, 84, 88, 92, 95.4].map(x => stroke(`${x},${52 - x * 0.08},1.2 ${x},52`)),
      ),
    );
    for (const [x, y, r] of [
      [69, 40.4, 4.2],
      [95.6, 38.4, 3.5],
    ] as const) {
      piece('headlight rim', 'grey', ellipse(x, y, r * 0.9, r));
      piece('headlight', 'yellow', ellipse(x + 0.4, y + 0.2, r * 0.6, r * 0.7));
    }
    for (const [x, y, r] of [
      [16, 51.6, 8],
      [54, 55.6, 10.4],
    ] as const) {
      piece('tire', 'black', ellipse(x + 0.8, y, r * 0.84, r));
      piece('whitewall', 'white', ellipse(x - 0.3, y, r * 0.55, r * 0.72));
      piece('hubcap', 'grey', ellipse(x - 0.5, y, r * 0.32, r * 0.43));
    }
    const bumper = piece(
      'bumper',
      'silver',
      unite(limb('65,54,4 73,55,4.4 88,53.6 100,50.4,3.6'), limb('76,51,2.6 76,57'), limb('95,48.6,2.4 95,54')),
    );
    piece('bumper shade', 'grey', rim(bumper, 0, -1.5));
  },
});
