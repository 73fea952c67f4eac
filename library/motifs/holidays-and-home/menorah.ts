import {
  arc,
  band,
  circle,
  defineMotif,
  ellipse,
  leaf,
  mirror,
  move,
  polygon,
  range,
  rectangle,
  spline,
  stroke,
  turn,
  unite,
  weld,
} from '../../src/kit';

// A Hanukkah lamp: eight candles in a row and the raised shamash.
export default defineMotif({
  title: 'Menorah',
  tags: ['hanukkah', 'chanukah', 'hanukkiah', 'jewish', 'candles', 'holiday', 'december', 'lights', 'gold'],
  sizeIn: 14,
  draw(piece) {
    const holders = range(9).map(index => [(index - 4) * 11, index === 4 ? 25 : 33] as const);
    for (const [index, [x, y]] of holders.entries()) {
      piece('flame', 'orange', leaf(x, y - 15, -90, 13, 6, index % 2 ? 0.6 : -0.6));
      piece('flame heart', 'yellow', leaf(x, y - 15, -90, 8.6, 3.2));
      piece('candle', index % 2 ? 'sky' : 'blue', rectangle(x - 2.1, y - 16, 4.2, 18, 0.6));
    }
    const cups = holders.map(([x, y]) => move(spline('-4.4,0! 4.4,0! 3,3.6 0,5.4 -3,3.6'), x, y));
    const arms = [11, 22, 33, 44].map(radius => arc(0, 36, radius, 0, 180, 3.6));
    const foot = mirror(spline('-.1,84! 3,86 6,93 17,97 21,102! -.1,102!'));
    const lamp = piece(
      'menorah',
      'gold',
      weld(unite(...cups, ...arms, stroke('0,28,3.6 0,90,5'), ellipse(0, 86, 5.6, 2.8), foot), 0.6),
    );
    piece('foot shadow', 'rust', spline('1,89! 10,90! 24,98! 24,103! 8,103! 5,96'), lamp);
    piece('plinth', 'steel', rectangle(-24, 100.6, 48, 4.6, 1.6));
    piece('medallion', 'steel', circle(0, 66, 11.6));
    const triangle = band(polygon('0,-10 8.66,5 -8.66,5'), 1.25);
    piece('Star of David', 'white', move(unite(triangle, turn(triangle, 180)), 0, 66));
  },
});
