import { BOLD_PRINT } from '../color/boldness';
import type { Area } from './areas';
import type { Colorway } from './colorwayRecipe';
import { NEUTRAL_CHROMA } from './dyes';
import { contrastLost, legibilityLost, swapsValues, type Shade, type Swatch } from './swatch';

/** What counts against a fabric in a colorway, in the units of a `Shade`: a cost of 5 is as bad as being 5 too light. */
export const COST = {
  /** For each unit that its tint is off. A wrong hue is noticed sooner than a wrong lightness. */
  tint: 2,
  /** For the square of the same, so that nothing else can push a piece into a color that does not belong. */
  farTint: 3,
  boldOnFinePiece: 5000,
  boldOnLargePiece: 9,
  plainBorder: 5,
  borderOffTheme: 16,
  plainSky: 60,
  plainWater: 30,
  /** Few skies and waters come in any one color. */
  plainInOneColor: 12,
  skyOnWater: 8,
  /** Streaks and prints of many colors look nothing like their mean color. */
  misplacedPrint: 60,
  anotherFabric: 9,
  /** For one more than the quilt had before. */
  extraFabric: 120,
  lostEdge: 22,
  lostOutline: 40,
  sameAsNeighbor: 600,
  swappedValues: 200,
  faintLettering: 400,
};
const STARLESS_LIGHTNESS = 50;

export function colorCostFor(wanted: Shade): (shade: Shade) => number {
  // A wrong tint shows most on what should be gray or white.
  const farTint = COST.farTint / (NEUTRAL_CHROMA + Math.hypot(wanted.a, wanted.b));
  return ({ l, a, b }) => {
    const tint = (a - wanted.a) * (a - wanted.a) + (b - wanted.b) * (b - wanted.b);
    return Math.sqrt((l - wanted.l) * (l - wanted.l) + COST.tint * COST.tint * tint) + farTint * tint;
  };
}

export function printCost({ role, needsCalm, was }: Area, swatch: Swatch, colorway: Colorway): number {
  const isBold = swatch.boldness >= BOLD_PRINT;
  if (isBold && needsCalm) return COST.boldOnFinePiece;
  if (swatch.depicts === role) return 0;
  // Water may mirror a sky, though not one so dark that it has stars.
  if (role === 'water' && swatch.depicts && swatch.l > STARLESS_LIGHTNESS) return COST.skyOnWater;
  const { directional, colorFamily } = swatch.fabric;
  const misplaced =
    swatch.depicts || ((directional || colorFamily === 'Multi') && swatch !== was) ? COST.misplacedPrint : 0;
  if (role === 'border') {
    return colorway.prints?.includes(swatch.id) ? 0 : COST.borderOffTheme + misplaced + (isBold ? 0 : COST.plainBorder);
  }
  const cost = misplaced + (isBold ? (COST.boldOnLargePiece * swatch.boldness) / BOLD_PRINT : 0);
  if (role !== 'sky' && role !== 'water') return cost;
  if (colorway.isOneColor) return cost + COST.plainInOneColor;
  return cost + (role === 'sky' ? COST.plainSky : COST.plainWater);
}

/** The areas that are being recolored, and whether each has its new fabric yet. */
export type Settled = ReadonlyMap<Area, boolean>;

/**
 * For melting into a neighbor, or changing places with it in value. `strictness` scales the firm rules, and adding stops at
 * `limit`. What is spared has no place in the order, since a gray heron has to become lighter than a night sky.
 * Nor has lettering, which may have to turn from dark to light to be read.
 */
export function neighborCost(own: Area, swatch: Swatch, settled: Settled, strictness: number, limit: number): number {
  let cost = 0;
  for (const { area, was, edgeIn, isOutline } of own.neighbors) {
    const isSettled = settled.get(area);
    if (isSettled === false || was[0] === was[1]) continue;
    if (swatch.id === area.now.id) cost += strictness * COST.sameAsNeighbor;
    const lettering = own.role === 'lettering' ? own : area.role === 'lettering' && area;
    if (lettering) cost += (COST.faintLettering * legibilityLost(was, swatch, area.now) * edgeIn) / lettering.edgeIn;
    else if (isSettled && swapsValues(was, swatch, area.now)) cost += strictness * COST.swappedValues;
    if (cost >= limit) break;
    const lost = contrastLost(was, swatch, area.now);
    if (lost > 0) cost += lost * lost * (isOutline ? COST.lostOutline : COST.lostEdge) * Math.min(1, 0.3 + edgeIn / 6);
  }
  return cost;
}
