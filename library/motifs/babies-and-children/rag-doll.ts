import {
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  move,
  place,
  polygon,
  scallops,
  soften,
  spline,
  stroke,
  subtract,
  unite,
  type Region,
} from '../../src/kit';

// A floppy cloth doll, with yarn braids and a pinafore.
export default defineMotif({
  title: 'Rag Doll',
  tags: ['dolly', 'toy', 'girl', 'nursery', 'braids', 'cloth', 'child', 'handmade'],
  sizeIn: 14,
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 51, y: 23, turn: 11 });
    for (const pose of [
      { x: 42, y: 76, turn: 38 },
      { x: 58, y: 76, turn: -22, flip: true },
    ]) {
      const leg = piece('stocking', 'white', place(limb('0,0,10 0,24,8.6'), pose));
      piece(
        'stocking stripe',
        'red',
        place(unite(...[13, 19].map(y => stroke(`-6,${y},2.8 0,${y + 1} 6,${y}`))), pose),
        leg,
      );
      piece('shoe', 'brown', place(spline('5,23.6! 0,25.6 -4.6,24! -11,25.6 -12,31 -4,33 4,31.6'), pose));
    }
    piece(
      'arm',
      'dawn',
      unite(
        limb('36,47,7 26,58,6.6 20,67,8'),
        limb('23,65,3 25.6,69'),
        limb('63,49,7 74,58,6.6 83,61,8'),
        limb('80,58,3 82,54.6'),
      ),
    );
    piece('petticoat', 'white', unite(scallops('26,77 37,83 51,85 65,83 76,77', 11, 3.3), ellipse(51, 76, 24, 7)));
    piece(
      'dress',
      'teal',
      unite(
        spline('41,38! 58,39! 61,54! 71,64 78,76! 65,82 51,84 36,82 23,76! 30,64 39,54!'),
        ellipse(36, 46, 8.4, 6.4, -42),
        ellipse(63, 48, 8.4, 6.4, 40),
      ),
    );
    piece(
      'pinafore',
      'parch',
      unite(
        spline('41,40! 44,40! 45,47! 54,47! 56,41! 59,42! 58,56! 64,64 68,73! 51,78 33,73! 37,64 42,56!'),
        scallops('35,72.6 51,76.6 66,72.6', 8, 2.5),
      ),
    );
    piece('sash', 'red', limb('40,55,2.8 50,56.4 60,55.4'));
    piece('heart pocket', 'red', move(mirror(spline('-.1,-2.2! 1.8,-4.4 4.4,-4 5.2,-1.2 3.4,2.2 -.1,5!')), 51, 67));
    piece(
      'braids',
      'rust',
      onHead(
        unite(
          ellipse(0, -2, 20, 18.6),
          mirror(
            unite(scallops('18,4 22,9 26,14', 3, 4.2), spline('24,15! 28,13! 37,18! 33,19.6! 35,24! 30,22.6! 28,27!')),
          ),
        ),
      ),
    );
    piece('face', 'dawn', onHead(ellipse(0, 2, 16.4, 15.6)));
    piece(
      'bangs',
      'orange',
      onHead(mirror(spline('-.1,-18! 10,-16 17,-8 17.6,3! 13,-3! 12,-7! 9.6,-3.6! 6,-9! 4,-5! -.1,-10!'))),
    );
    for (const side of [-1, 1])
      piece(
        'hair bow',
        'red',
        onHead(
          place(soften(mirror(polygon('-.1,-1.4 6.6,-4 6.6,4 -.1,1.4')), 0.9), {
            x: side * 26,
            y: 14,
            turn: side * -40,
          }),
        ),
      );
    piece('cheek', 'coral', onHead(mirror(circle(10.4, 8, 3.2))));
    piece(
      'button eye',
      'brown',
      onHead(unite(...[-6.4, 6.4].map(x => subtract(circle(x, 2, 2.5), circle(x + 0.6, 1.3, 0.75))))),
    );
    piece('smile', 'red', onHead(limb('-4.4,9.6,1.1 0,12,1.9 4.4,9.6,1.1')));
  },
});
