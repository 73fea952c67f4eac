import { defineMotif, place, puff, scallops, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Apple Tree',
  tags: ['orchard', 'apples', 'fruit tree', 'harvest', 'farm', 'fall', 'red', 'green'],
  sizeIn: 16,
  scenery: ['grass'],
  draw(piece) {
    piece('far foliage', 'pine', puff('12,50 15,28 34,12 60,10 82,24 89,50 74,55 60,47 42,47 28,56', 22, 5.2, 0.25, 6));
    const limbs = [
      '49,90,13 49,83,9 47,73,8 48,64,8',
      '47,68,6 38,58,4.6 33,47,3.2 23,40,1.6',
      '48,67,6 59,58,4.6 65,46,3.2 77,39,1.6',
      '48,65,4.6 50,52,3.6 46,42,2.8 49,26,1.4',
      '50,51,2.4 57,41,2 58,30,1.2',
      '34,50,2.4 37,40,1.8 34,30,1.2',
    ];
    const trunk = piece('trunk', 'bark', weld(unite(...limbs.map(stroke)), 1));
    piece('trunk shadow', 'brown', stroke('53,90,5 52,80,3.6 51.6,68,3.4 61,58,2.2 65,49,0'), trunk);
    for (const [x, y, tilt] of [
      [50, 15, 0],
      [27, 26, -30],
      [73, 26, 28],
      [16, 47, -50],
      [84, 47, 52],
    ] as const) {
      const mass = piece(
        'foliage',
        x > 60 ? 'forest' : 'moss',
        place(puff('-12,3 -7,-5 4,-6 12,1 8,6 -2,5', 10, 3.8, 0.25, x), { x, y, turn: tilt }),
      );
      piece(
        'sunlit leaves',
        x > 60 ? 'moss' : 'lime',
        place(scallops('-13,-4 -3,-9 10,-7', 4, 6.4), { x, y, turn: tilt * 0.7 }),
        mass,
      );
    }
    piece('grass', 'moss', spline('20,92! 34,88 50,87 66,88 80,92!'));
    const apple = spline('0,-2.2! 2,-3 3.3,-0.6 2,2.7 0,2.8 -2,2.7 -3.3,-0.6 -2,-3');
    for (const [x, y] of [
      [43, 19],
      [58, 17],
      [27, 30],
      [41, 33],
      [67, 29],
      [79, 31],
      [15, 53],
      [26, 49],
      [73, 50],
      [87, 52],
      [54, 32],
      [66, 88],
    ] as const) {
      piece('apple', 'scarlet', place(apple, { x, y, turn: ((x * 7) % 40) - 20 }));
    }
  },
});
