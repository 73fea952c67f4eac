import {
  circle,
  defineMotif,
  grow,
  limb,
  mirror,
  polygon,
  rectangle,
  spline,
  star,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Saluting Soldier',
  tags: [
    'military',
    'veteran',
    'army',
    'salute',
    'patriotic',
    'memorial day',
    'veterans day',
    'valor',
    'service',
    'quilt of valor',
    'man',
  ],
  sizeIn: 14,
  draw(piece) {
    const face = mirror(spline('-.1,14! 9.6,14! 9.8,23! 11.4,23 11,27.4 9.6,29! 8.4,34.6 4.2,39 -.1,39.8!'));
    const jacket = weld(
      unite(
        spline(
          '-7.4,38.6! 7.4,38.6! 12,43 22,47.4 26.6,54 28.6,72 29,89! 19,94 0,97 -18.6,94! -17.6,80 -20,62 -20,46.4 -12,43',
        ),
        limb('-17,54,15 -30,51,12.6 -41,47.6,11'),
        stroke('-42,47,10.6 -33,37.6,10 -23.4,29.4,7.8'),
      ),
      1.2,
    );
    const visor = mirror(spline('-.1,10! 10.6,10! 11.2,17 7,20.2 -.1,21.2!'));
    // The features, tie, lapels and buttons are holes over one dark piece.
    piece('visor and seams', 'brown', unite(visor, grow(unite(face, jacket), -0.4)));
    piece(
      'shirt',
      'cream',
      subtract(
        mirror(polygon('-.1,38 7,35.6 9,42 8,54 -.1,67')),
        mirror(polygon('-.1,42.4 2.6,43.8 1.3,47.4 2.8,59 -.1,63')),
      ),
    );
    piece(
      'uniform',
      'olive',
      subtract(
        jacket,
        mirror(spline('-.1,38! 7.4,38! 7.4,43 5,54 -.1,65!')),
        mirror(stroke('11.4,46,1 12.6,51,1.2! 9.8,53,1.2! 11.6,55.6,1.2! 2.6,66.6,1')),
        stroke('21,57,0 19.6,68,1.8 19,80,2.4 20,91,1'),
        stroke('-19,49,0 -17,54,1.4 -18,60,0'),
        stroke('-15,65,1.1 -15,68! -11,69.6! -7,68'),
        circle(0, 71, 1.3),
        circle(0, 78, 1.3),
        circle(0, 91.6, 1.3),
      ),
    );
    piece(
      'belt',
      'gold',
      subtract(
        unite(stroke('-17.8,84,3.6 0,85,3.6 18,84,3.6'), rectangle(-4, 81.8, 8, 6.4, 1)),
        rectangle(-2, 83.8, 4, 2.4),
      ),
    );
    piece('medal', 'gold', unite(polygon('9.4,62 16,62 16,65.6 12.7,69 9.4,65.6'), star(12.7, 71.4, 5, 4.2, 2.1)));
    piece(
      'face',
      'tan',
      subtract(
        face,
        visor,
        mirror(spline('2.3,25.2! 4.2,23.4 6.4,25.2! 4.3,25.9')),
        limb('-1.6,29.8,1.1 0,30.4,1.3 1.6,29.8,1.1'),
        stroke('-3.6,33.4,.5 0,34.3,1.15 3.6,33.4,.5'),
      ),
    );
    piece('cap', 'olive', mirror(spline('-.1,0! 8,1.4 15.6,5.6 15,9 10.8,12.6! -.1,11.6!')));
    piece(
      'cap badge and cord',
      'gold',
      unite(
        mirror(spline('-.1,4! 3,5! 2.8,9 -.1,12!')),
        stroke('0,10,1.6 0,15'),
        limb('-10,14.6,1.5 0,15,1.7 10,14.6,1.5'),
      ),
    );
    piece(
      'saluting hand',
      'tan',
      spline('-25.8,27.6! -22,22.6 -16,19.2 -9.6,17 -8.4,18.8 -14.6,23! -13,24.6 -17.6,28.2 -21.8,31.8!'),
    );
  },
});
