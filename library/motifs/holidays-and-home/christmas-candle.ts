import {
  circle,
  defineMotif,
  ellipse,
  limb,
  mirror,
  place,
  rectangle,
  ring,
  scale,
  soften,
  spline,
  star,
  unite,
  weld,
} from '../../src/kit';

// A dripping red candle in a brass chamberstick, dressed with holly.
export default defineMotif({
  title: 'Christmas Candle',
  tags: ['candle', 'christmas', 'holly', 'advent', 'candlestick', 'flame', 'candlelight', 'holiday'],
  sizeIn: 14,
  pack: '2027-12',
  draw(piece) {
    piece('glow', 'gold', soften(star(49, 17, 12, 20, 14), 0.6));
    piece('halo', 'parch', circle(49, 17, 12.6));
    piece('finger ring', 'gold', ring(84, 77, 7.4, 3.2));
    piece('dish underside', 'rust', unite(ellipse(49, 88, 33, 10), ellipse(49, 96, 17, 5)));
    piece('dish', 'gold', ellipse(49, 85, 35, 9.6));
    const candle = piece('candle', 'red', spline('38,36! 60,36! 60,84! 49,87 38,84!'));
    piece('candle shade', 'wine', spline('55,34! 62,34! 62,90! 50,90! 54,70'), candle);
    piece(
      'melted wax',
      'parch',
      weld(
        unite(
          ellipse(49, 37, 12.4, 5),
          limb('39,38,4.4 38.6,53,4.6'),
          limb('47,40,4 47,47,4.2'),
          limb('55,39,4 55.4,59,4.6'),
        ),
        1.4,
      ),
    );
    piece('wax pool', 'gold', ellipse(49, 36.4, 8, 2.2));
    const flame = piece('flame', 'rust', spline('49,31 43,25 45,16 51,4! 52,14 55.4,24'));
    piece('flame heart', 'yellow', scale(flame, 0.66, 49, 29.6));
    piece('wick', 'wine', limb('49,36,1.5 49.4,28'));
    const holly = mirror(spline('-.1,0! 3,-3 8,-4! 6.4,-9 10,-13! 6,-16.6 7.4,-22! 2.6,-24 -.1,-30!'));
    for (const [degrees, size] of [
      [-48, 0.95],
      [62, 0.95],
      [-104, 1.05],
      [112, 0.95],
    ] as const) {
      const pose = { x: 43, y: 82, turn: degrees, scale: size };
      const blade = piece('holly leaf', 'forest', place(holly, pose));
      piece('leaf light', 'moss', place(rectangle(-12, -32, 12, 32), pose), blade);
    }
    for (const [x, y] of [
      [43, 77],
      [38.6, 84],
      [47, 84.6],
    ] as const) {
      piece('berry shade', 'wine', circle(x, y, 4.6));
      piece('berry', 'red', circle(x - 0.6, y - 0.6, 3.5));
    }
  },
});
