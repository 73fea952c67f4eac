import { LETTERS_CATEGORY, type Motif } from '../schema/motif';

/** All that a picker needs: a motif without its geometry. */
export type MotifSummary = Omit<Motif, 'pieces'> & { readonly pieceCount: number; readonly fabricCount: number };

export const summaryOf = ({ pieces, ...rest }: Motif): MotifSummary => ({
  ...rest,
  pieceCount: pieces.length,
  fabricCount: new Set(pieces.map(piece => piece.defaultFabricId)).size,
});

/** Whether the motif picker offers it. Letters have a tool of their own. */
export const isPickable = ({ category, retired }: Pick<Motif, 'category' | 'retired'>): boolean =>
  !retired && category !== LETTERS_CATEGORY;
