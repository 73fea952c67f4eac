import { defineMotif, ellipse, grow, leaf, move, place, spline, subtract, unite } from '../../src/kit';

// A crusty slashed loaf, cut at one end, with a slice leaning before it.
export default defineMotif({
  title: 'Loaf of Bread',
  tags: ['bread', 'baking', 'bakery', 'sourdough', 'slice', 'crust', 'kitchen', 'food'],
  sizeIn: 12,
  draw(piece) {
    const loaf = piece('crust', 'rust', spline('16,34 34,18 60,7 84,6 98,18 99,35 90,45 68,57 46,68! 20,60'));
    piece('golden top', 'gold', spline('18,34! 36,19 60,9.4 82,8.4 93,17 88,29 68,40 52,48!'), loaf);
    piece(
      'slash',
      'cream',
      unite(leaf(36, 20, 34, 29, 6, -3.6), leaf(52, 12.6, 34, 28, 6, -3.6), leaf(69, 9, 32, 23, 5.4, -3)),
    );
    const cut = spline('-19,17 -21,2 -16,-13 -2,-19 13,-15 20,-2 20,16 13,20 -2,20');
    const end = { x: 33, y: 47, turn: 10 };
    piece('cut crust', 'bark', place(cut, end));
    piece('cut face', 'sand', place(grow(cut, -2), end));
    const slice = { x: 13, y: 58, turn: -12, scale: 0.96 };
    piece('slice crust', 'rust', place(unite(cut, move(cut, 2, -0.6), move(cut, 4, -1.2)), slice));
    piece('air holes', 'sand', place(grow(cut, -4), slice));
    piece(
      'slice',
      'cream',
      place(
        subtract(
          grow(cut, -2),
          ellipse(-8, -4, 2.4, 3.4, 20),
          ellipse(6, -7, 2.6, 1.8),
          ellipse(8, 7, 2.4, 3.2, -20),
          ellipse(-6, 10, 2.6, 1.8),
        ),
        slice,
      ),
    );
  },
});
