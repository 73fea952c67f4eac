import { boxesOverlap, type CutPiece, edgeTouchesBox, type Point, runWhole, visiblePart } from '@pressleaf/core';
import { boxAround } from '../geometry/moves';
import { FARTHEST_NUDGE_IN, roomiestSpot, type Spot } from '../geometry/spot';
import type { Cover } from './cover';
import type { CoverProbe } from './edges';

const LABEL_ROOM_IN = 0.2;
/** More than `uncovered` can be off by, even at ten times a motif's size. */
const ROUGHNESS_IN = 0.035;
/** Taking away a few of the covers on a spot usually moves it clear of the others too. */
const COVERS_PER_TRY = 6;

function crowds(point: Point, roomIn: number): (cover: Cover) => boolean {
  const room = boxAround(point, 2 * roomIn, 2 * roomIn);
  return cover => boxesOverlap(cover.box, room) && (cover.depthAt(point) > 0 || edgeTouchesBox(cover.region, room));
}

/**
 * A roomy spot in what shows of a piece, or null if it is hidden. That is its middle, if nothing lies near it. Otherwise
 * this takes away the covers that were met along the outline, then any that turn out to lie on the spot found: in a
 * pile, a handful out of hundreds.
 */
export function visibleSpot({ outline, uncovered }: CutPiece, middle: Spot, probe: CoverProbe): Spot | null {
  if (!probe.covers.some(crowds(middle.point, FARTHEST_NUDGE_IN))) return middle;
  const rough = uncovered && roomiestSpot(uncovered);
  if (rough && rough.clearanceIn > ROUGHNESS_IN) return rough;
  let showing = outline;
  let untried = probe.covers;
  let next = [...probe.met];
  for (;;) {
    showing = runWhole(
      visiblePart(
        showing,
        next.map(cover => cover.region),
      ),
    );
    const spot = showing === outline ? middle : roomiestSpot(showing);
    if (!spot) return null;
    const tried = new Set(next);
    untried = untried.filter(cover => !tried.has(cover));
    next = untried.filter(crowds(spot.point, Math.min(spot.clearanceIn, LABEL_ROOM_IN))).slice(0, COVERS_PER_TRY);
    if (next.length === 0) return spot;
  }
}
