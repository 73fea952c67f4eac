import {
  circle,
  defineMotif,
  ellipse,
  leaf,
  place,
  radial,
  spline,
  star,
  stretch,
  stroke,
  tufts,
  unite,
  weld,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Cosmos',
  tags: ['pink', 'garden', 'cottage', 'meadow', 'summer', 'october', 'feathery', 'annual'],
  sizeIn: 14,
  draw(piece) {
    piece(
      'stems',
      'moss',
      weld(
        unite(
          stroke('36,40,2 42,74,2 48,108,2.4'),
          stroke('47,100,1.8 62,72,1.7 80,56,1.7'),
          stroke('58,78,1.5 70,40,1.4 78,15,1.4'),
        ),
        0.7,
      ),
    );
    const frond = unite(
      stroke('0,0,1.5 18,-1,1.4 36,1,0.5'),
      ...[7, 14, 21, 27].flatMap(x =>
        [1, -1].map(side =>
          stroke(`${x},-0.8,1.3 ${x + 5},${side * (7 - x / 7)},1.4 ${x + 12 - x / 6},${side * (14 - x / 3)},0.4`),
        ),
      ),
    );
    piece('feathery leaf', 'forest', place(frond, { x: 45, y: 95, turn: -156 }));
    piece('feathery leaf', 'forest', place(frond, { x: 47, y: 103, turn: -22 }));
    piece('bud', 'magenta', ellipse(79, 11, 5, 4.6));
    piece('bud sepals', 'forest', unite(circle(78, 15.6, 2), tufts('77,15.6 79,16', 4, -170, 20, 8, 2.6)));

    const toothed = spline('0,0! -5,-10 -9,-23 -6.6,-32! -3.4,-30.6! 0,-34! 3.4,-30.6! 7,-32! 9,-22 5,-10');
    const spread = (shape: Region, bearings: number[]): Region =>
      unite(
        circle(0, 0, 4),
        ...bearings.map((bearing, index) => place(shape, { turn: bearing, scale: 1 - (index % 3) * 0.04 })),
      );
    const side = { x: 79, y: 57, turn: 42, scale: 0.68 };
    piece('side bloom back petals', 'coral', place(spread(toothed, [-28, 26]), side));
    piece('side bloom front petals', 'pink', place(stretch(spread(toothed, [-58, 0, 60]), 1, 0.76), side));
    piece('calyx', 'forest', place(spread(leaf(0, 0, -90, 13, 4.4), [-76, -26, 26, 76]), side));

    const face = (shape: Region): Region => place(stretch(shape, 1, 0.9), { x: 34, y: 34, turn: -18 });
    const [back, front] = [
      [44, 137, 224, 316],
      [0, 92, 178, 271],
    ];
    piece('back petals', 'coral', face(spread(toothed, back)));

    piece('front petals', 'pink', face(spread(toothed, front)));
    piece('petal pleats', 'coral', face(spread(unite(leaf(0, 0, -97, 27, 2), leaf(0, 0, -83, 25, 2)), front)));
    piece('dark ring', 'wine', face(star(0, 0, 16, 12.6, 8)));
    piece('center', 'gold', face(unite(circle(0, 0, 5), radial(circle(5, 0, 1.7), 11))));
    piece('center light', 'yellow', face(circle(-0.6, -1, 3.6)));
  },
});
