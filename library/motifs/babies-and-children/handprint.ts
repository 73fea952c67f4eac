import { defineMotif, grow, intersect, mirror, move, place, spline } from '../../src/kit';

// A child's hand pressed in a rainbow of paint, with a heart in the hollow of the palm.
export default defineMotif({
  title: 'Handprint',
  tags: ['hand', 'child', 'baby', 'keepsake', 'paint', 'palm', 'heart', 'grandchild'],
  sizeIn: 10,
  draw(piece) {
    const palm = piece(
      'palm and thumb',
      'blue',
      spline(
        '31,49 38,44.6 47,42.6 57,42.6 67,47 76,56 77,68 74,82 66,93 57,95 52,91.6! 45,96 35,93 26,84 15,77 6,68 4,60 10,56.6 17,60 23,66 29,65 30,57',
      ),
    );
    piece('palm light', 'aqua', intersect(move(palm, -2.6, -4.4), grow(palm, -1.6)), palm);
    piece('first finger', 'scarlet', spline('41,38 35,43.6 29,43 24.6,33 19,22 21,14 29,13.6 34,22 37,30'));
    piece('middle finger', 'gold', spline('56,38 50,39.8 44,38 43,26 41,13 46,5 54,6 56.4,15 55.6,26'));
    piece('ring finger', 'blue', spline('69,44 64,42.4 59.4,39 62,28 63.4,17 69.6,10.6 76.6,14 76.6,24 72.6,33'));
    piece('little finger', 'purple', spline('78,53.6 73.6,49.6 73,45 79,37.6 83,30 90,27.6 94,33 91,41 85,47'));
    piece(
      'heart',
      'scarlet',
      place(mirror(spline('-.1,-5! 4,-10 10,-9 12,-3 7.6,5 -.1,11.6!')), { x: 53, y: 67, turn: 4 }),
    );
  },
});
