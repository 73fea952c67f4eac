import { boxCenter, boxesOverlap } from '../geometry/box';
import { intersect } from '../geometry/clipping';
import type { Point } from '../geometry/point';
import { regionBounds } from '../geometry/region';
import { boundsOf } from './objects';
import { areaOf, largestPiecesFirst, outlineOf, type PlacedPiece } from './placedPieces';

/**
 * Where a limb, such as a leg or a tail, joins its body: the middle of its overlap with the largest of the object's
 * pieces that it touches. Undefined if none of them is larger than the limb's own pieces.
 */
export function jointOf(limb: readonly PlacedPiece[], among: readonly PlacedPiece[]): Point | undefined {
  const [largest] = largestPiecesFirst(limb);
  const reach = boundsOf(limb);
  const mayBeBody = (other: PlacedPiece): boolean =>
    other.placement.objectId === largest?.placement.objectId &&
    !other.piece.scenery &&
    areaOf(other) > areaOf(largest) &&
    boxesOverlap(other.bounds, reach);
  const outline = limb.flatMap(outlineOf);
  for (const body of largestPiecesFirst(among.filter(mayBeBody))) {
    const overlap = intersect(outline, outlineOf(body));
    if (overlap.length > 0) return boxCenter(regionBounds(overlap));
  }
  return undefined;
}
