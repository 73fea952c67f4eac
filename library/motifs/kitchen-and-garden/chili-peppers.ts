import { defineMotif, move, place, spline, stroke, unite, weld } from '../../src/kit';

// Two red chilies and a green one, curling away from their stems.
export default defineMotif({
  title: 'Chili Peppers',
  tags: ['chile', 'hot pepper', 'spicy', 'jalapeno', 'southwest', 'vegetable', 'salsa', 'food'],
  sizeIn: 12,
  draw(piece) {
    const pod = spline('-7,0 0,-2 8,0 11,10 10,28 3,48 -10,64 -28,72! -16,58 -9,42 -8,26 -10,11');
    const cap = weld(
      unite(
        spline('-10,6! -8,-2 0,-5 8,-2 11,6! 6,3.4! 3,8! -1,3.6! -5,7.6! -6.6,3.6!'),
        stroke('0,-3,3.6 1,-12,2.6 8,-20,3.6'),
      ),
      1,
    );
    const gleam = stroke('-3,11,0 -1.6,25,3.6 -3.6,42,2.6 -12,58,0');
    const left = { x: -15, y: 4, turn: 20, scale: 0.86 };
    const right = { x: 22, y: 9, turn: -8, scale: 0.9, flip: true };
    const middle = { x: 0, y: 9, turn: -4, scale: 1.08 };
    piece('green chili', 'moss', place(pod, left));
    piece('small red chili', 'red', place(pod, right));
    const large = piece('large red chili', 'wine', place(pod, middle));
    piece('chili light', 'red', move(large, -4, -2), large);
    for (const pose of [left, right, middle]) {
      piece('shine', 'dawn', place(gleam, pose));
      piece('cap', 'forest', place(cap, pose));
    }
  },
});
