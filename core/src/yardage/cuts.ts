import { boxArea, boxHeight, boxWidth } from '../geometry/box';
import { roundStored } from '../limits';
import { bindingFabricIdOf } from '../quilt/counts';
import {
  blockBox,
  borderRings,
  finishedSize,
  SEAM_ALLOWANCE_IN,
  type BorderRing,
  type Framed,
  type Size,
} from '../quilt/frame';
import type { Design } from '../schema/design';
import { fewestPanels, lengthOfPanels, shortestPanels, type Bolt, type Panels } from './packing';
import { CLOTH_WIDTH_IN, roundUp } from './yards';

const BOTH_SEAMS_IN = 2 * SEAM_ALLOWANCE_IN;
const BACKING_EXTRA_IN = 4;
const BACKING_SEAM_IN = 0.5;
const BINDING_WIDTH_IN = 2.5;
/** For the corners and the tails. */
const BINDING_EXTRA_IN = 12;

export const PLAIN_CLOTH: Bolt = { widthIn: CLOTH_WIDTH_IN, directional: false };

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
  /** To keep a directional print upright, the sides are cut down the cloth, and `strips` yields only the other two. */
  readonly sidesAlongSelvage: boolean;
}

interface BindingCut extends StripCut {
  readonly kind: 'binding';
}

export interface AppliqueCut extends ClothCut {
  readonly kind: 'applique';
  readonly pieces: number;
  /** The pieces that are too large for the cloth, and the panels to sew together for each. */
  readonly joined: readonly { readonly label: string; readonly panels: Panels }[];
}

export type FrameCut = PanelCut | BorderCut | BindingCut;
export type Cut = FrameCut | AppliqueCut;

/** What the background, a border, the backing or the binding asks of its fabric. */
export interface FrameNeed {
  readonly fabricId: string;
  readonly cut: FrameCut;
  /** What it adds to Yardage. */
  readonly areaSqIn: number;
}

const CUT_NAMES = { background: 'Background', backing: 'Backing', binding: 'Binding', applique: 'Appliqué' };

export const cutName = (cut: Cut): string => (cut.kind === 'border' ? `Border ${cut.number}` : CUT_NAMES[cut.kind]);

const enlarge = ({ widthIn, heightIn }: Size, extraIn: number): Size => ({
  widthIn: roundStored(widthIn + extraIn),
  heightIn: roundStored(heightIn + extraIn),
});

/** The batting is the same size. */
export const backingSize = (design: Framed): Size => enlarge(finishedSize(design), BACKING_EXTRA_IN);

function backgroundCut(design: Framed, bolt: Bolt): PanelCut {
  const size = enlarge({ widthIn: design.blockWidthIn, heightIn: design.blockHeightIn }, BOTH_SEAMS_IN);
  const panels = fewestPanels(size, bolt, SEAM_ALLOWANCE_IN);
  return { kind: 'background', size, panels, seamIn: SEAM_ALLOWANCE_IN, clothIn: lengthOfPanels(panels) };
}

function backingCut(design: Framed, bolt: Bolt): PanelCut {
  const size = backingSize(design);
  const panels = shortestPanels(size, bolt, BACKING_SEAM_IN);
  return { kind: 'backing', size, panels, seamIn: BACKING_SEAM_IN, clothIn: lengthOfPanels(panels) };
}

const stripsJoinedTo = (lengthIn: number): number =>
  roundUp((lengthIn - BOTH_SEAMS_IN) / (CLOTH_WIDTH_IN - BOTH_SEAMS_IN));

/** Lengths that fit the cloth are cut whole. Longer ones come from strips joined end to end with straight seams. */
function stripsForPair(lengthIn: number): number {
  if (lengthIn > CLOTH_WIDTH_IN) return stripsJoinedTo(2 * lengthIn);
  return 2 * lengthIn <= CLOTH_WIDTH_IN ? 1 : 2;
}

function stripsForBorder(sideIn: number, topIn: number): number {
  const shareStrips = Math.min(sideIn, topIn) > CLOTH_WIDTH_IN || sideIn + topIn <= CLOTH_WIDTH_IN;
  return shareStrips ? stripsForPair(sideIn + topIn) : stripsForPair(sideIn) + stripsForPair(topIn);
}

function borderCut({ border, inner, outer }: BorderRing, number: number, { directional }: Bolt): BorderCut {
  const stripWidthIn = roundStored(border.widthIn + BOTH_SEAMS_IN);
  const sideIn = roundStored(boxHeight(inner) + BOTH_SEAMS_IN);
  const topIn = roundStored(boxWidth(outer) + BOTH_SEAMS_IN);
  const strips = directional ? stripsForPair(topIn) : stripsForBorder(sideIn, topIn);
  const clothIn = roundStored(strips * stripWidthIn + (directional ? sideIn : 0));
  return { kind: 'border', number, sideIn, topIn, sidesAlongSelvage: directional, strips, stripWidthIn, clothIn };
}

export function perimeterOf(design: Framed): number {
  const { widthIn, heightIn } = finishedSize(design);
  return 2 * (widthIn + heightIn);
}

/** Each diagonal join uses up as much of a strip's length as the strip is wide. */
function bindingCut(design: Framed): BindingCut {
  const strips = roundUp((perimeterOf(design) + BINDING_EXTRA_IN) / (CLOTH_WIDTH_IN - BINDING_WIDTH_IN));
  return { kind: 'binding', strips, stripWidthIn: BINDING_WIDTH_IN, clothIn: strips * BINDING_WIDTH_IN };
}

/** Everything but the appliqué, in the order in which it is sewn. */
export function frameNeeds(design: Design, boltOf: (fabricId: string) => Bolt = () => PLAIN_CLOTH): FrameNeed[] {
  const need = (fabricId: string, areaSqIn: number, cutFrom: (bolt: Bolt) => FrameCut): FrameNeed => ({
    fabricId,
    areaSqIn,
    cut: cutFrom(boltOf(fabricId)),
  });
  const backing = backingSize(design);
  return [
    need(design.backgroundFabricId, boxArea(blockBox(design)), bolt => backgroundCut(design, bolt)),
    ...borderRings(design).map((ring, index) =>
      need(ring.border.fabricId, boxArea(ring.outer) - boxArea(ring.inner), bolt => borderCut(ring, index + 1, bolt)),
    ),
    need(design.backingFabricId, backing.widthIn * backing.heightIn, bolt => backingCut(design, bolt)),
    // The area formula leaves the binding out; only Buy allows for it.
    need(bindingFabricIdOf(design), 0, () => bindingCut(design)),
  ];
}
