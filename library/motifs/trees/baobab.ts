import { defineMotif, place, puff, scallops, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Baobab',
  tags: ['africa', 'madagascar', 'savanna', 'safari', 'bottle tree', 'upside-down tree', 'brown'],
  sizeIn: 16,
  scenery: ['savanna'],
  draw(piece) {
    const crowns = [
      [50, 6, 1.1],
      [30, 10, 1],
      [71, 10, 1],
      [14, 20, 0.95],
      [87, 21, 0.95],
    ] as const;
    const limbs = [
      '43,42,9 33,33,6 23,31,4 14,22,1.8',
      '57,42,9 67,34,6 78,32,4 87,23,1.8',
      '45,38,8 41,26,5 33,20,3.2 29,11,1.6',
      '55,38,8 60,26,5 68,21,3.2 72,11,1.6',
      '50,36,7 51,23,4.2 47,16,2.8 47,7,1.6',
      '51,21,2.6 56,15,2 56,8,1.2',
      '28,32,2.8 24,25,2 22,19,1.2',
      '73,33,2.8 77,26,2 80,20,1.2',
      '40,25,2.6 40,17,1.8 36,11,1.2',
      '62,25,2.4 62,17,1.8 65,11,1.2',
      '24,31,2.4 15,33,1.8 8,30,0.6',
      '77,32,2.4 86,35,1.8 93,31,0.6',
    ];
    const trunk = piece(
      'trunk',
      'tan',
      weld(unite(spline('40,34! 60,34! 62,48 66,68 67,84 72,96! 28,96! 33,84 34,68 38,48'), ...limbs.map(stroke)), 1),
    );
    piece(
      'trunk shading',
      'bark',
      spline('54,97! 56,78 53,60! 56,66! 54,48 52,34! 56,37! 60,26 69,21! 80,26! 97,26! 97,97!'),
      trunk,
    );
    piece('trunk shadow', 'brown', spline('63,97! 62.6,78 60.6,58 60,44 67,36 78,33! 78,97!'), trunk);
    piece('bark highlight', 'sand', stroke('35,93,0 38,78,3.4 40,60,3 43,44,2.2 36,34,0'), trunk);
    piece('bark fold', 'bark', unite(stroke('43,96,3 45,82,1.8 45,64,0'), stroke('49,72,0 49,56,1.6 48,40,0')), trunk);
    for (const [x, y, size] of crowns) {
      const pose = { x, y, scale: size, turn: (x - 50) * 0.3 };
      const foliage = piece('foliage', 'forest', place(puff('-9,1 -4,-2 4,-2.4 9,1 0,1', 9, 2.4, 0.25, x), pose));
      piece('sunlit leaves', 'moss', place(scallops('-9,-3 -1,-4 7,-4.6', 4, 4), pose), foliage);
    }
    piece(
      'savanna',
      'gold',
      spline('12,99! 21,96! 20,91! 26,95! 29,90! 32,95! 50,94.4 66,95! 72,90! 73,95! 80,92! 79,96! 89,99!'),
    );
  },
});
