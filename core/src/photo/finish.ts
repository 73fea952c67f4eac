import type { Layer } from '../finish/layers';
import { finishOwnMotif, type OwnMotif } from '../finish/ownMotif';
import { islands, offset } from '../geometry/clipping';
import type { NewId } from '../schema/ids';
import { mapInSteps, withoutProgress, type Work } from '../work';
import { withoutPinholes } from './pinholes';

export const PHOTOS_CATEGORY = 'Photos';

const BRIDGE_IN = 0.03;

/** Smoothing can make the sides of a narrow neck cross, which would part one piece into two. */
function inOnePiece(layer: Layer): Layer {
  const parts = islands(layer.region);
  return parts.length > 1 ? { ...layer, region: offset(parts.flat(), BRIDGE_IN) } : layer;
}

/** Makes a preview's layers into a cuttable motif. They have their underlaps already. */
export function* finishPhoto(layers: readonly Layer[], title: string, madeAt: Date, newId: NewId): Work<OwnMotif> {
  const whole = yield* withoutPinholes(yield* withoutProgress(mapInSteps(layers, inOnePiece)));
  return yield* finishOwnMotif(whole, { title, category: PHOTOS_CATEGORY, madeAt, overhang: false }, newId);
}
