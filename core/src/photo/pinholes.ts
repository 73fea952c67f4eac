import { batchesOf } from '../collections';
import type { Layer } from '../finish/layers';
import { SAFE_WIDTH_IN } from '../finish/repair';
import { intersect, offset, unite } from '../geometry/clipping';
import { holdsCircle, holesOf } from '../geometry/cuttable';
import { keptBounds, mayTouch } from '../geometry/neighbors';
import type { Region } from '../geometry/region';
import type { Work } from '../work';

const LAYERS_PER_STEP = 4;
const TOUCHING_IN = 0.005;

function* findPinholes(layers: readonly Layer[]): Work<Region[]> {
  // Working from the top down keeps the outline of what is covered short.
  const regions = layers.map(({ region }) => region).sort((one, other) => keptBounds(one).top - keptBounds(other).top);
  let covered: Region = [];
  for (const batch of batchesOf(regions, LAYERS_PER_STEP)) {
    covered = unite(covered, ...batch);
    yield;
  }
  return holesOf(covered).filter(hole => !holdsCircle(hole, SAFE_WIDTH_IN));
}

/**
 * Where several narrow pieces meet, smoothing can draw all of them back from one spot. The lowest is run on under it.
 * A hole that is wide enough to cut is part of the picture, and stays.
 */
export function* withoutPinholes(layers: readonly Layer[]): Work<Layer[]> {
  const mended = [...layers];
  for (const hole of yield* findPinholes(layers)) {
    const rim = offset(hole, TOUCHING_IN);
    const lowest = mended.findIndex(({ region }) => mayTouch(region, rim) && intersect(region, rim).length > 0);
    const layer = mended[lowest];
    if (layer) mended[lowest] = { ...layer, region: unite(layer.region, offset(hole, SAFE_WIDTH_IN / 2)) };
    yield;
  }
  return mended;
}
