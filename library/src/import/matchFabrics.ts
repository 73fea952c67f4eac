import { CUTTABLE, regionArea, type Fabric, type Region } from '@pressleaf/core';
import { differenceCiede2000, differenceEuclidean, lab65, oklch, type Lab65 } from 'culori';
import { RECIPES } from '../batik/recipes';
import type { StyleName } from '../batik/styles';
import { mayTouch } from '../finish/neighbors';

/** How far, in OKLab, any dye may be from the cloth's mean color. A bold print matches only on average. */
const QUIET_SPREAD = 0.13;
/** Of any batik, in OKLCH. */
const BRIGHTEST_CHROMA = 0.2;
const PLAIN_STYLES: readonly StyleName[] = ['wash', 'salt', 'crackle'];
/** In CIEDE2000 units. */
const DIFFERENCE = {
  /** How much nearer a print must be to win, since the artist drew no snowflakes. */
  forPrint: 3,
  visible: 3,
  visibleInBatik: 5,
  /** How much likeness a color gives up to stand out from its neighbor. */
  forContrast: 6,
};

interface Swatch {
  readonly id: string;
  readonly lab: Lab65;
  readonly handicap: number;
}

const recipes = new Map(RECIPES.map(recipe => [recipe.id, recipe]));
const dyeDistance = differenceEuclidean('oklab');
const difference = differenceCiede2000();
const labOf = (hex: string): Lab65 => lab65(hex) ?? { mode: 'lab65', l: 0, a: 0, b: 0 };

/** Dulled at its own hue to what a dye can reach. CIEDE2000 would take a screen's pure blue for violet. */
function dyeable(hex: string): Lab65 {
  const color = oklch(labOf(hex));
  return lab65({ ...color, c: Math.min(color.c, BRIGHTEST_CHROMA) });
}

const tintMiss = (one: Lab65, other: Lab65): number => Math.hypot(one.a - other.a, one.b - other.b);

function swatchOf({ id, color, colorFamily, discontinued }: Fabric): Swatch[] {
  const recipe = recipes.get(id);
  const isBold = recipe?.dyes.split(' ').some(dye => dyeDistance(`#${dye}`, color) >= QUIET_SPREAD);
  if (discontinued || isBold || colorFamily === 'Multi') return [];
  return [{ id, lab: labOf(color), handicap: recipe && PLAIN_STYLES.includes(recipe.style) ? 0 : DIFFERENCE.forPrint }];
}

const sifted = new WeakMap<readonly Fabric[], Swatch[]>();

/** The fabrics that could stand for a color, best first. */
function shortlist(lab: Lab65, fabrics: readonly Fabric[]): Swatch[] {
  const swatches = sifted.get(fabrics) ?? fabrics.flatMap(swatchOf);
  sifted.set(fabrics, swatches);
  const scored = swatches.map(swatch => ({ swatch, miss: difference(lab, swatch.lab) + swatch.handicap }));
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
export function matchFabrics(
  regionsByColor: ReadonlyMap<string, readonly Region[]>,
  fabrics: readonly Fabric[],
  chosenIds: readonly string[],
): Map<string, string> {
  const shades = [...regionsByColor].map(([hex, regions]) => {
    const lab = dyeable(hex);
    const [swatch, ...others] = shortlist(lab, fabrics);
    if (!swatch) throw new Error(`There is no fabric for ${hex}`);
    return { hex, lab, regions, area: regionArea(regions.flat()), swatch, others };
  });
  const used = new Set([...chosenIds, ...shades.map(({ swatch }) => swatch.id)]);
  for (const [index, shade] of shades.sort((a, b) => b.area - a.area).entries()) {
    if (used.size >= CUTTABLE.fabrics) break;
    const neighbors = shades
      .slice(0, index)
      .filter(({ regions }) => regions.some(theirs => shade.regions.some(own => mayTouch(own, theirs))))
      .filter(({ lab }) => difference(lab, shade.lab) > DIFFERENCE.visible);
    const twin = neighbors.find(({ swatch }) => difference(swatch.lab, shade.swatch.lab) <= DIFFERENCE.visibleInBatik);
    if (!twin) continue;
    const standsOut = (swatch: Swatch): boolean =>
      (swatch.lab.l - twin.swatch.lab.l) * (shade.lab.l - twin.lab.l) > 0 &&
      tintMiss(swatch.lab, shade.lab) < tintMiss(shade.swatch.lab, shade.lab) + DIFFERENCE.forContrast &&
      neighbors.every(neighbor => difference(neighbor.swatch.lab, swatch.lab) > DIFFERENCE.visibleInBatik);
    shade.swatch = shade.others.find(standsOut) ?? shade.swatch;
    used.add(shade.swatch.id);
  }
  return new Map(shades.map(({ hex, swatch }) => [hex, swatch.id]));
}
