import { defineMotif, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Ripples',
  tags: ['water', 'glints', 'reflection', 'shimmer', 'waves', 'lake', 'rings', 'easy'],
  sizeIn: 8,
  draw(piece) {
    piece(
      'water',
      'slate',
      spline(
        '0,17! 7,12 13,9! 9,7! 28,2.6 54,1 78,4 93,10! 90,11.6! 100,18! 89,25! 93,26! 72,33 48,35.6 24,32 7,25! 11,24!',
      ),
    );
    // Each ring is broken, and thickest on its near side, as rings on water look from the shore.
    piece(
      'outer ripple',
      'mist',
      unite(
        stroke('50,4.4,0 25,7.6,1.8 12,16,3 23,26.4,3.6 46,31,3.6 68,30,0'),
        stroke('60,4.6,0 79,8.6,1.8 88,17,3 82,24,2.6 68,28,0'),
      ),
    );
    piece(
      'ripple',
      'white',
      unite(
        stroke('36,9.6,0 52,8.6,1.7 69,11,2 75,16.6,2.8 62,23.4,3.4 40,25,0'),
        stroke('33,10.6,0 25,16,2.6 31,21,2.6 42,22.4,0'),
        stroke('48,12.4,0 41,13.6,1.7 40,16,2.2 49,18,2.8 58,17,2.2 63,14,0'),
      ),
    );
  },
});
