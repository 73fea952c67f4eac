import {
  band,
  circle,
  defineMotif,
  grow,
  intersect,
  move,
  polygon,
  puff,
  rectangle,
  scallops,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Thatched Cottage',
  tags: ['cottage', 'english', 'house', 'home', 'garden', 'cozy', 'village', 'storybook', 'summer'],
  sizeIn: 16,
  scenery: ['tree', 'lawn', 'path', 'rose bush', 'rose'],
  draw(piece) {
    piece('tree', 'forest', puff('80,62 78,42 87,33 95,42 95,62', 10, 4.2));
    const lawn = piece('lawn', 'moss', spline('0,78 10,68 50,66 90,65 100,74 90,81 72,83 56,87 30,85 12,84'));
    piece('path', 'sand', spline('33,73! 44,74! 47,80 65,89! 38,89! 34.6,81'), lawn);
    piece(
      'chimney',
      'rust',
      unite(rectangle(57, 12, 9, 17), rectangle(57.8, 8.4, 2.8, 5), rectangle(62.4, 8.4, 2.8, 5)),
    );
    piece('chimney shade', 'brown', rectangle(63, 12, 3, 17));
    piece('gable wall', 'tan', polygon('63,77 63,48 73,28 86,50 86,71'));
    const wall = piece('front wall', 'cream', polygon('12,48 65,48 65,77 12,73'));
    piece(
      'timbers',
      'brown',
      unite(
        stroke('65,50,2 65,76.6'),
        stroke('12.6,50,1.8 12.6,73'),
        stroke('65,53,1.6 86,51.6'),
        stroke('75,32,1.6 75,52'),
        stroke('69,43,1.4 75,52! 81,43'),
        stroke('85.4,50,1.6 85.4,71'),
      ),
    );
    const thatch = spline(
      '6,53! 11,40 17,27 22,23! 46,22.6 72,20! 79,30 85,42 91,52! 86,53! 79,43 74,33! 70,44 66,55! 56,55.4 47,54 39,49.6 31,53.4 20,54.4',
    );
    piece('eave shadow', 'tan', move(thatch, 0, 2.6), intersect(wall, rectangle(13.5, 40, 50.5, 30)));
    piece('thatch', 'gold', thatch);
    piece('thatch shade', 'rust', polygon('72,19 95,45 95,56 63,56 69,36'), thatch);
    piece(
      'sunlit straw',
      'yellow',
      unite(stroke('18,28,5 66,26,5'), tufts('20,28 64,27', 8, 114, 104, 16, 4.4)),
      thatch,
    );
    piece(
      'ridge cap',
      'bark',
      unite(polygon('14,18 78,15 78,25 14,27'), scallops('19,26.4 73,24.4', 10, 3.2)),
      grow(thatch, 0.5),
    );
    piece('door', 'blue', spline('33.4,74.6! 33.4,61! 38.6,55.4 44,61! 44,75.4!'));
    piece('doorknob', 'yellow', circle(41.6, 66.6, 1));
    for (const [x, y, width] of [
      [18, 58.6, 10],
      [49.6, 59.6, 10.6],
      [72, 56.4, 7],
    ] as const) {
      piece('window', 'yellow', rectangle(x + 0.3, y + 0.3, width - 0.6, 8));
      piece(
        'casement',
        'brown',
        unite(
          band(rectangle(x, y, width, 8.6), 1.1),
          rectangle(x + width / 2 - 0.45, y, 0.9, 8),
          rectangle(x, y + 3.8, width, 0.9),
        ),
      );
    }
    piece(
      'rose bush',
      'forest',
      unite(
        puff('7,75 7,65 11,60 14,71 28,73 28,77', 12, 2.8),
        puff('51,77 55,73 64,71 72,72 86,69 86,74 66,80', 14, 2.7, 0.25, 4),
      ),
    );
    for (const [x, y, fabric] of [
      [10, 62, 'pink'],
      [8, 69, 'coral'],
      [15, 74, 'pink'],
      [25, 75, 'coral'],
      [56, 75, 'pink'],
      [65, 73, 'lilac'],
      [73, 76, 'coral'],
      [83, 71.6, 'pink'],
    ] as const) {
      piece('rose', fabric, circle(x, y, fabric === 'pink' ? 2.1 : 1.6));
    }
  },
});
