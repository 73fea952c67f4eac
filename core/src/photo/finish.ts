import type { Layer } from '../finish/layers';
import { finishOwnMotif, type OwnMotif } from '../finish/ownMotif';
import type { NewId } from '../schema/ids';
import type { Work } from '../work';

export const PHOTOS_CATEGORY = 'Photos';

/** Makes a preview's layers into a cuttable motif. They have their underlaps already. */
export const finishPhoto = (layers: readonly Layer[], title: string, madeAt: Date, newId: NewId): Work<OwnMotif> =>
  finishOwnMotif(layers, { title, category: PHOTOS_CATEGORY, madeAt, overhang: false }, newId);
