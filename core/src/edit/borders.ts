import { boxCenter } from '../geometry/box';
import { roundStored } from '../limits';
import { blockBox, borderRings, type Size } from '../quilt/frame';
import type { Border } from '../schema/border';
import type { Design } from '../schema/design';
import { withinLimits } from './placements';
import { placementAfter } from './transform';

const outward = (design: Design): Border[] => borderRings(design).map(ring => ring.border);

const withBorders = (design: Design, borders: readonly Omit<Border, 'order'>[]): Design =>
  withinLimits({
    ...design,
    borders: borders.map(({ id, widthIn, fabricId }, order) => ({
      id,
      order,
      widthIn: roundStored(widthIn),
      fabricId,
    })),
  });

export const addBorder = (design: Design, border: Omit<Border, 'order'>): Design =>
  withBorders(design, [...outward(design), border]);

export const resizeBorder = (design: Design, borderId: string, widthIn: number): Design =>
  withBorders(
    design,
    outward(design).map(border => (border.id === borderId ? { ...border, widthIn } : border)),
  );

export const removeBorder = (design: Design, borderId: string): Design =>
  withBorders(
    design,
    outward(design).filter(border => border.id !== borderId),
  );

/** Swaps a border with its neighbor. */
export function moveBorder(design: Design, borderId: string, direction: 'inward' | 'outward'): Design {
  const borders = outward(design);
  const from = borders.findIndex(border => border.id === borderId);
  const to = from + (direction === 'outward' ? 1 : -1);
  if (from < 0 || !borders[to]) return design;
  borders.splice(to, 0, ...borders.splice(from, 1));
  return withBorders(design, borders);
}

export type ArtworkFit = 'centered' | 'scaled';

/** The artwork stays centred on the block, and when `scaled`, grows or shrinks with its tighter side. */
export function resizeBlock(design: Design, { widthIn, heightIn }: Size, fit: ArtworkFit): Design {
  const resized = withinLimits({ ...design, blockWidthIn: roundStored(widthIn), blockHeightIn: roundStored(heightIn) });
  const pivot = boxCenter(blockBox(design));
  const factor = fit === 'scaled' ? Math.min(widthIn / design.blockWidthIn, heightIn / design.blockHeightIn) : 1;
  const motion = { pivot, factor, shift: { x: widthIn / 2 - pivot.x, y: heightIn / 2 - pivot.y } };
  return { ...resized, placements: design.placements.map(old => ({ ...old, ...placementAfter(old, motion) })) };
}
