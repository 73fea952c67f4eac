import type { Work } from '../work';
import type { Area } from './areas';
import { squaredDifference } from './labImage';
import { indexOfLeast } from './statistics';
import { mismatch, type Swatch } from './swatches';

const ROUNDS = 2;
/** A border with this much contrast for each pixel of its length is an outline. */
const OUTLINE_CONTRAST = 6;
const WEIGHT = { ofStepInValue: 0.7, ofLostOutline: 1.5 };

/** What each fabric would cost an area, beside the fabrics that its neighbors have. */
function costsAmongNeighbors(area: Area, palette: readonly Swatch[], misses: readonly number[]): number[] {
  const costs = [...misses];
  let drift = 0;
  let pull = 0;
  area.borders.forEach(({ length, contrast }, neighbor) => {
    const share = Math.min(length, contrast / OUTLINE_CONTRAST) / area.perimeter;
    const { fabric } = neighbor;
    costs[fabric] = (costs[fabric] ?? 0) + WEIGHT.ofLostOutline * share * squaredDifference(area, neighbor);
    drift += share * ((palette[fabric] ?? neighbor).l - neighbor.l);
    pull += share;
  });
  const inStep = area.l + (pull > 0 ? drift / pull : 0);
  return palette.map(({ l }, index) => (costs[index] ?? 0) + WEIGHT.ofStepInValue * pull * (l - inStep) * (l - inStep));
}

/**
 * Gives each area a fabric that is near its color, and that differs from its neighbors' as the photo does. So an
 * outline still shows where the same fabric would be nearest on both sides.
 */
export function* assignFabrics(areas: readonly Area[], palette: readonly Swatch[]): Work<void> {
  const missesByArea = new Map<Area, number[]>();
  for (const area of areas) {
    const misses = palette.map(swatch => mismatch(area, swatch));
    missesByArea.set(area, misses);
    area.fabric = indexOfLeast(misses);
    yield;
  }
  for (let round = 0; round < ROUNDS; round++) {
    for (const [area, misses] of missesByArea) {
      area.fabric = indexOfLeast(costsAmongNeighbors(area, palette, misses));
      yield;
    }
  }
}
