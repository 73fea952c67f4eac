import { chainMatrices, type Matrix, type Size } from '@pressleaf/core';
import type { FabricLine } from '../artwork';
import { shiftTo, type Position, type Nestable } from '../geometry/nesting';
import type { StackedPiece } from '../pieces/stack';
import { mergeDrawings, transformLabel, transformStroke, type Drawing } from './drawing';
import { orientationsWithin, unlabeledOrientations, type TemplateOrientation } from './orientations';

/** A piece that has yet to be given its place in the tracing guide. */
export interface LooseTemplate extends Nestable<TemplateOrientation> {
  readonly piece: StackedPiece;
  readonly line: FabricLine;
  readonly text: string;
  /** Whether it fits one page. */
  readonly isSmall: boolean;
}

export type TemplatePosition = Position<LooseTemplate>;

/** One piece where it lies in the tracing guide: reversed, with its number and fabric code. */
export interface Template {
  readonly piece: StackedPiece;
  readonly line: FabricLine;
  /** From the quilt's inches to the guide's. */
  readonly matrix: Matrix;
  readonly drawing: Drawing;
}

export function looseTemplate(piece: StackedPiece, line: FabricLine, page: Size): LooseTemplate {
  const text = `${piece.label} ${line.code}`;
  const onOnePage = orientationsWithin(piece, text, page);
  const isSmall = onOnePage.length > 0;
  return { piece, line, text, isSmall, orientations: isSmall ? onOnePage : unlabeledOrientations(piece) };
}

export function templateAt(position: TemplatePosition): Template {
  const { piece, line } = position.item;
  const shift = shiftTo(position);
  const matrix = chainMatrices(position.orientation.matrix, shift);
  const drawing = {
    strokes: piece.edges.map(({ covered, points }) =>
      transformStroke({ kind: covered ? 'under' : 'edge', points }, matrix),
    ),
    labels: position.orientation.labels.map(label => transformLabel(label, shift)),
  };
  return { piece, line, matrix, drawing };
}

export const drawingOf = (templates: readonly Template[]): Drawing =>
  mergeDrawings(templates.map(template => template.drawing));
