import { vertexAt, type Point, type Region } from '@pressleaf/core';

/** The editor repairs crossings, so its shapes have at most a few that are microscopic. */
const MOST_CROSSINGS = 12;
/** Clipping sweeps down an outline, at a cost of one step for each pair of edges that lie level with each other. */
const MOST_LEVEL_PAIRS = { inAll: 4_000_000, perEdge: 150 };

const sideOf = (start: Point, end: Point, point: Point): number =>
  (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);

/** Whether an outline crosses itself, or doubles back, so often that clipping it would take very long. */
export function isTangled(region: Region): boolean {
  const edges = region
    .flatMap(ring => ring.map((point, index) => [point, vertexAt(ring, index + 1)] as const))
    .map(([a, b]) => (a.y < b.y ? { top: a, foot: b } : { top: b, foot: a }))
    .sort((a, b) => a.top.y - b.top.y);
  let pairsLeft = Math.min(MOST_LEVEL_PAIRS.inAll, MOST_LEVEL_PAIRS.perEdge * edges.length);
  let crossings = 0;
  return edges.some(({ top, foot }, index) => {
    for (let other = edges[++index]; other && other.top.y < foot.y; other = edges[++index]) {
      pairsLeft -= 1;
      const straddles = sideOf(top, foot, other.top) * sideOf(top, foot, other.foot) < 0;
      if (straddles && sideOf(other.top, other.foot, top) * sideOf(other.top, other.foot, foot) < 0) crossings += 1;
    }
    return pairsLeft < 0 || crossings > MOST_CROSSINGS;
  });
}
