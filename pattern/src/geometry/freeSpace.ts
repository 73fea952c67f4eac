import { boxWidth, roundStored, sumOf, type Box, type Point, type Region } from '@pressleaf/core';
import { ROW_IN, rowsIn, RowSpans, spansByRow, type Silhouette, type Span } from './silhouette';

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
  /** For each row, its blank stretches from left to right. */
  private rows: (readonly Span[])[];

  constructor(readonly box: Box) {
    const whole = [{ left: box.left, right: box.right }];
    this.rows = Array<readonly Span[]>(rowsIn(box)).fill(whole);
    // Multiplied in the same order as a silhouette's, so that one which fills the room is never rounded past it.
    this.area = ROW_IN * (this.rows.length * boxWidth(box));
  }

  copy(): FreeSpace {
    const copy = new FreeSpace(this.box);
    copy.rows = [...this.rows];
    copy.area = this.area;
    return copy;
  }

  /** A copy of just the part that lies in a box. */
  within({ left, top, right, bottom }: Box): FreeSpace {
    const first = Math.ceil((top - this.box.top) / ROW_IN);
    const part = new FreeSpace({ left, top: this.box.top + first * ROW_IN, right, bottom });
    part.rows = part.rows.map((_, row) =>
      (this.rows[first + row] ?? [])
        .map(blank => ({ left: Math.max(left, blank.left), right: Math.min(right, blank.right) }))
        .filter(blank => blank.left < blank.right),
    );
    part.area = ROW_IN * sumOf(part.rows.flat(), blank => blank.right - blank.left);
    return part;
  }

  /** The highest place for the shape's top-left corner, and of those the leftmost. */
  findCorner({ widthIn, heightIn, spans, area }: Silhouette, within: Box): Point | undefined {
    const lastX = within.right - widthIn;
    if (area > this.area || lastX < within.left) return undefined;
    const lastRow = (within.bottom - this.box.top - heightIn) / ROW_IN;
    // The span that was blocked in one row is likely to be blocked in the next, so it is tested first.
    let next = 0;
    for (let row = Math.ceil((within.top - this.box.top) / ROW_IN); row <= lastRow; row++) {
      let x = within.left;
      for (let fitted = 0; x <= lastX;) {
        if (fitted === spans.count) return { x, y: this.box.top + row * ROW_IN };
        const slid = this.slideRight(row + next, spans.left(next), spans.right(next), x);
        fitted = slid === x ? fitted + 1 : 1;
        x = slid;
        if (x <= lastX) next = (next + 1) % spans.count;
      }
    }
    return undefined;
  }

  isBlank(box: Box): boolean {
    for (let row = this.rowAt(box.top); row <= this.rowAt(box.bottom); row++) {
      if (this.slideRight(row, box.left, box.right, 0) > 0) return false;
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
    for (const [row, spans] of spansByRow(region, this.box.top)) {
      for (const { left, right } of spans) {
        GAP_BY_ROW.forEach((gap, step) => this.strikeOut(row + step - GAP_ROWS, left - gap, right + gap));
      }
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

  /** The least shift, from `x` on, that puts a span on blank paper. */
  private slideRight(row: number, left: number, right: number, x: number): number {
    for (const blank of this.rows[row] ?? []) {
      const shift = Math.max(x, blank.left - left);
      if (shift + right <= blank.right) return shift;
    }
    return Infinity;
  }

  private strikeOut(row: number, left: number, right: number): void {
    const blanks = this.rows[row];
    if (!blanks || left > right) return;
    const kept: Span[] = [];
    for (const blank of blanks) {
      this.area -= ROW_IN * Math.max(0, Math.min(right, blank.right) - Math.max(left, blank.left));
      if (blank.left < left) kept.push({ left: blank.left, right: Math.min(left, blank.right) });
      if (blank.right > right) kept.push({ left: Math.max(right, blank.left), right: blank.right });
    }
    this.rows[row] = kept;
  }
}
