import { defineMotif, ellipse, leaf, limb, place, spline, stroke, subtract, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Rosebud',
  tags: ['rose', 'red', 'bud', 'love', 'valentine', 'garden', 'summer'],
  sizeIn: 10,
  draw(piece) {
    piece(
      'furled heart',
      'wine',
      subtract(
        spline('44,30! 43,9 48,2 58,0 66,3 68,9 64,30!'),
        stroke('56,6.4,1.5 53,6,1.5 54,3.8,1.5 61,4.6,1.6 62,8.6,1.7 54,11,1.7 46,8,1.5'),
      ),
    );
    piece('inner petal', 'coral', spline('52,46! 49,24 59,15 68,11 75,14! 70,20 70,32 64,43'));
    piece('outer petal', 'red', spline('51,47! 40,42 36,31 39,19 34,13! 42,10 53,16 62,25 64,35 60,44'));
    const sepals = unite(
      stroke('51,47,4 41,42,5.6 34,33,3.6 27,30,0'),
      stroke('52,47,4 63,44,5 71,37,3.2 78,37,0'),
      leaf(51, 48, -92, 21, 6.4, -1.4),
    );
    piece(
      'stem and sepals',
      'forest',
      weld(
        unite(
          sepals,
          ellipse(51, 50, 5, 5.6),
          limb('51,50,3.2 47,72,2.8 49,100,3.2'),
          spline('47,86! 41,90! 48,92!'),
          stroke('47,73,2 40,67,2'),
          stroke('47.4,84,2 56,77,2'),
        ),
        0.7,
      ),
    );
    const leaflet = spline(
      '0,0! 6,-3 9.4,-10! 8,-10.4! 8.6,-16! 7,-16! 6,-22! 4.6,-21.6! -2,-29! -5,-21! -6.6,-21! -7,-15! -8.6,-14.6! -7.4,-9! -8.4,-8! -5,-2.6',
    );
    piece('leaf', 'green', place(leaflet, { x: 54, y: 78.6, turn: 58 }));
    piece('small leaf', 'green', place(leaflet, { x: 42, y: 68.6, turn: -60, scale: 0.82, flip: true }));
  },
});
