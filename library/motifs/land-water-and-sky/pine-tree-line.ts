import {
  along,
  defineMotif,
  mix,
  polygon,
  range,
  rectangle,
  seededRandom,
  spline,
  unite,
  type Region,
} from '../../src/kit';

/** A spruce standing on x,y, whose boughs differ from side to side. */
function spruce(x: number, y: number, height: number, tiers: number): Region {
  const side = (sign: number): number[][] =>
    range(tiers).flatMap(tier => {
      const down = (tier + 1 + sign * 0.12) / tiers;
      const [reach, level] = [sign * height * mix(0.04, 0.29, down), y - height * (1 - down)];
      return [
        [x + reach, level],
        [x + reach * 0.5, level - height * 0.02],
      ];
    });
  return polygon([[x, y - height], ...side(1), ...side(-1).reverse()]);
}

export default defineMotif({
  title: 'Pine Tree Line',
  tags: ['forest', 'woods', 'evergreens', 'treeline', 'conifers', 'north woods', 'landscape', 'green', 'backdrop'],
  sizeIn: 24,
  draw(piece) {
    const frame = rectangle(0, -5, 100, 47);
    const random = seededRandom(6);
    const far = along('3,20 30,18 62,21 97,18', 18).map(({ x, y }) => spruce(x, y, 9 + random() * 5, 1));
    piece('far trees', 'mist', unite(spline('0,17! 30,15 62,18 100,15! 100,32! 0,32!'), ...far), frame);
    const middle = [4, 24, 38, 46, 54, 63, 79, 96].map(x => spruce(x, 30, 14 + random() * 7, 4));
    piece('middle trees', 'slate', unite(rectangle(0, 26.6, 100, 13), ...middle), frame);
    piece('glade', 'sage', spline('0,41! 0,34! 30,33 56,32 100,35! 100,41!'));
    for (const [x, height, tiers] of [
      [16, 38, 6],
      [7, 21, 4],
      [31, 23, 4],
      [84, 33, 6],
      [69, 21, 4],
      [94, 18, 4],
    ] as const) {
      const tree = piece('spruce', height > 30 ? 'pine' : 'forest', spruce(x, 40, height, tiers));
      piece(
        'sunlit boughs',
        height > 30 ? 'green' : 'moss',
        polygon(`${x},${39 - height} ${x - 2},41 ${x - 14},41 ${x - 14},0`),
        tree,
      );
    }
    piece('forest floor', 'olive', spline('0,42! 0,38! 24,38.4 52,37 78,38.4 100,38! 100,42!'));
  },
});
