import {
  circle,
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  place,
  polygon,
  scallops,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A wobbly calf with his head on one side. His spots are holes over one rust piece.
export default defineMotif({
  title: 'Baby Giraffe',
  tags: ['calf', 'nursery', 'baby shower', 'safari', 'jungle', 'animal', 'spots', 'zoo'],
  sizeIn: 16,
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 37, y: 22, turn: -14 });
    const body = weld(
      unite(
        spline('34,28! 44,26! 47,42 52,55 63,59 73,62 76,70 69,78 57,81.6 43,77 38,66 37,48'),
        stroke('44,70,10 41,83,6 40.4,86,6.6 39.6,89,5.4 37.6,96,6.4'),
        stroke('70,69,12 74,82,6.4 75,85,6.4 75.4,89,5.2 76.4,96,6.4'),
      ),
      2,
    );
    const head = onHead(
      mirror(weld(unite(spline('-.1,-12! 8,-10.4 12.6,-3 12.6,5 9,13 -.1,16!'), leaf(10, -5, -18, 17, 9.4, 1)), 1)),
    );
    piece(
      'spots, mane and hooves',
      'rust',
      unite(
        grow(body, -0.3),
        grow(head, -0.3),
        scallops('45.6,32 48,44 53.6,55', 7, 2.7),
        soften(stroke('45,69,9 36,73.6,6 30,78,5.6! 29.4,84,5 30.6,90,6.6'), 1),
        soften(stroke('63,74,10 64.6,85,5.8 62.6,92,5 61,99,6.8'), 1),
        soften(polygon('35,93 41.4,94 40.6,101 32.6,100.4'), 1),
        soften(polygon('73,94 79.4,93 81,100.6 73.4,101'), 1),
        stroke('73,64,2.4 81,64,1.8 85,59,1.6'),
        leaf(84.4, 60, -66, 10, 5.4, 0.6),
        onHead(mirror(unite(stroke('4,-9,3.4 5.6,-18,2.4'), circle(5.8, -18.6, 2.9)))),
      ),
    );
    const spots = [
      '38.6,42 42,40.6 44.6,43 43,46.6 39.4,46',
      '42.6,50 46.6,49 48.6,53.6 45.6,56 42,54',
      '40.4,60 44,59 46.4,62.6 44,66 41,64.6',
      '50,60 54.6,59 57.4,63 54,66.4 49.6,65',
      '61,62 66,61.6 68,65.4 64,68 60.4,66',
      '53,70 58,69 61,72.6 58,76 53.4,75',
      '67,71 72,68 74,72 72.6,77 69,76',
      '42.4,71 46,69.4 48.6,72 45.6,76 42.6,76',
    ];
    piece('body', 'yellow', subtract(body, ...spots.map(spot => soften(grow(polygon(spot), 0.4), 1.1))));
    piece(
      'head',
      'yellow',
      subtract(head, onHead(mirror(leaf(14, -5.6, -18, 9.6, 4, 0.5))), onHead(spline('-3,-8.6 0,-9.8 3,-8.6 0,-4.6'))),
    );
    const muzzle = onHead(mirror(spline('-.1,4! 7,5 11.4,10 9,16 -.1,18.6!')));
    piece('smile', 'brown', grow(muzzle, -0.8));
    piece(
      'muzzle',
      'dawn',
      subtract(muzzle, onHead(mirror(ellipse(3.8, 8.6, 0.9, 1.2, 20))), onHead(limb('-5,12.6,1 0,15,1.3 5,12.6,1'))),
    );
    for (const x of [-6.4, 6.4])
      piece('eye', 'brown', onHead(subtract(ellipse(x, -0.4, 2.3, 2.8), circle(x + 0.5, -1.3, 0.75))));
  },
});
