import { defineMotif, ellipse, leaf, place, rim, spline, stroke, unite, weld } from '../../src/kit';

export default defineMotif({
  title: 'Olive Branch',
  tags: ['olives', 'peace', 'mediterranean', 'tuscany', 'greek', 'kitchen', 'sprig', 'green'],
  sizeIn: 14,
  draw(piece) {
    for (const [x, y, degrees, length, isPale] of [
      [17, 70, -92, 30, false],
      [22, 66, 20, 29, true],
      [31, 58, -104, 31, true],
      [43, 49, -92, 32, false],
      [46, 48, 10, 33, false],
      [57, 41, -78, 28, true],
      [63, 38, 4, 29, true],
      [72, 31, -66, 25, false],
      [74, 30, -22, 27, false],
    ] as const) {
      const blade = piece('leaf', isPale ? 'sage' : 'moss', leaf(x, y, degrees, length, 7.4, 1.6));
      piece(
        'shaded half',
        isPale ? 'moss' : 'forest',
        place(spline(`0,0! ${length * 0.4},1.6 ${length},0! ${length},9! 0,9!`), { x, y, turn: degrees }),
        blade,
      );
    }
    const stalks = ['29,60,1.4 33,68,1.2 32,78,1.2', '40,52,1.4 46,56,1.2 49,62,1.2', '54,43,1.4 61,49,1.2 65,59,1.2'];
    piece(
      'branch',
      'bark',
      weld(unite(stroke('3,86,3.6 17,70,3 43,49,2.4 63,38,1.9 75,29,1.4'), ...stalks.map(stroke)), 0.6),
    );
    for (const [x, y, tilt, fabric, shade, shine] of [
      [31, 83, 10, 'plum', 'indigo', 'lilac'],
      [52, 67, -24, 'lime', 'moss', 'cream'],
      [67, 64, -16, 'plum', 'indigo', 'lilac'],
    ] as const) {
      const olive = piece('olive', fabric, ellipse(x, y, 5.6, 7.6, tilt));
      piece('olive shadow', shade, rim(olive, -2.4, -1.8));
      piece('olive shine', shine, place(leaf(-1.6, -4.6, 104, 6.4, 1.9, 0.5), { x, y, turn: tilt }));
    }
  },
});
