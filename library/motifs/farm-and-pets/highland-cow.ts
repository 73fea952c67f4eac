import { circle, defineMotif, ellipse, leaf, mirror, polygon, rim, spline, stroke, unite } from '../../src/kit';

export default defineMotif({
  title: 'Highland Cow',
  tags: ['hairy coo', 'scottish', 'scotland', 'cattle', 'shaggy', 'horns', 'farmhouse', 'farm', 'portrait', 'ginger'],
  sizeIn: 18,
  draw(piece) {
    const chest = piece(
      'shoulders',
      'brown',
      mirror(spline('-.1,-6! 20,-4 29,14 34,34 33,46! 29,42! 27,53! 22,48! 17,59! 13,54! 7,63! 4,59! -.1,66!')),
    );
    piece(
      'chest locks',
      'rust',
      mirror(spline('-.1,10! 24,6! 29,22 30,38! 25,31! 23,46! 18,39! 14,52! 10,46! 5,56! 3,50! -.1,54!')),
      chest,
    );
    const horns = piece('horn', 'cream', mirror(stroke('12,-17,8 27,-17,7 40,-22,5 46,-32,3 46,-41,0.4')));
    piece('horn shadow', 'tan', unite(rim(horns, 0, -2.2), mirror(polygon('38,-34 52,-26 52,-44 40,-44'))), horns);
    piece('ear', 'rust', mirror(spline('16,-12! 28,-11 39,-4! 35,-3! 37,1! 32,1! 32,5! 24,4 17,2!')));
    piece('inner ear', 'brown', mirror(leaf(19, -5, 10, 15, 6)));
    piece('chin shadow', 'brown', mirror(spline('-.1,0! 22,0! 23,16 19,31! 17,28! 12,41! 9,39! -.1,47!')));
    piece('face', 'rust', mirror(spline('-.1,-22! 14,-19 20,-6 21,8 19,20! 16.6,17! 14,28! -.1,32!')));
    piece('nose bridge', 'tan', mirror(spline('-.1,2! 6,4 8,15 12,24! -.1,26!')));
    piece('muzzle', 'sand', mirror(spline('-.1,19! 9,20 14,26 13,33 7,39 -.1,40!')));
    piece('nose', 'bark', mirror(spline('-.1,22.4! 7,22.4 11.4,26 10.6,31.6 5,34.4 -.1,35!')));
    piece('nostril', 'black', mirror(ellipse(6, 27.6, 2, 3, 38)));
    piece('eye', 'black', mirror(ellipse(13, 9.6, 3.2, 3, 15)));
    piece('eye glint', 'white', unite(circle(-13.8, 8.8, 0.9), circle(12.2, 8.8, 0.9)));
    piece(
      'long fringe',
      'orange',
      spline(
        '0,-26! 10,-25 19,-18 23,-8 26,2! 21,-2! 21,11! 17,5 15,2! 13,7! 8.6,3! 7,9 3,17! 1,9! -3,15! -6,7 -7,1! -9,8! -13,3! -17,7 -23,10! -21,-2! -26,0! -22,-11 -17,-20 -9,-25',
      ),
    );
    piece(
      'top fringe',
      'gold',
      spline(
        '0,-25! 7,-26 14,-22 19,-12! 15,-15 11,-17! 13,-11 13,-5! 10,-11 6,-15! 6,-6 2,3! 1.6,-5 0,-13! -2,-7 -7,-1! -7,-8 -5,-15! -10,-11 -14,-4! -14,-11 -11,-17! -15,-15 -19,-11! -14,-21 -7,-26',
      ),
    );
    piece(
      'lock',
      'rust',
      unite(leaf(-15, -10, 116, 13, 2.4, -1), leaf(-2.4, -3, 94, 13, 2.2, 0.6), leaf(16, -9, 70, 13, 2.4, -0.6)),
    );
  },
});
