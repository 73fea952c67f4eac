// What the fusing guide and the placement sheets share: pieces at full size, the right way round, with their numbers.
import type { StackedPiece } from '../pieces/stack';
import { mergeDrawings, type Drawing, type Stroke } from './drawing';
import { numberPieces, type Numbered } from './numbering';
import type { TileGrid } from './tileGrid';

/** The least blank paper round the pieces. */
export const SURROUND_IN = 0.12;

export const outlineStrokes = (pieces: readonly StackedPiece[]): Stroke[] =>
  pieces.flatMap(({ edges }) =>
    edges.map(({ covered, points }): Stroke => ({ kind: covered ? 'ghost' : 'edge', points })),
  );

/** Adds the pieces' numbers, clear of the lines that have to be read and of the joins between pages. */
export function numberedDrawing(pieces: readonly Numbered[], strokes: readonly Stroke[], grid: TileGrid): Drawing {
  const lines = strokes.filter(({ kind }) => kind !== 'ghost' && kind !== 'crease').map(stroke => stroke.points);
  return mergeDrawings([{ strokes, labels: [] }, numberPieces(pieces, lines, box => grid.keepsWhole(box))]);
}
