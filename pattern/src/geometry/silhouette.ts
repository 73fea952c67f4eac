import { clamp, groupBy, type Size, sumOf } from '@pressleaf/core';
import { type Box, boxHeight, boxWidth } from '@pressleaf/core/geometry/box';
import { type Region, regionBounds, type Ring } from '@pressleaf/core/geometry/region';
import { HALF_TURN, transformBox } from './moves';

/** Shapes are nested a row of this height at a time. */
export const ROW_IN = 0.088;

/** A span for each of a number of rows, which starts empty and only widens. Plain numbers, since there are millions. */
export class RowSpans {
  private readonly lefts: number[];
  private readonly rights: number[];

  constructor(readonly count: number) {
    this.lefts = Array<number>(count).fill(Infinity);
    this.rights = Array<number>(count).fill(-Infinity);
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
    return ROW_IN * sumOf(this.lefts, (left, row) => Math.max(0, this.right(row) - left));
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

export function silhouetteOf(region: Region): Silhouette {
  const box = regionBounds(region);
  const { left, top } = box;
  const across = { min: 0, max: boxWidth(box) };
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
        const crossing = clamp(exact, across);
        rows.widen(row - 1, crossing, crossing);
        rows.widen(row, crossing, crossing);
      }
    });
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

export interface Span {
  readonly left: number;
  readonly right: number;
}

/** A stretch of an outline that stays in one row. It winds by 1 or -1 if it passes down or up through the row's middle. */
interface Passage {
  readonly row: number;
  left: number;
  right: number;
  winding: number;
}

function passagesOf(ring: Ring, top: number): Passage[] {
  const passages: Passage[] = [];
  ring.forEach((end, index) => {
    const start = ring.at(index - 1) ?? end;
    const from = (start.y - top) / ROW_IN;
    const to = (end.y - top) / ROW_IN;
    const step = to < from ? -1 : 1;
    let entryAt = start.x;
    for (let row = Math.floor(from); row !== Math.floor(to) + step; row += step) {
      const exitAt =
        row === Math.floor(to) ? end.x : start.x + ((end.x - start.x) * (row + Math.max(0, step) - from)) / (to - from);
      let passage = passages.at(-1);
      if (passage?.row !== row) passages.push((passage = { row, left: entryAt, right: entryAt, winding: 0 }));
      passage.left = Math.min(passage.left, exitAt);
      passage.right = Math.max(passage.right, exitAt);
      if (from > row + 0.5 !== to > row + 0.5) passage.winding += step;
      entryAt = exitAt;
    }
  });
  return passages;
}

/** Every stretch of each row that a region touches, by the row's number counted from `top`. */
export function spansByRow(region: Region, top: number): Map<number, Span[]> {
  const rows = new Map<number, Span[]>();
  for (const [row, passages] of groupBy(
    region.flatMap(ring => passagesOf(ring, top)),
    passage => passage.row,
  )) {
    const spans: { left: number; right: number }[] = [];
    let inside = 0;
    for (const { left, right, winding } of passages.sort((a, b) => a.left - b.left)) {
      const last = spans.at(-1);
      if (last && (inside !== 0 || left <= last.right)) last.right = Math.max(last.right, right);
      else spans.push({ left, right });
      inside += winding;
    }
    rows.set(row, spans);
  }
  return rows;
}
