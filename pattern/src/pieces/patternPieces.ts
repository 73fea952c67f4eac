import {
  boxContainsBox,
  boxRing,
  cuttingBox,
  intersect,
  isOffQuilt,
  placedPieces,
  regionBounds,
  Shape,
  transformRegion,
  type Box,
  type Catalog,
  type Design,
  type PlacedPiece,
  type Region,
} from '@pressleaf/core';

const CURVE_TOLERANCE_IN = 0.003;
/** Where a curve meets the trimming line at a shallow angle, a small error moves the tip a long way. */
const TRIMMED_TOLERANCE_IN = 0.0004;

/** A piece as it is cut from cloth, in the quilt's inches and the right way round. */
export interface CutPiece {
  readonly placed: PlacedPiece;
  readonly outline: Region;
  readonly box: Box;
  /** Whether the quilt's edge or the block's seam took some of it. */
  readonly trimmed: boolean;
}

export interface NumberedPiece extends CutPiece {
  /** Its turn in the fusing order, from 1. */
  readonly number: number;
}

export interface PatternPieces {
  readonly onQuilt: readonly NumberedPiece[];
  /** Whole, and only in the cut files. */
  readonly offQuilt: readonly CutPiece[];
}

// The editor's outline is flattened at scale 1, and enlarged tenfold its chords would be off by 1/32 in.
function wholePiece(placed: PlacedPiece, toleranceIn = CURVE_TOLERANCE_IN): CutPiece {
  const { region } = new Shape(placed.piece.pathData, toleranceIn / placed.placement.scale);
  const outline = transformRegion(region, placed.matrix);
  return { placed, outline, box: regionBounds(outline), trimmed: false };
}

function trim(piece: CutPiece, limit: Box): CutPiece {
  if (boxContainsBox(limit, piece.box)) return piece;
  const outline = intersect(wholePiece(piece.placed, TRIMMED_TOLERANCE_IN).outline, [boxRing(limit)]);
  return { ...piece, outline, box: regionBounds(outline), trimmed: true };
}

export function patternPieces(design: Design, catalog: Catalog): PatternPieces {
  const onQuilt: NumberedPiece[] = [];
  const offQuilt: CutPiece[] = [];
  for (const placed of placedPieces(design, catalog)) {
    const whole = wholePiece(placed);
    const cut = isOffQuilt(design, placed) ? null : trim(whole, cuttingBox(design, placed.placement.underBorders));
    if (cut && cut.outline.length > 0) onQuilt.push({ ...cut, number: onQuilt.length + 1 });
    else offQuilt.push(whole);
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
