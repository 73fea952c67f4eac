import {
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  move,
  place,
  rectangle,
  soften,
  spline,
  star,
  stroke,
  subtract,
  turn,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A maple pin with painted handles, on a sheet of dough with two cookies cut out.
export default defineMotif({
  title: 'Rolling Pin',
  tags: ['baking', 'kitchen', 'pastry', 'dough', 'baker', 'cookies', 'wooden'],
  sizeIn: 13,
  scenery: ['dough', 'dough edge'],
  draw(piece) {
    const dough = subtract(
      spline('-36,8 -30,-14 -10,-27 14,-26 34,-12 42,8 36,28 16,37 -6,36 -26,27'),
      soften(star(26, 13, 5, 9.6, 5), 0.6),
      place(mirror(spline('-.1,-3! 3.6,-6.4 7.6,-3 5.6,2.6 -.1,7.6!')), { x: 6, y: 24, turn: -14 }),
    );
    piece('dough edge', 'tan', unite(grow(dough, 0.6), move(dough, 0.6, 2)));
    piece('dough', 'cream', dough);
    const rolled = (shape: Region): Region => turn(shape, -30);
    piece(
      'handle',
      'red',
      rolled(mirror(weld(unite(limb('32,0,4 40,0,4.4 50,0,8.6 55,0,7.6'), ellipse(37, 0, 2, 4.6)), 0.8))),
    );
    const barrel = piece('barrel', 'bark', rolled(rectangle(-35, -10.6, 70, 21.2, 4.4)));
    piece(
      'barrel light',
      'tan',
      rolled(spline('-36,-12! 32,-12! 33,-2 32,5! 10,5.6 -8,3! 4,1.6! -16,1 -26,3! -14,6! -36,6!')),
      barrel,
    );
    piece('barrel shine', 'cream', rolled(stroke('-30,-5,0 -12,-5.8,3.4 10,-5.6,2.6 28,-5,0')));
    piece('handle shine', 'coral', rolled(mirror(leaf(57, -1.4, 180, 13, 2.4, 0.6))));
  },
});
