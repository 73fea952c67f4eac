import {
  circle,
  defineMotif,
  ellipse,
  grow,
  limb,
  mirror,
  move,
  place,
  puff,
  spline,
  stroke,
  subtract,
  unite,
  weld,
  type Region,
} from '../../src/kit';

// A bunny sitting up to look about, with one ear flopped.
export default defineMotif({
  title: 'Baby Bunny',
  tags: ['rabbit', 'nursery', 'easter', 'woodland', 'kit', 'animal', 'spring', 'baby shower'],
  sizeIn: 14,
  draw(piece) {
    const onHead = (shape: Region): Region => place(shape, { x: 44, y: 46, turn: -7 });
    const head = onHead(
      weld(
        unite(
          mirror(spline('-.1,-17! 11,-14 17.6,-4 21,6 15,15.6 -.1,19!')),
          spline('-12,-11! -18,-23 -18,-37 -11,-47 -3.6,-38 -1.6,-26 -3,-13!'),
          spline('3,-13! 4,-26 10,-37 19,-39 29,-33 36,-21 34,-16 26,-19 18.6,-26! 16,-18 12,-10!'),
        ),
        0.8,
      ),
    );
    const body = spline('34,58 56,58 67,68 73,82 70,95 60,99.6 46,99.6 41,96! 32,94 27,80');
    piece('tail', 'white', puff('72,84 79,81 82,88 76,92', 7, 3.6, 0.1));
    piece('shadow', 'tan', unite(body, move(head, 0.8, 1.4), spline('38,89 27,89.6 20,92 21,97.4 32,98 44,97')));
    piece('tummy', 'white', spline('25,69! 46,67! 52,76 48,90 38,94.6 24,92'), body);
    piece(
      'paws and haunch',
      'sand',
      unite(
        spline(
          '47,68.6! 54,66.6 60,62.6! 67,69 72.4,82 69,94 60,99 46,99.6 40.6,96 44,91.6 52,91.4 59,92! 52,88 50.6,82 54,77 60,75.6! 56,74! 48,77 42,80 38,77.6 40,72',
        ),
        spline('30,62 34.6,68 35.6,75 32,79.4 27,78 25.6,70'),
        stroke('31,62,3 48,58 61,65'),
      ),
    );
    piece(
      'pink of the ears',
      'pink',
      subtract(grow(head, -0.8), onHead(spline('12,-36! 17,-26! 24,-10! 44,-10! 40,-44!'))),
    );
    piece(
      'head',
      'sand',
      subtract(
        head,
        onHead(
          unite(
            spline('-7.6,-16! -13.4,-26 -13.6,-35 -10.6,-41 -7,-35 -5.6,-26'),
            spline('8,-16! 8,-25 12.4,-33! 14.6,-26 12.4,-20'),
            stroke('15,-35,0 19.4,-26.6,2.6 26,-19,3 33,-15,0'),
            mirror(ellipse(14.4, 7.6, 3.4, 2.8)),
          ),
        ),
      ),
    );
    piece('muzzle', 'white', onHead(mirror(spline('-.1,-13! 2.4,-3 4.6,4 10,9.6 9,15.4 -.1,19!'))));
    piece(
      'nose and smile',
      'brown',
      onHead(unite(spline('-2.8,6 0,5.4 2.8,6 0,9'), mirror(limb('0,8,1.1 0,10.6! 2.4,12.6 5.2,10.8')))),
    );
    for (const x of [-9, 9])
      piece('eye', 'brown', onHead(subtract(ellipse(x, -0.6, 3, 3.7), circle(x + 0.7, -1.8, 1.1))));
  },
});
