import { type Box, boxCenter, boxHeight, boxOfPoints, boxRing, boxWidth } from '../geometry/box';
import { direction } from '../geometry/cubic';
import { chainMatrices, type Matrix } from '../geometry/matrix';
import { ORIGIN, type Point } from '../geometry/point';
import { pointsOf } from '../geometry/region';
import { roundStored } from '../limits';
import type { Size } from '../quilt/frame';
import type { PlacedPiece } from '../quilt/placedPieces';
import type { CutPiece } from '../trim/cutList';

/** Left all round a template when it is cut out roughly. */
export const ROUGH_CUT_MARGIN_IN = 0.25;

const UP: Point = { x: 0, y: -1 };
/** Clockwise. */
export const QUARTER_TURN: Matrix = [0, 1, -1, 0, 0, 0];

/** The rectangle of cloth that a piece is cut from. */
export interface Patch extends Size {
  readonly label: string;
  /** Takes the piece from the quilt to the wrong side of its patch, whose middle is at 0,0. */
  readonly matrix: Matrix;
}

/** The rectangle of cloth or fusible web that a piece with these bounds is cut from. */
export const patchAround = (bounds: Box): Size => ({
  widthIn: roundStored(boxWidth(bounds) + 2 * ROUGH_CUT_MARGIN_IN),
  heightIn: roundStored(boxHeight(bounds) + 2 * ROUGH_CUT_MARGIN_IN),
});

/** Which way the top of a piece's print points on the quilt. The print turns and flips with the piece. */
export const printUpOf = ({ matrix }: PlacedPiece): Point => direction(ORIGIN, { x: -matrix[2], y: -matrix[3] });

/** A patch of a directional fabric is square to the print, and any other is square to the quilt. */
export function patchOf({ placed, label, outline, box }: CutPiece, directional: boolean): Patch {
  const up = directional ? printUpOf(placed) : UP;
  const mirroredUpright: Matrix = [up.y, -up.x, -up.x, -up.y, 0, 0];
  const bounds = boxOfPoints(up.x === 0 ? boxRing(box) : pointsOf(outline), mirroredUpright);
  const { x, y } = boxCenter(bounds);
  return { ...patchAround(bounds), label, matrix: chainMatrices(mirroredUpright, [1, 0, 0, 1, -x, -y]) };
}

/** Takes a patch's piece from the quilt to where the patch lies on the cloth. */
export function matrixOnCloth({ matrix }: Patch, box: Box, turned: boolean): Matrix {
  const { x, y } = boxCenter(box);
  return chainMatrices(turned ? chainMatrices(matrix, QUARTER_TURN) : matrix, [1, 0, 0, 1, x, y]);
}
