import {
  circle,
  defineMotif,
  leaf,
  mirror,
  move,
  place,
  polar,
  radial,
  rectangle,
  ring,
  spline,
  unite,
} from '../../src/kit';

// Known by its ring of boughs, red berries and big bow.
export default defineMotif({
  title: 'Christmas Wreath',
  tags: ['xmas', 'holiday', 'december', 'winter', 'evergreen', 'bow', 'berries', 'door', 'green'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'wreath',
      'forest',
      unite(ring(0, 0, 32, 18), radial(leaf(0, -38, -32, 19, 7.6, 1), 17), radial(leaf(0, -26, 52, 13, 6), 10)),
    );
    piece(
      'boughs',
      'moss',
      unite(ring(0, 0, 33, 6), radial(unite(leaf(0, -33, -28, 18, 6.4, 0.6), leaf(0, -33, 42, 15, 5.6, -0.6)), 9)),
    );
    piece(
      'new growth',
      'lime',
      unite(ring(0, 0, 33, 1.4), radial(unite(leaf(0, -33, -26, 12, 2.8), leaf(0, -33, 42, 10, 2.6)), 9)),
    );
    for (const degrees of [-90, -28, 32, 148, 208]) {
      const [x, y] = polar(0, 0, 33, degrees);
      const pose = { x, y, turn: degrees * 2 };
      piece('dark berries', 'red', place(unite(circle(-2.6, 1.6, 3), circle(2.6, 1.6, 3)), pose));
      piece('bright berry', 'scarlet', place(circle(0, -2.4, 3.1), pose));
      piece('berry glint', 'white', move(place(circle(0, -2.4, 0.8), pose), -0.9, -0.9));
    }
    const tails = piece('ribbon tails', 'red', mirror(spline('-.1,30! 6,32 13,44 23,56! 15,55! 13,63! 5,49 -.1,37!')));
    piece('ribbon shadow', 'wine', mirror(leaf(0, 33, 58, 21, 7)), tails);
    piece('bow', 'scarlet', mirror(spline('-.1,28! 10,20 21,17 25,24 25,36 19,40 9,37 -.1,34!')));
    piece('bow fold', 'wine', mirror(unite(leaf(0, 31, -22, 20, 3.8, -1), leaf(0, 31, 10, 19, 3.2, 1))));
    piece('knot', 'red', rectangle(-4.4, 25.6, 8.8, 11, 3.4));
  },
});
