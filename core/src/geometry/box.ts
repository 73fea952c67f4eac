import { IDENTITY, type Matrix } from './matrix';
import type { Point } from './point';

export interface Box {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export const boxWidth = (box: Box): number => box.right - box.left;

export const boxHeight = (box: Box): number => box.bottom - box.top;

export const boxArea = (box: Box): number => boxWidth(box) * boxHeight(box);

export const boxCenter = (box: Box): Point => ({ x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 });

export const growBox = (box: Box, margin: number): Box => ({
  left: box.left - margin,
  top: box.top - margin,
  right: box.right + margin,
  bottom: box.bottom + margin,
});

/** Boxes that only touch do not overlap. */
export const boxesOverlap = (a: Box, b: Box): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const boxContainsBox = (outer: Box, inner: Box): boolean =>
  outer.left <= inner.left && outer.top <= inner.top && outer.right >= inner.right && outer.bottom >= inner.bottom;

export const boxContainsPoint = (box: Box, point: Point, margin = 0): boolean =>
  point.x >= box.left - margin &&
  point.x <= box.right + margin &&
  point.y >= box.top - margin &&
  point.y <= box.bottom + margin;

/** One bit for each side of a box that a point lies beyond. A segment whose ends share a bit misses the box. */
export const sidesBeyond = ({ x, y }: Point, box: Box): number =>
  (x < box.left ? 1 : 0) | (x > box.right ? 2 : 0) | (y < box.top ? 4 : 0) | (y > box.bottom ? 8 : 0);

/** The corners, clockwise from the top left. */
export const boxRing = ({ left, top, right, bottom }: Box): [Point, Point, Point, Point] => [
  { x: left, y: top },
  { x: right, y: top },
  { x: right, y: bottom },
  { x: left, y: bottom },
];

/** The box around points after a matrix moves them. It allocates no points, since phones run it on every edit. */
export function boxOfPoints(points: readonly Point[], matrix: Matrix = IDENTITY): Box {
  const { 0: a, 1: b, 2: c, 3: d, 4: e, 5: f } = matrix;
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  points.forEach(point => {
    const x = a * point.x + c * point.y + e;
    const y = b * point.x + d * point.y + f;
    if (x < box.left) box.left = x;
    if (x > box.right) box.right = x;
    if (y < box.top) box.top = y;
    if (y > box.bottom) box.bottom = y;
  });
  return box;
}

export const boxOfBoxes = (boxes: readonly Box[]): Box => boxOfPoints(boxes.flatMap(boxRing));

/** A box, with a hole if given, as SVG path data. */
export function framePath(box: Box, hole?: Box): string {
  const outline = `M${box.left} ${box.top}H${box.right}V${box.bottom}H${box.left}Z`;
  return hole ? `${outline}M${hole.left} ${hole.top}V${hole.bottom}H${hole.right}V${hole.top}Z` : outline;
}
