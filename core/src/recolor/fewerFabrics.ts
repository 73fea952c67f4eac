import { groupBy, sumOf } from '../collections';
import type { Catalog } from '../quilt/catalog';
import { fabricCount } from '../quilt/counts';
import type { Design } from '../schema/design';
import { runWhole } from '../work';
import { areasOf, chosenFabrics, isPinned, type Area } from './areas';
import type { Role } from './roles';
import { surveyOf, withPartFabrics } from './survey';
import { contrastLost, differenceOf, isBolder, swapsValues, type Swatch } from './swatch';

/** These are added to the squared difference in color, so 100 is as bad as a color that is 10 off. */
const MISMATCH = {
  boldOnFinePiece: 5000,
  boldOnLargePiece: 500,
  misplacedStreaks: 600,
  lostStreaks: { sky: 1500, water: 300 },
  lostBorderPrint: 400,
  /** For the square of the chroma that is lost: a rust comb on a rooster is missed more than the difference in color says. */
  duller: 8,
  brighter: 4,
  discontinued: 1e6,
};
/** The cost of an edge one inch long that vanishes. */
const LOST = { edge: 350, outline: 1200, valueOrder: 150 };
/** A piece in the same fabric as the background beside it looks like a hole, however short their edge. */
const LOST_IN_BACKGROUND = 30_000;
/** The eye goes to these first, however small they are. */
const ATTENTION: Partial<Record<Role, number>> = { creature: 6, flower: 3, light: 1.5, trim: 0.4 };

interface Option {
  readonly swatch: Swatch;
  readonly cost: number;
}

function changeCost({ was, role, shownSqIn, needsCalm }: Area, swatch: Swatch): number {
  if (swatch === was) return 0;
  const chromaGained = swatch.chroma - was.chroma;
  let mismatch =
    differenceOf(was, swatch) ** 2 + MISMATCH[chromaGained > 0 ? 'brighter' : 'duller'] * chromaGained ** 2;
  if (isBolder(swatch, was)) mismatch += needsCalm ? MISMATCH.boldOnFinePiece : MISMATCH.boldOnLargePiece;
  if (swatch.depicts && swatch.depicts !== was.depicts && role !== 'water') mismatch += MISMATCH.misplacedStreaks;
  if (was.depicts === role && !swatch.depicts) mismatch += MISMATCH.lostStreaks[role];
  if (role === 'border' && isBolder(was, swatch)) mismatch += MISMATCH.lostBorderPrint;
  if (swatch.fabric.discontinued) mismatch += MISMATCH.discontinued;
  // What does not show counts for a little, so that it too takes the nearest color.
  return mismatch * Math.sqrt(shownSqIn + 0.05) * (ATTENTION[role] ?? 1);
}

function edgeCost({ neighbors, isBackground }: Area, swatch: Swatch): number {
  return sumOf(neighbors, ({ area, was, edgeIn, isOutline }) => {
    if ((isBackground || area.isBackground) && swatch === area.now && was[0] !== was[1]) return LOST_IN_BACKGROUND;
    const lost = contrastLost(was, swatch, area.now) ** 2 * (isOutline ? LOST.outline : LOST.edge);
    const swapped = swapsValues(was, swatch, area.now) ? LOST.valueOrder : 0;
    // Losing a faint edge, such as a shadow's, matters less than losing a strong one, such as an eye's.
    return lost + swapped > 0 ? (lost + swapped) * Math.sqrt(edgeIn) * Math.min(2, differenceOf(...was) / 20) : 0;
  });
}

/** The best other fabric for an area, and how much worse it is than the present one. `options` run from the cheapest. */
function bestMove(area: Area, options: readonly Option[], inUse: ReadonlySet<Swatch>): Option {
  let best: Option = { swatch: area.now, cost: Infinity };
  for (const { swatch, cost: own } of options) {
    if (own >= best.cost) break;
    if (swatch === area.now || !inUse.has(swatch)) continue;
    const cost = own + edgeCost(area, swatch);
    if (cost < best.cost) best = { swatch, cost };
  }
  return { swatch: best.swatch, cost: best.cost - changeCost(area, area.now) - edgeCost(area, area.now) };
}

function fabricAreas(design: Design, catalog: Catalog): { areas: Area[]; inUse: Set<Swatch>; pinned: Set<Swatch> } {
  const areas = areasOf(design, catalog, runWhole(surveyOf(design, catalog)).parts);
  const swatchesOf = (some: readonly Area[]): Set<Swatch> => new Set(some.map(area => area.was));
  const pinned = swatchesOf(areas.filter(area => area.parts.some(part => isPinned(design, part))));
  return { areas, inUse: swatchesOf(areas), pinned };
}

/** A picture needs two fabrics. */
const FEWEST_FABRICS = 2;

/** The lowest count that `withFewerFabrics` can reach, since it keeps pinned fabrics and those of pinned objects. */
export function fewestFabrics(design: Design, catalog: Catalog): number {
  const { inUse, pinned } = fabricAreas(design, catalog);
  return fabricCount(design) - Math.max(0, inUse.size - Math.max(FEWEST_FABRICS, pinned.size));
}

/**
 * Drops fabrics one at a time, always the one that will be missed least, until `count` are left. Each use of a dropped
 * fabric takes whichever of the others suits it best, so one gray may become white in the snow and blue on a bird.
 */
export function withFewerFabrics(design: Design, catalog: Catalog, count: number): Design {
  const { areas, inUse, pinned } = fabricAreas(design, catalog);
  const optionsFor = (area: Area): Option[] =>
    [...inUse].map(swatch => ({ swatch, cost: changeCost(area, swatch) })).sort((a, b) => a.cost - b.cost);
  const options = new Map(areas.map(area => [area, optionsFor(area)]));
  const moves = new Map<Area, Option>();
  const moveOf = (area: Area): Option => {
    let move = moves.get(area);
    if (!move || !inUse.has(move.swatch)) moves.set(area, (move = bestMove(area, options.get(area) ?? [], inUse)));
    return move;
  };

  for (let left = fabricCount(design); left > count && inUse.size > FEWEST_FABRICS; left--) {
    const [dropped] = [...groupBy(areas, area => area.now)]
      .filter(([swatch]) => !pinned.has(swatch))
      .map(([swatch, uses]) => ({ swatch, uses, cost: sumOf(uses, area => moveOf(area).cost) }))
      .sort((a, b) => Number(!a.swatch.fabric.discontinued) - Number(!b.swatch.fabric.discontinued) || a.cost - b.cost);
    if (!dropped) break;
    inUse.delete(dropped.swatch);
    for (const area of dropped.uses) {
      area.now = moveOf(area).swatch;
      moves.delete(area);
      for (const neighbor of area.neighbors) moves.delete(neighbor.area);
    }
  }
  return withPartFabrics(design, chosenFabrics(areas));
}
