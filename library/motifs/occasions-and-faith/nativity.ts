import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  limb,
  place,
  polygon,
  spline,
  star,
  stretch,
  stroke,
  tufts,
  turn,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Nativity',
  tags: [
    'christmas',
    'holy family',
    'manger',
    'baby jesus',
    'mary',
    'joseph',
    'creche',
    'bethlehem',
    'stable',
    'jesus',
    'christian',
  ],
  sizeIn: 20,
  draw(piece) {
    const joseph = { x: 73, y: 43, turn: -22, scale: 0.56, flip: true };
    const mary = { x: 29, y: 55, turn: 24, scale: 0.54 };
    piece('night sky', 'indigo', polygon('9,99 9,42 50,17 91,42 91,99'));
    piece(
      'stable',
      'bark',
      unite(
        stroke('8,100,4 9,40,3.6'),
        stroke('92,100,4 91,40,3.6'),
        stroke('0,46,4.6 26,32,5 50,16,5! 74,32,5 100,46,4.6'),
      ),
    );
    piece('straw', 'gold', unite(spline('4,101! 10,96 50,94 90,96 96,101!')));
    piece(
      'star',
      'yellow',
      unite(stretch(star(50, 15, 4, 12, 2.8), 1, 1.5, 50, 15), turn(star(50, 15, 4, 9, 3), 45, 50, 15)),
    );
    piece('halo', 'yellow', unite(circle(28.4, 54, 10), circle(73.6, 42, 10), circle(43.6, 75, 6.6)));
    piece("Joseph's robe", 'sage', spline('70,49! 78,48! 83,70 85,98! 66,98! 68,76 67,60'));
    piece(
      "Joseph's face",
      'tan',
      place(
        spline(
          '-8,-3 -5,-8.6 1,-10 6.4,-7.6 8.2,-2.4 7.9,-.8! 10.2,3.2! 8.3,4.2! 8.5,5.8 8,7.4 8,9.6 5.4,10.6 -1,8 -5,5',
        ),
        joseph,
      ),
    );
    piece('beard', 'bark', place(spline('-2,-2! 1,0 3,5 8.6,5.4! 9,11 6,15! -2,10'), joseph));
    const cloak = piece(
      "Joseph's cloak",
      'rust',
      spline(
        '67.4,41! 70,36.4 76,36 80,42 82,50 86,58 87,78 89,98! 75,98! 76,84 74,72! 68,72 63,64! 65,59.6! 72,61! 73,54 75,48 73,42',
      ),
    );
    piece(
      'cloak fold',
      'bark',
      unite(stroke('79,54,0 79,66,2.2 73,71.6,1.6'), stroke('81,68,0 81,84,2.6 83,99,3.4')),
      cloak,
    );
    piece('staff', 'tan', limb('63,97,1.6 61,42,1.6! 60,36,1.6 56,35,1.6 54.6,39.6,1.6'));
    piece("Joseph's hand", 'tan', ellipse(62.4, 61, 2.8, 2.3));
    piece("Mary's gown", 'white', spline('26,60! 32,61! 35,68 35,82 40,98! 22,98!'));
    piece(
      "Mary's face",
      'tan',
      place(
        spline('-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5'),
        mary,
      ),
    );
    piece("Mary's hands", 'tan', leaf(35, 70, -50, 8.6, 3.2));
    const mantle = piece(
      "Mary's mantle",
      'blue',
      spline(
        '35,53! 32,48.6 26,48 22,53 20,62 16,72 15,86 11,98! 33,98! 29,89 29,80! 34,77 37,71! 34,68! 29,70! 27,63 27.4,57 30,53',
      ),
    );
    piece(
      'mantle fold',
      'indigo',
      unite(stroke('23,63,0 23,74,1.8 29,80,1.2'), stroke('20,78,0 22,89,2.2 20,96,0')),
      mantle,
    );
    piece(
      'manger',
      'bark',
      unite(stroke('42,99,2.6 57,86,2.6'), stroke('58,99,2.6 43,86,2.6'), polygon('37,82 63,82 59,90 41,90')),
    );
    piece('hay', 'gold', unite(stroke('38,82,3 62,82,3'), tufts('41,81 59,81', 6, 160, 20, 6.4, 3)));
    piece('swaddling', 'white', spline('44,72 52,74 60,76 61,80 54,82 44,81 40,77'));
    piece("baby's face", 'tan', circle(44.4, 75.6, 3.4));
  },
});
