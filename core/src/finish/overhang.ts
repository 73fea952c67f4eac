import { type Box, boxContainsPoint, boxOfBoxes, boxOfPoints, growBox } from '../geometry/box';
import { BoxIndex } from '../geometry/boxIndex';
import { distance, distanceToSegment, midpoint, type Point } from '../geometry/point';
import { type Region, regionBounds } from '../geometry/region';
import { vertexAt } from '../geometry/vertices';
import { mapInSteps, type Work } from '../work';

const STEP_IN = 0.013;
const MOST_IN = 0.026;
const SAME_EDGE_IN = 0.003;
const PROBE_SPACING_IN = 0.08;
const EDGES_PER_STRETCH = 24;

function probesOf(region: Region): Point[] {
  const probes: Point[] = [];
  let traveled = 0;
  for (const ring of region) {
    ring.forEach((point, index) => {
      const next = vertexAt(ring, index + 1);
      traveled += distance(point, next);
      if (traveled < PROBE_SPACING_IN) return;
      probes.push(midpoint(point, next));
      if (distance(point, next) > 2 * PROBE_SPACING_IN) probes.push(point, next);
      traveled = 0;
    });
  }
  return probes;
}

/** A test of whether a point is on a region's edge, which looks only at the stretches of edge near the point. */
function edgeTest(region: Region): (probe: Point) => boolean {
  const stretches = region.flatMap(ring =>
    Array.from({ length: Math.ceil(ring.length / EDGES_PER_STRETCH) }, (_, index) => {
      const first = index * EDGES_PER_STRETCH;
      const points = [vertexAt(ring, first - 1), ...ring.slice(first, first + EDGES_PER_STRETCH)];
      return { points, bounds: boxOfPoints(points) };
    }),
  );
  const whole = boxOfBoxes(stretches.map(({ bounds }) => bounds));
  return probe =>
    boxContainsPoint(whole, probe, SAME_EDGE_IN) &&
    stretches.some(
      ({ points, bounds }) =>
        boxContainsPoint(bounds, probe, SAME_EDGE_IN) &&
        points.some(
          (point, index) => index > 0 && distanceToSegment(probe, vertexAt(points, index - 1), point) < SAME_EDGE_IN,
        ),
    );
}

/**
 * How much to grow each piece, back to front. Pieces are fitted with curves one by one, so where two share an edge the
 * lower would peep out in slivers. The upper one overhangs by a thread's width instead.
 */
export function overhangs(regions: readonly Region[]): Work<number[]> {
  const laid = new BoxIndex<{ box: Box; isOnEdge: (probe: Point) => boolean; growth: number }>();
  return mapInSteps(regions, region => {
    const probes = probesOf(region);
    const box = regionBounds(region);
    // Edges that only cross have one probe in common, not two in a row.
    const sharing = laid
      .overlapping(growBox(box, SAME_EDGE_IN))
      .filter(({ isOnEdge }) =>
        probes.some((probe, index) => isOnEdge(probe) && isOnEdge(vertexAt(probes, index + 1))),
      );
    const growth = Math.min(MOST_IN, Math.max(0, ...sharing.map(lower => lower.growth + STEP_IN)));
    laid.add({ box, isOnEdge: edgeTest(region), growth });
    return growth;
  });
}
