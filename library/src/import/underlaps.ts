import {
  boxContainsPoint,
  direction,
  distance,
  intersect,
  offset,
  regionBounds,
  regionContains,
  unite,
  vertexAt,
  type Point,
  type Region,
} from '@pressleaf/core';
import { closeSlits } from '../finish/corners';
import { mayTouch } from '../finish/neighbors';
import type { Layer } from '../kit/defineMotif';

const UNDERLAP_IN = 0.15;
/** Pieces this close were meant to touch. */
const GAP_IN = 0.03;
/** A shallower overlap is no underlap. */
const SHALLOW_IN = UNDERLAP_IN / 3;
const PROBE_SPACING_IN = 1 / 8;
const SHORTEST_JOIN_IN = 1 / 4;
/** Edges that cross at a slant abut for a short way too. A join this long is no crossing. */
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
  const bounds = regionBounds(upper);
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

/** Runs each piece on under the later ones that it only touches, so that no background shows at the join. */
export function withUnderlaps(layers: readonly Layer[], note: (text: string) => void): Layer[] {
  return layers.map((layer, index) => {
    const { region } = layer;
    let probes: Probe[] | undefined;
    const touching = layers
      .slice(index + 1)
      .map(upper => upper.region)
      .filter(upper => mayTouch(region, upper, GAP_IN) && abuts((probes ??= probesAround(region)), upper));
    if (touching.length === 0) return layer;
    note('gave an underlap to a piece that only touched its neighbor');
    const underlap = intersect(offset(region, UNDERLAP_IN), touching.flat());
    const joined = unite(region, underlap);
    // Finishing closes slits within a piece, but not the gap between a piece and an underlap that stands apart.
    return { ...layer, region: joined.length > 1 ? closeSlits(joined) : joined };
  });
}
