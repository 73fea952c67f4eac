import { CUTTABLE } from '../geometry/cuttable';
import { mayTouch } from '../geometry/neighbors';
import { type Region, regionArea } from '../geometry/region';
import type { Fabric, FabricLook } from '../schema/fabric';
import { mapInSteps, type Work } from '../work';
import { BOLD_PRINT } from './boldness';
import { colorDistance, type Lab, labOf, oklchOf } from './colors';
import { colorFamilyOf } from './families';

/** The highest OKLCH chroma of any batik. */
const BRIGHTEST_CHROMA = 0.2;
/** From this OKLCH chroma up, a color is known by its hue before its exact shade. */
const VIVID_CHROMA = 0.14;
/** In the units of `colorDistance`. */
const DIFFERENCE = {
  /** How much nearer a bold print must be than a solid to win, since a flat color has no snowflakes in it. */
  forPrint: 4,
  /** How much nearer a fabric of another family must be to win a vivid color: a lemon is yellow, never lime. */
  forFamily: 5,
  visible: 3,
  visibleInBatik: 5,
  /** How much likeness a color gives up to stand out from its neighbor. */
  forContrast: 6,
};

export interface MatchOptions {
  /** Fabrics that the motif has already. */
  readonly usedIds?: readonly string[];
  /** Once the motif has this many fabrics, no more are added for the sake of contrast. */
  readonly enoughFabrics?: number;
}

interface Swatch {
  readonly id: string;
  readonly lab: Lab;
  readonly family: string;
  readonly printPenalty: number;
}

/** The fabrics on sale that can stand for a flat color. */
export const quietFabrics = (fabrics: readonly Fabric[]): Fabric[] =>
  fabrics.filter(
    ({ discontinued, colorFamily, boldness = 0 }) => !discontinued && colorFamily !== 'Multi' && boldness < BOLD_PRINT,
  );

/** These families are shades of one everyday color. */
const SHADE_OF: Partial<Record<string, string>> = { Lime: 'Green', Indigo: 'Blue', Pink: 'Red' };

function everydayColorOf(color: Lab | string): string {
  const family = colorFamilyOf(color);
  return SHADE_OF[family] ?? family;
}

const swatchOf = ({ id, color, boldness = BOLD_PRINT }: FabricLook): Swatch => ({
  id,
  lab: labOf(color),
  family: everydayColorOf(color),
  printPenalty: (DIFFERENCE.forPrint * boldness) / BOLD_PRINT,
});

/** Dulled at its own hue to what a dye can reach. CIEDE2000 would take a screen's pure blue for violet. */
function dyeable(hex: string): Lab {
  const color = oklchOf(hex);
  return labOf({ ...color, c: Math.min(color.c, BRIGHTEST_CHROMA) });
}

const tintMiss = (one: Lab, other: Lab): number => Math.hypot(one.a - other.a, one.b - other.b);

/** The fabrics that could stand for a color, best first. */
function shortlist(lab: Lab, swatches: readonly Swatch[]): Swatch[] {
  const family = oklchOf(lab).c >= VIVID_CHROMA ? everydayColorOf(lab) : undefined;
  const scored = swatches.map(swatch => {
    const familyPenalty = family && family !== swatch.family ? DIFFERENCE.forFamily : 0;
    return { swatch, miss: colorDistance(lab, swatch.lab) + swatch.printPenalty + familyPenalty };
  });
  const limit = Math.min(...scored.map(({ miss }) => miss)) + DIFFERENCE.forContrast;
  return scored
    .filter(({ miss }) => miss <= limit)
    .sort((a, b) => a.miss - b.miss)
    .map(({ swatch }) => swatch);
}

/**
 * A fabric's id for each `#rrggbb`. Where two shades lie together and their nearest fabrics look alike, the smaller moves
 * to a lighter or darker one, so that a highlight still shows, as long as the motif has fabrics to spare.
 */
export function* matchFabrics(
  regionsByColor: ReadonlyMap<string, readonly Region[]>,
  fabrics: readonly FabricLook[],
  { usedIds = [], enoughFabrics = CUTTABLE.fabrics }: MatchOptions = {},
): Work<Map<string, string>> {
  const swatches = fabrics.map(swatchOf);
  const shades = yield* mapInSteps([...regionsByColor], ([hex, regions]) => {
    const lab = dyeable(hex);
    const [swatch, ...others] = shortlist(lab, swatches);
    if (!swatch) throw new Error(`There is no fabric for ${hex}`);
    return { hex, lab, regions, area: regionArea(regions.flat()), swatch, others };
  });
  const used = new Set([...usedIds, ...shades.map(({ swatch }) => swatch.id)]);
  for (const [index, shade] of shades.sort((a, b) => b.area - a.area).entries()) {
    if (used.size >= enoughFabrics) break;
    yield;
    const neighbors = shades
      .slice(0, index)
      .filter(({ regions }) => regions.some(theirs => shade.regions.some(own => mayTouch(own, theirs))))
      .filter(({ lab }) => colorDistance(lab, shade.lab) > DIFFERENCE.visible);
    const twin = neighbors.find(
      ({ swatch }) => colorDistance(swatch.lab, shade.swatch.lab) <= DIFFERENCE.visibleInBatik,
    );
    if (!twin) continue;
    const standsOut = (swatch: Swatch): boolean =>
      (swatch.lab.l - twin.swatch.lab.l) * (shade.lab.l - twin.lab.l) > 0 &&
      tintMiss(swatch.lab, shade.lab) < tintMiss(shade.swatch.lab, shade.lab) + DIFFERENCE.forContrast &&
      neighbors.every(neighbor => colorDistance(neighbor.swatch.lab, swatch.lab) > DIFFERENCE.visibleInBatik);
    shade.swatch = shade.others.find(standsOut) ?? shade.swatch;
    used.add(shade.swatch.id);
  }
  return new Map(shades.map(({ hex, swatch }) => [hex, swatch.id]));
}
