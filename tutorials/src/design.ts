import { addBorder, readDesign, motifPlacements, newDesign, type Design, type Motif } from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';
import { required } from './required';

export const FABRICS = { background: 'summer-clouds', border: 'marigold', backing: 'turquoise' };

const motif = (id: string): Motif => required(bundledCatalog().motif(id), `the motif "${id}"`);

/** The hills tuck under the border and the bird lies over it, so that both kinds of fusing are taught. */
export function sampleDesign(): Design {
  // Fixed ids, so that every remake shows the same pattern.
  let count = 0;
  const newId = (): string => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;
  const block = newDesign({
    id: newId(),
    name: 'Bluebird Morning',
    blockWidthIn: 10,
    blockHeightIn: 10,
    backgroundFabricId: FABRICS.background,
  });
  const hills = motifPlacements(motif('rolling-hills'), { x: 5, y: 8, scale: 0.4375, underBorders: true }, newId);
  const bird = motifPlacements(motif('bluebird'), { x: 4.2, y: 3.8, scale: 0.8 }, newId);
  return readDesign({
    ...addBorder(block, { id: newId(), widthIn: 1.5, fabricId: FABRICS.border }),
    backingFabricId: FABRICS.backing,
    placements: [...hills, ...bird].map((placement, z) => ({ ...placement, z })),
  });
}
