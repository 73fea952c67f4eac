import { defineMotif, mirror, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Straight Stem',
  tags: ['stem', 'stalk', 'flower stem', 'upright', 'leaves', 'greenery', 'garden'],
  sizeIn: 12,
  draw(piece) {
    const left = piece('left leaf', 'forest', spline('50,92! 37,81 28,63 24,48 16,37! 31,43 42,59 47,76'));
    piece('left leaf light', 'green', spline('50,92! 38,71 29,50 16,37! 40,36! 54,70!'), left);
    const right = piece('right leaf', 'forest', spline('50,72! 53,53 60,38 70,30 77,32! 73,42 67,54 59,64'));
    piece('right leaf light', 'green', spline('50,72! 61,51 67,38 73,30! 50,26! 46,60!'), right);
    piece('turned leaf tip', 'lime', spline('65,32.6! 72,28.8 80,31 85,39 86,49! 80,42 73,36.6'));
    const small = piece('small leaf', 'forest', spline('50,42! 41,35 37,26 33,17! 43,22 48,31'));
    piece('small leaf light', 'lime', spline('50,42! 42,28 33,17! 50,14!'), small);
    const stem = piece(
      'stem',
      'moss',
      weld(unite(stroke('50,6,2.6 50,100,3.6'), mirror(spline('49.9,0! 52.4,3.6! 57.6,1.4! 55,7 49.9,10!'), 50)), 0.5),
    );
    piece('stem light', 'lime', stroke('48.2,12,0 48.4,26,2.6 48.2,80,2.8 47.8,99,0'), stem);
  },
});
