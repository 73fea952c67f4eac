import { defineMotif, leaf, limb, place, polar, spline, stroke, subtract, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Bluebell',
  tags: ['blue', 'harebell', 'woodland', 'spring', 'wildflower', 'english', 'bells'],
  sizeIn: 12,
  draw(piece) {
    const bell = spline(
      '0,0 4,2 5.4,8 6,14 8.4,17 12,16.6! 9,21 4,19! 0,24! -4,19! -9,21 -12,16.6! -8.4,17 -6,14 -5.4,8 -4,2',
    );
    const crease = leaf(-2, 16, -88, 12, 1.5, -0.6);
    const bells = [
      ['blue', '31,52', { x: 42, y: 54, turn: -22, scale: 1.04 }],
      ['plum', '33,35', { x: 23, y: 35, turn: 26 }],
      ['blue', '39,21', { x: 47, y: 27, turn: -14 }],
      ['plum', '56,8', { x: 64, y: 15, turn: -18, scale: 0.9 }],
      ['blue', '72,7', { x: 80, y: 11, turn: -42, scale: 0.78 }],
    ] as const;
    for (const [fabric, , pose] of bells) piece('bell', fabric, place(subtract(bell, crease), pose));
    const stalks = bells.map(([, from, { x, y, turn: lean }]) =>
      limb(`${from},1.6 ${polar(x, y, 3.4, lean * 1.6 - 90)},1.6 ${x},${y + 0.8},3`),
    );
    const leaves = unite(
      stroke('35,104,3 22,84,6.4 12,70,5 2,68,0'),
      stroke('36,104,3 52,88,6.4 68,81,5 80,87,0'),
      stroke('35,104,3 40,90,4 42,80,0'),
    );
    piece(
      'stem and leaves',
      'green',
      weld(unite(limb('35,104,3.4 30,64,2.8 36,26,2.4 54,8.6,2 72,7,1.6'), ...stalks, leaves), 0.6),
    );
  },
});
