import {
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  move,
  place,
  rectangle,
  scallops,
  spline,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// An owlet with her head cocked, trying out one wing.
export default defineMotif({
  title: 'Baby Owl',
  tags: ['owlet', 'nursery', 'woodland', 'bird', 'night', 'forest', 'hoot', 'baby shower'],
  sizeIn: 12,
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 46, y: 34, turn: -12 });
    const foot = (x: number): Region =>
      unite(limb(`${x},86,4 ${x - 4.6},95,3.8`), limb(`${x},86,4 ${x},96.4,3.8`), limb(`${x},86,4 ${x + 4.6},95,3.8`));
    piece('feet', 'orange', unite(foot(40), foot(59), rectangle(40, 83, 19, 4)));
    piece('body', 'tan', spline('28,46 50,40 70,46 76,66 69,85 50,92 31,86 23,66'));
    piece(
      'breast',
      'parch',
      subtract(
        spline('35,54 50,50 64,54 69,70 63,84 50,88 38,84 32,70'),
        ...(
          [
            [44, 68],
            [57, 67],
            [50.6, 74.6],
            [44, 80],
            [58, 79],
          ] as const
        ).map(([x, y]) => move(spline('-4,-1.6! 0,0 4,-1.6! 0,2.6'), x, y)),
      ),
    );
    piece(
      'wings',
      'bark',
      unite(
        spline('28,46! 18,56 14,70 18,84! 22,79! 26,84! 28,77! 32,78! 34,66 36,56!'),
        spline('66,48! 78,45 88,37 95,28! 97,37 93,45! 97,46! 94,53 87,56! 90,59! 84,64 77,64! 77,68! 70,65 65,57!'),
        onHead(unite(ellipse(0, 14, 25, 11), scallops('-20,19 -1,24 18,20', 7, 3.6))),
      ),
    );
    piece(
      'head',
      'tan',
      onHead(
        mirror(
          spline('-.1,-27! 2,-22.6! 6,-25! 6,-21.6! 16,-21 28,-28! 28.6,-20 26.6,-14! 30.6,0 26,15 14,22 -.1,23.6!'),
        ),
      ),
    );
    piece('face', 'parch', onHead(mirror(spline('-.1,-6! 6,-13.6 16,-14.6 24,-7 25,5 19,15 8,18 -.1,17!'))));
    for (const x of [-12, 12])
      piece('eye', 'black', onHead(subtract(circle(x, 1, 7), circle(x + 2.2, -1.6, 2.1), circle(x - 2.4, 3.8, 0.9))));
    piece('beak', 'orange', onHead(spline('0,4.4 3.8,7 0,15! -3.8,7')));
  },
});
