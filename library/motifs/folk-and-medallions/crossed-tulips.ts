import { circle, defineMotif, flip, mirror, radial, spline, stroke, turn, type Region } from '../../src/kit';

export default defineMotif({
  title: 'Crossed Tulips',
  tags: [
    'tulip',
    'flower',
    'pennsylvania dutch',
    'spring',
    'traditional',
    'antique',
    'block',
    'symmetrical',
    'red and green',
  ],
  sizeIn: 14,
  draw(piece) {
    const corners = (part: Region): Region => radial(turn(part, 45), 4);
    piece('pair of leaves', 'moss', corners(mirror(spline('-.1,-11! 7,-16 14,-25 19,-37! 9,-30 3,-22 -.1,-16!'))));
    piece('crossed stems', 'forest', corners(stroke('0,1,2.6 0,-38')));
    piece('center petal', 'gold', corners(mirror(spline('-.1,-40! 6,-48 5.4,-57 -.1,-65!'))));
    const sidePetal = spline('-1,-34.6! 7,-36.6 11.6,-44 12.6,-52 17,-59! 8,-56.6 2,-49 -1,-42');
    piece('shaded petal', 'wine', corners(sidePetal));
    piece('lit petal', 'scarlet', corners(flip(sidePetal)));
    piece('center', 'scarlet', circle(0, 0, 5.6));
    piece('center dot', 'gold', circle(0, 0, 2.8));
  },
});
