import type { CutPiece } from '@pressleaf/core';

export const ofFabric = <Piece extends CutPiece>(pieces: readonly Piece[], fabricId: string): Piece[] =>
  pieces.filter(piece => piece.placed.placement.fabricId === fabricId);

export const piecesByLabel = (pieces: readonly CutPiece[]): Map<string, CutPiece> =>
  new Map(pieces.map(piece => [piece.label, piece]));

/** Those under the borders and those over them, each in the order given. */
export const splitAtBorders = <Piece extends CutPiece>(
  pieces: readonly Piece[],
): Record<'tucked' | 'over', Piece[]> => ({
  tucked: pieces.filter(piece => piece.placed.placement.underBorders),
  over: pieces.filter(piece => !piece.placed.placement.underBorders),
});
