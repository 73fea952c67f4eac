import type { Size } from '@pressleaf/core';
import { type Box, boxHeight, boxOfPoints, boxWidth } from '@pressleaf/core/geometry/box';
import { IDENTITY, type Matrix } from '@pressleaf/core/geometry/matrix';
import { pointsOf, type Region } from '@pressleaf/core/geometry/region';
import { vertexAt } from '@pressleaf/core/geometry/vertices';
import { HALF_TURN, transformBox } from './moves';

/** Shapes are nested a row of this height at a time. */
export const ROW_IN = 0.088;

/** A span for each of a number of rows, which starts empty and only widens. Plain numbers, since there are millions. */
export class RowSpans {
  private readonly lefts: number[] = [];
  private readonly rights: number[] = [];

  constructor(readonly count: number) {
    // An array that is made at its full length may have gaps, which makes every read of it slower.
    for (let row = 0; row < count; row++) {
      this.lefts.push(Infinity);
      this.rights.push(-Infinity);
    }
  }

  left(row: number): number {
    return this.lefts[row] ?? Infinity;
  }

  right(row: number): number {
    return this.rights[row] ?? -Infinity;
  }

  widen(row: number, left: number, right: number): void {
    if (left < this.left(row)) this.lefts[row] = left;
    if (right > this.right(row)) this.rights[row] = right;
  }

  get area(): number {
    let length = 0;
    for (let row = 0; row < this.count; row++) length += Math.max(0, this.right(row) - this.left(row));
    return ROW_IN * length;
  }
}

/** How far a shape reaches each way in each row. Holes and bays count as solid. */
export interface Silhouette extends Size {
  readonly box: Box;
  /** From the box's top-left corner. */
  readonly spans: RowSpans;
  readonly area: number;
}

export const rowsIn = (box: Box): number => Math.floor(boxHeight(box) / ROW_IN) + 1;

const silhouetteFrom = (box: Box, spans: RowSpans): Silhouette => ({
  box,
  widthIn: boxWidth(box),
  heightIn: boxHeight(box),
  spans,
  area: spans.area,
});

/** Of a region as a matrix leaves it. It makes no moved copy of the points, since most silhouettes are only tried. */
export function silhouetteOf(region: Region, matrix: Matrix = IDENTITY): Silhouette {
  const { 0: a, 1: b, 2: c, 3: d, 4: e, 5: f } = matrix;
  const box = boxOfPoints(pointsOf(region), matrix);
  const { left, top } = box;
  const widthIn = boxWidth(box);
  const rows = new RowSpans(rowsIn(box));
  for (const ring of region) {
    const last = vertexAt(ring, -1);
    let startX = a * last.x + c * last.y + e;
    let startY = b * last.x + d * last.y + f;
    for (const { x, y } of ring) {
      const endX = a * x + c * y + e;
      const endY = b * x + d * y + f;
      const from = Math.floor((startY - top) / ROW_IN);
      const to = Math.floor((endY - top) / ROW_IN);
      rows.widen(to, endX - left, endX - left);
      for (let row = Math.min(from, to) + 1; row <= Math.max(from, to); row++) {
        const exact = startX - left + ((endX - startX) * (top + row * ROW_IN - startY)) / (endY - startY);
        // Rounding must not leave a span wider than the box, or a shape that just fits a page would find no place on it.
        const crossing = Math.max(0, Math.min(widthIn, exact));
        rows.widen(row - 1, crossing, crossing);
        rows.widen(row, crossing, crossing);
      }
      startX = endX;
      startY = endY;
    }
  }
  return silhouetteFrom(box, rows);
}

/** Upside down. Rows count from the top, so each span now lies across two. */
export function halfTurned({ box, widthIn, spans }: Silhouette): Silhouette {
  const rows = new RowSpans(spans.count);
  for (let row = 0; row < spans.count; row++) {
    const left = widthIn - spans.right(spans.count - 1 - row);
    const right = widthIn - spans.left(spans.count - 1 - row);
    rows.widen(row, left, right);
    if (row > 0) rows.widen(row - 1, left, right);
  }
  return silhouetteFrom(transformBox(box, HALF_TURN), rows);
}

/** A stretch of one row, which is counted from the top of a sheet. */
interface RowSpan {
  readonly row: number;
  left: number;
  right: number;
}

/** A stretch of an outline that stays in one row. It winds by 1 or -1 if it passes down or up through the row's middle. */
interface Passage extends RowSpan {
  winding: number;
}

function passagesOf(region: Region, top: number): Passage[] {
  const passages: Passage[] = [];
  for (const ring of region) {
    let start = vertexAt(ring, -1);
    let passage: Passage | undefined;
    for (const end of ring) {
      const from = (start.y - top) / ROW_IN;
      const to = (end.y - top) / ROW_IN;
      const step = to < from ? -1 : 1;
      const lastRow = Math.floor(to);
      let entryAt = start.x;
      for (let row = Math.floor(from); row !== lastRow + step; row += step) {
        const exitAt =
          row === lastRow ? end.x : start.x + ((end.x - start.x) * (row + Math.max(0, step) - from)) / (to - from);
        if (passage?.row !== row) passages.push((passage = { row, left: entryAt, right: entryAt, winding: 0 }));
        passage.left = Math.min(passage.left, exitAt);
        passage.right = Math.max(passage.right, exitAt);
        if (from > row + 0.5 !== to > row + 0.5) passage.winding += step;
        entryAt = exitAt;
      }
      start = end;
    }
  }
  return passages;
}

/** Every stretch of each row that a region touches, with the rows counted from `top`. */
export function spansByRow(region: Region, top: number): RowSpan[] {
  const spans: RowSpan[] = [];
  let last: RowSpan | undefined;
  let inside = 0;
  for (const passage of passagesOf(region, top).sort((a, b) => a.row - b.row || (a.left < b.left ? -1 : 1))) {
    if (last?.row === passage.row && (inside !== 0 || passage.left <= last.right)) {
      last.right = Math.max(last.right, passage.right);
    } else {
      spans.push((last = passage));
    }
    inside += passage.winding;
  }
  return spans;
}
