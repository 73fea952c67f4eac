import { applyMatrix, boxOfPoints, boxRing, type Box, type Matrix, type Point, type Size } from '@pressleaf/core';
import { fitsIn } from './skyline';

/** Templates are ironed to the back of the cloth, so each is the mirror image of its piece. */
export const MIRRORED: Matrix = [-1, 0, 0, 1, 0, 0];
export const MIRRORED_ON_ITS_SIDE: Matrix = [0, 1, 1, 0, 0, 0];

export const shiftBy = ({ x, y }: Point): Matrix => [1, 0, 0, 1, x, y];

export const transformBox = (box: Box, matrix: Matrix): Box =>
  boxOfPoints(boxRing(box).map(corner => applyMatrix(matrix, corner)));

export const boxAround = ({ x, y }: Point, width: number, height: number): Box => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2,
});

/** Upright if that fits the area, else on its side; undefined if neither does. */
export const mirrorToFit = (box: Box, area: Size): Matrix | undefined =>
  [MIRRORED, MIRRORED_ON_ITS_SIDE].find(mirror => fitsIn(transformBox(box, mirror), area));
