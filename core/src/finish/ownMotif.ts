import { boxHeight, boxWidth } from '../geometry/box';
import type { Point } from '../geometry/point';
import { LimitError, LIMITS } from '../limits';
import { TOO_MANY_PIECES } from '../quilt/designLimits';
import { plainMotif } from '../quilt/plainMotif';
import { type NewId, OWN_PREFIX } from '../schema/ids';
import type { Motif } from '../schema/motif';
import type { Work } from '../work';
import { type Finished, finishLayers, type FinishOptions, layersBounds } from './finishLayers';
import type { Layer } from './layers';
import { outlineProblem } from './rules';

export interface OwnMotifOptions extends Omit<FinishOptions, 'sizeIn'>, Pick<Motif, 'title' | 'category'> {
  readonly madeAt: Date;
}

export interface OwnMotif extends Pick<Finished, 'layerIndexes' | 'dropped' | 'repairs'> {
  readonly motif: Motif;
  /** Placed here at scale 1, its pieces lie where the layers did. */
  readonly center: Point;
}

/**
 * Turns layers, back to front and in the quilt's inches, into a cuttable motif for a design's `ownMotifs`.
 * If they cannot be made cuttable, it throws a `LimitError` that says why.
 */
export function* finishOwnMotif(
  layers: readonly Layer[],
  { title, category, madeAt, ...options }: OwnMotifOptions,
  newId: NewId,
): Work<OwnMotif> {
  if (layers.length > LIMITS.pieces) throw new LimitError(TOO_MANY_PIECES);
  const bounds = layersBounds(layers);
  refuseOversize(boxWidth(bounds), boxHeight(bounds));

  const finished = yield* finishLayers(layers, options);
  if (!finished) throw new LimitError('That shape is too thin to cut. Make it at least ⅛ in wide.');
  const { geometry, matrix, ...report } = finished;
  // Repairs can add a little to its size.
  refuseOversize(geometry.widthIn, geometry.heightIn);
  for (const piece of geometry.pieces) {
    const problem = outlineProblem(piece);
    if (problem) throw new LimitError(`That could not be cut from cloth: “${piece.name}” ${problem}.`);
    yield;
  }
  const motif = plainMotif({ id: OWN_PREFIX + newId(), title, category, addedAt: madeAt.toISOString(), ...geometry });
  return { motif, center: { x: -matrix[4], y: -matrix[5] }, ...report };
}

function refuseOversize(widthIn: number, heightIn: number): void {
  if (Math.max(widthIn, heightIn) > LIMITS.motifSideIn) {
    throw new LimitError(`A shape is at most ${LIMITS.motifSideIn} in across`);
  }
}
