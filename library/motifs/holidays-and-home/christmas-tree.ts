import {
  circle,
  defineMotif,
  ellipse,
  intersect,
  limb,
  mirror,
  mix,
  polygon,
  rim,
  scale,
  soften,
  spline,
  star,
  tufts,
  unite,
} from '../../src/kit';

// Known by its star, swagged garland and ornaments on tiers of boughs.
export default defineMotif({
  title: 'Christmas Tree',
  tags: ['xmas', 'holiday', 'december', 'winter', 'evergreen', 'star', 'ornaments', 'garland', 'green'],
  sizeIn: 16,
  draw(piece) {
    const trunk = piece('trunk', 'bark', spline('-4,80! 4,80! 4.6,96 7,103! -7,103! -4.6,96'));
    piece('trunk shadow', 'brown', rim(trunk, -3.4, 0));
    for (const [top, hem, reach, count] of [
      [52, 88, 41, 8],
      [36, 68, 33, 7],
      [22, 49, 24, 5],
      [8, 31, 15, 4],
    ] as const) {
      const cone = mirror(
        spline(
          `-.1,${top}! ${reach * 0.42},${mix(top, hem, 0.58)} ${reach},${hem - 3}! ${reach * 0.5},${hem - 1} -.1,${hem}!`,
        ),
      );
      const tips = tufts(
        `${11 - reach},${hem - 4} 0,${hem - 5} ${reach - 11},${hem - 4}`,
        count + 1,
        140,
        40,
        12,
        6,
        0,
        hem,
      );
      const bough = piece('bough', 'forest', unite(cone, tips));
      const lit = unite(
        polygon(`0,${top + 2} ${reach * 0.44},${hem - 9} ${-reach * 0.5},${hem - 9}`),
        tufts(
          `${-reach * 0.4},${hem - 12} 0,${hem - 12} ${reach * 0.36},${hem - 13}`,
          count - 1,
          140,
          45,
          6 + reach * 0.2,
          5.4,
          0,
          top,
        ),
      );
      piece('bough light', 'moss', soften(intersect(lit, bough), 0.4));
    }
    piece(
      'garland',
      'cream',
      unite(
        limb('-11,27,1.4 0,26,2.8 6,21.6,1.4'),
        limb('-20,45,1.4 -2,46,3.2 12,38,1.4'),
        limb('-28,63,1.4 -2,65.6,3.4 18,56,1.4'),
        limb('-34,82,1.4 -2,86,3.6 24,75,1.4'),
      ),
    );
    for (const [x, y, fabric] of [
      [-5, 35, 'red'],
      [11, 50, 'gold'],
      [-12, 55, 'aqua'],
      [2, 57, 'red'],
      [17, 68, 'red'],
      [-19, 74, 'red'],
      [-2, 76, 'gold'],
      [23, 85, 'aqua'],
    ] as const) {
      piece('ornament', fabric, circle(x, y, 3.7));
      piece('ornament glint', 'white', ellipse(x - 1.2, y - 1.3, 1.2, 0.75, -40));
    }
    const topper = piece('star', 'gold', star(0, 7, 5, 11, 4.8));
    piece('star center', 'yellow', scale(topper, 0.55, 0, 7));
  },
});
