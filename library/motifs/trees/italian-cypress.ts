import { defineMotif, place, spline, stroke } from '../../src/kit';

export default defineMotif({
  title: 'Italian Cypress',
  tags: ['cypress trees', 'tuscany', 'italy', 'mediterranean', 'evergreen', 'column', 'villa', 'green'],
  sizeIn: 16,
  scenery: ['hilltop', 'hill shadow'],
  draw(piece) {
    const flame = spline(
      '1,-92! 3,-82 6,-73! 5,-71! 8,-62 9.6,-54! 8.4,-52! 10.6,-42 11.4,-33! 10,-31! 10.4,-20 6,-9 0,-7 -6,-9 -10,-20 -11.4,-31! -9.8,-29.6! -10.4,-40 -9.6,-52! -8.2,-50! -7,-61 -5,-72! -3.8,-70! -2.4,-82',
    );
    const lit = spline(
      '0.6,-88! 1.4,-72! -0.4,-74! 3,-56! 0.6,-59! 3.4,-38! 0.6,-42! 2,-21! -1,-25! -2.6,-11! -8,-20 -9,-40 -6,-61',
    );
    for (const [x, y, size] of [
      [30, 97, 0.72],
      [69, 98, 0.58],
      [49, 99, 1],
    ] as const) {
      const pose = { x, y, scale: size };
      piece('trunk', 'bark', place(stroke('0,1,5 0,-4,3.4 0,-12,3.2'), pose));
      piece('foliage', size < 1 ? 'pine' : 'forest', place(flame, pose));
      piece('lit side', size < 1 ? 'green' : 'moss', place(lit, pose));
      piece(
        'sunlit edge',
        'lime',
        place(spline('-2,-79! -3.6,-60! -4.8,-63! -4.4,-42! -6,-45! -5.4,-24! -7,-27! -7.6,-19! -9,-40 -6,-61'), pose),
      );
    }
    const hill = piece('hilltop', 'gold', spline('12,103! 28,96 50,95.6 72,97 88,103!'));
    piece('hill shadow', 'tan', spline('36,104! 56,99.6 78,98! 90,104!'), hill);
  },
});
