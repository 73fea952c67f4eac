import { hasNamedPieces, LETTERS_CATEGORY, type Design } from '@pressleaf/core';
import { listTitleOf } from '@pressleaf/core/yardage';
import type { StackedPiece } from '../../pieces/stack';

export interface PieceRun {
  readonly title: string;
  readonly pieces: readonly StackedPiece[];
}

/** A word, or a scatter of one-piece motifs, reads better as one list. */
function runKey({ placed: { motif, placement } }: StackedPiece): string {
  if (motif.category === LETTERS_CATEGORY) return 'letters';
  return hasNamedPieces(motif) ? placement.objectId : 'shapes';
}

/** Runs of pieces that follow each other in the stack and belong to one object. */
export function pieceRuns(design: Design, pieces: readonly StackedPiece[]): PieceRun[] {
  const runs: { key: string; title: string; pieces: StackedPiece[] }[] = [];
  for (const piece of pieces) {
    const [key, title] = [runKey(piece), listTitleOf(design, piece.placed)];
    const run = runs.at(-1);
    if (run?.key === key) {
      run.pieces.push(piece);
      if (run.title !== title) run.title = 'Shapes';
    } else {
      runs.push({ key, title, pieces: [piece] });
    }
  }
  return runs;
}
