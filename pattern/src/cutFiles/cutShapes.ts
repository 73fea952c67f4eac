import {
  boxHeight,
  boxOfBoxes,
  boxRing,
  boxWidth,
  chainMatrices,
  curvesOf,
  IDENTITY,
  regionBounds,
  transformRegion,
  type Box,
  type Curves,
  type CutPiece,
  type Matrix,
  type Region,
  type Size,
} from '@pressleaf/core';

/** Something for a blade to follow, in inches. */
export interface CutShape extends Curves {
  /** Its name in an SVG. */
  readonly id: string;
  /** Its name in the printed pattern. */
  readonly label: string;
  /** The same line in short, straight steps, already in its place. */
  readonly outline: Region;
}

/** What one file holds. Its shapes reach from 0,0 to its width and height, which is how cutter software measures it. */
export interface CutSheet extends Size {
  readonly shapes: readonly CutShape[];
}

const moved = (shape: CutShape, matrix: Matrix): CutShape => ({
  ...shape,
  matrix: chainMatrices(shape.matrix, matrix),
  outline: transformRegion(shape.outline, matrix),
});

export const shapeOfPiece = (piece: CutPiece, matrix: Matrix): CutShape =>
  moved({ id: `piece-${piece.label}`, label: piece.label, ...curvesOf(piece), outline: piece.outline }, matrix);

export function shapeOfBox(id: string, box: Box): CutShape {
  const corners = boxRing(box);
  return {
    id,
    label: id,
    pathData: `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`,
    matrix: IDENTITY,
    outline: [corners],
  };
}

export function sheetOf(shapes: readonly CutShape[]): CutSheet {
  const bounds = boxOfBoxes(shapes.map(shape => regionBounds(shape.outline)));
  return {
    widthIn: boxWidth(bounds),
    heightIn: boxHeight(bounds),
    shapes: shapes.map(shape => moved(shape, [1, 0, 0, 1, -bounds.left, -bounds.top])),
  };
}
