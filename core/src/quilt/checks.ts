import { CUTTABLE, narrowPart } from '../geometry/cuttable';
import type { Design } from '../schema/design';
import type { Fabric } from '../schema/fabric';
import type { Catalog } from './catalog';
import { fabricIdsOf } from './counts';
import { isOffQuilt, type PlacedPiece, placedPieces } from './placedPieces';
import { isHidden, piecesAbove } from './showing';

export type PieceFault = 'outside' | 'hidden' | 'tooSmall';

export interface Checks {
  readonly faults: Readonly<Record<PieceFault, PlacedPiece[]>>;
  readonly discontinued: Fabric[];
}

function isTooSmall({ motif, shape, placement: { scale, stretch } }: PlacedPiece): boolean {
  if (scale * Math.min(1, stretch) >= motif.minScale) return false;
  return narrowPart(shape.region, CUTTABLE.finestWidthIn / scale) !== undefined;
}

/** What would spoil the pattern or the kit. A piece is listed under its first fault only. */
export function checkDesign(design: Design, catalog: Catalog): Checks {
  const faults: Checks['faults'] = { outside: [], hidden: [], tooSmall: [] };
  const pieces = placedPieces(design, catalog);
  const above = piecesAbove(pieces);
  pieces.forEach((piece, index) => {
    if (isOffQuilt(design, piece)) faults.outside.push(piece);
    else if (isHidden(design, piece, above(index))) faults.hidden.push(piece);
    else if (isTooSmall(piece)) faults.tooSmall.push(piece);
  });
  const fabrics = fabricIdsOf(design).flatMap(id => catalog.fabric(id) ?? []);
  return { faults, discontinued: fabrics.filter(fabric => fabric.discontinued) };
}
