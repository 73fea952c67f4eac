import { type Box, boxHeight, boxWidth } from '../geometry/box';
import { roundStored } from '../limits';
import { quiltBox, type Size } from '../quilt/frame';
import type { PlacedPiece } from '../quilt/placedPieces';
import { trimmedBox } from '../quilt/trimming';
import type { Design } from '../schema/design';

/** Left all round a template when it is cut out roughly. */
export const ROUGH_CUT_MARGIN_IN = 0.25;

/** The rectangle of cloth or fusible web that a piece with these bounds is cut from. */
export const patchAround = (bounds: Box): Size => ({
  widthIn: roundStored(boxWidth(bounds) + 2 * ROUGH_CUT_MARGIN_IN),
  heightIn: roundStored(boxHeight(bounds) + 2 * ROUGH_CUT_MARGIN_IN),
});

function measurePatch(design: Design, placed: PlacedPiece): Size | null {
  const box = trimmedBox(design, placed);
  return box ? patchAround(box) : null;
}

// Trimming is the slow part, so it is done again only when the piece or the quilt's size changes.
const measured = new WeakMap<PlacedPiece, { frame: string; patch: Size | null }>();

/** Gives each piece's patch, as trimmed to this design's quilt; null for a piece that is off it. */
export function patchMeasurer(design: Design): (placed: PlacedPiece) => Size | null {
  const frame = JSON.stringify(quiltBox(design));
  return placed => {
    let entry = measured.get(placed);
    if (entry?.frame !== frame) measured.set(placed, (entry = { frame, patch: measurePatch(design, placed) }));
    return entry.patch;
  };
}
