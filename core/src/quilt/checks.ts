import { boxContainsPoint, boxesOverlap, boxRing } from '../geometry/box';
import { intersect, subtract } from '../geometry/clipping';
import { CUTTABLE, narrowPart } from '../geometry/cuttable';
import { applyMatrix } from '../geometry/matrix';
import { regionArea, regionBounds } from '../geometry/region';
import type { Design } from '../schema/design';
import type { Fabric } from '../schema/fabric';
import type { Catalog } from './catalog';
import { fabricIdsOf } from './counts';
import { showingBox } from './frame';
import { pieceAt } from './hitTest';
import { isOffQuilt, outlineOf, placedPieces, type PlacedPiece } from './placedPieces';

export type PieceFault = 'outside' | 'hidden' | 'tooSmall';

export interface Checks {
  readonly faults: Readonly<Record<PieceFault, PlacedPiece[]>>;
  readonly discontinued: Fabric[];
}

/** Less than this shows as no more than a thread. */
const VISIBLE_SQ_IN = 0.0005;
const CLEAR_OF_COVER_IN = 0.02;

function isTooSmall({ motif, shape, placement: { scale, stretch } }: PlacedPiece): boolean {
  if (scale * Math.min(1, stretch) >= motif.minScale) return false;
  return narrowPart(shape.region, CUTTABLE.finestWidthIn / scale) !== undefined;
}

function isHidden(design: Design, piece: PlacedPiece, above: readonly PlacedPiece[]): boolean {
  const box = showingBox(design, piece.placement.underBorders);
  const covers = above.filter(other => boxesOverlap(other.bounds, piece.bounds));
  // One uncovered tip settles most pieces without any clipping.
  const showsATip = piece.shape.hull.some(corner => {
    const tip = applyMatrix(piece.matrix, corner);
    return boxContainsPoint(box, tip) && !pieceAt(covers, tip, CLEAR_OF_COVER_IN);
  });
  if (showsATip) return false;

  let showing = intersect(outlineOf(piece), [boxRing(box)]);
  const least = Math.min(VISIBLE_SQ_IN, regionArea(showing) / 100);
  let bounds = piece.bounds;
  for (const cover of covers.reverse()) {
    if (!boxesOverlap(cover.bounds, bounds)) continue;
    showing = subtract(showing, outlineOf(cover));
    if (regionArea(showing) < least) return true;
    bounds = regionBounds(showing);
  }
  return false;
}

/** What would spoil the pattern or the kit. A piece is listed under its first fault only. */
export function checkDesign(design: Design, catalog: Catalog): Checks {
  const faults: Checks['faults'] = { outside: [], hidden: [], tooSmall: [] };
  placedPieces(design, catalog).forEach((piece, index, pieces) => {
    if (isOffQuilt(design, piece)) faults.outside.push(piece);
    else if (isHidden(design, piece, pieces.slice(index + 1))) faults.hidden.push(piece);
    else if (isTooSmall(piece)) faults.tooSmall.push(piece);
  });
  const fabrics = fabricIdsOf(design).flatMap(id => catalog.fabric(id) ?? []);
  return { faults, discontinued: fabrics.filter(fabric => fabric.discontinued) };
}
