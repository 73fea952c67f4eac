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
} from '../../src/kit';

export default defineMotif({
  title: 'Paper Birches',
  tags: ['birch trees', 'white birch', 'silver birch', 'grove', 'north woods', 'bark', 'spring', 'white'],
  sizeIn: 20,
  draw(piece) {
    // A drooping twig with its leaves, cut in one piece.
    const blade = spline('0,-0.6! 2.7,2.2 0,7.6! -2.7,2.2');
    const spray = unite(
      stroke('0,0,0.9 5,-2,0.8 10,1,0.8 12.6,8,0.8'),
      ...(
        [
          [3, -1.6, -152],
          [4, -2, -4],
          [8, -1, -108],
          [11.2, 3.6, 24],
          [11, 3, -70],
          [12.6, 8, -14],
        ] as const
      ).map(([x, y, bearing]) => place(blade, { x, y, turn: bearing })),
    );
    for (const [x, y, flipped] of [
      [47, 16, true],
      [53, 22, false],
      [30, 31, true],
      [70, 35, false],
    ] as const) {
      piece('far leaves', 'forest', place(spray, { x: x + (flipped ? 2.6 : -2), y, flip: flipped, scale: 1.15 }));
    }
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
    for (const [x, y, tilt, flipped, fabric] of [
      [25.4, 49.6, 4, true, 'moss'],
      [74.6, 54.6, 0, false, 'moss'],
      [54.8, 41.6, -8, false, 'lime'],
      [34, 17, 14, true, 'lime'],
      [67, 19, -14, false, 'lime'],
      [51.6, 8, 20, true, 'moss'],
      [47, 7, -10, false, 'lime'],
    ] as const) {
      piece('leaves', fabric, place(spray, { x, y, turn: tilt, flip: flipped }));
    }
    piece('grass', 'moss', spline('26,103! 38,98.6 50,98 62,98.6 75,103!'));
  },
});
