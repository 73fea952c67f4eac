import {
  boxHeight,
  boxOfBoxes,
  boxOfPoints,
  boxRing,
  boxWidth,
  chainMatrices,
  curvesOf,
  IDENTITY,
  pointsOf,
  transformRegion,
  type Box,
  type Curves,
  type CutPiece,
  type Matrix,
  type Region,
  type Size,
} from '@pressleaf/core';

/** Something for a blade to follow, in inches. */
export interface CutShape {
  /** Its name in an SVG. */
  readonly id: string;
  /** Its name in the printed pattern. */
  readonly label: string;
  readonly curves: Curves;
  /** The same line in short, straight steps. */
  readonly outline: Region;
  /** Takes both to their place in the file. */
  readonly matrix: Matrix;
}

/** What one file holds. Its shapes reach from 0,0 to its width and height, which is how cutter software measures it. */
export interface CutSheet extends Size {
  readonly shapes: readonly CutShape[];
}

export const shapeOfPiece = (piece: CutPiece, matrix: Matrix): CutShape => ({
  id: `piece-${piece.label}`,
  label: piece.label,
  curves: curvesOf(piece),
  outline: piece.outline,
  matrix,
});

export function shapeOfBox(id: string, box: Box): CutShape {
  const corners = boxRing(box);
  const pathData = `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`;
  return { id, label: id, curves: { pathData, matrix: IDENTITY }, outline: [corners], matrix: IDENTITY };
}

export function sheetOf(shapes: readonly CutShape[]): CutSheet {
  const bounds = boxOfBoxes(shapes.map(({ outline, matrix }) => boxOfPoints(pointsOf(outline), matrix)));
  const toCorner: Matrix = [1, 0, 0, 1, -bounds.left, -bounds.top];
  return {
    widthIn: boxWidth(bounds),
    heightIn: boxHeight(bounds),
    shapes: shapes.map(shape => ({ ...shape, matrix: chainMatrices(shape.matrix, toCorner) })),
  };
}

export const outlineInFile = ({ outline, matrix }: CutShape): Region => transformRegion(outline, matrix);
