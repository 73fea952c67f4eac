import { batchesOf, sumOf } from '../collections';
import { runWhole, type Work } from '../work';
import {
  type Box,
  boxArea,
  boxCenter,
  boxContainsPoint,
  boxesOverlap,
  boxHeight,
  boxOfBoxes,
  boxOfPoints,
  boxWidth,
  growBox,
  sidesBeyond,
} from './box';
import { subtract } from './clipping';
import { holdsCircle, outlinesOf, partsOf } from './cuttable';
import { keptBounds, mayTouch } from './neighbors';
import { distanceToEdge, pointCount, type Region, regionArea, regionBounds, regionContains, type Ring } from './region';

/** A strip narrower than this, such as is left along an edge that two pieces share, does not count as showing. */
export const SLIVER_WIDTH_IN = 0.024;
/** Clipping slows down sharply with the number of outlines that cross each other. */
const COVERS_AT_ONCE = 6;
const POINTS_AT_ONCE = 600;
/** The area of two halves' boxes against that of the whole. Beyond this, halving would do most of the work twice. */
const MOST_SPREAD = 1.4;
const PROBE_SHARES = [0.5, 0.3, 0.7, 0.1, 0.9];

/** A ring that covers the same part of a box, with fewer points outside it. */
export function straightenOutside(ring: Ring, box: Box): Ring {
  let lastKept = 0;
  return ring.filter((point, index) => {
    const sides = sidesBeyond(point, box);
    const next = ring[index + 1];
    if (next && lastKept & sides & sidesBeyond(next, box)) return false;
    lastKept = sides;
    return true;
  });
}

/** A region's separate parts in two groups that lie side by side, or undefined if they cannot be told apart so. */
function inHalves(region: Region, box: Box): Region[] | undefined {
  const axis = boxWidth(box) > boxHeight(box) ? 'x' : 'y';
  const parts = partsOf(region)
    .map(part => ({ part, bounds: regionBounds(part) }))
    .sort((a, b) => boxCenter(a.bounds)[axis] - boxCenter(b.bounds)[axis]);
  if (parts.length < 2) return undefined;
  const halves = batchesOf(parts, Math.ceil(parts.length / 2));
  const spread = sumOf(halves, half => boxArea(boxOfBoxes(half.map(({ bounds }) => bounds)))) / boxArea(box);
  return spread < MOST_SPREAD ? halves.map(half => half.flatMap(({ part }) => part)) : undefined;
}

/** Clipping takes far more than twice as long for twice the points, so a region of many parts is done half at a time. */
function* subtractInSteps(region: Region, covers: Region): Work<Region> {
  const around = growBox(regionBounds(region), SLIVER_WIDTH_IN);
  const nearby = covers.map(ring => straightenOutside(ring, around)).filter(ring => ring.length > 2);
  if (nearby.length === 0) return region;
  const halves = pointCount(region) + pointCount(nearby) > POINTS_AT_ONCE && inHalves(region, around);
  yield;
  if (!halves) return subtract(region, nearby);
  let left: Region = [];
  for (const half of halves) left = left.concat(yield* subtractInSteps(half, nearby));
  return left;
}

/** Takes the largest covers away first, so that most of the small ones no longer touch what is left. */
export function* uncoveredPart(region: Region, covers: readonly Region[]): Work<Region> {
  const waiting = covers
    .filter(cover => mayTouch(region, cover))
    .map(cover => ({ cover, box: keptBounds(cover) }))
    .sort((a, b) => boxArea(a.box) - boxArea(b.box));
  let left = region;
  while (waiting.length > 0 && left.length > 0) {
    const boxes = left.map(ring => boxOfPoints(ring));
    // Each subtraction goes over all that is left, so a region that is already full of holes takes more at once.
    const batchSize = Math.max(COVERS_AT_ONCE, (left.length - outlinesOf(left).length) / 2);
    const batch: Region[] = [];
    let roomForPoints = Math.max(POINTS_AT_ONCE, pointCount(left));
    while (batch.length < batchSize && roomForPoints > 0) {
      const next = waiting.pop();
      if (!next) break;
      if (!boxes.some(box => boxesOverlap(box, next.box))) continue;
      batch.push(next.cover);
      roomForPoints -= pointCount(next.cover);
    }
    left = yield* subtractInSteps(left, batch.flat());
  }
  return left;
}

export const isSliver = (part: Region): boolean =>
  regionArea(part) < Math.PI * (SLIVER_WIDTH_IN / 2) ** 2 || !holdsCircle(part, SLIVER_WIDTH_IN);

/** A piece that is itself as thin as a sliver still shows while most of it is bare. */
export function countsAsShowing(region: Region): (uncovered: Region) => boolean {
  const half = regionArea(region) / 2;
  return part => regionArea(part) > half || !isSliver(part);
}

/** What shows of a region under those that cover it, without slivers. It is the region itself if none comes near. */
export function* visiblePart(region: Region, covers: readonly Region[]): Work<Region> {
  const uncovered = yield* uncoveredPart(region, covers);
  return uncovered === region ? region : partsOf(uncovered).filter(countsAsShowing(region)).flat();
}

/** Looks in a few places for an uncovered disc, which is far quicker than clipping. */
export function hasBareDisc(region: Region, covers: readonly Region[], radius: number): boolean {
  const bounds = keptBounds(region);
  return PROBE_SHARES.some(across =>
    PROBE_SHARES.some(down => {
      const center = { x: bounds.left + across * boxWidth(bounds), y: bounds.top + down * boxHeight(bounds) };
      const isNear = (cover: Region): boolean => boxContainsPoint(keptBounds(cover), center, radius);
      return (
        regionContains(region, center) &&
        !covers.some(cover => isNear(cover) && regionContains(cover, center)) &&
        [region, ...covers.filter(isNear)].every(near => distanceToEdge(near, center) > radius)
      );
    }),
  );
}

/** Whether `visiblePart` would have more than this area. Most regions are settled without working it out. */
export function shows(region: Region, covers: readonly Region[], leastSqIn = 0): boolean {
  const near = covers.filter(cover => mayTouch(region, cover));
  const radius = Math.max(SLIVER_WIDTH_IN / 2, Math.sqrt(leastSqIn / Math.PI));
  if (near.length > 0 && hasBareDisc(region, near, radius)) return true;
  return regionArea(runWhole(visiblePart(region, near))) > leastSqIn;
}
