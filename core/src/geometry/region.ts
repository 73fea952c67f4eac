import { boxOfPoints, type Box } from './box';
import { applyMatrix, determinant, type Matrix } from './matrix';
import { distance, distanceToSegment, ORIGIN, type Point } from './point';

/** A closed polygon; its last point joins its first. */
export type Ring = readonly Point[];

/** Outlines have positive area and holes negative. */
export type Region = readonly Ring[];

export interface RegionEdge {
  readonly start: Point;
  readonly end: Point;
}

// These loops are written out, since a callback for each edge would make them several times slower.

/** Signed, so holes count against it. */
export function regionArea(region: Region): number {
  let twice = 0;
  for (const ring of region) {
    let start = ring[ring.length - 1] ?? ORIGIN;
    for (const end of ring) {
      twice += start.x * end.y - end.x * start.y;
      start = end;
    }
  }
  return twice / 2;
}

/** The total length of the edges, those of holes included. */
export function regionPerimeter(region: Region): number {
  let length = 0;
  for (const ring of region) {
    let start = ring[ring.length - 1] ?? ORIGIN;
    for (const end of ring) {
      length += distance(start, end);
      start = end;
    }
  }
  return length;
}

/** Many times quicker than `flat`. */
export const pointsOf = (region: Region): Point[] => ([] as Point[]).concat(...region);

export const pointCount = (region: Region): number => region.reduce((count, ring) => count + ring.length, 0);

export const regionBounds = (region: Region): Box => boxOfPoints(pointsOf(region));

export const reverseRegion = (region: Region): Region => region.map(ring => [...ring].reverse());

export function transformRegion(region: Region, matrix: Matrix): Region {
  const moved = region.map(ring => ring.map(point => applyMatrix(matrix, point)));
  return determinant(matrix) < 0 ? reverseRegion(moved) : moved;
}

/** 1 or -1 for an edge that passes to the right of a point. Those of a region add up to 0 when the point is outside. */
export function windingOf(start: Point, end: Point, { x, y }: Point): number {
  const passes = start.y > y !== end.y > y && x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
  return passes ? Math.sign(end.y - start.y) : 0;
}

export function regionContains(region: Region, point: Point): boolean {
  let winding = 0;
  for (const ring of region) {
    let start = ring[ring.length - 1] ?? ORIGIN;
    for (const end of ring) {
      winding += windingOf(start, end, point);
      start = end;
    }
  }
  return winding !== 0;
}

export function distanceToEdge(region: Region, point: Point): number {
  let nearest = Infinity;
  for (const ring of region) {
    let start = ring[ring.length - 1] ?? ORIGIN;
    for (const end of ring) {
      nearest = Math.min(nearest, distanceToSegment(point, start, end));
      start = end;
    }
  }
  return nearest;
}

function halfHull(sorted: readonly Point[]): Point[] {
  const hull: Point[] = [];
  for (const point of sorted) {
    for (;;) {
      const a = hull[hull.length - 2];
      const b = hull[hull.length - 1];
      if (!a || !b || (b.x - a.x) * (point.y - a.y) > (b.y - a.y) * (point.x - a.x)) break;
      hull.pop();
    }
    hull.push(point);
  }
  return hull.slice(0, -1);
}

export function convexHull(region: Region): Ring {
  const sorted = pointsOf(region).sort((a, b) => a.x - b.x || a.y - b.y);
  return [...halfHull(sorted), ...halfHull(sorted.reverse())];
}

export const largestFirst = (regions: readonly Region[]): Region[] =>
  [...regions].sort((a, b) => regionArea(b) - regionArea(a));

/** A loop this much smaller than the largest is only where a finger overshot. */
const STRAY_LOOP_SHARE = 0.05;

export function withoutStrayLoops(loops: readonly Region[]): Region[] {
  const largest = Math.max(...loops.map(regionArea));
  return loops.filter(loop => regionArea(loop) >= largest * STRAY_LOOP_SHARE);
}
