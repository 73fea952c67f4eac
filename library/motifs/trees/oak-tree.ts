import { defineMotif, move, place, puff, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Oak Tree',
  tags: ['live oak', 'shade tree', 'old tree', 'summer', 'meadow', 'woodland', 'family tree', 'green'],
  sizeIn: 18,
  draw(piece) {
    piece(
      'far foliage',
      'pine',
      puff('8,46 15,27 32,13 54,8 74,15 88,30 93,47 76,47 62,40 48,42 36,41 24,48', 26, 4.6, 0.3, 2),
    );
    const limbs = [
      '50,82,15 50,73,11 49,63,11.5 48,58,9',
      '48,65,7 38,57,5.6 29,57,4 20,51,3 12,48,1.6',
      '51,66,7 62,57,5.4 72,57,4 80,51,2.8 88,48,1.6',
      '47,61,7 43,49,5.4 36,42,4 33,30,2',
      '50,61,7 55,49,5.4 53,39,4 56,24,2',
      '55,49,3.6 64,43,3 70,32,1.6',
      '37,43,2.6 28,41,2 22,34,1.2',
      '43,49,2.6 45,38,2 42,28,1.2',
      '69,57,2.6 72,48,2 78,39,1.2',
    ];
    const trunk = piece(
      'trunk',
      'bark',
      weld(unite(...limbs.map(stroke), spline('35,84! 43,79 50,72 57,79 66,84! 56,83.6 51,85 45,83.6')), 1.2),
    );
    piece('trunk shadow', 'brown', spline('52,86! 53,76 51,68 56,62 63,57.6 73,57.6 84,50! 84,62! 70,86!'), trunk);
    piece('bark highlight', 'tan', stroke('42,82,0 46.4,75,2.2 45.6,65,2.2 38,56.6,1.6 31,56,0'), trunk);
    for (const [x, y, size, tilt, seed] of [
      [53, 13, 1.15, 2, 1],
      [31, 20, 1.05, -20, 2],
      [74, 22, 1.05, 20, 3],
      [17, 33, 0.85, -18, 4],
      [62, 30, 0.85, 6, 5],
      [87, 44, 0.95, 16, 6],
      [12, 47, 0.85, -6, 7],
    ] as const) {
      const pose = { x, y, scale: size, turn: tilt, flip: seed % 2 === 0 };
      const isShaded = x > 70 || y > 40;
      piece(
        'foliage',
        isShaded ? 'forest' : 'moss',
        place(puff('-12,3 -7,-4 2,-6 11,-1 12,4 1,5', 10, 3.4, 0.3, seed), pose),
      );
      piece(
        'sunlit leaves',
        isShaded ? 'moss' : 'lime',
        move(place(puff('-8,0 -4,-4 3,-5 8,-1 1,-1', 7, 2.9, 0.3, seed + 9), pose), -1.4, -2.6),
      );
    }
  },
});
