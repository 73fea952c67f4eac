import { circle, defineMotif, leaf, mirror, move, petal, rectangle, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Mistletoe',
  tags: ['kiss', 'christmas', 'xmas', 'holiday', 'winter', 'white berries', 'bow', 'green'],
  sizeIn: 12,
  draw(piece) {
    const stems = [
      '50,4,2.8 50,30,2.6 51,48,2.2 50,70,2',
      '50,26,2.4 40,38,2.2 27,46,2',
      '50,26,2.4 61,37,2.2 74,44,2',
      '41,37,2 38,50,1.9 33,63,1.8',
      '60,36,2 63,50,1.9 69,62,1.8',
    ];
    piece('stems', 'moss', weld(unite(...stems.map(stroke)), 0.8));
    const tips = [
      [27, 46, 150],
      [74, 44, 28],
      [33, 63, 118],
      [69, 62, 62],
      [50, 70, 90],
    ] as const;
    tips.forEach(([x, y, degrees], index) => {
      for (const side of [1, -1]) {
        const isFar = index === 2 || index === 3;
        const blade = piece('leaf', isFar ? 'forest' : 'moss', petal(x, y, degrees + side * 24, 26, 9, side * 2.4));
        piece('leaf highlight', isFar ? 'moss' : 'lime', move(blade, -2.6, -2), blade);
      }
    });
    for (const [x, y] of [
      [27, 46],
      [73, 44],
      [34, 61],
      [68, 61],
      [47, 68],
      [53.4, 69.6],
    ] as const) {
      const berry = piece('berry shadow', 'silver', circle(x, y, 3.8));
      piece('berry', 'white', circle(x - 1, y - 1, 3.4), berry);
    }
    piece('ribbon tails', 'red', mirror(spline('50.1,16! 44,27 35,35! 35,30! 29,29! 40,23 47,14!'), 50));
    piece('bow', 'scarlet', mirror(spline('50.1,14! 41,6 31,5 29,13 34,20 50.1,18!'), 50));
    piece('bow fold', 'wine', mirror(leaf(48, 16, -166, 15, 4, -1), 50));
    piece('knot', 'red', rectangle(46, 11.6, 8, 9, 2.6));
  },
});
