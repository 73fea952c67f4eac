import {
  along,
  defineMotif,
  ellipse,
  grow,
  limb,
  mix,
  move,
  polygon,
  scallops,
  soften,
  spiral,
  spline,
  stretch,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Fire Engine',
  tags: ['fire truck', 'firetruck', 'truck', 'firefighter', 'ladder', 'rescue', 'emergency', 'vintage', 'vehicle'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'chassis and far tires',
      'black',
      unite(
        ellipse(15, 65, 7.6, 9.6),
        ellipse(68, 62, 6, 7.4),
        polygon('8,48 96,46 96,61 54,67 10,65'),
        stroke('69,22,1.8 69,48'),
        stroke('93,26,1.6 93,48'),
      ),
    );
    piece('hose reel', 'black', ellipse(80, 34, 6.6, 7.2));
    piece('hose', 'gold', stretch(spiral(80, 34, [0.6, 5.8], [0, 900], [1.3, 1.3]), 0.9, 1, 80, 34));
    const arches = unite(ellipse(41, 67, 9.4, 13), ellipse(86, 62, 7, 11));
    const body = piece(
      'body',
      'scarlet',
      subtract(
        weld(
          unite(
            spline('25,38! 27,27 32,22 44,20.4 57,22 61,27 62,38! 96,39! 99,42 99.4,58! 54,65! 30,62!'),
            spline('9,62! 9,45 13,38.6 26,36 44,37! 44,63!'),
          ),
          1,
        ),
        arches,
      ),
    );
    piece('body shade', 'wine', spline('20,49! 32,45 48,47 60,54! 100,51! 100,68! 20,68!'), body);
    piece('roof', 'silver', spline('20,27! 44,24.6 64,27! 64,18! 20,18!'), body);
    piece('beacon', 'scarlet', spline('33,21.6! 33.4,16 36.4,13.6 39.4,16 40,21!'));
    piece('beacon glow', 'yellow', ellipse(36.2, 17.6, 1.3, 2));
    const glass = piece(
      'window',
      'indigo',
      soften(unite(polygon('27.6,35.4 30,27.4 47,26.6 47,36.4'), polygon('50,36.8 50,26.8 58,27.8 59.6,37.4')), 1.5),
    );
    piece('window gleam', 'silver', polygon('36,26 41,26 35,37 30,37'), glass);
    piece('gold stripe', 'gold', stroke('24,42,0 36,41.6,1.6 60,42.4,1.8 99,43.6,1.4'), body);
    piece('pump opening', 'black', polygon('63,47 73,47 73,57 63,58'));
    piece(
      'pump panel',
      'silver',
      subtract(
        soften(polygon('62,45.4 74,45.8 74,59 62,60.6'), 1),
        scallops('64.8,49 71.2,49', 3, 1.1),
        limb('65,53,1.2 71.4,52.6'),
        limb('65,56,1.2 71.4,55.4'),
      ),
    );
    piece(
      'ladder',
      'gold',
      unite(
        limb('44,11,1.7 102,21,1.4'),
        limb('44,18.6,1.7 102,26.6,1.4'),
        ...along('47,0 99,0', 9).map(({ x, t }) => stroke(`${x},${mix(11.5, 20.5, t)},1.3 ${x},${mix(19, 26.2, t)}`)),
      ),
    );

    piece('far fender', 'wine', spline('2,61! 2,52 5,47 10.4,45.4! 11,62!'));
    const fenders = unite(
      spline('23,65! 23.4,54 28,48.4 38,46.6 48,49.6 54,58 57,65!'),
      spline('75.4,62! 78,51 85,47 93,49.6 98,59.4!'),
    );
    piece('fender trim', 'gold', subtract(move(fenders, 0.4, -1), arches), body);
    piece('fender', 'scarlet', subtract(fenders, arches));
    const grille = piece('radiator', 'black', spline('10,62! 10,47 12,42.4 16,41.2 20.4,43 22,48 22,63!'));
    piece(
      'grille',
      'silver',
      subtract(
        grow(grille, 0.6),
        ...[12.2, 14.8, 17.4, 20].map(x => limb(`${x},${44 + Math.abs(x - 16) * 0.6},1.1 ${x},60`)),
      ),
    );
    piece('headlight', 'yellow', unite(ellipse(5, 49, 2.8, 3.2), ellipse(27.6, 52, 3.2, 3.6)));
    for (const [x, y, r] of [
      [42.2, 67.4, 11],
      [86.8, 62.6, 9.2],
    ] as const) {
      piece('tire', 'black', weld(unite(ellipse(x - r * 0.24, y, r * 0.7, r), ellipse(x, y, r * 0.7, r)), 9));
      piece('wheel', 'white', ellipse(x + 0.3, y, r * 0.44, r * 0.62));
      piece('hub', 'scarlet', ellipse(x + 0.5, y, r * 0.25, r * 0.36));
    }
    piece('running board', 'silver', limb('54,65.4,2.2 77,62,1.8'));
    piece('bumper', 'silver', limb('1,61,3.2 14,64,3.8 31,65.4,3.8'));
  },
});
