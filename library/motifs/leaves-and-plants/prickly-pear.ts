import { circle, defineMotif, feathers, move, place, polygon, spline, stretch, unite } from '../../src/kit';

export default defineMotif({
  title: 'Prickly Pear',
  tags: ['cactus', 'nopal', 'opuntia', 'desert', 'southwest', 'texas', 'cactus flower', 'green'],
  sizeIn: 14,
  scenery: ['sand'],
  draw(piece) {
    const pad = spline('-3,1! -10,-9 -13,-21 -8,-31 0,-33.6 8,-31 13,-21 10,-9 3,1!');
    const spine = polygon('-0.9,0 0,-5 0.9,0');
    for (const [x, y, tilt] of [
      [10, 36, -50],
      [20, 28, -10],
      [87, 44, 26],
      [94, 53, 64],
    ] as const) {
      piece(
        'fruit',
        'red',
        place(spline('-1.6,4! -3.4,-2 -2.4,-6.4! 0,-5.6 2.4,-6.4! 3.4,-2 1.6,4!'), { x, y, turn: tilt }),
      );
    }
    for (const [x, y, size, tilt, fabric, shade] of [
      [29, 51, 0.74, -36, 'lime', 'moss'],
      [44, 47, 0.88, 16, 'lime', 'moss'],
      [74, 68, 0.74, 38, 'lime', 'moss'],
      [56, 96, 1.08, 26, 'moss', 'forest'],
      [47, 96, 1.3, -12, 'moss', 'forest'],
    ] as const) {
      const pose = { x, y, scale: size, turn: tilt };
      const tall = size > 1.2 ? 1.25 : 1;
      const shape = piece('pad shadow', shade, place(stretch(pad, 1, tall), pose));
      piece('pad', fabric, move(shape, -3.2, -1), shape);
      const areoles =
        size > 1.2
          ? [
              [-6, -25],
              [2, -28],
              [-1, -20],
              [-7, -16],
              [6, -20],
              [1, -12],
            ]
          : [
              [-7, -22],
              [1, -27],
              [4, -20],
              [-2, -16],
            ];
      for (const [across = 0, down = 0] of areoles) {
        piece(
          'spine',
          size > 1 ? 'cream' : 'forest',
          place(place(spine, { x: across, y: down * tall + 2, scale: 1.15 / size, turn: across * 5 }), pose),
        );
      }
    }
    piece('back petals', 'orange', unite(circle(52, 17, 3), feathers('51,19 53,19', 5, -140, -12, 14, 7)));
    piece('front petals', 'yellow', unite(circle(52, 18.6, 2.4), feathers('51,20 52.6,20.4', 3, -122, -30, 11, 6.4)));
    piece('sand', 'tan', spline('22,100! 36,94.6 52,93 68,94.6 82,100!'));
  },
});
