import type { Point } from './point';

/** In the order of SVG's `matrix(a b c d e f)`. */
export type Matrix = readonly [number, number, number, number, number, number];

export const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];

export const applyMatrix = (m: Matrix, point: Point): Point => ({
  x: m[0] * point.x + m[2] * point.y + m[4],
  y: m[1] * point.x + m[3] * point.y + m[5],
});

/** One move and then another. */
export const chainMatrices = (first: Matrix, then: Matrix): Matrix => [
  then[0] * first[0] + then[2] * first[1],
  then[1] * first[0] + then[3] * first[1],
  then[0] * first[2] + then[2] * first[3],
  then[1] * first[2] + then[3] * first[3],
  then[0] * first[4] + then[2] * first[5] + then[4],
  then[1] * first[4] + then[3] * first[5] + then[5],
];

/** Negative when the matrix mirrors. */
export const determinant = (m: Matrix): number => m[0] * m[3] - m[1] * m[2];

export function invertMatrix(m: Matrix): Matrix {
  const scale = 1 / determinant(m);
  return [
    m[3] * scale,
    -m[1] * scale,
    -m[2] * scale,
    m[0] * scale,
    (m[2] * m[5] - m[3] * m[4]) * scale,
    (m[1] * m[4] - m[0] * m[5]) * scale,
  ];
}

/** Scales and turns clockwise about a pivot. */
export function pivotMatrix(pivot: Point, degrees: number, factor = 1): Matrix {
  const cos = Math.cos((degrees * Math.PI) / 180) * factor;
  const sin = Math.sin((degrees * Math.PI) / 180) * factor;
  return [cos, sin, -sin, cos, pivot.x - cos * pivot.x + sin * pivot.y, pivot.y - sin * pivot.x - cos * pivot.y];
}
