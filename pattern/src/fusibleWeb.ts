import { SEAM_ALLOWANCE_IN, sumOf } from '@pressleaf/core';
import { layInRows, patchAround, yardsForLength, type Bolt } from '@pressleaf/core/yardage';
import { PAPERS } from './layout/paper';
import type { Plan } from './plan';

export const WEB_ROLL: Bolt = { widthIn: 17, directional: false };

/** A large rectangle is held by strips of web along its edges. */
export const WEB_STRIP_IN = 1;

/** The blank sheets that are cut into strips for the rectangles. */
export function sheetsForStrips({ paper, rectangles }: Plan): number {
  const { widthIn, heightIn } = PAPERS[paper];
  const edgesIn = sumOf([...rectangles.values()], size => 2 * (size.widthIn + size.heightIn));
  return Math.ceil(edgesIn / (Math.floor(widthIn / WEB_STRIP_IN) * heightIn));
}

export const fusibleSheetsOf = (plan: Plan): number => plan.tracing.length + sheetsForStrips(plan);

export function fusibleYardsOf({ pieces }: Plan): number {
  const patches = pieces.map(piece => patchAround(piece.box));
  return yardsForLength(layInRows(patches, WEB_ROLL, SEAM_ALLOWANCE_IN).lengthIn);
}
