import {
  boxContainsPoint,
  distance,
  distanceToEdge,
  midpoint,
  regionBounds,
  vertexAt,
  type Point,
  type Region,
} from '@pressleaf/core';

const STEP_IN = 0.013;
const MOST_IN = 0.026;
const SAME_EDGE_IN = 0.003;
const PROBE_SPACING_IN = 0.08;

function probesOf(region: Region): Point[] {
  const probes: Point[] = [];
  let travelled = 0;
  for (const ring of region) {
    ring.forEach((point, index) => {
      const next = vertexAt(ring, index + 1);
      travelled += distance(point, next);
      if (travelled < PROBE_SPACING_IN) return;
      probes.push(midpoint(point, next));
      if (distance(point, next) > 2 * PROBE_SPACING_IN) probes.push(point, next);
      travelled = 0;
    });
  }
  return probes;
}

/**
 * How much to grow each piece, back to front. Pieces are fitted with curves one by one, so where two share an edge the
 * lower would peep out in slivers. The upper one overhangs by a thread's width instead.
 */
export function overhangs(regions: readonly Region[]): number[] {
  const bounds = regions.map(regionBounds);
  const growths: number[] = [];
  for (const region of regions) {
    const probes = probesOf(region);
    const sharesEdgeWith = (lower: number): boolean => {
      let inARow = 0;
      return probes.some(probe => {
        const [box, outline] = [bounds[lower], regions[lower]];
        const isOn =
          box && outline && boxContainsPoint(box, probe, SAME_EDGE_IN) && distanceToEdge(outline, probe) < SAME_EDGE_IN;
        inARow = isOn ? inARow + 1 : 0;
        return inARow > 1;
      });
    };
    const beneath = growths.filter((_, lower) => sharesEdgeWith(lower));
    growths.push(beneath.length > 0 ? Math.min(MOST_IN, Math.max(...beneath) + STEP_IN) : 0);
  }
  return growths;
}
