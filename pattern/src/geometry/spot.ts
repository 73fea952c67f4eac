import { partsOf } from '@pressleaf/core/geometry/cuttable';
import { applyMatrix, determinant, type Matrix } from '@pressleaf/core/geometry/matrix';
import { distanceToSegment, type Point } from '@pressleaf/core/geometry/point';
import {
  distanceToEdge,
  type Region,
  regionArea,
  regionContains,
  regionPerimeter,
  type Ring,
  transformRegion,
} from '@pressleaf/core/geometry/region';
import polylabel from 'polylabel';

const PRECISION_IN = 0.015;
/** How far from its spot the middle of a label may be: enough to step off the strip where two pages overlap. */
export const FARTHEST_NUDGE_IN = 0.45;

/** The point of a region that is furthest from its edges. */
export interface Spot {
  readonly region: Region;
  readonly point: Point;
  readonly clearanceIn: number;
}

/** The search visits every vertex many times, so those that hardly bend the outline are left out of it. */
function coarsened(ring: Ring, toleranceIn: number): [number, number][] {
  const kept: Point[] = [];
  ring.forEach((point, index) => {
    const [last, next] = [kept.at(-1), ring[index + 1]];
    if (!last || !next || distanceToSegment(point, last, next) > toleranceIn) kept.push(point);
  });
  return kept.map(({ x, y }) => [x, y]);
}

export function spotIn(part: Region): Spot {
  // A thick part has room to spare, and a fine search of it is slow.
  const thickness = (2 * Math.abs(regionArea(part))) / (regionPerimeter(part) || 1);
  const precision = Math.max(PRECISION_IN, thickness / 12);
  const [x, y] = polylabel(
    part.map(ring => coarsened(ring, precision / 4)),
    precision,
  );
  const point = { x, y };
  return { region: part, point, clearanceIn: regionContains(part, point) ? distanceToEdge(part, point) : 0 };
}

export const transformSpot = ({ region, point, clearanceIn }: Spot, matrix: Matrix): Spot => ({
  region: transformRegion(region, matrix),
  point: applyMatrix(matrix, point),
  clearanceIn: clearanceIn * Math.sqrt(Math.abs(determinant(matrix))),
});

export const roomiestOf = (spots: readonly Spot[]): Spot =>
  spots.reduce((best, spot) => (spot.clearanceIn > best.clearanceIn ? spot : best));

/** Searches only the parts that are large enough to win. */
export function roomiestSpot(region: Region): Spot | null {
  const parts = partsOf(region).map(part => ({ part, area: regionArea(part) }));
  let best: Spot | null = null;
  for (const { part, area } of parts.sort((a, b) => b.area - a.area)) {
    if (best && area < Math.PI * best.clearanceIn ** 2) break;
    const spot = spotIn(part);
    if (!best || spot.clearanceIn > best.clearanceIn) best = spot;
  }
  return best;
}
