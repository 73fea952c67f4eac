import { islands, offset } from './clipping';
import { type Region, regionArea, regionPerimeter, reverseRegion } from './region';

/** What scissors and cutting machines can manage, at a motif's default size. */
export const CUTTABLE = {
  widthIn: 1 / 8,
  /** A steady hand can go this fine, so it sets how far a motif may shrink. */
  finestWidthIn: 1 / 16,
  areaSqIn: 0.02,
  tipRadiusIn: 0.02,
  slitIn: 0.045,
  pieces: 40,
  fabrics: 14,
} as const;

/** Flattened curves lie a little inside the true ones. */
const MEASURING_SLACK_IN = 0.005;
/** A narrow place counts as a neck only if the part beyond it is larger than this. */
const LOBE_SQ_IN = 0.003;

export const outlinesOf = (region: Region): Region => region.filter(ring => regionArea([ring]) > 0);

/** Each as a filled region. */
export const holesOf = (region: Region): Region[] =>
  region.filter(ring => regionArea([ring]) < 0).map(ring => reverseRegion([ring]));

/** Each separate outline with its holes, like `islands`, but without clipping unless it has to. */
export function partsOf(region: Region): Region[] {
  const outlines = outlinesOf(region);
  if (outlines.length === region.length) return outlines.map(outline => [outline]);
  const parts = outlines.length > 1 ? islands(region) : [];
  return parts.length > 0 ? parts : [[...outlines, ...region.filter(ring => !outlines.includes(ring))]];
}

/** Where the centre of a circle of this width can go. */
export const coreOf = (region: Region, widthIn: number): Region => offset(region, -widthIn / 2);

export function holdsCircle(region: Region, widthIn: number): boolean {
  // No more than this lies within a radius of the edges, so any further area has room for the circle's centre.
  const radius = widthIn / 2;
  const nearEdgesSqIn = regionPerimeter(region) * radius + Math.max(0, region.length - 1) * Math.PI * radius ** 2;
  return regionArea(region) > nearEdgesSqIn || coreOf(region, widthIn).length > 0;
}

/** What about a piece is narrower than a width, if anything is. */
export function narrowPart(region: Region, widthIn: number): 'piece' | 'neck' | 'hole' | undefined {
  const width = widthIn - MEASURING_SLACK_IN;
  const core = coreOf(region, width);
  const holes = holesOf(region);
  if (core.length === 0) return 'piece';
  if (holes.some(hole => !holdsCircle(hole, width))) return 'hole';
  const lobes = core.filter(ring => regionArea([ring]) > LOBE_SQ_IN);
  return lobes.length > 1 || holesOf(core).length < holes.length ? 'neck' : undefined;
}
