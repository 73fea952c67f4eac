import { boxContainsBox, boxRing } from '../geometry/box';
import { intersect } from '../geometry/clipping';
import { neighborsAbove } from '../geometry/neighbors';
import type { Region } from '../geometry/region';
import { shows, visiblePart } from '../geometry/visible';
import type { Work } from '../work';
import { type Framed, showingBox } from './frame';
import { outlineOf, type PlacedPiece } from './placedPieces';

// A piece covers many others, so its outline is moved onto the quilt only once.
const outlines = new WeakMap<PlacedPiece, Region>();

function keptOutline(placed: PlacedPiece): Region {
  let outline = outlines.get(placed);
  if (!outline) outlines.set(placed, (outline = outlineOf(placed)));
  return outline;
}

/** Leaves out what is beyond the quilt's edge or under its borders. */
function framedOutline(design: Framed, placed: PlacedPiece): Region {
  const box = showingBox(design, placed.placement.underBorders);
  return boxContainsBox(box, placed.bounds) ? keptOutline(placed) : intersect(keptOutline(placed), [boxRing(box)]);
}

/** For pieces given back to front, finds those that may cover the one at an index. */
export const piecesAbove = (pieces: readonly PlacedPiece[]): ((index: number) => PlacedPiece[]) =>
  neighborsAbove(pieces, piece => piece.bounds);

/** What shows of a piece in the finished quilt. */
export const visiblePartOf = (design: Framed, placed: PlacedPiece, above: readonly PlacedPiece[]): Work<Region> =>
  visiblePart(framedOutline(design, placed), above.map(keptOutline));

export const isHidden = (design: Framed, placed: PlacedPiece, above: readonly PlacedPiece[]): boolean =>
  above.length > 0 && !shows(framedOutline(design, placed), above.map(keptOutline));
