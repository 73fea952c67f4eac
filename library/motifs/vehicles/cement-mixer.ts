import {
  defineMotif,
  ellipse,
  limb,
  place,
  polygon,
  rim,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Cement Mixer',
  tags: ['concrete', 'mixer truck', 'truck', 'construction', 'building site', 'work truck', 'vehicle'],
  sizeIn: 16,
  draw(piece) {
    piece(
      'chassis and far tires',
      'char',
      unite(
        ellipse(13, 68, 7, 9.4),
        ellipse(62, 65, 6.6, 8.4),
        polygon('6,56 96,54 96,62 44,68 6,68'),
        polygon('86,34 91,32 94,58 82,58'),
        polygon('44,42 51,44 54,58 42,58'),
      ),
    );
    piece('chute', 'grey', spline('90,41! 94,39! 104,50! 99,52.6 94,48'));
    piece('hopper', 'grey', soften(polygon('86,13 101,14.6 97,24 91,32 86,26'), 1));
    const tilt = (shape: Region): Region => place(shape, { x: 65, y: 34, turn: -20 });
    const drum = piece(
      'drum',
      'white',
      tilt(soften(spline('-24,-11! -14,-17.6 -4,-19.4 8,-16.6 27,-8! 27,8! 8,16.6 -4,19.4 -14,17.6 -24,11!'), 2)),
    );
    piece('drum shade', 'silver', rim(drum, -1, -8));
    const stripes = tilt(
      unite(...['-21,-20,6 -12,-3,7.4 -9,21,6', '-5,-21,6 4,-3,7 6,20,6', '11,-18,5 18,-3,5.6 20,16,5'].map(stroke)),
    );
    piece('drum stripe', 'orange', stripes, drum);
    piece('drum collar', 'char', tilt(limb('26,-8.4,2.6 27.6,0 26,8.4')));
    piece('rear fender', 'sea', limb('61,61,2.6 65,55.4 74,54.2 92,53.4 97.6,57.6,2.2'));
    const cab = piece(
      'cab',
      'aqua',
      subtract(
        spline('2,66! 1.4,52 4,38 7,29 14,25.6 28,24.6 39,26 43,31 44,46 44,67! 24,69!'),
        ellipse(34.6, 70, 9.6, 13),
      ),
    );
    piece('cab side', 'sea', spline('25,70! 24.6,50 27,33 31,27.6 44,27! 48,70!'), cab);
    piece('cab stripe', 'white', stroke('0,48,2.4 12,49.6 26,50 45,48.6'), cab);
    const glass = piece(
      'window',
      'indigo',
      soften(
        unite(
          spline('4.8,44.4! 8.6,31.6! 16,30.4 25,30.6! 23.4,45.6! 14,45.4'),
          polygon('28,45.6 29.6,30.6 39.6,31.4 41,44.6'),
        ),
        1.8,
      ),
    );
    piece('window gleam', 'silver', polygon('15,30 20,30 12,46 7,46'), glass);
    piece(
      'grille',
      'indigo',
      subtract(
        soften(polygon('7.4,53.4 18.6,54.2 18.6,65.6 7.4,64.4'), 1.6),
        ...[56, 59, 62].map(y => limb(`9.4,${y},1.2 16.6,${y + 0.6}`)),
      ),
    );
    piece('headlight', 'white', unite(ellipse(4.2, 57, 2, 2.7), ellipse(22.6, 58.4, 2.6, 3)));
    for (const [x, y, r] of [
      [89.6, 65, 9],
      [74, 66.6, 10],
      [36, 70.6, 11.4],
    ] as const) {
      piece('tire', 'black', weld(unite(ellipse(x - r * 0.22, y, r * 0.7, r), ellipse(x, y, r * 0.7, r)), 9));
      piece('wheel', 'silver', ellipse(x + 0.3, y, r * 0.42, r * 0.58));
      piece('hub', 'orange', ellipse(x + 0.5, y, r * 0.22, r * 0.3));
    }
    piece('bumper', 'silver', limb('1,66,3.4 12,68,3.8 25,68.6'));
  },
});
