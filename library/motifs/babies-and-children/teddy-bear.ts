import {
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  move,
  place,
  rectangle,
  rim,
  spline,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A jointed plush bear hugging a heart, with his head on one side.
export default defineMotif({
  title: 'Teddy Bear',
  tags: ['toy', 'stuffed animal', 'baby', 'nursery', 'valentine', 'heart', 'child', 'plush', 'brown'],
  sizeIn: 12,
  pack: '2027-02',
  draw(piece) {
    const body = piece('body', 'bark', spline('36,42 64,42 73,62 73,82 62,93 38,93 27,82 27,62'));
    piece('tummy', 'sand', ellipse(50, 69, 16, 19), body);
    for (const pose of [
      { x: 36, y: 83 },
      { x: 64, y: 83, flip: true, turn: 6 },
    ]) {
      const posed = (shape: Region): Region => place(shape, pose);
      const leg = piece('leg', 'tan', posed(weld(unite(limb('0,0,18 -14,6,16'), ellipse(-18, 3, 10, 13.6, -18)), 2)));
      piece('leg shadow', 'bark', rim(leg, 0, -2.8));
      piece('foot pad', 'cream', posed(ellipse(-18.6, 2.6, 6.6, 9.8, -18)));
    }
    const heart = piece(
      'heart',
      'red',
      place(mirror(spline('-.1,-7! 5,-13 13,-12 16,-4 10,7 -.1,16!')), { x: 50, y: 66, turn: -6 }),
    );
    piece('heart shadow', 'wine', rim(heart, -2, -3), rectangle(44, 62, 30, 30));
    const arms = mirror(limb('32,50,11 25,59,11.6 31,68,11'), 50);
    piece('arm shadow', 'brown', move(arms, 0, 1.6));
    piece('arm', 'tan', arms);
    const onHead = (shape: Region): Region => place(shape, { x: 49, y: 27, turn: -9 });
    piece('ear', 'tan', onHead(mirror(circle(18, -16, 8.6))));
    piece('inner ear', 'brown', onHead(mirror(circle(17.4, -15, 5))));
    const head = piece(
      'head',
      'bark',
      onHead(mirror(spline('-.1,-20! 12,-17.6 20,-9 23,2 24.6,6! 22,6.6! 22.6,11! 19.6,11! 12,18.6 -.1,21!'))),
    );
    piece(
      'face',
      'tan',
      onHead(unite(ellipse(-1.6, -2.6, 21.6, 19), mirror(tufts('16,0 15,4 12,8', 3, 44, 60, 8, 4.6)))),
      head,
    );
    piece('muzzle', 'cream', onHead(spline('0,-1.6 7,1.6 10,9 6,15 0,16.4 -6,15 -10,9 -7,1.6')));
    piece(
      'nose and smile',
      'brown',
      onHead(unite(spline('-4,3 0,2 4,3 2.4,6.6 0,7.6 -2.4,6.6'), mirror(limb('0,6,1.2 0,10! 2.6,11.6 5.4,10')))),
    );
    piece('eye', 'black', onHead(mirror(circle(8.6, -3.4, 2.5))));
    piece('eye glint', 'white', onHead(unite(circle(-9.2, -4.2, 0.75), circle(8, -4.2, 0.75))));
    piece('bow', 'sea', onHead(mirror(spline('-.1,21! 10,17.6! 11.6,22 10,27! -.1,23.6!'))));
    piece('bow knot', 'indigo', onHead(ellipse(0, 22.2, 2.4, 2.8)));
  },
});
