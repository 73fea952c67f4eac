import { boxCenter, boxWidth } from '../geometry/box';
import { roundStored } from '../limits';
import type { Catalog } from '../quilt/catalog';
import { blockBox, SEAM_ALLOWANCE_IN, type Size } from '../quilt/frame';
import { boundsOf, isBackdrop, objectsOf, type QuiltObject } from '../quilt/objects';
import { placedPieces } from '../quilt/placedPieces';
import { turnedBoxOf } from '../quilt/turnedBox';
import type { Design } from '../schema/design';
import { withinLimits } from './placements';
import { piecesOf } from './selection';
import { stretchToBox } from './stretch';
import { transformObjects } from './transform';

export type ArtworkFit = 'centered' | 'scaled';

/** Artwork that ends this near to an edge of the block is meant to reach it. */
const AT_EDGE_IN = 0.125;

/** Hills, water and other scenery that runs from one side of the block to the other. */
function spansBlock({ blockWidthIn }: Design, { pieces }: QuiltObject): boolean {
  const { left, right } = boundsOf(pieces);
  const isTucked = isBackdrop(pieces[0]) || pieces[0].placement.underBorders;
  return isTucked && left <= AT_EDGE_IN && right >= blockWidthIn - AT_EDGE_IN;
}

/**
 * The artwork stays centered on the block. When `scaled`, it grows or shrinks with the block's tighter side, scenery is
 * stretched so that it still spans the block, and a landscape stays on the bottom edge.
 */
export function resizeBlock(design: Design, catalog: Catalog, { widthIn, heightIn }: Size, fit: ArtworkFit): Design {
  const resized = withinLimits({ ...design, blockWidthIn: roundStored(widthIn), blockHeightIn: roundStored(heightIn) });
  const wider = widthIn / design.blockWidthIn;
  const factor = fit === 'scaled' ? Math.min(wider, heightIn / design.blockHeightIn) : 1;
  const scenery =
    fit === 'scaled' ? objectsOf(placedPieces(design, catalog)).filter(each => spansBlock(design, each)) : [];
  const hasGround = scenery.some(({ pieces }) => boundsOf(pieces).bottom >= design.blockHeightIn - AT_EDGE_IN);

  const pivot = boxCenter(blockBox(design));
  const centerY = hasGround ? heightIn - factor * pivot.y : heightIn / 2;
  const shift = { x: widthIn / 2 - pivot.x, y: centerY - pivot.y };
  const moved = transformObjects(
    resized,
    design.placements.map(({ objectId }) => objectId),
    { pivot, factor, shift },
  );

  return scenery.reduce((result, { id, pieces }) => {
    const before = boundsOf(pieces);
    const left = Math.min(before.left * factor, -SEAM_ALLOWANCE_IN);
    const right = widthIn + Math.max((before.right - design.blockWidthIn) * factor, SEAM_ALLOWANCE_IN);
    const box = turnedBoxOf(result, piecesOf(result, catalog, [id]));
    return stretchToBox(result, catalog, [id], {
      widthIn: (box.widthIn * (right - left)) / (boxWidth(before) * factor),
      center: { x: (left + right) / 2, y: box.center.y },
    });
  }, moved);
}
