import { chainMatrices, type Box, type Matrix, type Size } from '@pressleaf/core';
import { printUpOf } from '@pressleaf/core/yardage';
import type { FabricLine } from '../fabricLines';
import { boxDiagonal } from '../geometry/moves';
import { boxOfPosition, shiftTo, type Position, type Nestable } from '../geometry/nesting';
import type { StackedPiece } from '../pieces/stack';
import { transformLabel, transformStroke, type Drawing, type Label } from './drawing';
import type { Caption } from './labels';
import { orientationsWithin, unlabeledOrientations, type TemplateOrientation } from './orientations';

/** From corner to corner of its box, against the width of the page. */
const MEDIUM_SHARE_OF_PAGE = 0.5;

/** A piece that has yet to be given its place in the tracing guide. */
export interface LooseTemplate extends Nestable<TemplateOrientation> {
  readonly piece: StackedPiece;
  readonly line: FabricLine;
  readonly caption: Caption;
  /** A large one needs several pages, and a medium one a good part of one. */
  readonly size: 'small' | 'medium' | 'large';
}

export type TemplatePosition = Position<LooseTemplate>;

/** One piece where it lies in the tracing guide: reversed, with its number and fabric code. */
export interface Template {
  readonly piece: StackedPiece;
  readonly line: FabricLine;
  /** From the quilt's inches to the guide's. */
  readonly matrix: Matrix;
  /** Round its outline. */
  readonly box: Box;
  readonly labels: readonly Label[];
}

export function looseTemplate(piece: StackedPiece, line: FabricLine, page: Size): LooseTemplate {
  const caption = {
    text: `${piece.label} ${line.code}`,
    up: line.look.directional ? printUpOf(piece.placed) : undefined,
  };
  const isMedium = boxDiagonal(piece.box) > MEDIUM_SHARE_OF_PAGE * page.widthIn;
  const orientations = orientationsWithin(piece, caption, page);
  if (orientations.length === 0)
    return { piece, line, caption, size: 'large', orientations: unlabeledOrientations(piece) };
  return { piece, line, caption, size: isMedium ? 'medium' : 'small', orientations };
}

export function templateAt(position: TemplatePosition): Template {
  const { piece, line } = position.item;
  const shift = shiftTo(position);
  const matrix = chainMatrices(position.orientation.matrix, shift);
  const labels = position.orientation.labels.map(label => transformLabel(label, shift));
  return { piece, line, matrix, box: boxOfPosition(position), labels };
}

/** Made when it is needed, since a second copy of every outline would be much of a large pattern's memory. */
export const drawingOf = ({ piece, matrix, labels }: Template): Drawing => ({
  strokes: piece.edges.map(({ covered, points }) =>
    transformStroke({ kind: covered ? 'under' : 'edge', points }, matrix),
  ),
  labels,
});
