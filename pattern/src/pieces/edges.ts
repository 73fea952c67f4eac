import { boxContainsPoint, boxesOverlap, type Box } from '@pressleaf/core/geometry/box';
import { distance, midpoint, pointAlong, type Point } from '@pressleaf/core/geometry/point';
import { closeRing, type Polyline } from '@pressleaf/core/geometry/polyline';
import type { Region, Ring } from '@pressleaf/core/geometry/region';
import { boxAround } from '../geometry/moves';
import { WELL_UNDER_IN, type Cover } from './cover';

/** Less than half the narrowest piece that scissors can cut, so that none is stepped over. */
const STEP_IN = 0.05;
/** About the width of a printed line. */
const ON_THE_EDGE_IN = 0.006;
const HALVINGS = 4;
const NEIGHBORHOOD_IN = 1.5;

export interface Stretch {
  readonly covered: boolean;
  readonly points: Polyline;
}

/** Asks a set of covers about a run of nearby points. */
export class CoverProbe {
  /** The covers that were found to lie over some point. */
  readonly met = new Set<Cover>();
  private latest: Cover | undefined;
  private neighborhood: { readonly box: Box; readonly covers: readonly Cover[] } | undefined;

  constructor(readonly covers: readonly Cover[]) {}

  depthAt(point: Point): number {
    if (this.latest?.depthAt(point) === WELL_UNDER_IN) return WELL_UNDER_IN;
    this.latest = undefined;
    let depth = 0;
    for (const cover of this.coversNear(point)) {
      depth = Math.max(depth, cover.depthAt(point));
      if (depth < WELL_UNDER_IN) continue;
      this.met.add((this.latest = cover));
      break;
    }
    return depth;
  }

  private coversNear(point: Point): readonly Cover[] {
    if (!this.neighborhood || !boxContainsPoint(this.neighborhood.box, point)) {
      const box = boxAround(point, NEIGHBORHOOD_IN, NEIGHBORHOOD_IN);
      this.neighborhood = { box, covers: this.covers.filter(cover => boxesOverlap(cover.box, box)) };
    }
    return this.neighborhood.covers;
  }
}

function crossingBetween(outside: Point, inside: Point, probe: CoverProbe): Point {
  for (let halving = 0; halving < HALVINGS; halving++) {
    const middle = midpoint(outside, inside);
    if (probe.depthAt(middle) > ON_THE_EDGE_IN) inside = middle;
    else outside = middle;
  }
  return midpoint(outside, inside);
}

function walkRing(ring: Ring, probe: CoverProbe): Stretch[] {
  const [first, ...corners] = closeRing(ring);
  if (!first) return [];
  let stretch = { covered: probe.depthAt(first) === WELL_UNDER_IN, points: [first] };
  const stretches = [stretch];
  let inside = probe.depthAt(first) > ON_THE_EDGE_IN;
  let previous = first;
  for (const corner of corners) {
    const start = previous;
    const steps = Math.ceil(distance(start, corner) / STEP_IN);
    for (let step = 1; step <= steps; step++) {
      const point = step === steps ? corner : pointAlong(start, corner, step / steps);
      const depth = probe.depthAt(point);
      if (depth > ON_THE_EDGE_IN !== inside) {
        const crossing = inside ? crossingBetween(point, previous, probe) : crossingBetween(previous, point, probe);
        stretch.points.push(crossing);
        stretches.push((stretch = { covered: false, points: [crossing] }));
        inside = !inside;
      }
      stretch.covered ||= depth === WELL_UNDER_IN;
      previous = point;
    }
    stretch.points.push(corner);
  }
  return stretches;
}

function joinAlike(stretches: readonly Stretch[]): Stretch[] {
  const joined: { covered: boolean; points: Polyline }[] = [];
  for (const stretch of stretches) {
    const last = joined.at(-1);
    if (last?.covered === stretch.covered) last.points = last.points.concat(stretch.points.slice(1));
    else joined.push({ ...stretch });
  }
  return joined;
}

/**
 * Splits an outline into what shows and what lies under other cloth. It walks the outline rather than clipping it:
 * that stays quick in a deep pile, and an edge that two pieces share does not flicker between the two.
 */
export const splitEdges = (region: Region, probe: CoverProbe): Stretch[] =>
  region.flatMap(ring =>
    probe.covers.length === 0 ? [{ covered: false, points: closeRing(ring) }] : joinAlike(walkRing(ring, probe)),
  );
