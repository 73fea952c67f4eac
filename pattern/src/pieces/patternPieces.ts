import { type Catalog, type CutPiece, type Design, placedPieces, trimToQuilt, wholePiece } from '@pressleaf/core';

export interface NumberedPiece extends CutPiece {
  /** Its turn in the fusing order, from 1. */
  readonly number: number;
}

export interface PatternPieces {
  readonly onQuilt: readonly NumberedPiece[];
  /** Whole, and only in the cut files. */
  readonly offQuilt: readonly CutPiece[];
}

export function patternPieces(design: Design, catalog: Catalog): PatternPieces {
  const onQuilt: NumberedPiece[] = [];
  const offQuilt: CutPiece[] = [];
  for (const placed of placedPieces(design, catalog)) {
    const cut = trimToQuilt(design, placed);
    if (cut) onQuilt.push({ ...cut, number: onQuilt.length + 1 });
    else offQuilt.push(wholePiece(placed));
  }
  return { onQuilt, offQuilt };
}

export const ofFabric = <Piece extends CutPiece>(pieces: readonly Piece[], fabricId: string): Piece[] =>
  pieces.filter(piece => piece.placed.placement.fabricId === fabricId);

/** Those under the borders and those over them, each in the order given. */
export const splitAtBorders = <Piece extends CutPiece>(
  pieces: readonly Piece[],
): Record<'tucked' | 'over', Piece[]> => ({
  tucked: pieces.filter(piece => piece.placed.placement.underBorders),
  over: pieces.filter(piece => !piece.placed.placement.underBorders),
});
