import { type Box, boxContainsBox, boxRing } from '../geometry/box';
import { intersect } from '../geometry/clipping';
import { type Region, regionBounds, transformRegion } from '../geometry/region';
import { Shape } from '../geometry/shape';
import type { Design } from '../schema/design';
import { cuttingBox } from './frame';
import { isOffQuilt, type PlacedPiece } from './placedPieces';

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

/** True to a tolerance on the quilt. `outlineOf` is flattened at scale 1, so enlarged tenfold it is off by 1/32 in. */
export const exactOutlineOf = (placed: PlacedPiece, toleranceIn = CURVE_TOLERANCE_IN): Region =>
  transformRegion(new Shape(placed.piece.pathData, toleranceIn / placed.placement.scale).region, placed.matrix);

export function wholePiece(placed: PlacedPiece): CutPiece {
  const outline = exactOutlineOf(placed);
  return { placed, outline, box: regionBounds(outline), trimmed: false };
}

const isWithinCut = (design: Design, placed: PlacedPiece): boolean =>
  boxContainsBox(cuttingBox(design, placed.placement.underBorders), placed.bounds);

/** Cuts a piece to the quilt's edge, or a tucked one to the block's seam. Null for a piece that is off the quilt. */
export function trimToQuilt(design: Design, placed: PlacedPiece): CutPiece | null {
  if (isOffQuilt(design, placed)) return null;
  if (isWithinCut(design, placed)) return wholePiece(placed);
  const limit = cuttingBox(design, placed.placement.underBorders);
  const outline = intersect(exactOutlineOf(placed, TRIMMED_TOLERANCE_IN), [boxRing(limit)]);
  return outline.length > 0 ? { placed, outline, box: regionBounds(outline), trimmed: true } : null;
}

/** The box of `trimToQuilt`, without the cost of an outline for a piece that stays whole. */
export function trimmedBox(design: Design, placed: PlacedPiece): Box | undefined {
  const staysWhole = isWithinCut(design, placed) && !isOffQuilt(design, placed);
  return staysWhole ? placed.bounds : trimToQuilt(design, placed)?.box;
}
