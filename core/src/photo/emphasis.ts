import type { Work } from '../work';
import type { Area } from './areas';
import { centrality, type Spot } from './grid';
import { meanShade, type Shade } from './labImage';
import type { PhotoStudy } from './study';

const BRUSHED_IMPORTANCE = 18;
const DETAIL_CONTRAST = 0.18;
/**
 * Olive eyes look green only beside orange fur, and a fabric has to be greener than the pixels to look the same. So a
 * hue that differs from its surroundings, but not yet plainly, is turned farther away. In radians.
 */
const HUE_PUSH = { from: 0.17, gain: 2, plainFrom: 1.2, most: 0.36, leastChroma: 15 };

const within = (cells: readonly Area[], { x, y }: Spot, radius: number): Area[] =>
  cells.filter(cell => (cell.x - x) * (cell.x - x) + (cell.y - y) * (cell.y - y) <= radius * radius);

/** Sets each cell's importance, and makes those in a feature or under the brush stand out from their surroundings. */
export function* emphasize(
  { image, features }: PhotoStudy,
  cells: readonly Area[],
  brushed: readonly Spot[],
): Work<void> {
  const stressed = new Map<Area, { importance: number; surround: Shade }>();
  for (const spot of [...features, ...brushed.map(dab => ({ ...dab, importance: BRUSHED_IMPORTANCE }))]) {
    const near = within(cells, spot, 2 * spot.radius);
    const stress = { importance: spot.importance, surround: meanShade(near) };
    // A cell that is wider than the spot only happens to have its center there.
    for (const cell of within(near, spot, spot.radius))
      if (cell.size < 2 * spot.radius ** 2) stressed.set(cell, stress);
    yield;
  }
  for (const cell of cells) {
    const { importance, surround = cell } = stressed.get(cell) ?? {};
    cell.importance = importance ?? cell.importance * centrality(image.grid, cell);
    cell.l += DETAIL_CONTRAST * (cell.l - surround.l);
    const chroma = Math.hypot(cell.a, cell.b);
    const apart = Math.atan2(surround.a * cell.b - surround.b * cell.a, surround.a * cell.a + surround.b * cell.b);
    const push = Math.min(
      HUE_PUSH.most,
      HUE_PUSH.gain * (Math.abs(apart) - HUE_PUSH.from),
      HUE_PUSH.plainFrom - Math.abs(apart),
    );
    const hue = Math.atan2(cell.b, cell.a) + (chroma > HUE_PUSH.leastChroma ? Math.sign(apart) * Math.max(0, push) : 0);
    cell.a = chroma * Math.cos(hue);
    cell.b = chroma * Math.sin(hue);
  }
}
