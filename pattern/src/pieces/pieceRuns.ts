import { hasNamedPieces, LETTERS_CATEGORY, type Design } from '@pressleaf/core';
import { listTitleOf } from '@pressleaf/core/yardage';
import type { StackedPiece } from './stack';

export interface PieceRun {
  readonly title: string;
  /** False for a word, or a scatter of one-piece motifs. */
  readonly isOneMotif: boolean;
  readonly pieces: readonly [StackedPiece, ...StackedPiece[]];
}

/** A word, or a scatter of one-piece motifs, reads better as one list. */
function runKey({ placed: { motif, placement } }: StackedPiece): string {
  if (motif.category === LETTERS_CATEGORY) return 'letters';
  return hasNamedPieces(motif) ? placement.objectId : 'shapes';
}

/** Runs of pieces that follow each other in the stack and belong to one object. */
export function pieceRuns(design: Design, pieces: readonly StackedPiece[]): PieceRun[] {
  const runs: { key: string; title: string; isOneMotif: boolean; pieces: [StackedPiece, ...StackedPiece[]] }[] = [];
  for (const piece of pieces) {
    const [key, title] = [runKey(piece), listTitleOf(design, piece.placed)];
    const run = runs.at(-1);
    if (run?.key === key && run.pieces[0].placed.placement.underBorders === piece.placed.placement.underBorders) {
      run.pieces.push(piece);
      if (run.title !== title) run.title = 'Shapes';
    } else {
      runs.push({ key, title, isOneMotif: key !== 'letters' && key !== 'shapes', pieces: [piece] });
    }
  }
  return runs;
}

/** "12–19", for pieces that follow each other. */
export function rangeOf(pieces: readonly StackedPiece[]): string {
  const [first, last] = [pieces[0]?.number, pieces.at(-1)?.number];
  return first === last ? `${first}` : `${first}–${last}`;
}
