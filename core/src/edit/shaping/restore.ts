import { type Catalog, motifOf } from '../../quilt/catalog';
import type { PlacedPiece } from '../../quilt/placedPieces';
import type { Design } from '../../schema/design';
import type { NewId } from '../../schema/ids';
import { piecesOf } from '../selection';
import { originalOf, ownPiece, replacePieces, type NewPiece } from './ownPieces';

export const canRestoreShape = ({ motif }: PlacedPiece): boolean => motif.original !== undefined;

/** The pieces of its object that were cut from the same piece as this one, itself included. */
export const partsCutWith = (design: Design, catalog: Catalog, placed: PlacedPiece): PlacedPiece[] => {
  const { motifId, pieceId } = originalOf(placed);
  return piecesOf(design, catalog, [placed.placement.objectId]).filter(
    ({ motif: { original } }) => original?.motifId === motifId && original.pieceId === pieceId,
  );
};

/**
 * Gives a piece the outline that it had before it was reshaped or cut, and takes away the other parts that were cut from
 * it. Its fabric, position, size and angle stay.
 */
export function restoreShape(design: Design, catalog: Catalog, placed: PlacedPiece, newId: NewId): Design {
  if (!canRestoreShape(placed)) return design;
  const { motifId, ...piece } = originalOf(placed);
  const parts = partsCutWith(design, catalog, placed);
  const isAtHand = motifOf(design, catalog, motifId)?.pieces.some(({ pathData }) => pathData === piece.pathData);
  const isPart = piecesOf(design, catalog, [placed.placement.objectId]).length > parts.length;
  const restored = isAtHand
    ? { placement: { ...placed.placement, motifId, pieceId: piece.pieceId } }
    : ownPiece(placed, piece, newId, { isPart, original: undefined });
  const replacements = new Map<string, NewPiece[]>(parts.map(({ placement }) => [placement.id, []]));
  return replacePieces(design, replacements.set(placed.placement.id, [restored]));
}
