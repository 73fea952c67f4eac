import type { Size } from '@pressleaf/core';
import { boxHeight, boxOfPoints, boxRing, boxWidth, type Box } from '@pressleaf/core/geometry/box';
import { applyMatrix, type Matrix } from '@pressleaf/core/geometry/matrix';
import type { Point } from '@pressleaf/core/geometry/point';

/** Templates are ironed to the back of the cloth, so each is the mirror image of its piece. */
export const MIRRORED: Matrix = [-1, 0, 0, 1, 0, 0];
export const HALF_TURN: Matrix = [-1, 0, 0, -1, 0, 0];

export const boxOfSize = ({ widthIn, heightIn }: Size): Box => ({ left: 0, top: 0, right: widthIn, bottom: heightIn });

export const sizeOfBox = (box: Box): Size => ({ widthIn: boxWidth(box), heightIn: boxHeight(box) });

export const boxDiagonal = (box: Box): number => Math.hypot(boxWidth(box), boxHeight(box));

export const transformBox = (box: Box, matrix: Matrix): Box => boxOfPoints(boxRing(box), matrix);

/** Turns and mirrors a direction as the matrix would, without moving it. */
export const transformDirection = (direction: Point, [a, b, c, d]: Matrix): Point =>
  applyMatrix([a, b, c, d, 0, 0], direction);

export const boxAround = ({ x, y }: Point, width: number, height: number): Box => ({
  left: x - width / 2,
  top: y - height / 2,
  right: x + width / 2,
  bottom: y + height / 2,
});

export const fitsIn = (box: Box, area: Size): boolean =>
  boxWidth(box) <= area.widthIn && boxHeight(box) <= area.heightIn;
