import { roundStored } from '../limits';
import { borderRings } from '../quilt/frame';
import type { Border } from '../schema/border';
import type { Design } from '../schema/design';
import { withinLimits } from './placements';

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
