import type { Box, Size } from '@pressleaf/core';
import type { Mat } from '@pressleaf/core/api';
import { ROUGH_CUT_MARGIN_IN, type ClothArea } from '@pressleaf/core/yardage';
import { fitsIn } from '../geometry/moves';

/** A machine cuts no nearer than this to the edge of the mat's grid. The cloth has the same margin round a piece. */
export const MAT_MARGIN_IN = ROUGH_CUT_MARGIN_IN;

/** A smooth curve can bulge a little past the outline that is measured, and software refuses even a hair too much. */
const SPARE_IN = 0.02;

export const MATS: Record<Mat, Size> = {
  '12x12': { widthIn: 12, heightIn: 12 },
  '12x24': { widthIn: 12, heightIn: 24 },
};

const lessBy = ({ widthIn, heightIn }: Size, lessIn: number): Size => ({
  widthIn: widthIn - lessIn,
  heightIn: heightIn - lessIn,
});

/** The part of a mat, or of a patch in its corner, that the blade reaches. */
export const withinMargins = (size: Size): Size => lessBy(size, 2 * MAT_MARGIN_IN);

/** What the larger mat cuts. */
export const MAT: Size = withinMargins(MATS['12x24']);

/** The most cloth that a matful takes, as it lies on the bolt. A patch can go on a long mat either way round. */
export function largestPatches(mat: Mat): Size[] {
  const upright = lessBy(MATS[mat], SPARE_IN);
  return [upright, { widthIn: upright.heightIn, heightIn: upright.widthIn }];
}

export const patchFitsMat = (patch: Box, mat: Mat): boolean =>
  largestPatches(mat).some(largest => fitsIn(patch, largest));

/** Panels and strips get no web, so only appliqué goes on a mat. */
export const isCutOnMat = (area: ClothArea, mat: Mat): area is Required<ClothArea> =>
  area.matrix !== undefined && patchFitsMat(area.box, mat);
