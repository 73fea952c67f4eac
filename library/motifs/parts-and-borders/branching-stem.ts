import { defineMotif, mirror, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Branching Stem',
  tags: ['stem', 'stalk', 'flower stem', 'forked', 'three blooms', 'bouquet', 'leaves', 'greenery'],
  sizeIn: 12,
  draw(piece) {
    const blade = spline('0,0! -5,-6 -7.4,-15 -3.6,-24 4,-33! 4.8,-25 7.4,-16 5,-6');
    const half = spline('0,1! 0,-14 1.2,-24 4,-33! 12,-30! 12,0!');
    for (const pose of [
      { x: 49, y: 89, turn: 56, scale: 1.25 },
      { x: 48, y: 85, turn: -64, scale: 1.15, flip: true },
      { x: 51, y: 46, turn: -32, scale: 0.86, flip: true },
      { x: 68, y: 46, turn: 98, scale: 0.84 },
    ]) {
      const shape = piece('leaf', 'lime', place(blade, pose));
      piece('leaf shade', 'green', place(half, pose), shape);
    }
    const sepals = mirror(spline('-.1,-9! 2.4,-5! 7.6,-7! 5,-1.6 -.1,1!'));
    const stalks = [
      '50,100,3.8 48.4,74,3.3 51.6,40,2.7 50,8,2.4',
      '48.4,77,2.6 41,61,2.5 24,51,2.4 11,38,2.3',
      '48.8,68,2.6 56,54,2.5 74,43,2.4 87,29,2.3',
    ].map(stroke);
    const tips = [
      { x: 50, y: 9, turn: -6 },
      { x: 11.5, y: 38.7, turn: -34 },
      { x: 86.5, y: 29.7, turn: 34 },
    ].map(pose => place(sepals, pose));
    piece('stem', 'forest', weld(unite(...stalks, ...tips), 0.6));
  },
});
