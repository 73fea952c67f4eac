import type { QuiltFacts } from '../api/values';
import type { Design, Placement } from '../schema/design';
import { counted, formatSize } from '../units/format';
import { borderRings, finishedSize } from './frame';

export const pieceCount = (design: Design): number => design.placements.length + design.borders.length + 1;

/** The one that was chosen, or else the outermost border's, or else the background's. */
export const bindingFabricIdOf = (design: Design): string =>
  design.bindingFabricId ?? borderRings(design).at(-1)?.border.fabricId ?? design.backgroundFabricId;

/** Each fabric once: background, borders from the block outward, pieces, backing, binding. */
export function fabricIdsOf(design: Design): string[] {
  const ids = new Set([design.backgroundFabricId]);
  for (const { border } of borderRings(design)) ids.add(border.fabricId);
  for (const placement of design.placements) ids.add(placement.fabricId);
  return [...ids.add(design.backingFabricId).add(bindingFabricIdOf(design))];
}

/** The fabrics that are still needed when some pieces are not cut. */
export function fabricIdsWithout(design: Design, uncut: readonly { readonly placement: Placement }[]): string[] {
  const leftOut = new Set(uncut.map(placed => placed.placement));
  return fabricIdsOf({ ...design, placements: design.placements.filter(placement => !leftOut.has(placement)) });
}

export const fabricCount = (design: Design): number => fabricIdsOf(design).length;

export const measureQuilt = (design: Design): QuiltFacts => ({
  ...finishedSize(design),
  pieceCount: pieceCount(design),
  fabricCount: fabricCount(design),
});

/** "24×24 in", "4 pieces", "3 fabrics". */
export const formatFacts = (facts: QuiltFacts): [size: string, pieces: string, fabrics: string] => [
  formatSize(facts),
  counted(facts.pieceCount, 'piece'),
  counted(facts.fabricCount, 'fabric'),
];
