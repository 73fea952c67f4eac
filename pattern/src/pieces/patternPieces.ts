import type { CutPiece } from '@pressleaf/core';

export const ofFabric = <Piece extends CutPiece>(pieces: readonly Piece[], fabricId: string): Piece[] =>
  pieces.filter(piece => piece.placed.placement.fabricId === fabricId);

/** Those under the borders and those over them, each in the order given. */
export const splitAtBorders = <Piece extends CutPiece>(
  pieces: readonly Piece[],
): Record<'tucked' | 'over', Piece[]> => ({
  tucked: pieces.filter(piece => piece.placed.placement.underBorders),
  over: pieces.filter(piece => !piece.placed.placement.underBorders),
});
