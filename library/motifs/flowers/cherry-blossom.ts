import {
  circle,
  defineMotif,
  leaf,
  petal,
  place,
  scale,
  spline,
  stretch,
  stroke,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Cherry Blossom',
  tags: ['sakura', 'pink', 'spring', 'branch', 'japanese', 'tree', 'hanami', 'blossoms'],
  sizeIn: 16,
  draw(piece) {
    const branch = piece(
      'branch',
      'brown',
      weld(
        unite(
          stroke('0,74,5.4 18,66,4.8! 40,46,4! 62,42,3.2! 82,22,2.4! 100,16,1.2'),
          stroke('38,48,2.6 36,28,2! 26,10,1.2'),
          stroke('56,43,2.4 72,58,1.8! 92,62,1.2'),
          stroke('80,24,1.4 77,8,1.1'),
          stroke('18,66,1.4 28,76,1.1'),
        ),
        0.9,
      ),
    );
    piece('branch light', 'bark', stroke('-1,72.4,2.6 18,64,2.6! 30,53,2'), branch);
    for (const [x, y, bearing, length] of [
      [10, 69, -112, 19],
      [52, 40, -72, 24],
      [82, 24, 32, 21],
      [46, 54, 74, 23],
    ] as const) {
      piece('young leaf', 'moss', leaf(x, y, bearing, length, 7, 1.4));
    }
    for (const [x, y, bearing] of [
      [27, 12, -120],
      [98, 17, -20],
      [90, 62, 10],
      [27, 75, 46],
    ] as const) {
      piece('bud', 'pink', petal(x, y, bearing, 9, 6.4));
      piece('bud cup', 'wine', place(spline('-2,0! 1,-2.4 5,-3! 3,0! 5,3! 1,2.4'), { x, y, turn: bearing }));
    }
    const notched = spline('0,0! -4.6,-6 -6.6,-12 -5.4,-17 -2,-20! 0,-17! 2.4,-20! 5.6,-16.6 6.4,-12 4.4,-6');
    for (const [x, y, size, tilt, bearing, fabric] of [
      [33, 24, 0.7, 0.8, -40, 'pink'],
      [76, 19, 0.8, 0.86, 24, 'pink'],
      [68, 52, 0.86, 0.9, 50, 'white'],
      [36, 51, 0.98, 1, -8, 'pink'],
    ] as const) {
      const whorl = (shape: Region): Region =>
        place(stretch(unite(circle(0, 0, 2.4), ...[0, 70, 146, 214, 290].map(each => turn(shape, each))), 1, tilt), {
          x,
          y,
          turn: bearing,
          scale: size,
        });
      piece('blossom edge', fabric === 'pink' ? 'coral' : 'pink', whorl(turn(scale(notched, 1.04), 7)));
      piece('blossom', fabric, whorl(notched));
      piece('blossom blush', fabric === 'pink' ? 'white' : 'pink', whorl(leaf(0, 0, -90, 14, 7)));
      piece('stamens', 'wine', whorl(unite(stroke('0,0,1.4 0,-7,1.3'), circle(0, -7.6, 1.3))));
      piece('blossom center', 'yellow', circle(x, y, 1.6 * size));
    }
  },
});
