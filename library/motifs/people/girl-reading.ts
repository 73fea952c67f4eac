import {
  circle,
  defineMotif,
  leaf,
  limb,
  move,
  petal,
  place,
  polygon,
  scallops,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Girl Reading',
  tags: ['book', 'reader', 'child', 'library', 'story', 'bookworm', 'school', 'daughter', 'granddaughter'],
  sizeIn: 16,
  draw(piece) {
    const head = { x: 35, y: 19, turn: 16, scale: 1.2 };
    const ponytail = piece('ponytail', 'brown', spline('25,7 17,4 10,10 9,22 7,32 1,38! 11,37 17,29 18,18 24,13'));
    piece('ponytail shine', 'tan', stroke('20,7,0 13.6,12,2.6 13,25,2.8 8,35,0'), ponytail);
    piece('far stocking', 'lilac', limb('66,66,9 78,74,7.4 89,83,4.2'));
    piece('far shoe', 'brown', spline('86,85! 90.6,80.6! 94,79 99,75.6 101,78 97,84 90,89'));
    piece('near stocking', 'white', limb('62,60,9 67,73,8 72,85,4.6'));
    piece('near shoe', 'brown', spline('68.6,84.6! 74.6,83! 78,86 84,87.6 84,91! 69,91!'));
    piece(
      'face',
      'tan',
      unite(
        place(spline('-9,-2 -6,-8.4 1,-10 7,-7 8.8,-2 8.7,.8 10.1,3.2 8.9,4.6! 8.5,6.8 6.6,9.2 2,9.6 -4,7'), head),
        limb('31,26,6.4 29,37,7'),
      ),
    );
    const dress = piece(
      'dress',
      'purple',
      spline(
        '24,33! 29,36 34,35! 38,44 39,57! 48,55 59,51 66,54 70,63 71,69! 64,73 60,82 58,90! 44,90.4 30,91 11,90! 17,80 19,66 18,52 19,41',
      ),
    );
    piece('skirt fold', 'lilac', unite(stroke('63,55,2 48,62,4 33,73,0'), stroke('63,55,2 57,70,3.6 45,86,0')), dress);
    piece('skirt shadow', 'indigo', spline('19,64! 23,77 32,82 43,76! 38,86 37,94! 6,94!'), dress);
    piece('hem ruffle', 'white', unite(scallops('70,69 64,74 60.6,82 58,89', 7, 2.3)));
    piece(
      'sash',
      'gold',
      unite(
        stroke('18.4,63,4 29,63,4 39.6,58,3.6'),
        petal(19, 63, -140, 11, 6.6),
        petal(19, 63, 165, 11, 6.6),
        leaf(19, 63, 118, 17, 4.4, 1),
      ),
    );
    piece('pages', 'white', spline('43,37! 50,37 56,41! 62,34 71,31! 72,35! 55,55! 44,44!'));
    piece('book cover', 'coral', polygon('41,39.4 55.6,43.4 73.6,33.6 68,51 52,59.6 39,55'));
    piece('back cover', 'red', polygon('55.6,43.4 73.6,33.6 68,51 52,59.6'));
    piece(
      'arm',
      'tan',
      weld(
        unite(
          limb('26,44,6.4 30,57,5.2! 42,53.6,3.6'),
          spline('41,52 44,48 46,47.4! 45.6,49.6! 50,49 50,52.6 44,55.4'),
        ),
        0.6,
      ),
    );
    piece('puff sleeve', 'lilac', spline('21,41 26,37.6 31,41 32,48! 22.6,50!'));
    piece('collar', 'white', spline('23,32.6! 29,34 34.4,33.6! 35.6,38.6 30.6,37.4! 25,37.6'));
    piece(
      'hair',
      'brown',
      place(spline('9.6,-3! 7.6,-8.6 0,-11.4 -8,-9 -10.6,-1 -8,6 -5,7.6! -3.6,2.4! -2,0! 0,1.6! 2.6,-4! 5,-2.8'), head),
    );
    piece('hair shine', 'tan', place(stroke('6,-7,0 0,-8,2 -7,-5,0'), head));
    piece('hair bow', 'gold', unite(petal(24, 8, -66, 8, 6), petal(24, 8, 124, 8, 6), circle(24, 8, 1.8)));
    piece('lowered eye', 'brown', place(move(stroke('2.6,-.2,.6 4.4,.9,1.3 6.6,.3,.6'), 0.4, 0.6), head));
    piece('cheek', 'coral', place(circle(3.6, 5, 1.8), head));
  },
});
