import { type Box, boxContainsBox, boxRing } from '../geometry/box';
import { intersect } from '../geometry/clipping';
import { type Region, regionBounds, transformRegion } from '../geometry/region';
import { Shape } from '../geometry/shape';
import type { Design } from '../schema/design';
import { cuttingBox } from './frame';
import { isOffQuilt, outlineOf, type PlacedPiece } from './placedPieces';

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

/** `flatten` is only called for a piece that needs trimming, which few do. */
function trim(design: Design, placed: PlacedPiece, flatten: () => Region): CutPiece | 'whole' | null {
  if (isOffQuilt(design, placed)) return null;
  const limit = cuttingBox(design, placed.placement.underBorders);
  if (boxContainsBox(limit, placed.bounds)) return 'whole';
  const outline = intersect(flatten(), [boxRing(limit)]);
  return outline.length > 0 ? { placed, outline, box: regionBounds(outline), trimmed: true } : null;
}

/** Cuts a piece to the quilt's edge, or a tucked one to the block's seam. Null for a piece that is off the quilt. */
export function trimToQuilt(design: Design, placed: PlacedPiece): CutPiece | null {
  const cut = trim(design, placed, () => exactOutlineOf(placed, TRIMMED_TOLERANCE_IN));
  return cut === 'whole' ? wholePiece(placed) : cut;
}

/** The box of `trimToQuilt`, from the editor's coarser outline, since yardage is worked out after every edit. */
export function trimmedBox(design: Design, placed: PlacedPiece): Box | undefined {
  const cut = trim(design, placed, () => outlineOf(placed));
  return cut === 'whole' ? placed.bounds : cut?.box;
}
