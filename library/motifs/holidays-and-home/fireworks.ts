import { circle, defineMotif, limb, polar, range, spline, star, turn, unite, type Region } from '../../src/kit';

// Three bursts above their rising trails. The sparks droop as they fly.
export default defineMotif({
  title: 'Fireworks',
  tags: ['fourth of july', 'independence day', 'new year', 'celebration', 'night sky', 'patriotic', 'burst', 'sparkle'],
  sizeIn: 18,
  pack: '2027-07',
  draw(piece) {
    const burst = (x: number, y: number, reach: number, count: number, width: number): Region =>
      spline(
        range(count)
          .map(index => {
            const degrees = (index * 360) / count - 90;
            const at = (t: number, across: number): string =>
              polar(...polar(x, y + reach * 0.2 * t * t, reach * t, degrees), across, degrees + 90).join();
            const root = polar(x, y, count * 0.28, degrees - 180 / count).join();
            return `${root}! ${at(0.5, -0.8)} ${at(0.93, -width / 2)} ${at(1, 0)} ${at(0.93, width / 2)} ${at(0.5, 0.8)}`;
          })
          .join(' '),
      );
    piece(
      'trail',
      'gold',
      unite(
        limb('51,103,0.6 49,84,1.6 45,70,2.6'),
        limb('55,103,0.6 60,88,1.5 66,78,2.4'),
        limb('47,103,0.6 42,94,1.4 35,87,2.2'),
      ),
    );
    for (const [outer, inner, core, x, y, reach, count] of [
      ['scarlet', 'gold', 'white', 38, 24, 34, 13],
      ['blue', 'aqua', 'white', 82, 56, 23, 9],
      ['plum', 'pink', 'yellow', 15, 75, 17, 8],
    ] as const) {
      piece('outer sparks', outer, burst(x, y, reach, count, 1.8 + reach * 0.055));
      piece('inner sparks', inner, turn(star(x, y + 1, count, reach * 0.72, count * 0.5), 180 / count, x, y + 1));
      piece('flash', core, star(x, y, 6, reach * 0.25, reach * 0.1));
    }
    piece(
      'ember',
      'gold',
      unite(
        ...[0, 1, 2, 3, 5, 6, 7, 8, 9, 10, 11, 12].map(index =>
          circle(...polar(38, 30.6, 33, ((index + 0.5) * 360) / 13 - 90), 1.7),
        ),
      ),
    );
    piece('star', 'gold', unite(star(83, 12, 5, 6, 2.6), star(95, 28, 5, 4, 1.8), star(75, 95, 5, 4.6, 2)));
  },
});
