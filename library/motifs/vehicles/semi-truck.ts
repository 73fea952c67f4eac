import {
  defineMotif,
  ellipse,
  grow,
  limb,
  polygon,
  rectangle,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Semi Truck',
  tags: ['truck', 'big rig', 'eighteen wheeler', 'tractor trailer', 'lorry', 'trucker', 'highway', 'vehicle'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'chassis and far tires',
      'char',
      unite(ellipse(91, 66, 6.6, 9), ellipse(22, 58, 4.6, 6), polygon('3,48 96,50 96,66 56,65 32,59 32,55 3,55')),
    );
    const trailer = piece('trailer', 'grey', soften(polygon('0,25 50,8 72,11 72,52 50,54 0,51'), 1));
    const side = piece('trailer side', 'white', polygon('1.2,25.8 49,9.6 49,52.4 1.2,49.8'), trailer);
    piece('trailer swoop', 'blue', stroke('0,44,2.4 16,42,5 34,33,7 52,29,9'), side);
    piece('trailer pinstripe', 'scarlet', stroke('2,48,0 20,46,1.8 36,39.6,2.6 52,37.6,3'), side);
    piece('far stack', 'silver', stroke('83,40,3 83,12,2.2 82,8.6 79.6,7'));
    const arch = ellipse(72, 68, 8.6, 12);
    const cab = piece(
      'cab',
      'scarlet',
      subtract(
        weld(
          unite(
            spline('46,61! 46,24 48,18 56,15.6 68,16.6 77,22 80,26 82,38! 80,65! 62,64!'),
            spline('66,38! 82,37.4 94,39 97,43 97,66! 78,68!'),
          ),
          1,
        ),
        arch,
      ),
    );
    piece('cab shade', 'wine', spline('44,52! 60,53! 68,47.6 82,48! 82,70! 44,70!'), cab);
    const glass = piece(
      'window',
      'indigo',
      soften(unite(polygon('57,27 63.6,26.4 63.6,37.6 57,38'), polygon('66,26.4 78.4,27.4 80,36.4 66,37')), 1.2),
    );
    piece('window gleam', 'silver', polygon('72,26 76,26 71,38 67,38'), glass);
    piece('visor', 'silver', limb('65,25,2.4 81,26.2,2'));
    piece('hood stripe', 'white', stroke('47,43,1.4 66,42.4,2.2 82,43,0'));
    piece(
      'exhaust stack',
      'silver',
      unite(stroke('53.4,50,2.4 53.4,8 52.4,4.6 49.6,3'), rectangle(51.3, 26, 4.2, 26, 1.6)),
    );
    const grille = piece('radiator', 'black', spline('83,66! 83,45 84.4,42 90,41 95.6,41.8 97,45 97,64!'));
    piece(
      'grille',
      'silver',
      subtract(grow(grille, 0.6), ...[85.8, 88.7, 91.6, 94.5].map(x => limb(`${x},45,1.2 ${x},61`))),
    );
    piece(
      'fender',
      'scarlet',
      unite(
        subtract(spline('60.6,65! 63,56 70,51.6 78,52.4 82,57 82.4,67!'), arch),
        spline('97.6,50! 101,52 102,57 102,64! 97.6,64!'),
      ),
    );
    piece('headlight', 'white', unite(ellipse(79.4, 57, 2.3, 2.6), ellipse(100, 55, 1.7, 2.3)));
    for (const [x, y, r] of [
      [5, 57, 6.2],
      [13.6, 58, 6.8],
      [32, 61.4, 8],
      [42, 63, 8.8],
      [70.6, 68, 10.6],
    ] as const) {
      piece('tire', 'black', ellipse(x + r * 0.1, y, r * 0.76, r));
      piece(
        'wheel',
        'silver',
        subtract(ellipse(x - 0.4, y, r * 0.4, r * 0.58), ellipse(x - 0.5, y, r * 0.15, r * 0.22)),
      );
    }
    piece('fuel tank', 'silver', limb('52.6,60,6.4 58.4,61,6.8'));
    piece('bumper', 'silver', soften(polygon('78.6,64.6 103,61.6 103,67 78.6,71'), 1.4));
  },
});
