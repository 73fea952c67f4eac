import { defineMotif, place, polygon, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Bald Cypress',
  tags: ['swamp', 'bayou', 'spanish moss', 'louisiana', 'southern', 'wetland', 'tree', 'green'],
  sizeIn: 18,
  scenery: ['water', 'cypress knees'],
  draw(piece) {
    piece(
      'water',
      'lake',
      polygon('8,94.6 28,92.6 22,91 52,90 80,91 72,92.6 92,95 68,98 76,99.6 50,100.6 28,99.6 34,98'),
    );
    const bough = spline(
      '-18,1! -13,-1.4 -9,-1.4! -14,-4.6! -8,-5 -3,-3.6! 2,-6.4 9,-7! 6,-3.8! 11,-4.4 17,-3! 11,-0.6! 16,3.6! 10,3.6 5,2.4! 6,6! 0,3.4! -6,5.6 -12,5! -9,2.4!',
    );
    for (const [x, y, size] of [
      [50, 13, 1.6],
      [52, 36, 1.25],
    ] as const) {
      piece('far bough', 'pine', place(bough, { x, y, scale: size }));
    }
    const limbs = [
      '49,60,3.6 39,52,2.6 28,50,2 16,45,1.2',
      '51,55,3.6 62,48,2.6 73,47,2 84,40,1.2',
      '50,40,3 40,31,2.2 24,26,1.2',
      '51,35,3 62,27,2.2 76,23,1.2',
      '50,25,2.6 44,16,2 37,9,1.2',
      '50,27,3 55,16,2.2 61,6,1.2',
    ];
    const trunk = piece(
      'trunk',
      'bark',
      weld(
        unite(
          spline(
            '48.6,24! 52,24! 53,46 54,70 58,86 67,96! 58,95! 54,97.6! 49,95.6! 43,97.4! 41,95! 32,95.6! 41,85 45.4,70 47,46',
          ),
          ...limbs.map(stroke),
        ),
        0.8,
      ),
    );
    piece(
      'trunk flute',
      'brown',
      unite(stroke('52,50,0 52.4,72,2 55,87,3 59,97,4'), stroke('49.6,74,0 49,87,1.6 49,97,3.4')),
      trunk,
    );
    piece('bark highlight', 'tan', stroke('48.6,44,0 47,72,2 43.4,86,2.8 37,95,0'), trunk);
    const knees = spline('-7,0! -5.4,-2 -4.4,-4.6 -3,-2 -2,-1.6 -1,-5 0.4,-8 1.6,-4 4,0!');
    piece(
      'cypress knees',
      'bark',
      unite(place(knees, { x: 25, y: 95.6 }), place(knees, { x: 73, y: 95.6, scale: 0.8, flip: true })),
    );
    const beard = spline(
      '-3.4,0! 3.4,0! 4.4,6 3.6,13! 1.6,7! 0.8,12 1.4,17 0,23! -0.8,17 -1.8,12 -1.4,6! -4,15! -4.6,7',
    );
    for (const [x, y, size] of [
      [15, 46, 0.85],
      [27, 48, 1.15],
      [72, 45, 1.2],
      [85, 41, 0.8],
      [29, 26, 0.7],
    ] as const) {
      piece('Spanish moss', 'sage', place(beard, { x, y, scale: size }));
    }
    for (const [x, y, size, tilt] of [
      [22, 45, 1.1, 2],
      [78, 41, 1.1, -10],
      [27, 24, 1.05, 2],
      [73, 22, 1.05, -2],
      [38, 8, 1.05, -3],
      [61, 5, 1.1, 2],
    ] as const) {
      const pose = { x, y, scale: size, turn: tilt, flip: x > 50 };
      piece('bough', 'forest', place(bough, pose));
      piece(
        'sunlit needles',
        'moss',
        place(spline('-14,-4.6! -8,-5.2 -3,-3.8! 2,-6.6 9,-7! 4,-3! 11,-2! 5,0 -1,-0.8! -10,0.8! -6,-2!'), pose),
      );
    }
  },
});
