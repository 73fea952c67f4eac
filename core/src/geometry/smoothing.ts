import { distance, distanceToSegment, pointAlong, type Point } from './point';
import { regionArea, type Ring } from './region';
import { turnAt, vertexAt } from './vertices';

/**
 * Douglas and Peucker's method. Unlike `simplify`, it never strays further than the tolerance, even from a thin spike.
 * A ring that would collapse is given back as it is.
 */
export function coarsenRing(ring: Ring, toleranceIn: number): Ring {
  const kept: Point[] = [];
  const ends = [ring.length];
  for (let from = 0; from < ring.length;) {
    const to = ends[ends.length - 1] ?? ring.length;
    const start = vertexAt(ring, from);
    const end = vertexAt(ring, to);
    let farthest = from;
    for (let index = from + 1, most = toleranceIn; index < to; index++) {
      const away = distanceToSegment(vertexAt(ring, index), start, end);
      if (away <= most) continue;
      most = away;
      farthest = index;
    }
    if (farthest > from) {
      ends.push(farthest);
    } else {
      kept.push(start);
      ends.pop();
      from = to;
    }
  }
  return kept.length > 2 && regionArea([kept]) * regionArea([ring]) > 0 ? kept : ring;
}

/** One round of Chaikin's method: each corner becomes two blunter ones, and the line moves by no more than a tolerance. */
export function softenCorners(ring: Ring, toleranceIn: number): Ring {
  const softened: Point[] = [];
  ring.forEach((corner, index) => {
    const reachIn = (2 * toleranceIn) / Math.abs(turnAt(ring, index));
    const toward = (other: Point): Point =>
      pointAlong(corner, other, Math.min(1 / 4, reachIn / distance(corner, other)));
    softened.push(toward(vertexAt(ring, index - 1)), toward(vertexAt(ring, index + 1)));
  });
  return softened;
}
