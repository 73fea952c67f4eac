import { type Box, boxCenter, boxHeight, boxOfBoxes, boxOfPoints, boxRing, boxWidth } from '../geometry/box';
import { simplify } from '../geometry/clipping';
import { fitPathData } from '../geometry/curveFit';
import { CUTTABLE } from '../geometry/cuttable';
import { chainMatrices, invertMatrix, type Matrix } from '../geometry/matrix';
import { keptBounds } from '../geometry/neighbors';
import { transformRegion } from '../geometry/region';
import { shapeOf } from '../geometry/shape';
import { LimitError } from '../limits';
import type { Motif, Piece } from '../schema/motif';
import { asStage, mapInSteps, runWhole, type Work } from '../work';
import { cutPieces, type Dropped } from './cutPieces';
import type { Layer } from './layers';
import { namePieces } from './pieceNames';
import { SAFE_WIDTH_IN, strengthen } from './repair';
import { narrowPartOf, SAFE_SCALE, smallestScale } from './rules';
import { withUnderlaps } from './underlaps';

const FIT_TOLERANCE_IN = 0.009;
const UNDERLAP_NOTE = 'gave an underlap to a piece that only touched its neighbor';

export type MotifGeometry = Pick<Motif, 'widthIn' | 'heightIn' | 'minScale' | 'pieces'>;

export interface FinishOptions {
  /** Scales the layers so that their longer side is this long. Without it they are in inches, and keep their size. */
  readonly sizeIn?: number;
  /** Runs each layer this far under those that it only touches. The layers must then be in inches. */
  readonly underlapIn?: number;
  /** False stops a piece from growing by a thread's width over an edge that it shares with a lower one. */
  readonly overhang?: boolean;
}

export interface Finished {
  readonly geometry: MotifGeometry;
  /** For each piece, the index of the layer that it came from. */
  readonly layerIndexes: readonly number[];
  /** In the drawing's own coordinates. */
  readonly dropped: readonly Dropped[];
  readonly repairs: readonly string[];
  /** From the drawing's coordinates to the motif's inches. */
  readonly matrix: Matrix;
}

export const layersBounds = (layers: readonly Layer[]): Box =>
  boxOfBoxes(layers.flatMap(({ region }) => (region.some(ring => ring.length > 0) ? keptBounds(region) : [])));

/** Centers layers on 0,0 and makes their longer side `sizeIn`. */
function fittingMatrix(layers: readonly Layer[], sizeIn: number | undefined): Matrix {
  const bounds = layersBounds(layers);
  const factor = sizeIn === undefined ? 1 : sizeIn / Math.max(boxWidth(bounds), boxHeight(bounds));
  const center = boxCenter(bounds);
  return [factor, 0, 0, factor, -center.x * factor, -center.y * factor];
}

/** Fitting can tip a borderline piece over a rule; such a piece is strengthened again and fitted more closely. */
function fitCuttable({ pieceId, name, region, fabricId }: Layer & Pick<Piece, 'pieceId'>): Piece {
  const piece = { pieceId, name, pathData: fitPathData(region, FIT_TOLERANCE_IN), defaultFabricId: fabricId };
  if (!narrowPartOf(piece)) return piece;
  const sturdier = [0.11, CUTTABLE.widthIn, SAFE_WIDTH_IN].reduce(strengthen, region);
  return { ...piece, pathData: fitPathData(sturdier, FIT_TOLERANCE_IN / 2) };
}

const roundInches = (inches: number): number => Math.round(inches * 100) / 100;

/** Turns layers, back to front, into cuttable, named pieces centered on 0,0. Null if nothing is wide enough to cut. */
export function* finishLayers(
  layers: readonly Layer[],
  { sizeIn, underlapIn, overhang = true }: FinishOptions = {},
): Work<Finished | null> {
  const lapped = underlapIn ? yield* asStage(0, 0.18, withUnderlaps(layers, underlapIn)) : layers;
  const toInches = fittingMatrix(lapped, sizeIn);
  const sizing = mapInSteps(lapped, layer => ({
    ...layer,
    region: simplify(transformRegion(layer.region, toInches), 0.0002),
  }));
  const sized = yield* asStage(0.18, 0.2, sizing);
  const cut = yield* asStage(0.2, 0.7, cutPieces(sized, overhang));
  if (cut.pieces.length === 0) return null;

  // Rounding tips and leaving out scraps have moved the bounds a little.
  const recenter = fittingMatrix(cut.pieces, sizeIn);
  const bounds = boxOfPoints(boxRing(layersBounds(cut.pieces)), recenter);
  const fitting = mapInSteps(namePieces(cut.pieces), piece =>
    fitCuttable({ ...piece, region: transformRegion(piece.region, recenter) }),
  );
  const pieces = yield* asStage(0.7, 1, fitting);
  return {
    geometry: {
      widthIn: roundInches(boxWidth(bounds)),
      heightIn: roundInches(boxHeight(bounds)),
      minScale: SAFE_SCALE,
      pieces,
    },
    layerIndexes: cut.pieces.map(piece => piece.layerIndex),
    dropped: cut.dropped.map(part => ({ ...part, region: transformRegion(part.region, invertMatrix(toInches)) })),
    repairs: [...lapped.flatMap((layer, index) => (layer === layers[index] ? [] : UNDERLAP_NOTE)), ...cut.repairs],
    matrix: chainMatrices(toInches, recenter),
  };
}

/** Finishes a drawing for the library, in one go. It also measures how far the motif can shrink, which is slow. */
export function finishArtwork(layers: readonly Layer[], options?: FinishOptions): Finished {
  const finished = runWhole(finishLayers(layers, options));
  if (!finished)
    throw new LimitError('Nothing in it is wide enough to cut at this size. Make it larger or its lines bolder.');
  const minScale = smallestScale(finished.geometry.pieces.map(piece => shapeOf(piece).region));
  return { ...finished, geometry: { ...finished.geometry, minScale } };
}
