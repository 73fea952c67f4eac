import type { Point } from './point';
import type { Region, RegionEdge } from './region';
import { vertexAt } from './vertices';

/** Positive on one side of an edge's line, and negative on the other. */
const sideOf = ({ start, end }: RegionEdge, { x, y }: Point): number =>
  (end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x);

const straddles = (edge: RegionEdge, other: RegionEdge): boolean =>
  sideOf(edge, other.start) * sideOf(edge, other.end) < 0;

/** Edges that only touch do not cross. */
export const edgesCross = (one: RegionEdge, other: RegionEdge): boolean =>
  straddles(one, other) && straddles(other, one);

/** Whether any two edges of a region cross. Unlike clipping, which rounds, it misses no loop, however small. */
export function crossesItself(region: Region): boolean {
  const edges = region
    .flatMap(ring =>
      ring.map((end, index) => {
        const start = vertexAt(ring, index - 1);
        return { start, end, left: Math.min(start.x, end.x), right: Math.max(start.x, end.x) };
      }),
    )
    .sort((a, b) => a.left - b.left);
  return edges.some((edge, index) => {
    for (let next = index + 1, other = edges[next]; other && other.left < edge.right; other = edges[++next]) {
      if (edgesCross(edge, other)) return true;
    }
    return false;
  });
}
