import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  move,
  place,
  polygon,
  rim,
  spline,
  stroke,
  tufts,
  unite,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Meerkat',
  tags: ['suricate', 'mongoose', 'africa', 'kalahari', 'desert', 'safari', 'zoo', 'lookout'],
  sizeIn: 16,
  draw(piece) {
    const tail = piece('tail', 'tan', stroke('52,88,9 64,96,5.6 77,95,4 86,86,2.6 88,78,0'));
    piece('tail tip', 'brown', polygon('76,88 82,90 80,92 86,95 94,74 82,74'), tail);
    piece('far leg', 'bark', unite(limb('34,80,12 30,88,8 33,97,4.6! 25,98.6,3.6')));
    const body = piece(
      'body',
      'tan',
      spline('32,18! 48,16! 48,27 52,38 54,54 58,72 59,86 52,95 38,95 30,87 27,72 28,56 28,42 32,30'),
    );
    piece(
      'chest and belly',
      'cream',
      unite(
        spline('31,22! 42,22! 42,34 44,50 45,68 44,84 39,94 31,88 28,72 29,50 30,36'),
        tufts('41,60 42,76', 3, 55, 70, 8, 3.6),
      ),
      grow(body, -0.9),
    );
    piece(
      'back stripes',
      'bark',
      unite(stroke('49,28,0 53,42,3 55,56,4 59,74,4'), tufts('53,46 55,58 58,71', 5, 160, 165, 9, 3, -0.6)),
      body,
    );
    const thigh = piece(
      'thigh shadow',
      'bark',
      spline('43,82 48,74 56,75 60,84 57,93 55,99 50,101 39,101 39,97.6 48,95! 44,90'),
    );
    piece('thigh', 'sand', move(thigh, 0.8, -1.8), grow(thigh, -0.5));
    for (const [line, x, y] of [
      ['30,38,6 25,48,4.8 29,57,3.6', 29, 56],
      ['47,38,7.6 45,50,5.6 38,57,3.8', 38.4, 56],
    ] as const) {
      const arm = piece('arm', 'tan', limb(line));
      piece('arm shadow', 'bark', rim(arm, -1.2, -0.8));
      piece(
        'paw',
        'brown',
        unite(circle(x, y + 1, 2.2), tufts(`${x - 1},${y + 1} ${x + 1},${y + 1}`, 3, 108, 76, 6.4, 1.9)),
      );
    }
    const onHead = (shape: Region): Region => place(shape, { x: 39, y: 13, turn: 3 });
    piece('ear', 'brown', onHead(unite(ellipse(11.6, -0.4, 3.2, 3.8, 15), ellipse(-10.4, -1.6, 2.4, 3.4, -15))));
    const head = piece(
      'head',
      'sand',
      onHead(spline('0,-10 8,-7.6 11.4,-1 10,6 3,10.6 -5,11.6 -10,8.6 -11.4,5 -10.4,0 -8,-7')),
    );
    piece('cheeks', 'cream', onHead(spline('-12,3! -6,5 0,3.6 6,4 12,2! 10,14! -12,14!')), head);
    piece('forehead', 'tan', onHead(spline('-8,-9! 2,-12 10,-6! 3,-6 -1,-3 -3,3 -7,6 -8,3 -4.6,-2 -5,-6')), head);
    piece('eye patch', 'bark', onHead(unite(ellipse(3, -0.8, 3.9, 3, -12), ellipse(-7.4, -1.4, 2.4, 2.8))));
    piece('eye', 'black', onHead(unite(circle(2.6, -0.9, 2.1), ellipse(-7.4, -1.4, 1.6, 2))));
    piece('eye glint', 'white', onHead(unite(circle(2, -1.6, 0.7), circle(-7.7, -2.1, 0.65))));
    piece(
      'nose and mouth',
      'black',
      onHead(unite(spline('-9.4,4 -6.6,3.2 -4.2,4.2 -6.8,6.8'), stroke('-6.8,6,.9 -6.4,8.4! -3,8.6 .6,7,.5'))),
    );
  },
});
