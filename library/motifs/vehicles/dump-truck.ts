import {
  cells,
  defineMotif,
  ellipse,
  limb,
  polygon,
  rim,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Dump Truck',
  tags: ['truck', 'construction', 'tipper', 'gravel', 'building site', 'work truck', 'yellow', 'vehicle', 'grandson'],
  sizeIn: 16,
  draw(piece) {
    piece('hoist', 'silver', stroke('50,56,3.4 45,34,2.6'));
    piece(
      'chassis and far tires',
      'char',
      unite(ellipse(88, 68, 7.4, 9.6), ellipse(38, 65, 7, 9), polygon('8,53 54,55 56,52 94,52 94,68 54,66 8,60')),
    );
    const load = piece(
      'gravel',
      'char',
      soften(polygon('3,36 6,25 13,22 16,15 24,13 29,7 38,8 41,11 47,11 52,17 44,30'), 1.4),
    );
    piece('rock', 'tan', unite(...cells('9,27 20,18 32,11 32,22 44,15', load, 1.2, 1.2)));
    const bed = piece('dump bed', 'yellow', soften(polygon('1,36 46,16 56,42 8,56'), 1.2));
    piece('bed front', 'orange', polygon('45,16 58,16 66,38 55.6,42.2'));
    piece(
      'bed ribs',
      'orange',
      unite(
        stroke('7,55,3.4 56,40.6,4'),
        ...['9,33,2 15.6,52', '19,28.6,2.2 26.4,49', '29.6,24,2.4 37.6,46', '40,19,2.4 48.6,43'].map(stroke),
      ),
      bed,
    );
    piece('cab guard', 'yellow', polygon('46,17 58,9 74,10.4 74,12.4 58,18'));
    piece('top rail', 'orange', limb('1,36,3.2 46,16,3.8! 59,9.6,2.6'));
    const arch = ellipse(69.4, 70, 10.6, 14);
    const cab = piece(
      'cab',
      'blue',
      subtract(
        weld(
          unite(
            spline('51,64! 51,38 52.6,29 58,25.4 70,24.4 80,26 83.6,31 85,42! 84,66!'),
            spline('68,41! 84,40.4 94,42.4 98,48 98,66! 80,68!'),
          ),
          1,
        ),
        arch,
      ),
    );
    piece('cab shade', 'indigo', spline('50,56! 57,54 64,49 74,48 83,50! 85,45 92,44 100,46! 100,70! 50,70!'), cab);
    const glass = piece(
      'window',
      'sky',
      soften(unite(polygon('54,41 55.4,30 64,29 64,41'), polygon('67,40.6 67,29 80,29.6 82.4,39.6')), 1.6),
    );
    piece('window shade', 'indigo', rim(glass, 1.2, 2.2));
    piece('hood shine', 'sky', stroke('68,44.6,0 80,43.4,1.7 90,43.4,0'));
    piece(
      'grille',
      'silver',
      subtract(
        spline('86,66! 86,51 88,47 92,46.2 96,47.6 97,52 97,64!'),
        ...[51, 54.4, 57.8, 61.2].map(y => limb(`88.4,${y},1.4 94.8,${y - 0.6}`)),
      ),
    );
    piece('fender', 'blue', subtract(spline('54,67! 57,57 64,51.6 73,50.4 81,53 84.4,60 84.6,68!'), arch));
    piece('headlight', 'yellow', unite(ellipse(81.4, 55, 2.7, 3.1), ellipse(99, 53, 2.2, 2.8)));
    for (const [x, y, r] of [
      [11.6, 65, 9.6],
      [27.4, 67, 10.6],
      [68, 70.4, 12],
    ] as const) {
      piece('tire', 'black', weld(unite(ellipse(x, y, r * 0.72, r), ellipse(x + r * 0.22, y, r * 0.72, r)), 9));
      piece('wheel', 'yellow', ellipse(x - 0.4, y, r * 0.42, r * 0.56));
      piece('hub', 'orange', ellipse(x - 0.6, y, r * 0.2, r * 0.27));
    }
    piece('bumper', 'silver', limb('81,68,3.8 91,67.2 101,64.6,3.2'));
  },
});
