import { isBigEnough } from '../finish/repair';
import { boxContainsBox, boxesOverlap, boxRing, growBox } from '../geometry/box';
import { intersect } from '../geometry/clipping';
import { type Region, regionBounds, transformRegion } from '../geometry/region';
import { Shape } from '../geometry/shape';
import { coarsenRing } from '../geometry/smoothing';
import { straightenOutside } from '../geometry/visible';
import { cuttingBox, type Framed, quiltBox, SEAM_ALLOWANCE_IN } from './frame';
import type { PlacedPiece } from './placedPieces';

const CURVE_TOLERANCE_IN = 0.003;
/** Where a curve meets the quilt's edge at a shallow angle, a small error moves the tip a long way. */
const EDGE_TOLERANCE_IN = 0.0004;
/** Once the tips are found, the points that add less than this are dropped again. */
const THINNING_IN = 0.002;

/** True to a tolerance on the quilt. `outlineOf` is flattened at scale 1, so enlarged tenfold it is off by 1/32 in. */
export const exactOutlineOf = (placed: PlacedPiece, toleranceIn = CURVE_TOLERANCE_IN): Region =>
  transformRegion(new Shape(placed.piece.pathData, toleranceIn / placed.placement.scale).region, placed.matrix);

export const runsOffQuilt = (design: Framed, placed: PlacedPiece): boolean =>
  !boxContainsBox(cuttingBox(design, placed.placement.underBorders), placed.bounds);

/** A piece cut to the quilt's edge, or a tucked one to the block's seam. */
export function outlineOnQuilt(design: Framed, placed: PlacedPiece): Region {
  const box = cuttingBox(design, placed.placement.underBorders);
  const fine = exactOutlineOf(placed, EDGE_TOLERANCE_IN).map(ring => straightenOutside(ring, box));
  return intersect(fine, [boxRing(box)]).map(ring => coarsenRing(ring, THINNING_IN));
}

/** Whether a tip that the quilt's edge leaves is too small to cut, and would be covered by the binding anyway. */
export const isCrumb = (design: Framed, tip: Region): boolean =>
  !boxesOverlap(regionBounds(tip), growBox(quiltBox(design), -SEAM_ALLOWANCE_IN)) && !isBigEnough(tip);
