import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  move,
  petal,
  place,
  polygon,
  puff,
  radial,
  scallops,
  spline,
  stroke,
  subtract,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Bride and Groom',
  tags: ['wedding', 'marriage', 'couple', 'newlyweds', 'anniversary', 'veil', 'bouquet', 'love'],
  sizeIn: 20,
  draw(piece) {
    const groom = { x: 29, y: 9, turn: 16, scale: 0.62 };
    const bride = { x: 42.6, y: 15, turn: 8, scale: 0.57, flip: true };
    const veil = piece('veil', 'mist', spline('46,9! 56,12 64,24 76,35 92,41! 85,50 76,51 68,59! 55,44 48,26'));
    piece(
      'veil fold',
      'white',
      unite(stroke('49,11,1.4 60,26,2.4 72,39,3 86,44,0'), stroke('49,11,1.4 56,32,2.4 69,53,0')),
      veil,
    );
    piece(
      'shoe',
      'black',
      unite(spline('17,95! 23,95! 27,98.4 27,100! 16.6,100!'), spline('27,94! 33,94! 38,97 38,99! 25,99!')),
    );
    piece(
      'trousers',
      'char',
      spline('19,50! 35,50! 35,72 33.4,95.4! 27.4,95.4! 27,66! 24.6,78 23,96.4! 16.6,96.4! 18,74'),
    );
    piece(
      "groom's face",
      'bark',
      unite(
        place(
          spline(
            '-8,-3 -5,-8.6 1,-10 6.4,-7.6 8.2,-2.4 7.9,-.8! 10.2,3.2! 8.3,4.2! 8.5,5.8 8,7.4 8,9.6 5.4,10.6 -1,8 -5,5',
          ),
          groom,
        ),
        limb('27.6,13,4.6 27,20,5'),
      ),
    );
    piece('shirt', 'white', spline('24,17! 31,18! 34,24 33,42! 24,40!'));
    piece(
      'jacket',
      'black',
      unite(
        spline('23.6,17.6! 17,22 16.6,32 18.6,43 17,57! 26,57 31,42! 26,29'),
        spline('31,18.6! 37,23 39,38 38,56! 33,54 30,42! 32.6,29'),
      ),
    );
    piece('lapel', 'char', spline('23.6,17.6! 26.4,29 31,42! 23.6,32 21,25! 22.6,23.6! 21,22!'));
    piece('bow tie', 'black', polygon('25.6,18.8 28.6,20 31.6,19 31.6,22.6 28.6,21.4 25.6,22.4'));
    piece(
      "bride's face",
      'tan',
      unite(
        place(
          spline('-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5'),
          bride,
        ),
        weld(unite(limb('43.4,19,3.2 44,26,3.4'), spline('38,27 44,24.6 50,27 49,37 38,37')), 0.8),
      ),
    );
    const gown = piece(
      'gown',
      'white',
      spline(
        '36.6,31! 40,30.6 43,32.4! 49.6,32! 48,39 47.6,44! 56,53 64,70 77,86 97,95! 85,100 70,100 57,102 43,100.6 29,100! 31,78 34,57 39,44! 36.4,37',
      ),
    );
    piece(
      'gown fold',
      'silver',
      unite(
        spline('46,45! 55,68 68,88 86,101! 72,102! 58,84 50,64'),
        spline('43,46! 46,74 57,103! 46,103! 42,74'),
        spline('40,44! 36,70 35,102! 26,102! 30,58'),
      ),
      gown,
    );
    piece('lace hem', 'mist', stroke('28,100,4 43,100.6,4 57,102,4 70,100,4 85,100,4 98,95,4'), gown);
    piece('sash', 'coral', stroke('38.4,43.4,2.6 48,43.4,2.6'));
    piece("groom's hand", 'bark', leaf(29, 46.6, 10, 7, 3.4));
    piece('sleeve', 'char', unite(stroke('19,25,6 17.6,39,5.4! 29.6,46.6,4.2'), circle(19, 25, 3)));
    piece("bride's arm", 'tan', unite(limb('49,28.4,3.8 52,40,3! 43,48,2'), ellipse(41.6, 49, 2.6, 1.7, -36)));
    piece(
      'bouquet leaves',
      'moss',
      unite(leaf(37, 50, 100, 14, 4), ...[-150, 150, 56].map(degrees => leaf(37, 50, degrees, 9, 4))),
    );
    piece('bouquet', 'coral', puff('34,48 38,46.6 40,50 37,53 34,52', 6, 2.4));
    piece(
      'white blossom',
      'white',
      move(subtract(radial(petal(0, 0, -70, 3.6, 2.8), 5), circle(0, 0, 0.7)), 36.6, 49.8),
    );
    piece('boutonniere', 'coral', circle(35, 26, 1.5));
    piece(
      "groom's hair",
      'black',
      place(spline('8,-6! 5,-11 -3,-11.4 -9.4,-5 -7,5.6! -3.6,1! -1.6,0! 0,2! 2,-5!'), groom),
    );
    piece(
      "bride's hair",
      'black',
      place(unite(spline('8.6,-4.6! 5,-10.6 -4,-11 -10,-4 -7,6! -2,3 2,-4'), circle(-12, -3, 5)), bride),
    );
    piece('pearl comb', 'white', place(scallops('-3,-11.6 -7.6,-8 -9,-2', 4, 2), bride));
  },
});
