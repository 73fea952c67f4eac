import { circle, defineMotif, leaf, limb, place, polygon, scallops, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Dancing Couple',
  tags: ['ballroom', 'waltz', 'tango', 'dancers', 'romance', 'anniversary', 'gown', 'partners'],
  sizeIn: 20,
  draw(piece) {
    const man = { x: 37, y: 11, turn: 10, scale: 0.6 };
    const woman = { x: 62, y: 17, turn: 24, scale: 0.55, flip: true };
    piece(
      'shoe',
      'black',
      unite(
        spline('9,92! 14,95! 13,97 17,99 16,100.6! 9,99.6 6,95!'),
        spline('41,95! 47,95! 53,98.6 53,100.6! 41,100.6!'),
      ),
    );
    piece('back leg', 'char', stroke('34,52,11 27,68,8.6 22,77,7 11,94,5.4'));
    piece('front leg', 'black', stroke('38,52,11 45,66,9 47,75,7.4 44,96,5.6'));
    piece('far sleeve', 'char', stroke('39,24,6.6 48,34,5.4 56,35,4'));
    piece(
      "man's face",
      'tan',
      unite(
        place(
          spline(
            '-8,-3 -5,-8.6 1,-10 6.4,-7.6 8.2,-2.4 7.9,-.8! 10.2,3.2! 8.3,4.2! 8.5,5.8 8,7.4 8,9.6 5.4,10.6 -1,8 -5,5',
          ),
          man,
        ),
        limb('35.6,15,4.6 35,21,5'),
      ),
    );
    piece('shirt front', 'white', spline('32,18.6! 39,20! 44,28 45,48! 34,48!'));
    const coat = piece(
      'tailcoat',
      'black',
      spline('32,19.6! 27,24 27.6,35 29,45 24,56 12,68! 23,66 34,58 44,49! 42,37 37,26'),
    );
    piece('coat light', 'char', stroke('30,24,0 31,36,2.4 31.6,46,2.6 20,63,0'), coat);
    piece('bow tie', 'red', polygon('37.6,19.6 42.4,23.6 42.6,20.4 38,23.4'));
    piece(
      "woman's face and arm",
      'dawn',
      unite(
        place(
          spline('-8,-3 -5,-8.6 1,-10 6,-7.6 7.8,-3 7.8,-.6 9.8,3.2! 8.1,4.3! 8.3,5.8 7.6,7.4 7.2,9.4 5,10.2 0,8 -5,5'),
          woman,
        ),
        weld(
          unite(
            limb('62,21,3 60,26,3.4'),
            spline('53,26 60,25 64,28 60,37 50,36'),
            limb('62,27,3.6 73,24,2.8 81,16,1.9'),
            leaf(80.6, 16.6, -36, 7, 2.6, -0.6),
          ),
          0.6,
        ),
      ),
    );
    piece('underskirt', 'wine', spline('48,54! 49,76 53,96! 62,99 72,95 83,95 92,87 101,82! 94,70!'));
    const gown = piece(
      'gown',
      'red',
      spline(
        '51,30! 55,32 61,34! 57,41 55,46! 66,52 80,61 93,62 104,56! 103,68 97,79 88,81 81,89 70,88 61,94 50,92! 47,76 43,59 45,46 48,38 48,33',
      ),
    );
    piece(
      'gown light',
      'coral',
      unite(
        stroke('52,48,1.4 68,59,3 86,68,4.4 101,64,0'),
        stroke('52,48,1.4 63,66,3.4 79,86,0'),
        stroke('52,48,1.4 50,66,3.2 55,89,0'),
      ),
      gown,
    );
    piece(
      'gown fold',
      'wine',
      unite(spline('60,57! 74,70 92,78! 86,86! 73,74'), spline('54,58! 61,76 72,90! 64,95! 58,78')),
      gown,
    );
    piece("man's hand", 'tan', leaf(50, 41.6, -10, 7.4, 3.4));
    piece('near sleeve', 'char', unite(stroke('33,26,6.6 39,39,5.4! 50.6,41.6,4'), circle(33, 26, 3.3)));
    piece('resting arm', 'dawn', unite(limb('57,28.4,3.6 47,34,2.8! 38.6,28.6,1.9'), leaf(39, 29, -146, 6, 2.6)));
    piece("man's hair", 'black', place(spline('9,-6! 6,-11 -3,-11.4 -9.4,-5 -7,5.6! -3.6,1! -1.6,0! 0,2! 2,-5!'), man));
    piece(
      "woman's hair",
      'rust',
      place(unite(spline('8.6,-4.6! 5,-10.6 -4,-11 -10,-4 -7,6! -2,3 2,-4'), circle(-12, -1, 5.4)), woman),
    );
    piece('hair flower', 'white', place(scallops('-8,-4 -7,2', 2, 2.6), woman));
  },
});
