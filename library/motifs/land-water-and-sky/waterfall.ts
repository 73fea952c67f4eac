import {
  defineMotif,
  ellipse,
  move,
  polygon,
  puff,
  rectangle,
  rough,
  scallops,
  soften,
  spline,
  stroke,
  tufts,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Waterfall',
  tags: ['falls', 'cascade', 'river', 'cliff', 'gorge', 'pool', 'water', 'landscape', 'blue'],
  sizeIn: 20,
  draw(piece) {
    piece('far bushes', 'forest', puff('16,14 24,6 38,6 50,8 64,5 78,8 84,16 50,18', 19, 4, 0.3, 4));
    const pool = piece('pool', 'sea', spline('4,87 24,79 76,79 96,87 82,97 50,100 18,97'));
    piece('churning water', 'aqua', spline('16,84! 84,84! 76,90 62,92! 70,94! 46,95.6 28,93! 34,91.6!'), pool);
    const left = piece('left cliff', 'char', rough('4,86 7,62 12,52 11,32 16,14 40,12 42,50 34,84', 0.2, 2));
    piece(
      'left ledge',
      'grey',
      unite(rough('10,14 34,14 31,32 24,38 20,30 10,42', 0.2, 3), rough('4,52 30,48 24,68 18,64 12,76 2,78', 0.2, 5)),
      left,
    );
    const right = piece('right cliff', 'char', rough('60,12 84,15 88,34 87,46 94,60 96,86 68,84 60,50', 0.2, 7));
    piece(
      'right ledge',
      'slate',
      unite(rough('68,14 90,14 90,38 80,32 73,40', 0.2, 4), rough('76,52 96,50 98,76 88,68 83,72', 0.2, 6)),
      right,
    );
    const upper = piece('upper fall', 'sky', spline('40,11! 50,11.6 60,11! 64,22 66,52! 35,52! 36,22'));
    piece(
      'upper current',
      'sea',
      unite(
        rectangle(34, 9, 32, 4.4),
        ...['42,10,6 38,24,3.4 36,50,2', '50,10,7 48.4,23,3 48,42,0', '58,10,7 61,24,4.6 64,50,4'].map(stroke),
      ),
      upper,
    );
    piece(
      'upper white water',
      'white',
      unite(
        ...['45,14,0 42.6,28,2.6 41.6,51,7', '53.4,14,0 54.6,28,3.6 56,51,9', '50,33,0 49.6,42,1.6 48,51,9'].map(
          stroke,
        ),
      ),
      upper,
    );
    const lower = piece('lower fall', 'sky', spline('34,49! 68,49! 74,60 77,84! 25,84! 28,60'));
    piece(
      'lower current',
      'sea',
      unite(
        rectangle(26, 48, 50, 6),
        ...[
          '35,50,7 29,63,4 26,82,2',
          '46,50,7 42.6,62,3 42,76,0',
          '56,50,7 57.4,61,2.6 58,72,0',
          '66,50,8 71,63,5 74,82,4',
        ].map(stroke),
      ),
      lower,
    );
    piece(
      'lower white water',
      'white',
      unite(
        rectangle(28, 79, 46, 4),
        ...['40,53,0 35.6,65,3 34,82,7', '51,53,0 50,66,4.4 50,82,9', '61,53,0 64,66,3 65,82,7'].map(stroke),
      ),
      lower,
    );
    piece('ledge foam', 'white', scallops('34,49 50,50.6 68,49', 10, 2.7, 0.25, 3));
    const spray = piece('spray shadow', 'mist', puff('24,83 36,80 64,80 78,83 64,85.6 38,85.6', 22, 3.3, 0.3, 7));
    piece('spray', 'white', move(spray, 0, -2.2));
    piece(
      'moss',
      'moss',
      unite(puff('15,16 22,12 35,12 30,16', 12, 2.5, 0.3, 2), puff('65,12 78,12 85,18 72,16', 12, 2.5, 0.3, 5)),
    );
    piece(
      'fern',
      'green',
      unite(
        tufts('16,53 18,53', 6, -170, -20, 11, 3, 1),
        ellipse(17, 52.6, 3, 1.6),
        tufts('82,53 84,53', 5, -160, -15, 10, 3, -1),
        ellipse(83, 52.6, 3, 1.6),
      ),
    );
    for (const outline of ['1,92 4,83 13,80 21,86 23,94 12,96', '78,96 82,88 92,85 98,90 98,95 88,98']) {
      const rock = piece('boulder', 'char', soften(polygon(outline), 2));
      piece('boulder top', 'grey', move(rock, -1.6, -4.6), rock);
    }
  },
});
