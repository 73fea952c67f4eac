import { along, defineMotif, move, place, polygon, puff, scallops, seededRandom, spline, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Paper Birches',
  tags: ['birch trees', 'white birch', 'silver birch', 'grove', 'north woods', 'bark', 'spring', 'white'],
  sizeIn: 20,
  draw(piece) {
    piece(
      'far leaves',
      'forest',
      puff('20,40 22,20 35,8 51,1 67,8 79,22 81,44 70,42 57,36 43,38 30,38', 26, 3.8, 0.3, 3),
    );
    for (const [spine, twigs, seed] of [
      [
        '42,100,6.4 37,78,5.6 33,50,4.8 28,16,2.4',
        ['34,59,1.8 25,51,1.3 19,40,0.8', '31,39,1.5 38,29,1.1 39,14,0.7'],
        2,
      ],
      ['58,100,6 63,78,5.4 66,50,4.6 72,18,2.4', ['65,64,1.8 75,56,1.3 81,45,0.8', '68,40,1.5 61,31,1.1 62,14,0.7'], 5],
      ['50,101,8 51,76,6.8 49,44,5.6 51,7,2.6', [], 8],
    ] as const) {
      const random = seededRandom(seed);
      twigs.forEach((twig, index) => piece('branch', index ? 'silver' : 'char', stroke(twig)));
      const trunk = piece('trunk shadow', 'grey', stroke(spine));
      piece('white bark', 'white', move(trunk, -1.3, 0), trunk);
      along(spine, 8)
        .slice(1, -3)
        .forEach(({ x, y, t }, index) => {
          const scar = polygon('5,-1.6 -2,0 5,1.4');
          piece(
            'bark scar',
            'black',
            place(scar, { x, y: y + random() * 6, flip: (index + seed) % 2 === 0, scale: 1.25 - t * 0.5 }),
            trunk,
          );
        });
    }
    for (const [x, y, size] of [
      [17, 39, 0.9],
      [83, 43, 0.9],
      [27, 17, 1.15],
      [74, 19, 1.15],
      [50, 5, 1.25],
    ] as const) {
      const pose = { x, y, scale: size, turn: (x - 50) * 1.3 };
      const foliage = piece('foliage', 'moss', place(puff('-10,3 -6,-3 2,-5 10,1 6,5 -2,4', 11, 2.6, 0.3, x), pose));
      piece(
        'sunlit leaves',
        'lime',
        place(scallops('-10,-1 -2,-5 7,-5', 4, 5), { ...pose, turn: pose.turn - 14 }),
        foliage,
      );
    }
    piece('grass', 'moss', spline('26,103! 38,98.6 50,98 62,98.6 75,103!'));
  },
});
