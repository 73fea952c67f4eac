import { edgesCross, vertexAt, type RegionEdge, type Region } from '@pressleaf/core';

/** The editor repairs crossings, so its shapes have at most a few that are microscopic. */
const MOST_CROSSINGS = 12;
/** Clipping sweeps down an outline, at a cost of one step for each pair of edges that lie level with each other. */
const MOST_LEVEL_PAIRS = { inAll: 4_000_000, perEdge: 150 };

/** Whether an outline crosses itself, or doubles back, so often that clipping it would take very long. */
export function isTangled(region: Region): boolean {
  const edges = region
    .flatMap(ring => ring.map((point, index) => [point, vertexAt(ring, index + 1)] as const))
    .map(([a, b]): RegionEdge => (a.y < b.y ? { start: a, end: b } : { start: b, end: a }))
    .sort((a, b) => a.start.y - b.start.y);
  let pairsLeft = Math.min(MOST_LEVEL_PAIRS.inAll, MOST_LEVEL_PAIRS.perEdge * edges.length);
  let crossings = 0;
  return edges.some((edge, index) => {
    for (let other = edges[++index]; other && other.start.y < edge.end.y; other = edges[++index]) {
      pairsLeft -= 1;
      if (edgesCross(edge, other)) crossings += 1;
    }
    return pairsLeft < 0 || crossings > MOST_CROSSINGS;
  });
}
