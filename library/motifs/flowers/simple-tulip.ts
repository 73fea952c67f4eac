import { defineMotif, mirror, place, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Simple Tulip',
  tags: ['easy', 'beginner', 'spring', 'garden', 'bulb', 'red'],
  sizeIn: 12,
  draw(piece) {
    const stem = stroke('53,28,3 50.4,48,2.8 49,74,3.2 50,100,3.8');
    const tallLeaf = spline('51.6,100! 38,90 29,73 25,57 17,43! 32,51 42,66 48.6,86!');
    const archedLeaf = spline('49,100! 50,88! 56,72 67,60.6 78,58.6 86,65! 78,65 72,71 65,86');
    piece('stem and leaves', 'green', weld(unite(stem, tallLeaf, archedLeaf), 0.5));

    const nodding = { x: 52, y: 38, turn: 8 };
    const sidePetals = mirror(spline('-.1,0! 9,-2.6 14.6,-12 15,-23 18,-33! 10,-29.6 -.1,-17!'));
    piece('side petals', 'red', place(sidePetals, nodding));
    piece('front petal', 'red', place(spline('0,.6 6.6,-4 9.4,-15 6.6,-28 0,-38! -6.6,-28 -9.4,-15 -6.6,-4'), nodding));
  },
});
