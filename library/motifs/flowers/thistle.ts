import {
  defineMotif,
  ellipse,
  grow,
  leaf,
  limb,
  mirror,
  move,
  place,
  polygon,
  spline,
  subtract,
  tufts,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Thistle',
  tags: ['scottish', 'scotland', 'purple', 'highland', 'wildflower', 'prickly', 'celtic'],
  sizeIn: 12,
  draw(piece) {
    const spiny = mirror(
      spline('-.1,0! 2,-7 8,-10! 4.4,-14 13,-20! 5.4,-22 5.4,-25 12,-32! 4.4,-32 3.6,-35 6.6,-42! 2,-40! -.1,-51!'),
    );
    const blade = subtract(spiny, leaf(0, -12, -90, 26, 1.8));
    piece(
      'stem and leaves',
      'forest',
      weld(
        unite(
          limb('52,50,3.6 49,78,3.4 50,104,4'),
          place(blade, { x: 49, y: 97, turn: -46 }),
          place(blade, { x: 50, y: 92, turn: 52, scale: 0.92 }),
        ),
        0.5,
      ),
    );
    const head = { x: 53, y: 36, turn: 7 };
    piece(
      'back plume',
      'plum',
      place(unite(ellipse(0, -5, 10, 7), tufts('-6,0 0,-2 6,0', 11, -156, -24, 29, 5.4, 0, 4)), head),
    );
    piece(
      'middle plume',
      'magenta',
      place(unite(ellipse(0, -3, 8, 5), tufts('-5,1 5,1', 8, -136, -44, 25, 4.4, 0, 7)), head),
    );
    piece(
      'front plume',
      'lilac',
      place(unite(ellipse(0, -1, 7, 4), tufts('-5,2 5,2', 5, -122, -58, 16, 3.6, 0, 2)), head),
    );
    const bulb = spline('-8,-2! 0,-1 8,-2! 9,3 14,12 11,22 0,26 -11,22 -14,12 -9,3');
    piece('prickly bulb', 'forest', place(unite(bulb, mirror(tufts('8,5 11,13 7,22', 4, -40, 44, 9, 3.6))), head));
    const bracts = [
      [-3.4, 4],
      [3.4, 4],
      [-7, 10.4],
      [0, 10.4],
      [7, 10.4],
      [-3.6, 17],
      [3.6, 17],
    ] as const;
    piece(
      'bracts',
      'lime',
      place(
        subtract(grow(bulb, -1.4), ...bracts.map(([x, y]) => move(polygon('0,-2.6 2.3,1.4 0,4 -2.3,1.4'), x, y))),
        head,
      ),
    );
  },
});
