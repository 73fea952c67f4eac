import {
  along,
  defineMotif,
  grow,
  move,
  place,
  polygon,
  seededRandom,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Paper Birches',
  tags: ['birch trees', 'white birch', 'silver birch', 'grove', 'north woods', 'bark', 'spring', 'white'],
  sizeIn: 20,
  scenery: ['grass'],
  draw(piece) {
    // A mound of foliage that trails off in hanging twigs.
    const bough = spline(
      '-13,6! -12.6,0 -9.6,-3.4! -10.6,-5! -6,-6.4! -5.6,-8.6! -1,-8! 1.6,-10! 4.4,-7.4! 8,-7.4! 8.6,-4.4! 12,-1 13.4,6.6! 10,3.6! 9.6,8 7.6,12! 5,5! 3.6,8 1.6,9.4! -.4,4! -2,9 -4.6,13! -6.4,8 -6.6,4! -9,8.6! -10,3!',
    );
    const boughs = (poses: readonly (readonly [number, number, number])[]): Region =>
      unite(...poses.map(([x, y, scale]) => place(bough, { x, y, scale, flip: x > 50 })));
    piece(
      'far leaves',
      'forest',
      boughs([
        [40, 19, 1.2],
        [61, 20, 1.2],
        [29, 37, 1.2],
        [52, 35, 1.2],
        [73, 41, 1.15],
      ]),
    );
    for (const [spine, twig, seed] of [
      ['40,101,7 36,70,6 32,40,4.6 30,14,1.4', '35,62,2 29,54,1.4 25,49,0.9', 2],
      ['59,101,6.6 64,72,5.8 67,42,4.4 71,16,1.4', '65,68,2 71,60,1.4 75,54,0.9', 5],
      ['49,101,8.4 51,72,7 49.6,38,5.4 50,5,1.4', '50,52,2 53,46,1.4 55,41,0.9', 8],
    ] as const) {
      const random = seededRandom(seed);
      const trunk = stroke(spine);
      piece('dark bark', 'char', unite(grow(trunk, 0.3), stroke(twig)));
      // The scars are notches in the white, through which the dark bark shows.
      const scars = along(spine, 11)
        .slice(1, -3)
        .map(({ x, y, t }, index) =>
          place(polygon('6,-2.2 -0.6,0.2 6,1.8'), {
            x,
            y: y + random() * 5,
            flip: (index + seed) % 2 === 0,
            scale: 1.2 - t * 0.6,
          }),
        );
      piece('white bark', 'white', subtract(move(grow(trunk, -0.3), -0.3, 0), ...scars));
    }
    for (const [x, y, size] of [
      [48, 12, 1.2],
      [28, 23, 1.05],
      [72, 27, 1.1],
      [20, 46, 0.92],
      [80, 52, 0.85],
    ] as const) {
      const leaves = piece('leaves', 'moss', boughs([[x, y, size]]));
      piece('sunlit leaves', 'lime', boughs([[x - 3 * size, y - 6 * size, size * 0.8]]), leaves);
    }
    piece('grass', 'moss', spline('26,103! 38,98.6 50,98 62,98.6 75,103!'));
  },
});
