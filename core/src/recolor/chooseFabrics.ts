import { sumOf } from '../collections';
import { mapInSteps, withoutProgress, type Work } from '../work';
import type { Area } from './areas';
import { COST, neighborCost } from './fabricCosts';
import type { Swatch } from './swatch';

const FULL_STRICTNESS = 4;
/** The rules for neighbors tighten round by round, so that of two areas which clash, the one that loses less gives way. */
const STRICTNESS = [0.02, 0.05, 0.12, 0.3, 1, FULL_STRICTNESS];

export interface Choice {
  readonly area: Area;
  readonly weight: number;
  /** How badly each fabric on offer suits the area by itself. */
  readonly costs: readonly number[];
}

/** Gives each area in turn the fabric that suits it best, beside the fabrics that its neighbors have by then. */
function* settleFabrics(areas: readonly Area[], choices: readonly Choice[], swatches: readonly Swatch[]): Work<void> {
  const settled = new Map(choices.map(({ area }) => [area, false]));
  const uses = new Map<string, number>();
  const countUse = ({ now }: Area, change: number): unknown => uses.set(now.id, (uses.get(now.id) ?? 0) + change);
  for (const area of areas) if (!settled.has(area)) countUse(area, 1);

  for (const strictness of STRICTNESS) {
    for (const { area, weight, costs } of choices) {
      const isSettled = settled.get(area);
      if (isSettled) countUse(area, -1);
      let least = Infinity;
      const consider = (index: number): void => {
        const swatch = swatches[index];
        if (!swatch) return;
        let cost = weight * (costs[index] ?? 0) + (uses.get(swatch.id) ? 0 : COST.anotherFabric);
        if (cost < least) cost += neighborCost(area, swatch, settled, strictness, least - cost);
        if (cost < least) [least, area.now] = [cost, swatch];
      };
      // Starting with a good fabric rules out nearly all the others without a look at the neighbors.
      consider(isSettled ? swatches.indexOf(area.now) : costs.indexOf(Math.min(...costs)));
      for (let index = 0; index < costs.length; index++) if (weight * (costs[index] ?? 0) < least) consider(index);
      settled.set(area, true);
      countUse(area, 1);
      yield;
    }
  }
}

/**
 * A quilter must buy each fabric, so while there are more than the quilt had, those that add least are given up for
 * others in use. One that would be plainly missed stays, and so does that of any lettering.
 */
function* dropExtraFabrics(
  areas: readonly Area[],
  choices: readonly Choice[],
  swatches: readonly Swatch[],
): Work<void> {
  const inUse = new Set(areas.map(({ now }) => now.id));
  const most = new Set(areas.map(({ was }) => was.id)).size;
  if (inUse.size <= most) return;
  const settled = new Map(choices.map(({ area }) => [area, true]));
  const fixedIds = new Set(areas.flatMap(area => (settled.has(area) && area.role !== 'lettering' ? [] : area.now.id)));
  const offered = swatches.map((swatch, index) => ({ swatch, index })).filter(({ swatch }) => inUse.has(swatch.id));

  /** Moves an area to the best other fabric in use, and gives how much worse that is. */
  function moveOn({ area, weight, costs }: Choice): number {
    const from = area.now;
    let [before, least] = [0, Infinity];
    for (const { swatch, index } of offered) {
      let cost = weight * (costs[index] ?? 0);
      if (swatch === from) before = cost + neighborCost(area, swatch, settled, FULL_STRICTNESS, Infinity);
      if (swatch === from || cost >= least || !inUse.has(swatch.id)) continue;
      cost += neighborCost(area, swatch, settled, FULL_STRICTNESS, least - cost);
      if (cost < least) [least, area.now] = [cost, swatch];
    }
    return least - before;
  }

  /** Gives what is lost by doing without a fabric, and does without it if that is under `limit`. */
  function tryDropping(swatch: Swatch, limit: number): number {
    const uses = choices.filter(({ area }) => area.now === swatch);
    const loss = sumOf(uses, moveOn);
    if (loss < limit) inUse.delete(swatch.id);
    else for (const { area } of uses) area.now = swatch;
    return loss;
  }

  const weighing = mapInSteps(
    offered.filter(({ swatch }) => !fixedIds.has(swatch.id)),
    ({ swatch }) => ({ swatch, loss: tryDropping(swatch, -Infinity) }),
  );
  const droppable = (yield* withoutProgress(weighing)).filter(({ loss }) => loss < COST.extraFabric);
  for (const { swatch } of droppable.sort((a, b) => a.loss - b.loss)) {
    if (inUse.size <= most) return;
    tryDropping(swatch, COST.extraFabric);
    yield;
  }
}

/** Sets `now` in the area of each choice. `areas` also holds those that keep their fabrics. */
export function* chooseFabrics(
  areas: readonly Area[],
  choices: readonly Choice[],
  swatches: readonly Swatch[],
): Work<void> {
  yield* settleFabrics(areas, choices, swatches);
  yield* dropExtraFabrics(areas, choices, swatches);
}
