import type { Design } from '../schema/design';
import { borderRings } from './frame';

export const pieceCount = (design: Design): number => design.placements.length + design.borders.length + 1;

/** Each fabric once: background, borders from the block outward, pieces, backing. */
export function fabricIdsOf(design: Design): string[] {
  const ids = new Set([design.backgroundFabricId]);
  for (const { border } of borderRings(design)) ids.add(border.fabricId);
  for (const placement of design.placements) ids.add(placement.fabricId);
  return [...ids.add(design.backingFabricId)];
}

export const fabricCount = (design: Design): number => fabricIdsOf(design).length;
