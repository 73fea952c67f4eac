import { boxesOverlap, type Box } from '@pressleaf/core/geometry/box';
import { applyMatrix, type Matrix } from '@pressleaf/core/geometry/matrix';
import type { Point } from '@pressleaf/core/geometry/point';
import { clipPolyline, polylineTouchesBox, type Polyline } from '@pressleaf/core/geometry/polyline';
import { transformBox, transformDirection } from '../geometry/moves';

/** `under` is a covered edge that is still cut along; `ghost` is the same edge on the fusing guide. */
export type StrokeKind = 'ghost' | 'seam' | 'crease' | 'center' | 'arrow' | 'under' | 'edge' | 'leader' | 'dot';

export interface Stroke {
  readonly kind: StrokeKind;
  readonly points: Polyline;
}

export interface Label {
  readonly text: string;
  /** From the tail to the head of an arrow that follows the text, in inches. */
  readonly arrow?: Point;
  readonly sizePt: number;
  /** The text with a little air round it. */
  readonly box: Box;
}

/** Line art at full size, in inches. */
export interface Drawing {
  readonly strokes: readonly Stroke[];
  readonly labels: readonly Label[];
}

export const BLANK: Drawing = { strokes: [], labels: [] };

export const transformStroke = ({ kind, points }: Stroke, matrix: Matrix): Stroke => ({
  kind,
  points: points.map(point => applyMatrix(matrix, point)),
});

/** The text stays upright, so the matrix must leave its box level. */
export const transformLabel = (label: Label, matrix: Matrix): Label => ({
  ...label,
  arrow: label.arrow && transformDirection(label.arrow, matrix),
  box: transformBox(label.box, matrix),
});

export const transformDrawing = ({ strokes, labels }: Drawing, matrix: Matrix): Drawing => ({
  strokes: strokes.map(stroke => transformStroke(stroke, matrix)),
  labels: labels.map(label => transformLabel(label, matrix)),
});

export const mergeDrawings = (drawings: readonly Drawing[]): Drawing => ({
  strokes: drawings.flatMap(drawing => drawing.strokes),
  labels: drawings.flatMap(drawing => drawing.labels),
});

export const clipDrawing = ({ strokes, labels }: Drawing, box: Box): Drawing => ({
  strokes: strokes.flatMap(({ kind, points: line }) => clipPolyline(line, box).map(points => ({ kind, points }))),
  labels: labels.filter(label => boxesOverlap(label.box, box)),
});

export const showsIn = ({ strokes, labels }: Drawing, box: Box): boolean =>
  labels.some(label => boxesOverlap(label.box, box)) || strokes.some(stroke => polylineTouchesBox(stroke.points, box));
