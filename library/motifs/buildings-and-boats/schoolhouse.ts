import {
  band,
  circle,
  defineMotif,
  grow,
  move,
  place,
  polygon,
  puff,
  range,
  rectangle,
  rim,
  spline,
  stroke,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Schoolhouse',
  tags: ['school', 'one room', 'teacher', 'bell', 'flag', 'prairie', 'country', 'little red', 'americana', 'red'],
  sizeIn: 16,
  scenery: ['schoolyard', 'path', 'shrub'],
  draw(piece) {
    const yard = piece('schoolyard', 'moss', spline('-4,83! 10,74 50,71 88,73 102,87! 80,90.6 52,91 12,89! 19,86!'));
    piece('path', 'sand', spline('58,83! 73,82! 76,85 90,93! 62,94! 60,88'), yard);
    piece('flagpole', 'char', unite(stroke('6,12,1.2 6,80,1.6'), circle(6, 11.4, 1.4)));
    const flag = piece('flag', 'white', spline('6.4,14! 12,13 19,15 26,14! 26,26! 19,27 12,25 6.4,26!'));
    piece(
      'flag stripe',
      'scarlet',
      unite(...range(4).map(row => move(stroke('6,14.9,1.8 12,13.8 19,15.8 26.4,14.7'), 0, row * 3.45))),
      flag,
    );
    piece(
      'flag canton',
      'indigo',
      subtract(rectangle(6, 10, 9.6, 10.6), ...[15.6, 18.4].flatMap(y => [8.4, 11, 13.6].map(x => circle(x, y, 0.65)))),
      flag,
    );
    piece('chimney', 'wine', unite(rectangle(32, 29, 4.6, 12), rectangle(31.2, 28, 6.2, 2)));
    piece('side wall', 'wine', polygon('13,56 48,56 48,83 13,77'));
    piece('roof', 'char', polygon('27,38 65,31 47,58 9,57'));
    const front = piece('front wall', 'scarlet', polygon('46,83 46,56 65,32 85,56 85,80'));
    piece('eave shadow', 'red', rim(front, 0, 6));
    piece('belfry shadow', 'indigo', rectangle(59.6, 17, 11, 13));
    piece(
      'belfry',
      'white',
      subtract(
        polygon('58.4,16 71.6,16 71.6,38 65,32 58.4,38'),
        spline('60.4,28.6! 60.4,21! 65,18 69.6,21! 69.6,28.6!'),
      ),
    );
    piece(
      'bell',
      'gold',
      unite(spline('61.4,26.4! 62.6,24 63.2,21 65,19.8 66.8,21 67.4,24 68.6,26.4!'), circle(65, 26.6, 1)),
    );
    piece('belfry roof', 'char', spline('55.6,17.4! 61,13.4 65,7! 69,13.4 74.4,17.4!'));
    piece(
      'trim',
      'white',
      unite(stroke('44,58,2.2 65,31.8! 87.6,58'), stroke('46.4,56,1.7 46.4,83'), stroke('84.6,55,1.6 84.6,80')),
    );
    piece('clock', 'cream', circle(65.4, 47.6, 4.4));
    piece('clock hands', 'black', stroke('65.4,44.4,1 65.4,47.8! 62.6,47.8'));
    piece('door frame', 'white', polygon('59,82 59,60 57.4,60 65.4,55 73.4,60 72,60 72,81'));
    piece('door', 'indigo', polygon('61,82 61,61.6 70,61.6 70,81'));
    piece('doorknob', 'gold', circle(68, 72, 0.9));
    piece('steps', 'grey', polygon('58,80.6 73,79.6 73,82 75.4,82 75.4,84.6 56.6,86 56.6,83.2 58,83'));
    for (const [x, y, size] of [
      [19.4, 65.6, 0.84],
      [28.6, 66.6, 0.92],
      [38.6, 67.8, 1],
    ] as const) {
      const frame = place(polygon('-3.5,-7 3.5,-6.7 3.5,7.4 -3.5,6.4'), { x, y, scale: size });
      piece('window', 'steel', grow(frame, -0.2));
      piece(
        'window frame',
        'white',
        unite(band(frame, 1), rectangle(x - 0.4, 50, 0.85, 30), rectangle(x - 5, y - 0.4, 10, 0.85)),
        frame,
      );
    }
    piece('shrub', 'forest', puff('80,81 83,75 90,73 94,79', 7, 2.8));
  },
});
