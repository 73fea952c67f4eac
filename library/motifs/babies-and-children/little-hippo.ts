import {
  circle,
  defineMotif,
  ellipse,
  grow,
  mirror,
  move,
  place,
  rectangle,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A plump calf who has sat down with a bump, and waves.
export default defineMotif({
  title: 'Little Hippo',
  tags: ['hippopotamus', 'baby', 'nursery', 'safari', 'jungle', 'animal', 'zoo', 'waving'],
  sizeIn: 12,
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 48, y: 32, turn: -9 });
    const head = onHead(
      mirror(weld(unite(spline('-.1,-23! 11,-20.6 18,-11 21,4 12,16 -.1,18!'), ellipse(16.6, -22, 5, 6.6, 34)), 1)),
    );
    const muzzle = onHead(mirror(spline('-.1,-1! 7,-2.6 14,-3.6 22,2 25.6,12 20,22 9,25.6 -.1,26!')));
    const arms = unite(
      spline('33,53! 24,59 20,69 23,75 30,74 34,66 40,60!'),
      spline('64,52! 75,48 81,39 87,36.6 91,42 87,54 75,64!'),
    );
    const body = spline('34,48 62,46 75,62 78,80 68,93 50,96 32,93 23,80 25,62');
    piece(
      'shadow',
      'plum',
      unite(body, grow(head, -0.6), move(arms, 0.6, 1.6), ellipse(21, 86, 11, 13, -24), ellipse(79, 86, 11, 13, 24)),
    );
    piece(
      'body',
      'lilac',
      subtract(
        unite(move(grow(body, -1.2), -0.6, -1.4), arms),
        onHead(ellipse(0, 13, 26, 16)),
        ellipse(21, 86, 11.6, 13.6, -24),
        ellipse(79, 86, 11.6, 13.6, 24),
        stroke('37,62,0 33,71,2 27,76,2 22,75,1'),
      ),
    );
    piece('tummy', 'pink', spline('50,65 61,70 64,82 58,90 50,91.4 42,90 37,82 40,70'));
    for (const pose of [
      { x: 20.4, y: 85.6, turn: -24 },
      { x: 79.6, y: 85.6, turn: 24 },
    ]) {
      piece(
        'foot',
        'lilac',
        place(
          subtract(
            ellipse(0, 0, 9.8, 11.8),
            ellipse(0, 2.6, 6.2, 6.4),
            circle(-6.2, -8.2, 2.7),
            circle(0, -10.6, 3),
            circle(6.2, -8.2, 2.7),
          ),
          pose,
        ),
      );
    }
    piece('head', 'lilac', subtract(head, onHead(mirror(ellipse(16.8, -22.2, 2.3, 3.6, 34))), grow(muzzle, -1.6)));
    const grin = onHead(mirror(spline('-.1,13! 8,12.4 15.6,9.6! 11,17.6 -.1,21.4!')));
    piece('teeth', 'white', onHead(mirror(unite(rectangle(4, 9, 4.6, 7.6, 1.8), rectangle(-0.1, 8, 8, 3)))));
    piece('muzzle', 'pink', subtract(muzzle, grin, onHead(mirror(ellipse(10, 3, 1.9, 2.6, 25)))));
    for (const x of [-8.4, 8.4])
      piece('eye', 'indigo', onHead(subtract(ellipse(x, -9, 2.7, 3.3), circle(x + 0.6, -10, 0.9))));
  },
});
