import { defineMotif, grow, limb, mirror, place, scallops, spline, stroke, unite } from '../../src/kit';

// A ruffled pinafore with a sweetheart bib, a heart pocket and ties that flutter.
export default defineMotif({
  title: 'Apron',
  tags: ['kitchen', 'cooking', 'baking', 'pinafore', 'ruffle', 'cook', 'vintage'],
  sizeIn: 13,
  draw(piece) {
    piece('neck strap', 'red', limb('-11,22,3 -10,7 1,0 11,7 11,22'));
    piece(
      'ruffle',
      'red',
      unite(scallops('-32,76 -20,88 3,93 25,87 37,73', 12, 5.6), spline('-30,72 3,92 35,70 0,60')),
    );
    const cloth = piece(
      'apron',
      'aqua',
      spline(
        '0,23! 8,18 16,21! 15,33 12,44! 26,56 36,73! 24,85 3,90 -19,86 -32,75! -24,57 -12,44! -15,33 -16,21! -8,18',
      ),
    );
    piece(
      'folds',
      'sea',
      unite(
        stroke('-13,45,3 13,45'),
        stroke('-7,45,1 -16,64,3.6 -19,85,0'),
        stroke('0,45,1 -1,66,3.6 1,88,0'),
        spline('11,44! 22,60 28,82! 42,74! 26,48'),
        spline('13,18! 11.6,32 8,45! 20,45! 20,18!'),
      ),
      cloth,
    );
    piece(
      'waist ties',
      'red',
      unite(
        stroke('-13,43,5.6 0,44.4 13,43'),
        stroke('-12,43,3 -23,41,5 -33,47,3 -42,46,5.4 -48,39,0'),
        stroke('12,43,3 23,43,5 31,35,3 40,34,5.4 47,40,0'),
      ),
    );
    const heart = mirror(spline('-.1,-3! 4,-7 8.6,-3.6 6.6,3 -.1,9!'));
    piece('pocket trim', 'white', place(grow(heart, 1.8), { x: 13, y: 67, turn: -12 }));
    piece('pocket', 'red', place(heart, { x: 13, y: 67, turn: -12 }));
    piece('bib lace', 'white', mirror(scallops('0,23.6 8,19 15,21', 5, 2.6)));
  },
});
