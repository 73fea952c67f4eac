import { areaOf, boxesOverlap, type Box, type Design, type PlacedPiece, type Placement } from '@pressleaf/core';

/** Pieces of one object that lie next to each other in the stack and share a transform. */
export interface Run {
  readonly kind: 'run';
  readonly key: string;
  readonly pieces: [PlacedPiece, ...PlacedPiece[]];
  /** For each piece, whether it is drawn in batik. */
  readonly textured: boolean[];
}

interface FramePart {
  readonly kind: 'background' | 'borders' | 'binding';
  readonly key: string;
  readonly design: Design;
}

export type StackItem = Run | FramePart;

/** About as many batik fills as a mid-range phone repaints without a long pause. */
const TEXTURED_PIECES = 400;
/** No print can be made out on a piece under five points square. */
const SPECK_SQ_POINTS = 25;

/** For each piece, whether it is among the largest in view, specks aside. Of equal ones, those in front win. */
function chooseTextured(pieces: readonly PlacedPiece[], view: Box, pointsPerInch: number): boolean[] {
  const speck = SPECK_SQ_POINTS / pointsPerInch ** 2;
  if (pieces.length <= TEXTURED_PIECES) return pieces.map(piece => areaOf(piece) > speck);
  const areas = pieces.map(piece => (boxesOverlap(piece.bounds, view) ? areaOf(piece) : 0));
  const largest = new Float64Array(areas).sort().subarray(-TEXTURED_PIECES);
  const least = Math.max(speck, largest[0] ?? 0);
  let roomForEqual = largest.lastIndexOf(least) + 1;
  return areas
    .reverse()
    .map(area => area > least || (area === least && roomForEqual-- > 0))
    .reverse();
}

const movesWith = (a: Placement, b: Placement): boolean =>
  a.objectId === b.objectId &&
  a.underBorders === b.underBorders &&
  a.x === b.x &&
  a.y === b.y &&
  a.scale === b.scale &&
  a.rotationDeg === b.rotationDeg &&
  a.flipH === b.flipH &&
  a.flipV === b.flipV;

export function runsOf(
  pieces: readonly PlacedPiece[],
  textured: readonly boolean[] = [],
  apart?: ReadonlySet<PlacedPiece>,
): Run[] {
  const runs: Run[] = [];
  pieces.forEach((piece, index) => {
    const run = runs[runs.length - 1];
    if (run && movesWith(run.pieces[0].placement, piece.placement) && apart?.has(run.pieces[0]) === apart?.has(piece)) {
      run.pieces.push(piece);
      run.textured.push(textured[index] === true);
    } else {
      runs.push({ kind: 'run', key: piece.placement.id, pieces: [piece], textured: [textured[index] === true] });
    }
  });
  return runs;
}

/** All that is drawn of a quilt, back to front. The pieces in `apart` share no run with others, so they can move alone. */
export function stackOf(
  design: Design,
  pieces: readonly PlacedPiece[],
  view: Box,
  pointsPerInch: number,
  apart?: ReadonlySet<PlacedPiece>,
): StackItem[] {
  const runs = runsOf(pieces, chooseTextured(pieces, view, pointsPerInch), apart);
  const isTucked = (run: Run): boolean => run.pieces[0].placement.underBorders;
  return [
    { kind: 'background', key: 'background', design },
    ...runs.filter(isTucked),
    { kind: 'borders', key: 'borders', design },
    ...runs.filter(run => !isTucked(run)),
    ...(design.bindingFabricId ? [{ kind: 'binding', key: 'binding', design } as const] : []),
  ];
}

/** What each part of the frame is drawn from, besides the block's size. */
const FRAME_FIELDS = {
  background: ['backgroundFabricId'],
  borders: ['borders'],
  binding: ['borders', 'bindingFabricId'],
} as const;

/** A step in the stack renumbers hundreds of pieces, which keep their matrices and look as they did. */
const looksTheSame = (a: PlacedPiece, b: PlacedPiece | undefined): boolean =>
  a === b || (a.matrix === b?.matrix && a.piece === b.piece && a.placement.fabricId === b.placement.fabricId);

export function drawsTheSame(a: StackItem, b: StackItem): boolean {
  if (a.kind === 'run' && b.kind === 'run') {
    return (
      a.pieces.length === b.pieces.length &&
      a.pieces.every((piece, index) => looksTheSame(piece, b.pieces[index]) && a.textured[index] === b.textured[index])
    );
  }
  if (a.kind === 'run' || b.kind === 'run') return false;
  const fields = ['blockWidthIn', 'blockHeightIn', ...FRAME_FIELDS[a.kind]] as const;
  return fields.every(field => a.design[field] === b.design[field]);
}
