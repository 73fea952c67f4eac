import { boxHeight, boxWidth } from '../geometry/box';
import { roundStored } from '../limits';
import { finishedSize, SEAM_ALLOWANCE_IN, type BorderRing, type Framed, type Size } from '../quilt/frame';
import { fewestPanels, lengthInRows, lengthOfPanels, shortestPanels, type Panels } from './packing';
import { CLOTH_WIDTH_IN, roundUp } from './yards';

const BOTH_SEAMS_IN = 2 * SEAM_ALLOWANCE_IN;
const BACKING_EXTRA_IN = 4;
const BACKING_SEAM_IN = 0.5;
const BINDING_WIDTH_IN = 2.5;
/** For the corners, the joins and the tails. */
const BINDING_EXTRA_IN = 24;

interface ClothCut {
  /** The length of full-width cloth that the cut takes. */
  readonly clothIn: number;
}

export interface PanelCut extends ClothCut {
  readonly kind: 'background' | 'backing';
  readonly size: Size;
  readonly panels: Panels;
  readonly seamIn: number;
}

interface StripCut extends ClothCut {
  /** Cut from selvage to selvage. */
  readonly strips: number;
  readonly stripWidthIn: number;
}

export interface BorderCut extends StripCut {
  readonly kind: 'border';
  /** 1 is next to the block. */
  readonly number: number;
  /** The length of the left and of the right, which are sewn on first. */
  readonly sideIn: number;
  /** The length of the top and of the bottom. */
  readonly topIn: number;
}

interface BindingCut extends StripCut {
  readonly kind: 'binding';
}

export interface AppliqueCut extends ClothCut {
  readonly kind: 'applique';
  readonly pieces: number;
}

export type Cut = PanelCut | BorderCut | BindingCut | AppliqueCut;

const CUT_NAMES = { background: 'Background', backing: 'Backing', binding: 'Binding', applique: 'Appliqué' };

export const cutName = (cut: Cut): string => (cut.kind === 'border' ? `Border ${cut.number}` : CUT_NAMES[cut.kind]);

const enlarge = ({ widthIn, heightIn }: Size, extraIn: number): Size => ({
  widthIn: roundStored(widthIn + extraIn),
  heightIn: roundStored(heightIn + extraIn),
});

/** The batting is the same size. */
export const backingSize = (design: Framed): Size => enlarge(finishedSize(design), BACKING_EXTRA_IN);

export function backgroundCut(design: Framed): PanelCut {
  const size = enlarge({ widthIn: design.blockWidthIn, heightIn: design.blockHeightIn }, BOTH_SEAMS_IN);
  const panels = fewestPanels(size, CLOTH_WIDTH_IN, SEAM_ALLOWANCE_IN);
  return { kind: 'background', size, panels, seamIn: SEAM_ALLOWANCE_IN, clothIn: lengthOfPanels(panels) };
}

export function backingCut(design: Framed): PanelCut {
  const size = backingSize(design);
  const panels = shortestPanels(size, CLOTH_WIDTH_IN, BACKING_SEAM_IN);
  return { kind: 'backing', size, panels, seamIn: BACKING_SEAM_IN, clothIn: lengthOfPanels(panels) };
}

/** Lengths that fit the cloth are cut whole. Longer ones come from strips joined end to end with straight seams. */
function stripsForBorder(sideIn: number, topIn: number): number {
  const short = Math.min(sideIn, topIn);
  const long = Math.max(sideIn, topIn);
  const joined = (totalIn: number): number => roundUp((totalIn - BOTH_SEAMS_IN) / (CLOTH_WIDTH_IN - BOTH_SEAMS_IN));
  const forPair = (lengthIn: number): number => (2 * lengthIn <= CLOTH_WIDTH_IN ? 1 : 2);
  if (short > CLOTH_WIDTH_IN) return joined(2 * (short + long));
  if (long > CLOTH_WIDTH_IN) return joined(2 * long) + forPair(short);
  return short + long <= CLOTH_WIDTH_IN ? forPair(short + long) : forPair(long) + forPair(short);
}

export function borderCut({ border, inner, outer }: BorderRing, number: number): BorderCut {
  const stripWidthIn = roundStored(border.widthIn + BOTH_SEAMS_IN);
  const sideIn = roundStored(boxHeight(inner) + BOTH_SEAMS_IN);
  const topIn = roundStored(boxWidth(outer) + BOTH_SEAMS_IN);
  const strips = stripsForBorder(sideIn, topIn);
  return { kind: 'border', number, sideIn, topIn, strips, stripWidthIn, clothIn: roundStored(strips * stripWidthIn) };
}

export function bindingCut(design: Framed): BindingCut {
  const { widthIn, heightIn } = finishedSize(design);
  const strips = roundUp((2 * (widthIn + heightIn) + BINDING_EXTRA_IN) / CLOTH_WIDTH_IN);
  return { kind: 'binding', strips, stripWidthIn: BINDING_WIDTH_IN, clothIn: strips * BINDING_WIDTH_IN };
}

export const appliqueCut = (patches: readonly Size[]): AppliqueCut => ({
  kind: 'applique',
  pieces: patches.length,
  clothIn: roundStored(lengthInRows(patches, CLOTH_WIDTH_IN, SEAM_ALLOWANCE_IN)),
});
