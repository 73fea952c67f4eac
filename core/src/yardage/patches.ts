import { boxContainsBox, boxHeight, boxRing, boxWidth, type Box } from '../geometry/box';
import { intersect } from '../geometry/clipping';
import { regionBounds } from '../geometry/region';
import { roundStored } from '../limits';
import { cuttingBox, quiltBox, type Size } from '../quilt/frame';
import { isOffQuilt, outlineOf, type PlacedPiece } from '../quilt/placedPieces';
import type { Design } from '../schema/design';

/** Left all round a template when it is cut out roughly. */
export const ROUGH_CUT_MARGIN_IN = 0.25;

/** The rectangle of cloth or fusible web that a piece with these bounds is cut from. */
export const patchAround = (bounds: Box): Size => ({
  widthIn: roundStored(boxWidth(bounds) + 2 * ROUGH_CUT_MARGIN_IN),
  heightIn: roundStored(boxHeight(bounds) + 2 * ROUGH_CUT_MARGIN_IN),
});

function measurePatch(design: Design, placed: PlacedPiece): Size | null {
  if (isOffQuilt(design, placed)) return null;
  const limit = cuttingBox(design, placed.placement.underBorders);
  if (boxContainsBox(limit, placed.bounds)) return patchAround(placed.bounds);
  const trimmed = intersect(outlineOf(placed), [boxRing(limit)]);
  return trimmed.length > 0 ? patchAround(regionBounds(trimmed)) : null;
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
