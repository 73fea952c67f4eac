import { sumOf } from '../collections';
import { boxArea, boxHeight, boxRing, boxWidth } from '../geometry/box';
import { intersect, offset, subtract, unite } from '../geometry/clipping';
import { CUTTABLE, narrowPart, outlinesOf, partsOf } from '../geometry/cuttable';
import { keptBounds, mayTouch } from '../geometry/neighbors';
import { pointCount, regionArea, transformRegion, type Region } from '../geometry/region';
import { coarsenRing, softenCorners } from '../geometry/smoothing';
import type { Work } from '../work';
import { bridgesBetween } from './bridges';

/** The least cloth that trimming leaves under a covering edge. */
export const UNDERLAP_IN = 0.25;

/** The least hidden cloth, in square inches, that is worth each kind of trouble. */
const WORTH_SQ_IN = { trimming: 1.2, splitting: 5, aHole: 14 };

/** Nobody sees a trimmed edge, so it is worked out coarsely, which is quick, and drawn wide to make up for that. */
const COARSE_IN = 0.016;
const ARC_TOLERANCE_IN = 0.01;
const SMOOTH_IN = 0.002;
const COARSENESS_ALLOWANCE_IN = 0.045;
/** Growing an outline with more detail than this takes too long, so its piece is left whole. */
const MOST_COARSE_POINTS = 4000;
/** The tightest turns of a trimmed edge. The wide one keeps it from following every tuft of what covers it. */
const RADIUS_IN = { inward: 1, outward: 0.2 };
/** Parts that show closer together than this stay one piece of cloth. */
const FAR_APART_IN = 3;
/** A straight bridge can miss the cloth, as between the tips of a row of trees, so wider ones are tried in turn. */
const BRIDGE_WIDENINGS_IN = [0.5, 1.25];
/** A wider underlap is tried when a narrower one leaves a neck too thin to cut. */
const UNDERLAPS_IN = [UNDERLAP_IN, 0.4, 0.6];
/** A long rectangle needs no template, so it stays a rectangle unless trimming would leave less than this share. */
const RECTANGLE = { longIn: 10, leastShare: 0.55 };

const coarsen = (region: Region): Region => region.map(ring => coarsenRing(ring, COARSE_IN));

const transposed = (region: Region): Region => transformRegion(region, [0, 1, 1, 0, 0, 0]);

const withoutSmallHoles = (region: Region): Region =>
  region.filter(ring => regionArea([ring]) > 0 || regionArea([ring]) < -WORTH_SQ_IN.aHole);

/** Fills a region's narrow bays and small holes, and rounds the points where those fillings meet. */
function* smoothed(region: Region): Work<Region> {
  const { inward, outward } = RADIUS_IN;
  // Shrinking undoes this at every outward corner, so rounding those would only add points.
  const grown = offset(region, inward, ARC_TOLERANCE_IN, 'sharp');
  yield;
  const shrunk = offset(grown, -inward - outward, ARC_TOLERANCE_IN);
  yield;
  const rounded = offset(shrunk, outward, ARC_TOLERANCE_IN);
  yield;
  return withoutSmallHoles(rounded).map(ring =>
    coarsenRing(softenCorners(softenCorners(ring, ARC_TOLERANCE_IN), ARC_TOLERANCE_IN / 3), SMOOTH_IN),
  );
}

/** The parts of a piece that lie beyond a smooth line an underlap away from what is needed, and are worth cutting off. */
function* offcutsOf(piece: Region, needed: Region, underlapIn: number): Work<Region[]> {
  const beyond = (kept: Region): Region[] =>
    partsOf(subtract(piece, kept)).filter(offcut => regionArea(offcut) >= WORTH_SQ_IN.trimming);
  const united = unite(needed);
  yield;
  const withUnderlap = offset(united, underlapIn + COARSENESS_ALLOWANCE_IN, ARC_TOLERANCE_IN);
  yield;
  // Smoothing is the slow part, and it only makes offcuts smaller.
  if (beyond(withoutSmallHoles(withUnderlap)).length === 0) return [];
  yield;
  const kept = yield* smoothed(withUnderlap);
  yield;
  return beyond(kept);
}

/** Leaves out the parts of a piece of which nothing shows. */
export function* partsThatShow(parts: readonly Region[], showing: readonly Region[]): Work<readonly Region[]> {
  if (parts.length < 2) return parts;
  const shown: Region[] = [];
  for (const part of parts) {
    if (showing.some(bare => mayTouch(part, bare) && intersect(part, bare).length > 0)) shown.push(part);
    yield;
  }
  return shown;
}

const shareOfBox = (region: Region): number => regionArea(region) / boxArea(keptBounds(region));

function keptRectangular(outline: Region, parts: readonly Region[]): readonly Region[] {
  const staysRectangle = (part: Region): boolean =>
    Math.max(boxWidth(keptBounds(part)), boxHeight(keptBounds(part))) > RECTANGLE.longIn &&
    shareOfBox(part) > RECTANGLE.leastShare;
  const isRectangle = boxArea(keptBounds(outline)) - regionArea(outline) < 1e-4;
  if (!isRectangle || !parts.some(staysRectangle)) return parts;
  return partsOf(unite(...parts.map(part => (staysRectangle(part) ? [boxRing(keptBounds(part))] : part))));
}

function* cutAway(outline: Region, offcuts: readonly Region[], showing: readonly Region[]): Work<readonly Region[]> {
  function* without(some: readonly Region[]): Work<readonly Region[]> {
    const left = subtract(outline, some.flat());
    yield;
    return yield* partsThatShow(partsOf(left), showing);
  }
  const parts = yield* without(offcuts);
  yield;
  const large = offcuts.filter(offcut => regionArea(offcut) >= WORTH_SQ_IN.splitting);
  const fewer = parts.length > 1 && large.length < offcuts.length ? yield* without(large) : parts;
  return keptRectangular(outline, fewer.length < parts.length ? fewer : parts);
}

function* anyNarrowerThan(widthIn: number, parts: readonly Region[]): Work<boolean> {
  for (const part of parts) {
    yield;
    if (narrowPart(part, widthIn)) return true;
  }
  return false;
}

/** Whether the parts can be cut, or at least are no finer than the piece that they come from. */
function* areSturdy(parts: readonly Region[], outline: Region): Work<boolean> {
  for (const widthIn of [CUTTABLE.widthIn, CUTTABLE.finestWidthIn]) {
    if (!(yield* anyNarrowerThan(widthIn, parts))) return true;
    if (!(yield* anyNarrowerThan(widthIn, partsOf(outline)))) return false;
  }
  return true;
}

/** Trims to one width of underlap, in as few parts as it can. Gives no parts if no offcut is worth making. */
function* trimWith(underlapIn: number, outline: Region, showing: readonly Region[]): Work<readonly Region[]> {
  const coarse = showing.map(region => coarsen(withoutSmallHoles(region)));
  if (pointCount(coarse.flat()) > MOST_COARSE_POINTS) return [];
  const needed = [...coarse.flat(), ...(yield* bridgesBetween(coarse, FAR_APART_IN))];
  yield;
  // Offcuts that reach a little past the piece leave no hairline of it behind.
  const surround = offset(coarsen(outline), COARSENESS_ALLOWANCE_IN, ARC_TOLERANCE_IN);
  function* partsKeeping(region: Region): Work<readonly Region[]> {
    yield;
    const offcuts = yield* offcutsOf(surround, region, underlapIn);
    yield;
    return offcuts.length > 0 ? yield* cutAway(outline, offcuts, showing) : [];
  }

  let parts = yield* partsKeeping(needed);
  for (const wideningIn of BRIDGE_WIDENINGS_IN) {
    if (parts.length <= outlinesOf(outline).length) break;
    const missing = yield* bridgesBetween(parts.map(coarsen), FAR_APART_IN - 4 * underlapIn);
    if (missing.length === 0) break;
    const bridges = offset(missing, wideningIn, ARC_TOLERANCE_IN);
    const joined = yield* partsKeeping([...needed, ...bridges]);
    if (joined.length >= parts.length) continue;
    needed.push(...bridges);
    parts = joined;
  }
  return parts;
}

/**
 * Trims an outline to the regions of it that show, plus an underlap, and gives its separate parts. Undefined if it is
 * better left as it is.
 */
export function* withoutHiddenCloth(outline: Region, showing: readonly Region[]): Work<readonly Region[] | undefined> {
  const savesEnough = (kept: readonly Region[]): boolean =>
    kept.length > 0 && regionArea(outline) - sumOf(kept, regionArea) >= WORTH_SQ_IN.trimming;
  if (!savesEnough(showing)) return undefined;
  // Clipping sweeps a level line down a shape and slows with each edge on that line, so a wide shape is stood on end.
  if (boxWidth(keptBounds(outline)) > 2 * boxHeight(keptBounds(outline))) {
    return (yield* withoutHiddenCloth(transposed(outline), showing.map(transposed)))?.map(transposed);
  }
  for (const underlapIn of UNDERLAPS_IN) {
    const parts = yield* trimWith(underlapIn, outline, showing);
    if (!savesEnough(parts)) break;
    if (yield* areSturdy(parts, outline)) return parts;
  }
  return undefined;
}
