import { areaOf, boxesOverlap, type Box, type Design, type PlacedPiece } from '@pressleaf/core';

/** Pieces of one object that lie next to each other in the stack and share a transform. */
export interface Run {
  readonly kind: 'run';
  readonly key: string;
  readonly pieces: [PlacedPiece, ...PlacedPiece[]];
  /** For each piece, whether it is drawn in batik. */
  readonly textured: boolean[];
}

export interface FramePart {
  readonly kind: 'background' | 'borders';
  readonly key: string;
  readonly design: Design;
}

export type StackItem = Run | FramePart;

/** About as many batik fills as a mid-range phone repaints without a long pause. */
const TEXTURED_PIECES = 400;
const SPECK_SQ_POINTS = 4;

/** The largest pieces in view, specks aside. */
function texturedPieces(pieces: readonly PlacedPiece[], view: Box, pointsPerInch: number): Set<PlacedPiece> {
  const speck = SPECK_SQ_POINTS / pointsPerInch ** 2;
  const inView = pieces.length > TEXTURED_PIECES ? pieces.filter(piece => boxesOverlap(piece.bounds, view)) : pieces;
  const seen = inView.filter(piece => areaOf(piece) > speck);
  if (seen.length <= TEXTURED_PIECES) return new Set(seen);
  const least = Float64Array.from(seen, areaOf).sort()[seen.length - TEXTURED_PIECES] ?? 0;
  const larger = seen.filter(piece => areaOf(piece) > least);
  return new Set([...larger, ...seen.filter(piece => areaOf(piece) === least).reverse()].slice(0, TEXTURED_PIECES));
}

const movesWith = (a: PlacedPiece, b: PlacedPiece): boolean =>
  a.placement.objectId === b.placement.objectId && a.matrix.every((value, index) => value === b.matrix[index]);

export function runsOf(pieces: readonly PlacedPiece[], textured: ReadonlySet<PlacedPiece>): Run[] {
  const runs: Run[] = [];
  for (const piece of pieces) {
    const run = runs[runs.length - 1];
    if (run && movesWith(run.pieces[0], piece)) {
      run.pieces.push(piece);
      run.textured.push(textured.has(piece));
    } else {
      runs.push({ kind: 'run', key: piece.placement.id, pieces: [piece], textured: [textured.has(piece)] });
    }
  }
  return runs;
}

/** All that is drawn of a quilt, back to front. */
export function stackOf(design: Design, pieces: readonly PlacedPiece[], view: Box, pointsPerInch: number): StackItem[] {
  const textured = texturedPieces(pieces, view, pointsPerInch);
  const layer = (underBorders: boolean): Run[] =>
    runsOf(
      pieces.filter(piece => piece.placement.underBorders === underBorders),
      textured,
    );
  return [
    { kind: 'background', key: 'background', design },
    ...layer(true),
    { kind: 'borders', key: 'borders', design },
    ...layer(false),
  ];
}

export function drawsTheSame(a: StackItem, b: StackItem): boolean {
  if (a.kind === 'run' && b.kind === 'run') {
    return (
      a.pieces.length === b.pieces.length &&
      a.pieces.every((piece, index) => piece === b.pieces[index] && a.textured[index] === b.textured[index])
    );
  }
  if (a.kind === 'run' || b.kind === 'run') return false;
  const own = a.kind === 'background' ? 'backgroundFabricId' : 'borders';
  return (['blockWidthIn', 'blockHeightIn', own] as const).every(field => a.design[field] === b.design[field]);
}
