import { roundStored, sumOf } from '@pressleaf/core';
import { type Box, boxWidth } from '@pressleaf/core/geometry/box';
import type { Point } from '@pressleaf/core/geometry/point';
import type { Region } from '@pressleaf/core/geometry/region';
import { BlankRow } from './blankRow';
import { ROW_IN, rowsIn, RowSpans, spansByRow, type Silhouette } from './silhouette';

const GAP_ROWS = 3;
/** The least distance between two shapes. */
export const GAP_IN = GAP_ROWS * ROW_IN;

/** How far the gap reaches sideways in each row near a span, which rounds its corners. */
const GAP_BY_ROW = Array.from({ length: 2 * GAP_ROWS + 1 }, (_, step) => {
  const rowsBetween = Math.max(0, Math.abs(step - GAP_ROWS) - 1);
  return ROW_IN * Math.sqrt(GAP_ROWS ** 2 - rowsBetween ** 2);
});

/** The blank part of a sheet of paper, as shapes are nested on it. */
export class FreeSpace {
  /** In square inches. */
  area: number;

  constructor(
    readonly box: Box,
    private readonly rows: readonly BlankRow[] = Array.from({ length: rowsIn(box) }, () => BlankRow.across(box)),
  ) {
    // Multiplied in the same order as a silhouette's, so that one which fills the room is never rounded past it.
    this.area = ROW_IN * (rows.length * boxWidth(box));
  }

  copy(): FreeSpace {
    const copy = new FreeSpace(
      this.box,
      this.rows.map(row => row.within(this.box)),
    );
    copy.area = this.area;
    return copy;
  }

  /** A copy of just the part that lies in a box. */
  within({ left, top, right, bottom }: Box): FreeSpace {
    const first = Math.ceil((top - this.box.top) / ROW_IN);
    const box = { left, top: this.box.top + first * ROW_IN, right, bottom };
    const rows = Array.from({ length: rowsIn(box) }, (_, row) => this.rows[first + row]?.within(box) ?? new BlankRow());
    const part = new FreeSpace(box, rows);
    part.area = ROW_IN * sumOf(rows, row => row.length);
    return part;
  }

  /** The highest place for the shape's top-left corner, and of those the leftmost. */
  findCorner({ widthIn, heightIn, spans, area }: Silhouette, within: Box): Point | undefined {
    const firstX = Math.max(within.left, this.box.left);
    const lastX = within.right - widthIn;
    if (area > this.area || lastX < firstX) return undefined;
    const lastRow = Math.floor((within.bottom - this.box.top - heightIn) / ROW_IN);
    // The span that was blocked in one row is likely to be blocked in the next, so it is tested first.
    let next = 0;
    for (let row = Math.ceil((within.top - this.box.top) / ROW_IN); row <= lastRow; row++) {
      let x = firstX;
      for (let fitted = 0; ; next = next + 1 < spans.count ? next + 1 : 0) {
        const blanks = this.rows[row + next];
        if (!blanks) break;
        const slid = blanks.slideRight(spans.left(next), spans.right(next), x);
        if (slid > lastX) break;
        fitted = slid === x ? fitted + 1 : 1;
        x = slid;
        if (fitted === spans.count) return { x, y: this.box.top + row * ROW_IN };
      }
    }
    return undefined;
  }

  isBlank(box: Box): boolean {
    for (let row = this.rowAt(box.top); row <= this.rowAt(box.bottom); row++) {
      if (this.rows[row]?.slideRight(box.left, box.right, 0) !== 0) return false;
    }
    return true;
  }

  /** Takes up the shape and the gap round it. */
  take({ spans }: Silhouette, corner: Point): void {
    // Unless the corner is at the top of a row, each span lies across two.
    const top = roundStored((corner.y - this.box.top) / ROW_IN);
    const first = Math.floor(top) - GAP_ROWS;
    const reach = Math.ceil(top) + GAP_ROWS - first;
    const grown = new RowSpans(spans.count + reach);
    for (let row = 0; row < spans.count; row++) {
      for (let step = 0; step <= reach; step++) grown.widen(row + step, spans.left(row), spans.right(row));
    }
    for (let row = 0; row < grown.count; row++) {
      this.strikeOut(first + row, corner.x + grown.left(row) - GAP_IN, corner.x + grown.right(row) + GAP_IN);
    }
  }

  /** Unlike `take`, this leaves a shape's holes and bays free for others. */
  takeRegion(region: Region): void {
    for (const { row, left, right } of spansByRow(region, this.box.top)) {
      GAP_BY_ROW.forEach((gap, step) => this.strikeOut(row + step - GAP_ROWS, left - gap, right + gap));
    }
  }

  takeBox({ left, top, right, bottom }: Box): void {
    for (let row = this.rowAt(top) - GAP_ROWS; row <= this.rowAt(bottom) + GAP_ROWS; row++) {
      this.strikeOut(row, left - GAP_IN, right + GAP_IN);
    }
  }

  private rowAt(y: number): number {
    return Math.floor((y - this.box.top) / ROW_IN);
  }

  private strikeOut(row: number, left: number, right: number): void {
    const blanks = row >= 0 && left <= right ? this.rows[row] : undefined;
    if (blanks) this.area -= ROW_IN * blanks.strikeOut(left, right);
  }
}
