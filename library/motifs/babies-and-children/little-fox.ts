import {
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  limb,
  mirror,
  place,
  spline,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// A kit bowing down to play, with his brush in the air.
export default defineMotif({
  title: 'Little Fox',
  tags: ['kit', 'cub', 'baby', 'nursery', 'woodland', 'forest', 'animal', 'playful'],
  sizeIn: 12,
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 31, y: 55, turn: -9 });
    const tail = spline('70,56! 68,46 60,36 57,23 62,11 72,4! 72,11 80,17 90,28 92,42 87,53 78,61!');
    const body = spline(
      '34,64 52,60 63,52 75,51 83,59 83,70 85.6,78 85,88 81,91.6 75,91 74.6,87.6 78.6,85.6! 77.6,80 70,74! 62,80 53,89 42,92 26,92.4 19,91 19,86 25,84.4 35,83! 30,76',
    );
    const head = onHead(
      mirror(
        spline('-.1,-17.6! 6,-17! 13,-26 22,-32! 25,-21 21.6,-8! 24,0 29,6! 24.6,7.4! 25.6,11! 16,17 7,20.4 -.1,21.4!'),
      ),
    );
    piece(
      'paws and ears',
      'brown',
      unite(
        grow(body, -0.2),
        grow(head, -0.5),
        spline('62,72! 72,72! 73,80 71,88 64,89 63,85.6 66.4,83.6! 65.6,79'),
        spline('34,72! 22,76.6 11,78 6,81 7,85.6 14,86 24,83 36,82!'),
      ),
    );
    piece(
      'tail and chest',
      'rust',
      unite(tail, intersect(body, spline('27,60! 28,82! 44,92! 56,92! 70,76! 90,60! 80,40!'))),
    );
    piece('tail light', 'orange', spline('73,50! 66,38 60,28 70,16 84,26 86,40! 82,36! 81,46! 77,41!'), tail);
    piece('tail tip', 'parch', spline('52,30! 62,31! 64,24! 70,30! 72,22.6! 79,26! 80,20! 88,20! 80,0! 52,0!'), tail);
    piece(
      'body',
      'orange',
      spline(
        '59,48! 59,63 53,73 43,79 32,83! 35,86! 31,88.6! 35,94! 48,89 56,78 65,71! 64,62! 69,71 76,80! 80,76! 82,79! 90,74! 90,48!',
      ),
      body,
    );
    piece('head', 'orange', subtract(head, onHead(mirror(spline('10.6,-15.6! 15,-22 20.4,-26.4! 21.4,-19 19,-11!')))));
    piece(
      'cheeks',
      'white',
      onHead(mirror(spline('-.1,12! 3,11.4 6,8 12,7.4 18,4.4 24,0! 34,6! 22,20 -.1,25!'))),
      head,
    );
    for (const x of [-9.6, 9.6])
      piece('eye', 'brown', onHead(subtract(ellipse(x, 1.6, 3.1, 3.7), circle(x + 0.7, 0.4, 1.1))));
    piece(
      'nose and smile',
      'brown',
      onHead(
        unite(
          spline('-3.4,10.6 0,9.6 3.4,10.6 2,13.6 0,14.4 -2,13.6'),
          mirror(limb('0,14,1.1 0,15.6! 2.6,17.2 5.4,15.4')),
        ),
      ),
    );
  },
});
