import {
  along,
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  petal,
  place,
  spline,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

// A wicker basket with a tall handle, a big bow and painted eggs in grass.
export default defineMotif({
  title: 'Easter Basket',
  tags: ['easter', 'eggs', 'egg hunt', 'wicker', 'spring', 'bow', 'pastel'],
  sizeIn: 14,
  pack: '2027-04',
  draw(piece) {
    const handle = piece('handle', 'bark', stroke('16,62,5 17,32 31,10 50,4 69,10 83,32 84,62'));
    piece('handle light', 'sand', stroke('15.4,62,2.4 16.4,32 30.6,9.4 50,3.3 69,9.2 82.4,32 83.4,62'), handle);
    piece(
      'back grass',
      'moss',
      unite(ellipse(50, 60, 35, 8), mirror(tufts('20,63 24,58', 3, -178, -125, 18, 5, 1), 50)),
    );
    const shell = spline('0,-15 7.6,-10 11,2 8,11.6 0,15 -8,11.6 -11,2 -7.6,-10');
    const zigzag = stroke('-13,-4,3! -8,-1! -4,-5! 0,-1! 4,-5! 8,-1! 13,-5!');
    const stripes = unite(stroke('-12,-9,2.8 0,-7 12,-9'), stroke('-12,-2,3.6 0,0.6 12,-2'));
    const dots = unite(circle(-1, -8, 2.5), circle(5, -1, 2.7), circle(-4, 1, 2.7));
    for (const [fabric, paint, pattern, pose] of [
      ['plum', 'yellow', stripes, { x: 60, y: 43, turn: 14 }],
      ['yellow', 'coral', zigzag, { x: 40, y: 43, turn: -12 }],
      ['pink', 'white', dots, { x: 71, y: 56, turn: 28 }],
      ['coral', 'white', stripes, { x: 29, y: 57, turn: -28 }],
      ['aqua', 'white', zigzag, { x: 50, y: 60, turn: 6 }],
    ] as const) {
      const egg = piece('egg', fabric, place(shell, pose));
      piece('egg trim', paint, place(pattern, pose), egg);
    }
    const basket = piece('basket', 'bark', spline('14,64! 50,70 86,64! 82,83 73,96! 50,100 27,96! 18,83'));
    const weave = (guide: string, count: number): Region =>
      unite(stroke(guide), ...along(guide, count).map(({ x, y, degrees }) => ellipse(x, y, 6, 2.9, degrees)));
    piece(
      'weave',
      'sand',
      unite(
        weave('15,72,1.4 50,79 85,72', 7),
        weave('20,80.6,1.4 50,86.6 80,80.6', 6),
        weave('26,89.6,1.4 50,94.2 74,89.6', 5),
      ),
      grow(basket, -1),
    );
    const lip = '14,64,7 30,69.4 50,71.4 70,69.4 86,64';
    piece('rim', 'bark', limb(lip));
    piece(
      'rim braid',
      'sand',
      unite(
        stroke('14,64,1.2 30,69.4 50,71.4 70,69.4 86,64'),
        ...along(lip, 11).map(({ x, y, degrees }) => ellipse(x, y, 4.6, 2.1, degrees - 38)),
      ),
    );
    const onBow = (shape: Region): Region => place(shape, { x: 24, y: 18, turn: -28 });
    piece('bow tails', 'coral', onBow(mirror(spline('-.1,-1! 4,0! 9,8 15,16! 9,15.6! 7,21! 3,12 -.1,3!'))));
    piece('bow', 'pink', onBow(mirror(spline('-.1,-2! 8,-9 17,-10 19,-2 16,6 8,5 -.1,2!'))));
    piece('bow fold', 'plum', onBow(mirror(petal(-0.1, 0, -12, 13, 4))));
    piece('bow knot', 'coral', onBow(ellipse(0, 0, 3.6, 4.4)));
  },
});
