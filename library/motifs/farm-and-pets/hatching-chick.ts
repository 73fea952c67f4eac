import {
  circle,
  defineMotif,
  ellipse,
  feathers,
  grow,
  mirror,
  place,
  spline,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

// Peeping from a cracked egg, with a cap of shell still on its head.
export default defineMotif({
  title: 'Hatching Chick',
  tags: ['chicken', 'baby', 'egg', 'eggshell', 'spring', 'easter', 'nursery', 'yellow', 'farm'],
  sizeIn: 10,
  pack: '2027-03',
  scenery: ['back straw', 'straw'],
  draw(piece) {
    piece(
      'back straw',
      'bark',
      unite(ellipse(50, 95, 28, 5), mirror(tufts('60,96 66,94 68,91', 4, 2, -38, 23, 3.6), 50)),
    );
    piece('inside of shell', 'tan', ellipse(50, 64, 28, 9));
    for (const pose of [
      { x: 68, y: 55, turn: -8 },
      { x: 32, y: 55, turn: -6, flip: true },
    ]) {
      piece('wing', 'gold', place(feathers('0,-3 0,0 0,3', 4, -48, 8, [24, 17], 7.4), pose));
      piece('wing down', 'yellow', place(feathers('0,-3 0,0 0,2', 3, -46, -2, [17, 12], 6), pose));
    }
    const chick = piece(
      'chick',
      'gold',
      spline('50,13 63,17 69,28 69,38 72,42! 68.6,43! 73,54 73,74 50,82 27,74 27,54 31,44! 28,42.6! 31,38 31,28 37,17'),
    );
    piece(
      'breast down',
      'yellow',
      unite(ellipse(48, 56, 17, 7), tufts('34,56 48,59 62,56', 6, 108, 72, 13, 5.6)),
      chick,
    );
    piece(
      'face',
      'yellow',
      unite(ellipse(48.6, 29, 17, 15), tufts('36,36 48,40 61,36', 7, 122, 58, 9, 5)),
      grow(chick, -0.8),
    );
    const shell = piece(
      'shell',
      'slate',
      spline('20,59! 28,68! 34,60! 42,71! 50,63! 58,72! 65,61! 72,68! 80,58! 79,76 69,92 50,98 31,92 21,76'),
    );
    piece('shell light', 'sky', ellipse(45, 68, 29, 26), shell);
    piece('crack', 'steel', stroke('42,70,2 45,77,1.9! 40,81,1.7! 44,89,0'), shell);
    const onCap = (shape: Region): Region => place(shape, { x: 53, y: 18, turn: 14 });
    const cap = piece(
      'shell cap',
      'slate',
      onCap(spline('-19,4! -15,-8 0,-17 15,-8 19,4! 13,-1! 8,5! 2,-1! -4,4! -11,-2!')),
    );
    piece('cap light', 'sky', onCap(ellipse(-4, -2, 19, 19)), cap);
    piece('open mouth', 'rust', spline('43,35! 53,35! 48,44!'));
    piece('beak', 'orange', spline('42,35! 48,30.6 54,35! 48,38.6!'));
    piece('eye', 'black', unite(ellipse(39.6, 28, 2.4, 2.8), ellipse(57, 29.6, 2.4, 2.8)));
    piece('eye glint', 'white', unite(circle(39, 27, 0.9), circle(56.4, 28.6, 0.9)));
    piece(
      'straw',
      'sand',
      unite(ellipse(50, 98, 18, 3), mirror(tufts('49,98 56,98 62,98', 3, -26, 4, 24, 3.4, 1, 4), 50)),
    );
  },
});
