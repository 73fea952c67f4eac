import {
  defineMotif,
  ellipse,
  leaf,
  limb,
  mirror,
  rectangle,
  scallops,
  spline,
  stroke,
  unite,
  weld,
} from '../../src/kit';

export default defineMotif({
  title: 'Birthday Cake',
  tags: ['birthday', 'cake', 'candles', 'party', 'celebration', 'dessert', 'frosting', 'baking'],
  sizeIn: 14,
  draw(piece) {
    piece('stand foot', 'sea', mirror(spline('-.1,78! 10,80! 7,88 12,93 21,96! 12,99 -.1,99.6!')));
    piece('plate', 'aqua', unite(ellipse(0, 74, 44, 11), scallops('-41,77 -24,82.6 0,84.6 24,82.6 41,77', 13, 3.6)));
    const cake = piece('cake', 'bark', unite(rectangle(-35, 40, 70, 31), ellipse(0, 71, 35, 9)));
    piece('cake shade', 'brown', spline('22,40! 22,62 16,82! 38,82! 38,40!'), cake);
    piece('cream filling', 'cream', stroke('-36,59,3 -22,65.4 0,67.4 22,65.4 36,59'), cake);
    piece('piped border', 'cream', scallops('-34,72 -21,77.6 0,79.6 21,77.6 34,72', 14, 3));
    const drips = (
      [
        [-32.6, 51],
        [-22, 58],
        [-11, 55],
        [0, 61],
        [11, 56],
        [22, 58],
        [32.6, 50],
      ] as const
    ).map(([x, y]) => limb(`${x},42,7.4 ${x},${y - 2},6.4`));
    piece('frosting', 'coral', weld(unite(ellipse(0, 41, 36.4, 11.6), ...drips), 2));
    piece('frosting top', 'pink', ellipse(0, 39, 34, 9));
    for (const [x, y] of [
      [-24, 39],
      [-12, 35.6],
      [0, 43],
      [12, 35.6],
      [24, 39],
    ] as const) {
      piece('candle', 'sea', rectangle(x - 2.1, y - 20, 4.2, 21, 1));
      piece(
        'flame',
        'orange',
        spline(`${x + 1},${y - 33}! ${x + 3.4},${y - 24} ${x},${y - 19.4} ${x - 3.4},${y - 24}`),
      );
      piece('flame heart', 'yellow', leaf(x, y - 20.6, -88, 7.6, 3.4));
    }
  },
});
