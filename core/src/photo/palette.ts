import { sumOf } from '../collections';
import type { FabricLook } from '../schema/fabric';
import { mapInSteps, type Work } from '../work';
import type { Area } from './areas';
import { areasOf, type PhotoPlan } from './plan';
import { mismatch, swatchesOf, type Swatch } from './swatches';

export interface PaletteSettings {
  /** Those to choose from. */
  readonly fabrics: readonly FabricLook[];
  /** The most to use. */
  readonly fabricCount: number;
  /** Matches lights and darks alone, over the whole range of the fabrics. They should then be of one color. */
  readonly valuesOnly?: boolean;
}

interface Candidate {
  readonly swatch: Swatch;
  /** Of using it for each of the photo's main areas, and then for each part of an eye. */
  readonly costs: readonly number[];
}

/** The same whatever the number of pieces, so that the fabrics hold still while that changes. */
const MAIN_AREAS = 120;
/** Under 1, so that a small, distinct color such as an iris can win a fabric. */
const SIZE_POWER = 0.7;
const IMPORTANCE_POWER = 0.7;
/** Small as it is, each part of an eye counts for as much as a large area. */
const EYE_PART_WEIGHT = 150;
const RARE_HUE = { within: 0.25, leastChroma: 12, share: 0.04, weight: 4 };
/** A fabric is considered only if it comes this near to being some area's best. */
const SHORTLIST_MARGIN = 20;
/** The first choices are compromises, so once all are made, each is made again in the light of the others. */
const ROUNDS = 2;

/** Whether an area has a clear hue that hardly any of the photo shares, like a green eye in orange fur. */
function hasRareHue(area: Area, areas: readonly Area[]): boolean {
  const chroma = Math.hypot(area.a, area.b);
  const sharesHue = ({ a, b }: Area): boolean =>
    a * area.a + b * area.b > Math.cos(RARE_HUE.within) * chroma * Math.hypot(a, b);
  const sizeOf = (some: readonly Area[]): number => sumOf(some, ({ size }) => size);
  return chroma > RARE_HUE.leastChroma && sizeOf(areas.filter(sharesHue)) < RARE_HUE.share * sizeOf(areas);
}

function* shortlist(plan: PhotoPlan, swatches: readonly Swatch[]): Work<Candidate[]> {
  const areas = yield* areasOf(plan, MAIN_AREAS);
  const shades = [...areas, ...plan.eyeParts.map(({ shade }) => shade)];
  const nearest = yield* mapInSteps(shades, shade => {
    const misses = swatches.map(swatch => mismatch(shade, swatch));
    const limit = Math.min(...misses) + SHORTLIST_MARGIN;
    return swatches.filter((_, index) => (misses[index] ?? 0) <= limit);
  });
  const weights = yield* mapInSteps(areas, area => {
    const weight = area.size ** SIZE_POWER * area.importance ** IMPORTANCE_POWER;
    return area.importance > 1 && hasRareHue(area, areas) ? RARE_HUE.weight * weight : weight;
  });
  return yield* mapInSteps([...new Set(nearest.flat())], swatch => ({
    swatch,
    costs: shades.map((shade, index) => Math.round(mismatch(shade, swatch) * (weights[index] ?? EYE_PART_WEIGHT))),
  }));
}

/** The one that helps most beside those already chosen, or none if none helps. */
function bestToAdd(candidates: readonly Candidate[], chosen: readonly Candidate[]): Candidate[] {
  const present = (candidates[0]?.costs ?? []).map((_, area) =>
    Math.min(...chosen.map(({ costs }) => costs[area] ?? 0)),
  );
  let best: Candidate[] = [];
  let least = sumOf(present, cost => cost);
  for (const candidate of candidates) {
    const { costs } = candidate;
    let total = 0;
    for (let area = 0; area < costs.length; area++) {
      const cost = costs[area] ?? 0;
      const before = present[area] ?? 0;
      total += cost < before ? cost : before;
    }
    if (total < least) [best, least] = [[candidate], total];
  }
  return best;
}

interface Shortlist extends Omit<PaletteSettings, 'fabricCount'> {
  readonly candidates: readonly Candidate[];
  /** Those already chosen from it, by their number of fabrics, so that a change of pieces need not choose again. */
  readonly palettes: Map<number, Swatch[]>;
}

const lastShortlists = new WeakMap<PhotoPlan, Shortlist>();

/** The fabrics that together come nearest to the photo. */
export function* choosePalette(
  plan: PhotoPlan,
  { fabrics, fabricCount, valuesOnly = false }: PaletteSettings,
): Work<Swatch[]> {
  let last = lastShortlists.get(plan);
  if (last?.fabrics !== fabrics || last.valuesOnly !== valuesOnly) {
    last = {
      fabrics,
      valuesOnly,
      candidates: yield* shortlist(plan, swatchesOf(fabrics, valuesOnly)),
      palettes: new Map(),
    };
    lastShortlists.set(plan, last);
  }
  const known = last.palettes.get(fabricCount);
  if (known) return known;
  const chosen: Candidate[] = [];
  for (let turn = 0; turn < ROUNDS * fabricCount; turn++) {
    if (turn >= fabricCount) chosen.shift();
    chosen.push(...bestToAdd(last.candidates, chosen));
    yield;
  }
  const palette = chosen.map(({ swatch }) => swatch);
  last.palettes.set(fabricCount, palette);
  return palette;
}
