import {
  circle,
  defineMotif,
  leaf,
  petal,
  place,
  polygon,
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
          stroke('-4,80,5.4 14,72,4.8! 38,50,4! 60,44,3.2! 82,20,2.4! 102,12,1.2'),
          stroke('42,49,2.6 40,30,2! 22,6,1.2'),
          stroke('56,45,2.4 68,60,1.8! 96,66,1.2'),
          stroke('12,73,1.4 22,82,1.1'),
        ),
        0.9,
      ),
    );
    piece('branch light', 'bark', stroke('-5,78.4,2.6 14,70,2.6! 38,48,2.4! 60,42,2! 80,20,1.6'), branch);
    for (const [x, y, bearing, length] of [
      [5, 75, -112, 18],
      [59, 43, -96, 22],
      [86, 26, 42, 20],
    ] as const) {
      piece('young leaf', 'moss', leaf(x, y, bearing, length, 7, 1.4));
    }
    for (const [x, y, bearing] of [
      [23, 7, -126],
      [100, 13, -20],
      [94, 65.6, 10],
      [21, 81, 46],
    ] as const) {
      piece('bud', 'pink', petal(x, y, bearing, 9, 6.6));
      piece('bud cup', 'wine', place(spline('-2,0! 0,-1.8 3.6,-2.8! 2,0! 3.6,2.8! 0,1.8'), { x, y, turn: bearing }));
    }
    const notched = spline('0,0! -6.2,-10 -5.6,-16 -1.8,-19.4! 0,-17.2! 2,-19.4! 5.8,-15.6 6,-10');
    for (const [x, y, size, tilt, bearing] of [
      [35, 23, 0.72, 0.8, -40],
      [78, 22, 0.84, 0.9, 24],
      [72, 61, 0.8, 0.86, 50],
      [30, 57, 0.96, 1, -8],
    ] as const) {
      const whorl = (shape: Region): Region =>
        place(stretch(unite(circle(0, 0, 2.6), ...[0, 70, 146, 214, 290].map(each => turn(shape, each))), 1, tilt), {
          x,
          y,
          turn: bearing,
          scale: size,
        });
      piece('blossom shadow', 'coral', whorl(circle(0, 0, 13.4)));
      piece('blossom', 'pink', whorl(notched));
      piece('blossom light', 'white', whorl(polygon('0,0 -2.8,-5 0,-14 2.8,-5')));
      piece('stamens', 'wine', whorl(petal(0, 0, -54, 8, 2.2)));
      piece('blossom center', 'yellow', circle(x, y, 1.7 * size));
    }
  },
});
