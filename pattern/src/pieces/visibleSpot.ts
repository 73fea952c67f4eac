import { boxesOverlap, growBox, regionBounds, subtract, type Point, type Region } from '@pressleaf/core';
import { boxAround } from '../geometry/moves';
import { edgeTouchesBox, straightenOutside } from '../geometry/polyline';
import { FARTHEST_NUDGE_IN, roomiestSpot, type Spot } from '../geometry/spot';
import type { Cover } from './cover';
import type { CoverProbe } from './edges';

/** What shows along an edge that two pieces share is thinner than this. */
const SLIVER_IN = 0.012;
const LABEL_ROOM_IN = 0.2;
/** Clipping slows down sharply with the number of outlines that cross each other. */
const COVERS_AT_ONCE = 6;

function crowds(point: Point, roomIn: number): (cover: Cover) => boolean {
  const room = boxAround(point, 2 * roomIn, 2 * roomIn);
  return cover => boxesOverlap(cover.box, room) && (cover.depthAt(point) > 0 || edgeTouchesBox(cover.region, room));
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
 * A roomy spot in what shows of a piece, or null if it is hidden. That is its middle, if nothing lies near it. Otherwise
 * this takes away the covers that were met along the outline, then any that turn out to lie on the spot found: in a
 * pile, a handful out of hundreds.
 */
export function visibleSpot(outline: Region, middle: Spot, probe: CoverProbe): Spot | null {
  if (!probe.covers.some(crowds(middle.point, FARTHEST_NUDGE_IN))) return middle;
  let showing = outline;
  let untried = probe.covers;
  let next = [...probe.met];
  for (;;) {
    showing = uncovered(showing, next);
    const spot = showing === outline ? middle : roomiestSpot(showing);
    if (!spot || (showing !== outline && spot.clearanceIn < SLIVER_IN)) return null;
    const tried = new Set(next);
    untried = untried.filter(cover => !tried.has(cover));
    next = untried.filter(crowds(spot.point, Math.min(spot.clearanceIn, LABEL_ROOM_IN))).slice(0, COVERS_AT_ONCE);
    if (next.length === 0) return spot;
  }
}
