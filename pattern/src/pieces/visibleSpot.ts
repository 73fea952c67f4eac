import { boxesOverlap, growBox, regionBounds, subtract, type Region } from '@pressleaf/core';
import { boxAround } from '../geometry/moves';
import { edgeTouchesBox, straightenOutside } from '../geometry/polyline';
import { roomiestSpot, type Spot } from '../geometry/spot';
import type { Cover } from './cover';
import type { CoverProbe } from './edges';

/** What shows along an edge that two pieces share is thinner than this. */
const SLIVER_IN = 0.012;
const LABEL_ROOM_IN = 0.2;
/** Clipping slows down sharply with the number of outlines that cross each other. */
const COVERS_AT_ONCE = 6;

function crowding(covers: readonly Cover[], { point, clearanceIn }: Spot): Cover[] {
  const side = 2 * Math.min(clearanceIn, LABEL_ROOM_IN);
  const room = boxAround(point, side, side);
  return covers
    .filter(cover => boxesOverlap(cover.box, room) && (cover.depthAt(point) > 0 || edgeTouchesBox(cover.region, room)))
    .slice(0, COVERS_AT_ONCE);
}

function uncovered(region: Region, covers: readonly Cover[]): Region {
  for (let start = 0; start < covers.length && region.length > 0; start += COVERS_AT_ONCE) {
    const batch = covers.slice(start, start + COVERS_AT_ONCE).flatMap(cover => cover.region);
    const box = growBox(regionBounds(region), SLIVER_IN);
    const nearby = batch.map(ring => straightenOutside(ring, box));
    region = subtract(region, nearby);
  }
  return region;
}

/**
 * The roomiest spot in what shows of a piece, or null if it is hidden. It takes away only the covers that were met
 * along the outline, then any that turn out to lie on the spot found: in a pile, a handful out of hundreds.
 */
export function visibleSpot(outline: Region, probe: CoverProbe): Spot | null {
  let showing = outline;
  let untried = probe.covers;
  let next = [...probe.met];
  for (;;) {
    showing = uncovered(showing, next);
    const spot = roomiestSpot(showing);
    if (!spot || (showing !== outline && spot.clearanceIn < SLIVER_IN)) return null;
    const tried = new Set(next);
    untried = untried.filter(cover => !tried.has(cover));
    next = crowding(untried, spot);
    if (next.length === 0) return spot;
  }
}
