import { defineMotif, mirror, place, rim, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Leafy Stem',
  tags: ['stem', 'stalk', 'flower stem', 'leaves', 'foliage', 'greenery', 'garden'],
  sizeIn: 12,
  draw(piece) {
    const blade = spline('0,0! -6,-6 -8,-15 -4,-25 4,-35! 5,-27 8,-17 6.6,-7');
    const leaves = [
      ['pine', { x: 52, y: 85, turn: 60, scale: 1.08 }],
      ['green', { x: 48, y: 77, turn: -56, scale: 1.05, flip: true }],
      ['green', { x: 54, y: 63, turn: 50, scale: 0.95 }],
      ['pine', { x: 49, y: 55, turn: -50, scale: 0.88, flip: true }],
      ['pine', { x: 52, y: 41, turn: 42, scale: 0.76 }],
      ['green', { x: 46.6, y: 33, turn: -44, scale: 0.64, flip: true }],
    ] as const;
    for (const [fabric, pose] of leaves) piece('leaf', fabric, place(blade, pose));
    const veins = leaves.map(([, pose]) =>
      place(stroke(`0,3.4,${1.7 / pose.scale} -0.2,-14,${1.3 / pose.scale} 1.4,-27,0`), pose),
    );
    const stalk = stroke('48,100,3.6 50.6,78,3.3 51.4,56,3 48.6,30,2.7 49,7,2.5');
    piece('stem', 'lime', weld(unite(stalk, ...veins), 0.5));
    piece('stem shade', 'moss', rim(stalk, -1.6, 0));
    piece('sepals', 'forest', mirror(spline('48.9,0! 51.4,3.4! 57,2! 54,7 50.6,10 48.9,13!'), 49));
  },
});
