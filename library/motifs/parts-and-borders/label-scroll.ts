import {
  defineMotif,
  ellipse,
  grow,
  intersect,
  move,
  soften,
  spiral,
  spline,
  stretch,
  stroke,
  type Region,
} from '../../src/kit';

export default defineMotif({
  title: 'Label Scroll',
  tags: ['banner', 'scroll', 'label', 'parchment', 'quilt label', 'lettering', 'signature', 'dedication'],
  sizeIn: 12,
  draw(piece) {
    const sheet = piece(
      'sheet edge',
      'tan',
      spline(
        '13,8! 87,8! 90,26 88.6,33! 86,34.6! 88.4,36! 86.6,52 88,68! 14,68! 12.6,54 13,48! 16,46! 13.4,44.6! 15.6,26',
      ),
    );
    piece(
      'parchment',
      'parch',
      soften(intersect(grow(sheet, -1.8), spline('0,17! 50,15.6 100,18! 100,70! 0,70!')), 0.8),
    );
    for (const [x, y, side] of [
      [9, 7, 1],
      [93, 68, -1],
    ] as const) {
      const set = (shape: Region): Region => move(stretch(shape, side, 1), x, y);
      const roll = piece('roll', 'sand', set(spline('0,-6.6! 40,-6 76,-6.6! 79.6,-3 80.4,2 79,6.6! 40,6 0,6.6!')));
      piece('roll light', 'parch', set(stroke('0,-2.4,4.6 40,-2,4.4 62,-2.4,3.4 78,-3,0')), roll);
      piece('roll end', 'bark', set(ellipse(0, 0, 5, 6.7)));
      piece('curl', 'sand', set(stretch(spiral(0, 0, [0.8, 6], [-450, 90], [1.5, 1.6]), 0.76, 1)));
    }
  },
});
