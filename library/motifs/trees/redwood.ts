import { defineMotif, place, puff, scallops, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Redwood',
  tags: ['sequoia', 'giant sequoia', 'california', 'evergreen', 'conifer', 'forest', 'national park', 'tall tree'],
  sizeIn: 20,
  draw(piece) {
    piece('far foliage', 'pine', puff('50,3 56,14 61,32 62,52 50,52 38,56 39,34 44,15', 20, 3, 0.35, 4));
    const limbs = [
      '50,60,2.6 60,60,2 64,55,1.2',
      '50,63,2.6 40,64,2 35,59,1.2',
      '50,47,2 41,48,1.6 37,44,1',
      '50,44,2 59,45,1.6 63,41,1',
    ];
    const trunk = piece(
      'trunk',
      'rust',
      weld(
        unite(
          spline('49,14! 51,14! 54,50 56,84 59,95 64,100! 55,99.4 50,100.6 45,99.4 36,100! 41,95 44,84 46,50'),
          ...limbs.map(stroke),
        ),
        0.6,
      ),
    );
    piece('trunk shadow', 'brown', spline('51,30! 52,60 53.4,86 57,101! 66,101! 58,84 55.4,62 54,30!'), trunk);
    piece('bark furrow', 'brown', stroke('49.6,56,0 49.6,76,1 49.4,90,1.4 50,101,4.6'), trunk);
    piece('bark highlight', 'orange', stroke('47.6,52,0 46.8,74,1.5 45.4,90,1.8 41.6,99,0'), trunk);
    for (const [x, y, size] of [
      [35, 58, 1],
      [65, 54, 1],
      [38, 44, 1.1],
      [62, 40, 1.05],
      [41, 31, 1],
      [58, 27, 0.95],
      [45, 19, 0.85],
      [54, 14, 0.7],
      [49.6, 6, 0.6],
    ] as const) {
      const pose = { x, y, scale: size, flip: x < 50 };
      const bough = piece('bough', 'forest', place(puff('-5,0 -2,-3 3,-2 7,3 1,2', 8, 2.2, 0.25, y), pose));
      piece('sunlit needles', 'moss', place(scallops('-5,-3.4 0,-4 6,-1.6', 3, 3.6), pose), bough);
    }
  },
});
