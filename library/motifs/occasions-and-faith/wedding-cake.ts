import {
  band,
  circle,
  defineMotif,
  ellipse,
  grow,
  intersect,
  leaf,
  limb,
  mirror,
  move,
  radial,
  range,
  rectangle,
  spiral,
  spline,
  subtract,
  unite,
} from '../../src/kit';

export default defineMotif({
  title: 'Wedding Cake',
  tags: ['wedding', 'cake', 'tiered cake', 'marriage', 'anniversary', 'bride', 'roses', 'dessert'],
  sizeIn: 16,
  draw(piece) {
    const stand = piece(
      'cake stand',
      'slate',
      unite(ellipse(0, 84, 38, 7), mirror(spline('-.1,86! 8,88! 5,94 9,99 18,102! 10,104.6 -.1,105!'))),
    );
    piece('plate', 'mist', ellipse(0, 83, 36.6, 5.6), stand);
    piece(
      'heart topper',
      'gold',
      unite(band(mirror(spline('-.1,7! 4,3 8.6,5.4 7.6,12 -.1,19!')), 2), rectangle(-0.9, 17, 1.8, 8)),
    );
    for (const [top, half, height] of [
      [62, 31, 20],
      [42, 22.6, 19],
      [24, 14.4, 17],
    ] as const) {
      const sag = half * 0.15;
      const tier = piece(
        'tier',
        'silver',
        unite(ellipse(0, top, half, sag), rectangle(-half, top, half * 2, height), ellipse(0, top + height, half, sag)),
      );
      piece(
        'icing',
        'white',
        intersect(grow(tier, -0.8), unite(move(tier, -half * 0.36, 0), ellipse(0, top, half, sag))),
      );
      piece('ribbon', 'pink', subtract(tier, move(tier, 0, -3.6)));
      const hang = (t: number, drop: number): number[] => [
        half * 0.96 * Math.sin(t * 1.4),
        top + 1 + sag * Math.cos(t * 1.4) + drop,
        drop ? 1.9 : 1,
      ];
      const count = Math.round(half / 6);
      piece(
        'piped swag',
        'gold',
        unite(
          ...range(count).map(swag =>
            limb([
              hang((swag * 2) / count - 1, 0),
              hang((swag * 2 + 1) / count - 1, 4),
              hang((swag * 2 + 2) / count - 1, 0),
            ]),
          ),
        ),
        tier,
      );
    }
    for (const [x, y, r, lean] of [
      [12, 39, 6, 50],
      [-19, 59, 7, -40],
      [23, 79, 7.6, -35],
    ] as const) {
      piece(
        'rose leaves',
        'moss',
        unite(
          leaf(x, y, lean, r * 2.1, r * 0.9),
          leaf(x, y, lean + 160, r * 2.1, r * 0.9),
          leaf(x, y, lean + 205, r * 1.9, r * 0.8),
        ),
      );
      piece('rose', 'coral', unite(circle(x, y, r * 0.6), radial(circle(x, y - r * 0.52, r * 0.52), 5, x, y)));
      piece('rose curl', 'wine', spiral(x, y, [0.5, r * 0.68], [0, 600], [1, 1.2]));
    }
  },
});
