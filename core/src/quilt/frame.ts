import { sumOf } from '../collections';
import { growBox, type Box } from '../geometry/box';
import { roundStored } from '../limits';
import type { Border } from '../schema/border';

export const SEAM_ALLOWANCE_IN = 0.25;

/** The part of a design that sets its size. */
export interface Framed {
  readonly blockWidthIn: number;
  readonly blockHeightIn: number;
  readonly borders: readonly Border[];
}

export interface Size {
  readonly widthIn: number;
  readonly heightIn: number;
}

export interface BorderRing {
  readonly border: Border;
  readonly inner: Box;
  readonly outer: Box;
}

const bordersWidth = ({ borders }: Framed): number => sumOf(borders, border => border.widthIn);

export function finishedSize(design: Framed): Size {
  const added = 2 * bordersWidth(design);
  return { widthIn: roundStored(design.blockWidthIn + added), heightIn: roundStored(design.blockHeightIn + added) };
}

/** Quilt coordinates are inches from the block's top-left corner, so borders lie at negative ones. */
export const blockBox = (design: Framed): Box => ({
  left: 0,
  top: 0,
  right: design.blockWidthIn,
  bottom: design.blockHeightIn,
});

export const quiltBox = (design: Framed): Box => growBox(blockBox(design), bordersWidth(design));

/** From the block outward. */
export function borderRings(design: Framed): BorderRing[] {
  let outer = blockBox(design);
  return [...design.borders]
    .sort((a, b) => a.order - b.order)
    .map(border => {
      const inner = outer;
      outer = growBox(inner, border.widthIn);
      return { border, inner, outer };
    });
}

/** The binding covers the quilt's edge as far in as its seam, and adds nothing to the finished size. */
export function bindingRing(design: Framed): Pick<BorderRing, 'inner' | 'outer'> {
  const outer = quiltBox(design);
  return { inner: growBox(outer, -SEAM_ALLOWANCE_IN), outer };
}

/** The part of the quilt in which a piece shows. */
export const showingBox = (design: Framed, underBorders: boolean): Box =>
  underBorders ? blockBox(design) : quiltBox(design);

/** What a piece is cut to: a tucked one runs on into the block's seam. */
export const cuttingBox = (design: Framed, underBorders: boolean): Box =>
  underBorders ? growBox(blockBox(design), SEAM_ALLOWANCE_IN) : quiltBox(design);
