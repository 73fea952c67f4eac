import { boxHeight, boxWidth, regionBounds, sumOf, type Box, type Region, type Size } from '@pressleaf/core';
import { HALF_TURN, transformBox } from './moves';

/** Shapes are nested a row of this height at a time. */
export const ROW_IN = 0.14;

export interface Span {
  readonly left: number;
  readonly right: number;
}

/** How far a shape reaches each way in each row. Holes count as solid, so nothing is nested where scissors cannot go. */
export interface Silhouette extends Size {
  readonly box: Box;
  /** From the box's top-left corner. A row that falls between two parts of the shape is missing. */
  readonly spans: readonly (Span & { readonly row: number })[];
  readonly area: number;
}

/** A span for each of a number of rows, which starts empty and only widens. */
export class RowSpans {
  private readonly rows: { row: number; left: number; right: number }[] = [];

  constructor(count: number) {
    for (let row = 0; row < count; row++) this.rows.push({ row, left: Infinity, right: -Infinity });
  }

  widen(row: number, left: number, right: number): void {
    const span = this.rows[row];
    if (span && left < span.left) span.left = left;
    if (span && right > span.right) span.right = right;
  }

  filled(): Silhouette['spans'] {
    return this.rows.filter(span => span.left <= span.right);
  }
}

export const rowsIn = (box: Box): number => Math.floor(boxHeight(box) / ROW_IN) + 1;

function silhouetteFrom(box: Box, rows: RowSpans): Silhouette {
  const spans = rows.filled();
  return {
    box,
    widthIn: boxWidth(box),
    heightIn: boxHeight(box),
    spans,
    area: ROW_IN * sumOf(spans, span => span.right - span.left),
  };
}

export function silhouetteOf(region: Region): Silhouette {
  const box = regionBounds(region);
  const { left, top } = box;
  const width = boxWidth(box);
  const rows = new RowSpans(rowsIn(box));
  for (const ring of region) {
    ring.forEach((end, index) => {
      const start = ring[(index || ring.length) - 1] ?? end;
      const from = Math.floor((start.y - top) / ROW_IN);
      const to = Math.floor((end.y - top) / ROW_IN);
      rows.widen(to, end.x - left, end.x - left);
      for (let row = Math.min(from, to) + 1; row <= Math.max(from, to); row++) {
        const exact = start.x - left + ((end.x - start.x) * (top + row * ROW_IN - start.y)) / (end.y - start.y);
        // Rounding must not leave a span wider than the box, or a shape that just fits a page would find no place on it.
        const crossing = Math.max(0, Math.min(width, exact));
        rows.widen(row - 1, crossing, crossing);
        rows.widen(row, crossing, crossing);
      }
    });
  }
  return silhouetteFrom(box, rows);
}

/** Upside down. Rows count from the top, so each span now lies across two. */
export function halfTurned({ box, widthIn, spans }: Silhouette): Silhouette {
  const count = rowsIn(box);
  const rows = new RowSpans(count);
  for (const { row, left, right } of spans) {
    rows.widen(count - 1 - row, widthIn - right, widthIn - left);
    rows.widen(Math.max(0, count - 2 - row), widthIn - right, widthIn - left);
  }
  return silhouetteFrom(transformBox(box, HALF_TURN), rows);
}
