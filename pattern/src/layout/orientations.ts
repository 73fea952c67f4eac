import {
  bearingDeg,
  boxArea,
  boxCenter,
  boxHeight,
  boxOfPoints,
  boxRing,
  boxWidth,
  chainMatrices,
  distance,
  ORIGIN,
  pivotMatrix,
  pointsOf,
  type Matrix,
  type Point,
  type Size,
} from '@pressleaf/core';
import { fitsIn, HALF_TURN, MIRRORED } from '../geometry/moves';
import type { Orientation } from '../geometry/nesting';
import { halfTurned, silhouetteOf, type Silhouette } from '../geometry/silhouette';
import { transformSpot } from '../geometry/spot';
import type { StackedPiece } from '../pieces/stack';
import { transformLabel, type Label } from './drawing';
import { turnCaption, type Caption } from './labels';
import { labelEachPart } from './templateLabels';

/** A piece keeps the slant that it has on the quilt unless leveling it shrinks its box to this share. */
const WORTH_LEVELING = 0.85;
/** Turning a piece smaller than this saves no paper. */
const WORTH_TURNING_IN = 1.5;
const SLANTS_DEG = Array.from({ length: 36 }, (_, step) => 5 * step);

/** Reversed, then turned. The silhouette takes in the labels. */
export interface TemplateOrientation extends Orientation {
  readonly labels: readonly Label[];
}

const turnedBy = (degrees: number): Matrix => chainMatrices(MIRRORED, pivotMatrix(ORIGIN, degrees));

function farthestFrom(from: Point, points: readonly Point[]): Point {
  let farthest = from;
  let reach = 0;
  for (const point of points) {
    const away = distance(from, point);
    if (away <= reach) continue;
    farthest = point;
    reach = away;
  }
  return farthest;
}

/** The turns that lay a reversed piece level, and on end. */
function squareTurns({ outline, box }: StackedPiece): number[] {
  const points = pointsOf(outline);
  const tip = farthestFrom(boxCenter(box), points);
  const degrees = bearingDeg(tip, farthestFrom(tip, points));
  const level = boxOfPoints(points, turnedBy(degrees));
  return boxArea(level) < WORTH_LEVELING * boxArea(box) ? [degrees, degrees + 90] : [0, 90];
}

/** The labels turn with the piece, so they need not be placed again. */
function bothWaysUp(matrix: Matrix, silhouette: Silhouette, labels: readonly Label[]): TemplateOrientation[] {
  const upsideDown = {
    matrix: chainMatrices(matrix, HALF_TURN),
    labels: labels.map(label => transformLabel(label, HALF_TURN)),
    silhouette: halfTurned(silhouette),
  };
  return [{ matrix, labels, silhouette }, upsideDown];
}

/** The ways in which a piece and its label fit an area: square to it, or failing that, corner to corner. */
export function orientationsWithin(piece: StackedPiece, caption: Caption, area: Size): TemplateOrientation[] {
  const lengthIn = Math.max(boxWidth(piece.box), boxHeight(piece.box));
  if (lengthIn > Math.hypot(area.widthIn, area.heightIn)) return [];
  const points = pointsOf(piece.outline);
  const fittingAt = (degrees: number): TemplateOrientation[] => {
    const matrix = turnedBy(degrees);
    if (!fitsIn(boxOfPoints(points, matrix), area)) return [];
    const moved = piece.middles.map(spot => transformSpot(spot, matrix));
    const outline = moved.flatMap(spot => spot.region);
    const labels = labelEachPart(turnCaption(caption, matrix), outline, moved);
    const silhouette = silhouetteOf([...outline, ...labels.map(label => boxRing(label.box))]);
    return fitsIn(silhouette.box, area) ? bothWaysUp(matrix, silhouette, labels) : [];
  };
  let orientations = (lengthIn < WORTH_TURNING_IN ? [0] : squareTurns(piece)).flatMap(fittingAt);
  for (const degrees of SLANTS_DEG) if (orientations.length === 0) orientations = fittingAt(degrees);
  return orientations;
}

/** A large piece is labeled only once it is known which pages it lies on. */
export function unlabeledOrientations(piece: StackedPiece): TemplateOrientation[] {
  return [...new Set([...squareTurns(piece).flatMap(turn => [turn, turn + 30, turn + 60]), 0, 90])]
    .map(turnedBy)
    .flatMap(matrix => bothWaysUp(matrix, silhouetteOf(piece.outline, matrix), []));
}
