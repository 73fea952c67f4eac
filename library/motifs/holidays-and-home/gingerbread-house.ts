import {
  along,
  band,
  circle,
  defineMotif,
  grow,
  limb,
  move,
  place,
  polygon,
  radial,
  rectangle,
  scallops,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

// A cookie cottage seen from its corner, dripping with icing and stuck with sweets.
export default defineMotif({
  title: 'Gingerbread House',
  tags: ['christmas', 'gingerbread', 'candy', 'baking', 'icing', 'cottage', 'gumdrops', 'holiday'],
  sizeIn: 15,
  pack: '2027-12',
  draw(piece) {
    piece('chimney', 'tan', polygon('66,24 67,6 77,7 76,26'));
    piece('chimney icing', 'white', unite(limb('66,5.6,4 78,6.6'), limb('70,6,3 70,10.6')));
    piece('side wall', 'bark', polygon('56,52 93,52 91,86 58,95'));
    piece('front wall', 'tan', spline('10,54! 34,17! 62,56! 60,95! 12,91!'));
    const roof = piece('roof', 'brown', spline('34,14! 56,18 79,18! 88,39 101,56! 64,61! 47,40'));
    for (const guide of ['47,27 81,28', '54,38 87,38', '61,49 93,47'])
      piece(
        'piped shingles',
        'pink',
        subtract(scallops(guide, 5, 5), move(grow(scallops(guide, 5, 5), 0.2), 0, -2.2)),
        roof,
      );
    const icing = weld(
      unite(
        limb('4,57,6 20,38 34,14! 48,39 64,60! 82,58.6,5 100,56'),
        limb('34,14,5 56,18 79,18'),
        ...(
          [
            [12, 49, 9],
            [21, 37, 9],
            [47, 39, 10],
            [55, 49, 11],
            [72, 59, 6],
            [91, 57, 7],
          ] as const
        ).map(([x, y, drop]) => limb(`${x},${y},4.4 ${x},${y + drop},3.2`)),
      ),
      1.2,
    );
    piece('icing shade', 'mist', move(grow(icing, 0.7), 0, 0.6));
    piece('icing', 'white', icing);
    for (const [x, y, fabric] of [
      [34, 11, 'red'],
      [47, 14.6, 'moss'],
      [58, 16, 'yellow'],
    ] as const)
      piece('gumdrop', fabric, move(spline('-4.2,1! -3,-4.6 0,-6.4 3,-4.6 4.2,1!'), x, y));
    piece('peppermint', 'white', circle(34.6, 45, 7.6));
    piece(
      'peppermint swirl',
      'red',
      move(unite(circle(0, 0, 1.4), radial(spline('0,0! 2,-3 1,-7.4! 5.6,-5! 4,-1.4'), 5)), 34.6, 45),
    );
    piece('door', 'moss', spline('26,92! 26,72 35,63 45,73 45,93!'));
    const arch = piece('candy arch', 'white', stroke('24.6,92,4.6 24.6,73 28,64.6 35,62 42.6,65 46,74 46,93'));
    for (const { x, y, degrees } of along('24.6,84 24.6,73 28,64.6 35,62 42.6,65 46,74 46,85', 7))
      piece('candy stripe', 'red', place(rectangle(-2, -5, 4, 10), { x, y, turn: degrees + 22 }), arch);
    piece('doorknob', 'yellow', circle(40, 79, 1.6));
    const pane = piece('window', 'yellow', soften(polygon('70,69 84,67 84,80 70,83'), 1));
    piece(
      'window icing',
      'white',
      unite(band(grow(pane, 1), 1.8), stroke('77,68,1.4 77,82'), stroke('70,76,1.4 84,73.6')),
    );
    const drift = unite(scallops('9,91 34,94 60,95', 8, 4.2, 0.12), scallops('60,95 93,86', 6, 4.1, 0.12));
    piece('cake board', 'mist', limb('7,94,6 34,97.6 60,98.6! 96,89'));
    piece('frosting', 'white', drift);
  },
});
