import {
  boxHeight,
  boxOfBoxes,
  boxRing,
  boxWidth,
  curvesOf,
  regionBounds,
  transformRegion,
  type Box,
  type CutPiece,
  type Matrix,
  type Region,
  type Size,
} from '@pressleaf/core';
import svgpath from 'svgpath';

/** Something for a blade to follow, in inches. */
export interface CutShape {
  /** Its name in an SVG. */
  readonly id: string;
  /** Its name in the printed pattern. */
  readonly label: string;
  /** Smooth, as absolute M, L, C and Z commands. */
  readonly pathData: string;
  /** The same line in short, straight steps. */
  readonly outline: Region;
}

/** What one file holds. Its shapes reach from 0,0 to its width and height, which is how cutter software measures it. */
export interface CutSheet extends Size {
  readonly shapes: readonly CutShape[];
}

const moved = (shape: CutShape, matrix: Matrix): CutShape => ({
  ...shape,
  pathData: svgpath(shape.pathData)
    .matrix([...matrix])
    .toString(),
  outline: transformRegion(shape.outline, matrix),
});

export const shapeOfPiece = (piece: CutPiece, matrix: Matrix): CutShape =>
  moved({ id: `piece-${piece.label}`, label: piece.label, pathData: curvesOf(piece), outline: piece.outline }, matrix);

export function shapeOfBox(id: string, box: Box): CutShape {
  const corners = boxRing(box);
  return { id, label: id, pathData: `M${corners.map(({ x, y }) => `${x} ${y}`).join('L')}Z`, outline: [corners] };
}

export function sheetOf(shapes: readonly CutShape[]): CutSheet {
  const bounds = boxOfBoxes(shapes.map(shape => regionBounds(shape.outline)));
  return {
    widthIn: boxWidth(bounds),
    heightIn: boxHeight(bounds),
    shapes: shapes.map(shape => moved(shape, [1, 0, 0, 1, -bounds.left, -bounds.top])),
  };
}
