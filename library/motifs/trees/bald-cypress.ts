import { defineMotif, place, polygon, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Bald Cypress',
  tags: ['swamp', 'bayou', 'spanish moss', 'louisiana', 'southern', 'wetland', 'tree', 'green'],
  sizeIn: 18,
  draw(piece) {
    piece('water', 'lake', spline('12,95 30,91 66,91 88,94 76,99 40,100'));
    const limbs = [
      '50,52,3.4 39,47,2.4 20,45,1.2',
      '50,47,3.4 63,42,2.4 82,40,1.2',
      '50,34,2.6 40,28,2 27,26,1',
      '50,29,2.6 60,24,2 73,22,1',
    ];
    const trunk = piece(
      'trunk',
      'bark',
      weld(
        unite(
          spline(
            '49,10! 51,10! 52.6,42 54,70 58,86 67,96! 58,95! 54,97.6! 49,95.6! 43,97.4! 41,95! 33,95.6! 42,85 46,70 47.4,42',
          ),
          ...limbs.map(stroke),
        ),
        0.8,
      ),
    );
    piece(
      'trunk flute',
      'brown',
      unite(stroke('51.6,50,0 52.4,72,2 55,87,3 59,97,4'), stroke('49.6,74,0 49,87,1.6 49,97,3.4')),
      trunk,
    );
    piece('bark highlight', 'tan', stroke('48.6,54,0 47.6,72,1.6 44,86,2.2 38,95,0'), trunk);
    for (const [x, size] of [
      [26, 1],
      [20, 0.6],
      [73, 1.1],
      [79, 0.65],
    ] as const) {
      piece('cypress knee', 'bark', place(spline('-3,0! -1.4,-4 0,-8 1.4,-4 3,0!'), { x, y: 95.6, scale: size }));
    }
    const moss = unite(
      ...[
        '-8,0,3.4 -7,6,2.8 -8.4,11,2 -7.4,17,0',
        '-3,0,4.4 -1.6,8,3.6 -3.2,15,2.6 -1.6,24,0',
        '3,0,4 4,5,3 2.8,9,2 3.8,14,0',
        '8,0,3 9,7,2.6 7.8,12,1.8 8.8,19,0',
        '-9,0,4 9,0,4',
      ].map(stroke),
    );
    const bough = spline(
      '-16,3! -12,-2 -7,-3! -2,-6 4,-4.6! 10,-4 16,3! 11,2! 10,5.6! 5,3! 2,6! -2,3! -6,6! -8,2.6! -12,5! -12.6,2!',
    );
    for (const [x, y, size, mossSize] of [
      [24, 42, 1.1, 1],
      [77, 37, 1.1, 1.1],
      [32, 24, 1.05, 0.65],
      [68, 20, 1.05, 0.6],
      [49, 9, 1.25, 0],
    ] as const) {
      const pose = { x, y, scale: size, flip: x > 50 };
      if (mossSize > 0) {
        piece('Spanish moss', 'grey', place(moss, { ...pose, y: y + 1.6, scale: mossSize }));
      }
      const foliage = piece('bough', 'forest', place(bough, pose));
      piece(
        'sunlit needles',
        'moss',
        place(polygon('-18,2 -9,-0.6 -7,2 -2,-1.4 1,1.6 5,-1.6 14,0 12,-9 -12,-9'), pose),
        foliage,
      );
    }
  },
});
