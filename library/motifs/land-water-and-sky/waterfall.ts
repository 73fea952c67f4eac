import {
  circle,
  defineMotif,
  ellipse,
  mirror,
  move,
  place,
  polygon,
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
    piece(
      'far firs',
      'forest',
      unite(
        ...(
          [
            [14, 4],
            [23, 0],
            [32, 6],
            [62, 5],
            [72, 2],
            [81, 10],
          ] as const
        ).map(([x, y]) => place(mirror(polygon('-.1,0 3,6 1.6,6 5,12 3,12 7,19 -.1,22')), { x, y })),
      ),
    );
    const cliff = piece(
      'gorge',
      'char',
      polygon('3,88 3,64 7,55 6,34 9,21 30,18 36,20 52,20 58,19 76,21 87,27 89,46 94,56 95,88'),
    );
    for (const [fabric, outline] of [
      ['grey', '4,20 31,17 30,34 26,50 22,36 19,54 13,44 4,58'],
      ['silver', '4,20 19,19 16,32 12,36 10,48 4,52'],
      ['slate', '59,18 90,24 92,50 82,46 79,34 75,50 68,45 66,32 62,40'],
      ['slate', '0,63 14,57 30,58 28,70 22,84 19,70 13,86 0,88'],
      ['grey', '0,63 14,57 30,58 24,63 12,66 8,78 0,82'],
      ['grey', '76,54 88,51 98,58 98,78 90,72 87,61 82,66'],
    ] as const)
      piece('rock face', fabric, polygon(outline), cliff);
    const pool = piece('pool', 'sea', spline('4,89! 20,83 76,83 93,88! 90,95! 72,99 46,100 18,97! 24,95.4! 8,93'));
    const fall = piece(
      'falling water',
      'sky',
      spline(
        '33,19.6! 43,19 52,19.6! 57,26 59,38 60,52! 69,55 76,64 80,76 82,88! 36,88! 37,72 36,61 33,56! 35.6,42 35.6,27',
      ),
    );
    piece(
      'current',
      'sea',
      unite(
        stroke('32,20,3 54,20,3'),
        ...['34,20,4 37,30,3 36.4,48,0', '43,20,4 46,28,2.2 47,41,0', '51,20,5 56.6,30,3.4 59,52,3'].map(stroke),
      ),
      fall,
    );
    piece(
      'lower current',
      'sea',
      unite(
        stroke('33,56,4 50,57,5 68,55,4'),
        ...[
          '36,57,4 39,68,3.4 38,84,0',
          '49,57,5 53,66,2.6 54.6,80,0',
          '59,56,4 65,65,2.4 68,77,0',
          '67,55,4 75,65,3.4 81,86,2',
        ].map(stroke),
      ),
      fall,
    );
    piece(
      'white water',
      'white',
      unite(
        ...['37,21,0 41,30,3.4 41.6,54,6', '47,21,0 51.6,31,3.6 53.6,54,7'].map(stroke),
        spline('32,55.6! 38,52.6 58,51.6 68,54.6! 61,55 57,57! 50,55.6 46,58.6! 40,56'),
      ),
    );
    piece('pool shimmer', 'aqua', spline('24,87! 88,86! 80,91 70,92.6! 77,95! 56,96.6 36,94! 43,92.4!'), pool);
    piece('mist', 'mist', unite(ellipse(59, 87.6, 28, 3), circle(38, 84, 4.4), circle(80, 84, 4)));
    piece(
      'lower white water',
      'white',
      unite(
        ...['42,59,0 45.6,69,4 46,86,7', '53,58,0 59,68,4 61,86,7', '63,57,0 70.6,68,3 74,86,5'].map(stroke),
        scallops('41,85 59,83.6 77,85', 7, 3.8, 0.3, 3),
        spline('33,88! 58,84 85,87! 70,89.6! 74,91.6! 56,91.6 46,89.6'),
      ),
    );
    piece(
      'moss',
      'moss',
      unite(
        spline('7,24! 10,19 22,17 34,18.6! 30,22 27,27! 24,22.6 19,26! 16,23'),
        spline('54,19! 66,18 79,21 88,28! 82,27.6 79,31! 75,26 69,27! 64,23'),
      ),
    );
    for (const outline of ['1,91 5,81 15,77 25,84 28,93 14,96', '77,96 82,88 91,85 97,90 96,95 87,98']) {
      const rock = piece('boulder', 'char', soften(polygon(outline), 1.4));
      piece('boulder top', 'grey', move(rock, -2.6, -4.6), rock);
    }
    piece('fern', 'lime', unite(tufts('17,59 19,59', 5, -165, -20, 11, 3, 1), ellipse(18, 58.6, 3, 1.6)));
  },
});
