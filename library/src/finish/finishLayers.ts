import {
  boxCenter,
  boxHeight,
  boxWidth,
  chainMatrices,
  CUTTABLE,
  fitPathData,
  invertMatrix,
  regionBounds,
  shapeOf,
  simplify,
  transformRegion,
  type Matrix,
  type Motif,
  type Piece,
} from '@pressleaf/core';
import type { Layer } from '../kit/defineMotif';
import { cutPieces, type Dropped } from './cutPieces';
import { namePieces } from './pieceNames';
import { SAFE_WIDTH_IN, strengthen } from './repair';
import { narrowPartOf, smallestScale } from './rules';

const FIT_TOLERANCE_IN = 0.009;

export type Geometry = Pick<Motif, 'widthIn' | 'heightIn' | 'minScale' | 'pieces'>;

interface Finished {
  readonly geometry: Geometry;
  /** In the drawing's own coordinates. */
  readonly dropped: readonly Dropped[];
  readonly repairs: readonly string[];
  /** From the drawing's coordinates to the motif's inches. */
  readonly matrix: Matrix;
}

/** Centers layers on 0,0 and makes their longer side `sizeIn`. */
function fittingMatrix(layers: readonly Layer[], sizeIn: number | undefined): Matrix {
  const bounds = regionBounds(layers.flatMap(layer => layer.region));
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

/** Turns a drawing's layers into cuttable, named pieces. Without `sizeIn`, the layers are already in inches. */
export function finishLayers(layers: readonly Layer[], sizeIn?: number): Finished {
  const toInches = fittingMatrix(layers, sizeIn);
  const cut = cutPieces(
    layers.map(layer => ({ ...layer, region: simplify(transformRegion(layer.region, toInches), 0.0002) })),
  );
  if (cut.pieces.length === 0)
    throw new Error('Nothing in it is wide enough to cut at this size. Make it larger or its lines bolder.');

  // Rounded tips and dropped crumbs have moved the bounds a little.
  const trim = fittingMatrix(cut.pieces, sizeIn);
  const pieces = namePieces(cut.pieces).map(piece =>
    fitCuttable({ ...piece, region: transformRegion(piece.region, trim) }),
  );
  const regions = pieces.map(piece => shapeOf(piece).region);
  const bounds = regionBounds(
    transformRegion(
      cut.pieces.flatMap(piece => piece.region),
      trim,
    ),
  );
  return {
    geometry: {
      widthIn: roundInches(boxWidth(bounds)),
      heightIn: roundInches(boxHeight(bounds)),
      minScale: smallestScale(regions),
      pieces,
    },
    dropped: cut.dropped.map(part => ({ ...part, region: transformRegion(part.region, invertMatrix(toInches)) })),
    repairs: cut.repairs,
    matrix: chainMatrices(toInches, trim),
  };
}
