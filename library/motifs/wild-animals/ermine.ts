import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  move,
  place,
  rectangle,
  spline,
  stroke,
  subtract,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// Upright on a log: known by its long slim body, low round ears and black tail tip.
export default defineMotif({
  title: 'Ermine',
  tags: ['stoat', 'weasel', 'winter', 'white', 'snow', 'woodland', 'standing', 'log'],
  sizeIn: 14,
  pack: '2027-01',
  draw(piece) {
    const log = piece('log', 'bark', spline('14,88! 50,87 82,88! 85,95 82,103! 48,103.6 14,103!'));
    piece('bark furrow', 'brown', unite(leaf(24, 99, 0, 38, 2.6), leaf(86, 95, 180, 36, 2.6)), log);
    piece('log end', 'tan', ellipse(14, 95.5, 5.4, 7.8));
    piece('heartwood', 'bark', ellipse(14, 95.5, 2.2, 3.8));
    const tail = piece('tail', 'slate', stroke('58,82,8 72,82,6.4 82,73,7 85,60,8.6 81,46,0'));
    piece('tail light', 'white', move(tail, -1, -1.6), grow(tail, -0.8));
    piece('tail tip', 'black', unite(rectangle(72, 40, 24, 23), tufts('81,61 84,61 88,62', 3, 98, 110, 9, 3.4)), tail);
    const body = piece(
      'body',
      'slate',
      spline('26,18! 43,18! 43,31 47,44 55,56 64,68 66,81 60,89! 33,90! 32,87 39,84! 34,73 29,58 25,44 26,31'),
    );
    const coat = piece('coat shading', 'silver', grow(body, -0.8));
    piece(
      'coat',
      'white',
      unite(spline('22,20 38,24 39,38 43,52 46,66 42,78 30,72 22,46'), tufts('36,30 39,46 45,60', 6, 72, 50, 11, 4.4)),
      coat,
    );
    piece('haunch shadow', 'slate', stroke('55,66,0 46,71,1.8 44,79,2 48,85,0'));
    piece(
      'haunch',
      'white',
      weld(unite(spline('46,73 53,67 61,71 62,81 55,87 48,83'), limb('54,86,5 36,87.6,3.6')), 1),
    );
    for (const line of ['27,43,6 22,51,4.6 23,57,4', '38,43,7 36,53,5.4 30,57,4.2']) {
      piece('foreleg shadow', 'slate', subtract(grow(limb(line), 0.9), rectangle(26, 30, 30, 16)));
      piece('foreleg', 'white', limb(line));
    }
    const onHead = (shape: Region): Region => place(shape, { x: 33, y: 15, turn: 9 });
    const ears = piece('ear edge', 'slate', onHead(mirror(ellipse(9.4, -5.6, 4.2, 4.6, 25))));
    piece('ear', 'white', grow(ears, -0.8));
    piece('inner ear', 'tan', grow(ears, -2));
    const head = piece(
      'head',
      'slate',
      onHead(mirror(spline('-.1,-8.4! 7,-7.2 11.2,-2.6 11.4,2.6 7,7.4 3.2,10 -.1,10.6!'))),
    );
    piece('face', 'white', grow(head, -0.8));
    piece('muzzle shading', 'silver', onHead(mirror(stroke('8,-3,0 4.6,0,4.4 2.6,6,0'))));
    piece('eye', 'black', onHead(mirror(ellipse(5.2, 0, 2, 1.8, -10))));
    piece('eye glint', 'white', onHead(unite(circle(-5.6, -0.5, 0.6), circle(4.8, -0.5, 0.6))));
    piece('whiskers', 'grey', onHead(mirror(unite(stroke('5,6,1 11,5.4,1 17,6,0'), stroke('5,6,1 10,8,1 15,11,0')))));
    piece('nose', 'brown', onHead(spline('-1.9,5.2 0,4.7 1.9,5.2 0,7.4')));
  },
});
