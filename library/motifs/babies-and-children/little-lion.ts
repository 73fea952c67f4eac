import {
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  place,
  radial,
  soften,
  spline,
  stroke,
  subtract,
  turn,
  unite,
  type Region,
} from '../../src/kit';

// A cub sitting proudly in a mane that is too big for him.
export default defineMotif({
  title: 'Little Lion',
  tags: ['cub', 'baby', 'nursery', 'safari', 'jungle', 'animal', 'mane', 'leo'],
  sizeIn: 12,
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 42, y: 34, turn: 9 });
    const forelegs = spline(
      '29,56! 54,56! 55,72 52.6,88 54,94 50,97 43,96.6 41.6,92 41.4,80 40.4,75! 39,80 38.6,92 37,96.6 29,97 25.6,94 28,88 26.6,72',
    );
    const haunch = spline('56,62! 63,69 70,78 72,88 68,96 60,96.6 56,94 58,89.6 63,88.4! 58,86.6 56.4,82 58,73');
    piece(
      'body and tail',
      'orange',
      unite(
        spline('30,56 56,58 66,73 71,88 64,95 40,92 30,95 22,95.4 18,92 22,88! 20,80 26,70'),
        stroke('66,90,5 80,87,4.2 84,76,3.6 83,66,3.2'),
      ),
    );
    piece('tail tuft', 'rust', spline('83,70 77.6,65 79,58 87,52! 86.6,57 90,63 88,68'));
    piece('legs', 'yellow', unite(forelegs, haunch, stroke('50,60,6 57,64,3')));
    piece(
      'mane',
      'rust',
      onHead(soften(unite(circle(0, 0, 25), radial(spline('-8,-22! -7,-29 0,-33 6,-34! 6,-29 9,-22!'), 13)), 0.9)),
    );
    piece(
      'inner mane',
      'orange',
      onHead(
        soften(
          unite(circle(0, 0, 20), turn(radial(spline('-7,-17! -5.6,-23 0,-26.6 4.6,-27.6! 4.6,-23 7,-17!'), 13), 14)),
          0.7,
        ),
      ),
    );
    const face = onHead(mirror(unite(spline('-.1,-17! 10,-15 17,-7 19.6,4 14,15 -.1,19.6!'), circle(15.4, -15, 6.8))));
    piece('face', 'yellow', subtract(face, onHead(mirror(spline('12,-15.6! 15.6,-18.6 19,-16 17,-11!')))));
    for (const x of [-8.8, 8.8])
      piece('eye', 'brown', onHead(subtract(ellipse(x, -1.2, 2.9, 3.5), circle(x + 0.7, -2.3, 1))));
    piece('muzzle', 'white', onHead(mirror(spline('-.1,3! 5,3.8 10,8 9.4,13 5,15.4! 3,17.6 -.1,18.2!'))));
    piece(
      'nose and smile',
      'brown',
      onHead(unite(spline('-4.4,3.6 0,2.6 4.4,3.6 2.4,7 0,8.2 -2.4,7'), mirror(limb('0,7,1.2 0,10! 3,12.2 6.4,10')))),
    );
  },
});
