import { boxContainsPoint } from '../geometry/box';
import { intersect, offset, unite } from '../geometry/clipping';
import { direction } from '../geometry/cubic';
import { keptBounds, neighborsAbove } from '../geometry/neighbors';
import { distance, type Point } from '../geometry/point';
import { type Region, regionContains } from '../geometry/region';
import { vertexAt } from '../geometry/vertices';
import { mapInSteps, type Work } from '../work';
import { closeSlits } from './corners';
import type { Layer } from './layers';

/** How far a motif's piece runs on under a neighbor that it meets edge to edge. */
export const MOTIF_UNDERLAP_IN = 0.15;
/** Pieces this close were meant to touch. */
const GAP_IN = 0.03;
/** Pieces that overlap by less than this still need an underlap. */
const SHALLOW_IN = MOTIF_UNDERLAP_IN / 3;
const PROBE_SPACING_IN = 1 / 8;
const SHORTEST_JOIN_IN = 1 / 4;
/** Edges that cross at a slant abut for a short way too. A join this long cannot be such a crossing. */
const SURE_JOIN_IN = 1;

/** Two points that face each other across a piece's edge. */
interface Probe {
  readonly outside: Point;
  readonly inside: Point;
}

function probesAround(region: Region): Probe[] {
  const probes: Probe[] = [];
  for (const ring of region) {
    let due = 0;
    ring.forEach((start, index) => {
      const end = vertexAt(ring, index + 1);
      const way = direction(start, end);
      const length = distance(start, end);
      const beside = (outward: number): Point => ({
        x: start.x + way.x * due + way.y * outward,
        y: start.y + way.y * due - way.x * outward,
      });
      for (; due < length; due += PROBE_SPACING_IN)
        probes.push({ outside: beside(GAP_IN), inside: beside(-SHALLOW_IN) });
      due -= length;
    });
  }
  return probes;
}

/** Whether the upper piece meets the probed edge without lapping over it: mostly, or for one long stretch. */
function abuts(probes: readonly Probe[], upper: Region): boolean {
  const bounds = keptBounds(upper);
  const inches = { met: 0, bare: 0, stretch: 0 };
  for (const { outside, inside } of probes) {
    const meets = boxContainsPoint(bounds, outside) && regionContains(upper, outside);
    const isBare = meets && !regionContains(upper, inside);
    if (meets) inches.met += PROBE_SPACING_IN;
    if (isBare) inches.bare += PROBE_SPACING_IN;
    inches.stretch = isBare ? inches.stretch + PROBE_SPACING_IN : 0;
    if (inches.stretch >= SURE_JOIN_IN) return true;
  }
  return inches.bare >= Math.max(SHORTEST_JOIN_IN, inches.met / 2);
}

/**
 * Runs each layer on under the later ones that it only touches, so that no background shows at the join. A layer that
 * needs no underlap is returned as it came.
 */
export function withUnderlaps(layers: readonly Layer[], underlapIn: number): Work<Layer[]> {
  const above = neighborsAbove(
    layers.map(layer => layer.region),
    keptBounds,
    GAP_IN,
  );
  return mapInSteps(layers, (layer, index) => {
    const { region } = layer;
    let probes: Probe[] | undefined;
    const touching = above(index).filter(upper => abuts((probes ??= probesAround(region)), upper));
    if (touching.length === 0) return layer;
    const underlap = intersect(offset(region, underlapIn), touching.flat());
    const joined = unite(region, underlap);
    // Finishing closes slits within a piece, but not the gap between a piece and an underlap that stands apart.
    return { ...layer, region: joined.length > 1 ? closeSlits(joined) : joined };
  });
}
