import {
  defineMotif,
  ellipse,
  grow,
  limb,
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
  title: 'Pickup Truck',
  tags: [
    'truck',
    'red truck',
    'vintage',
    'farm',
    'country',
    'farmhouse',
    'antique',
    'vehicle',
    'old truck',
    'christmas',
  ],
  sizeIn: 16,
  draw(piece) {
    piece(
      'chassis and far tires',
      'black',
      unite(ellipse(17, 64, 8.4, 10), ellipse(66, 61, 6, 7.6), polygon('9,46 94,44 94,59 58,65 12,64')),
    );
    piece('stake', 'wine', unite(stroke('80,23,2 80,38'), stroke('94.6,25.4,1.8 94.6,38'), stroke('80,37,2 95,38')));
    piece('side board', 'tan', unite(stroke('70,25.4,3.2 98,28.4,2.6'), stroke('70,30.4,3.2 98,32.6,2.6')));
    const rearArch = ellipse(87, 60, 7, 11);
    const frontArch = ellipse(46, 65, 10, 14);
    piece('bed', 'wine', subtract(polygon('70,35 98,36.5 98,55 70,60'), rearArch));
    piece('bed rail', 'scarlet', limb('72,35.4,2.6 98,36.8,2.2'));
    const cab = piece(
      'cab',
      'scarlet',
      subtract(
        weld(
          unite(
            spline('30,34! 33,21 38,15 52,13 66,14.4 72,20 74,34! 74,60! 40,63!'),
            spline('9,58! 9.6,42 15,34.6 30,31.4 50,32! 50,61! 30,62!'),
          ),
          1,
        ),
        frontArch,
      ),
    );
    piece('cab shade', 'red', spline('9,45! 20,43 34,38.6 58,36.6 76,36! 76,64! 9,64!'), cab);
    const fender = spline('27,63! 27,51 31,44.4 42,42 53,44.6 59.4,53 62,63.4!');
    piece(
      'fender shadow and door seam',
      'wine',
      unite(move(fender, 1.6, -1.4), stroke('58.4,34,.9 58.6,58! 71.6,56.4! 71.6,34')),
      cab,
    );
    piece('hood shine', 'coral', stroke('13,40.6,0 19,36,2.2 32,34.2,1.6 46,34.4,0'));

    const glass = piece(
      'window',
      'steel',
      soften(
        unite(
          spline('33,30.6! 36.6,20! 46,18.8 56,19.4! 56,31.6! 44,30.4'),
          spline('60,32! 59.6,19.4! 66,19.6 69.4,23 70.8,32.4!'),
        ),
        1.6,
      ),
    );
    piece('window gleam', 'silver', polygon('42,18 48.6,18 41,32 34.6,32'), glass);
    piece('far fender', 'scarlet', spline('2.4,59! 2,49 5,42.6 11,40.4! 10.4,49 11,60!'));
    piece('front fender', 'scarlet', subtract(fender, frontArch));
    piece('rear fender', 'scarlet', subtract(spline('75,60.6! 77,49 82,43.4 89,42.4 96,47 100,57.4!'), rearArch));
    piece('fender shine', 'coral', unite(stroke('38,45.6,0 47,45.6,2 56,52,0'), stroke('80,48.6,0 86,45,1.7 94,48,0')));
    const grille = spline('8.6,60! 9,50 12,46.4 19,46 26,48 28.4,53 28.6,62!');
    piece('grille opening', 'black', grow(grille, -0.5));
    piece(
      'grille',
      'silver',
      subtract(grille, ...[49.4, 52.8, 56.2].map(y => limb(`11.6,${y},1.5 18,${y + 0.2} 25.4,${y + 1.4}`))),
    );
    for (const [x, y, r] of [
      [5.4, 47.4, 3.3],
      [33.4, 50.4, 4],
    ] as const) {
      piece('headlight rim', 'wine', ellipse(x + 0.3, y + 0.2, r * 0.92, r));
      piece('headlight', 'cream', ellipse(x - 0.2, y, r * 0.68, r * 0.78));
    }
    for (const [x, y, r] of [
      [47.4, 65.6, 12],
      [87.8, 60.6, 9.4],
    ] as const) {
      piece('tire', 'black', weld(unite(ellipse(x - r * 0.24, y, r * 0.68, r), ellipse(x, y, r * 0.68, r)), 9));
      piece('whitewall', 'cream', ellipse(x + 0.3, y, r * 0.46, r * 0.68));
      piece('hubcap', 'red', ellipse(x + 0.5, y, r * 0.26, r * 0.39));
    }
    piece('running board', 'silver', limb('60,63.4,2.2 77,60.6,1.8'));
    piece('bumper', 'silver', limb('1.4,59,3.4 8,61.4,4 22,63.4,4.2 35,63.4,4'));
  },
});
