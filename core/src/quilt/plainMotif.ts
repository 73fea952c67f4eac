import type { Motif } from '../schema/motif';

type Essentials = Pick<Motif, 'id' | 'title' | 'category' | 'widthIn' | 'heightIn' | 'minScale' | 'addedAt' | 'pieces'>;

/** A motif that is not from the library, and so has no credit, license or tags. */
export const plainMotif = (essentials: Essentials): Motif => ({
  artistCredit: '',
  license: '',
  svgUrl: '',
  tags: [],
  retired: false,
  ...essentials,
});
