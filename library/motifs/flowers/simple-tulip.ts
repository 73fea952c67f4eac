import { defineMotif, limb, mirror, place, spline, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Simple Tulip',
  tags: ['spring', 'garden', 'bulb', 'red'],
  sizeIn: 12,
  draw(piece) {
    const stem = limb('53,28,3 50.6,48,2.8 49.4,74,3 50,97.2,3.6');
    const tallLeaf = spline('49.2,98.8! 38.6,87 30,71 26,56 18,42! 32,50 40.6,66 45,81 49.6,91!');
    const archedLeaf = spline('50.8,98.8! 50.4,91! 57,75 67,63 78,60.6 86,67! 78,66.4 71.6,72 64,86');
    piece('stem and leaves', 'green', weld(unite(stem, tallLeaf, archedLeaf), 0.5));

    const nodding = { x: 52, y: 38, turn: 8 };
    const sidePetals = mirror(spline('-.1,0! 9,-2.6 14.6,-12 15,-23 18,-33! 10,-29.6 -.1,-17!'));
    piece('side petals', 'red', place(sidePetals, nodding));
    piece('front petal', 'red', place(spline('0,.6 6.6,-4 9.4,-15 6.6,-28 0,-38! -6.6,-28 -9.4,-15 -6.6,-4'), nodding));
  },
});
