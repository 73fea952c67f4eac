import type { Motif } from '@pressleaf/core';

/** All that a picker needs: a motif without its geometry. */
export type MotifSummary = Omit<Motif, 'pieces'> & { readonly pieceCount: number; readonly fabricCount: number };

export const summaryOf = ({ pieces, ...rest }: Motif): MotifSummary => ({
  ...rest,
  pieceCount: pieces.length,
  fabricCount: new Set(pieces.map(piece => piece.defaultFabricId)).size,
});
