import {
  boxesOverlap,
  boxOfBoxes,
  growBox,
  regionBounds,
  transformRegion,
  type Box,
  type Matrix,
  type Region,
} from '@pressleaf/core';
import { edgeTouchesBox } from '../geometry/polyline';
import { partsOf, spotIn } from '../geometry/spot';
import type { StackedPiece } from '../pieces/stack';
import { transformDrawing, type Drawing, type Label, type Stroke } from './drawing';
import { labelBeside, labelInside, type BoxTest } from './labels';

const BESIDE_GAP_IN = 0.02;
const BESIDE_REACH_IN = 6;

/** One piece of the tracing guide: reversed, with its number and fabric code. */
export interface Template {
  readonly number: number;
  readonly text: string;
  readonly outline: Region;
  readonly drawing: Drawing;
  /** Round the outline and the labels. */
  readonly box: Box;
}

/** One label for each part, since trimming can leave a piece in several. Fewer if `isAllowed` leaves no room. */
export function labelParts(text: string, outline: Region, isAllowed: BoxTest = () => true): Label[] {
  const labels: Label[] = [];
  const isFree: BoxTest = box => isAllowed(box) && !labels.some(label => boxesOverlap(label.box, box));
  const isClear: BoxTest = box => isFree(box) && !edgeTouchesBox(outline, growBox(box, BESIDE_GAP_IN));
  for (const spot of partsOf(outline).map(spotIn)) {
    const reach = { min: spot.clearanceIn + 2 * BESIDE_GAP_IN, max: BESIDE_REACH_IN };
    const label = labelInside(text, spot, isFree) ?? labelBeside(text, spot.point, reach, isClear);
    if (label) labels.push(label);
  }
  return labels;
}

export function templateOf(piece: StackedPiece, fabricCode: string, mirror: Matrix): Template {
  const text = `${piece.number} ${fabricCode}`;
  const outline = transformRegion(piece.outline, mirror);
  const labels = labelParts(text, outline);
  const strokes = piece.edges.map(({ covered, points }): Stroke => ({ kind: covered ? 'under' : 'edge', points }));
  return {
    number: piece.number,
    text,
    outline,
    drawing: { ...transformDrawing({ strokes, labels: [] }, mirror), labels },
    box: boxOfBoxes([regionBounds(outline), ...labels.map(label => label.box)]),
  };
}
