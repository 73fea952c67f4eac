import { offset } from '../geometry/clipping';
import { CUTTABLE } from '../geometry/cuttable';
import { distance, type Point } from '../geometry/point';
import type { Region, Ring } from '../geometry/region';
import { turnAt, vertexAt } from '../geometry/vertices';

/** Fine enough for the curve fitter to read true tangents from the points. */
const ARC_TOLERANCE_IN = 0.0004;
/** No chord of the small arcs that rounding leaves is longer. */
const ARC_CHORD_IN = 0.0125;
/** Blunter corners than this are no tip, and cut cleanly as they are. */
const TIP_TURN = (118 * Math.PI) / 180;

export const fineOffset = (region: Region, distanceIn: number): Region => offset(region, distanceIn, ARC_TOLERANCE_IN);

/** Where the edges into and out of a small arc would meet, if the arc only rounds a blunt corner. */
function bluntCorner(ring: Ring, first: number, last: number): Point | undefined {
  let turn = 0;
  for (let index = first; index <= last; index++) turn += turnAt(ring, index);
  if (Math.abs(turn) > TIP_TURN) return undefined;
  const [a, b] = [vertexAt(ring, first - 1), vertexAt(ring, first)];
  const [c, d] = [vertexAt(ring, last), vertexAt(ring, last + 1)];
  const reach =
    ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) / ((b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x));
  const corner = { x: a.x + reach * (b.x - a.x), y: a.y + reach * (b.y - a.y) };
  const isNear = Math.max(distance(corner, b), distance(corner, c)) < CUTTABLE.slitIn;
  return reach >= 1 && isNear && distance(corner, d) >= distance(c, d) ? corner : undefined;
}

function sharpenBluntCorners(ring: Ring): Ring {
  const continuesArc = (index: number): boolean =>
    distance(vertexAt(ring, index - 1), vertexAt(ring, index)) < ARC_CHORD_IN;
  const start = ring.findIndex((_, index) => !continuesArc(index));
  if (start < 0) return ring;
  const sharpened: Point[] = [];
  for (let first = start; first < start + ring.length;) {
    const arc = [vertexAt(ring, first)];
    while (continuesArc(first + arc.length)) arc.push(vertexAt(ring, first + arc.length));
    const corner = arc.length > 1 && bluntCorner(ring, first, first + arc.length - 1);
    sharpened.push(...(corner ? [corner] : arc));
    first += arc.length;
  }
  return sharpened;
}

/** A convex piece has no slit or neck, so the slow search for them can be skipped. */
export const isConvex = ([ring, ...holes]: Region): boolean =>
  ring !== undefined && holes.length === 0 && ring.every((_, index) => turnAt(ring, index) >= 0);

export const closeSlits = (region: Region): Region =>
  isConvex(region) ? region : fineOffset(fineOffset(region, CUTTABLE.slitIn / 2), -CUTTABLE.slitIn / 2);

/** Rounds needle tips, keeps square corners crisp, and grows the whole by a little. */
export const roundTips = (region: Region, growthIn: number): Region =>
  fineOffset(fineOffset(region, growthIn - CUTTABLE.tipRadiusIn), CUTTABLE.tipRadiusIn).map(sharpenBluntCorners);
