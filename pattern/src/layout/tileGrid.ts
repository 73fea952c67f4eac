import {
  type Box,
  boxContainsBox,
  boxContainsPoint,
  boxesOverlap,
  boxHeight,
  boxRing,
  boxWidth,
  growBox,
  ORIGIN,
  type Point,
  type Size,
} from '@pressleaf/core';
import { testSquareIn } from './paper';

export const OVERLAP_IN = 0.5;
export const JOIN_MARK_RADIUS_IN = 0.14;

/** Counted from 0. */
export interface Cell {
  readonly row: number;
  readonly column: number;
}

export const cellName = ({ row, column }: Cell): string => `${row + 1}-${column + 1}`;

/** A page's window as far as the middle of each overlap. Its corners are where the join marks go. */
export const withinJoins = (window: Box): Box => growBox(window, -OVERLAP_IN / 2);

export const joinMarksOf = (window: Box): Point[] => boxRing(withinJoins(window));

function indexesTouching(from: number, to: number, step: number, count: number): number[] {
  const indexes: number[] = [];
  const last = Math.min(count - 1, Math.floor(to / step));
  for (let index = Math.max(0, Math.floor((from - OVERLAP_IN) / step)); index <= last; index++) indexes.push(index);
  return indexes;
}

const indexUnder = (at: number, step: number, count: number): number =>
  Math.max(0, Math.min(count - 1, Math.floor((at - OVERLAP_IN / 2) / step)));

/** The fewest overlapping pages that cover a box, starting `lead` inches above and to the left of it. */
export class TileGrid {
  readonly rows: number;
  readonly columns: number;
  /** All that the pages cover. */
  readonly box: Box;
  private readonly step: Point;

  constructor(content: Box, window: Size, lead: Point = ORIGIN) {
    this.step = { x: window.widthIn - OVERLAP_IN, y: window.heightIn - OVERLAP_IN };
    this.columns = Math.max(1, Math.ceil((boxWidth(content) - OVERLAP_IN) / this.step.x));
    this.rows = Math.max(1, Math.ceil((boxHeight(content) - OVERLAP_IN) / this.step.y));
    const [left, top] = [content.left - lead.x, content.top - lead.y];
    this.box = {
      left,
      top,
      right: left + this.columns * this.step.x + OVERLAP_IN,
      bottom: top + this.rows * this.step.y + OVERLAP_IN,
    };
  }

  get count(): number {
    return this.rows * this.columns;
  }

  indexOf({ row, column }: Cell): number {
    return row * this.columns + column;
  }

  cellAt(index: number): Cell {
    return { row: Math.floor(index / this.columns), column: index % this.columns };
  }

  windowAt({ row, column }: Cell): Box {
    const left = this.box.left + column * this.step.x;
    const top = this.box.top + row * this.step.y;
    return { left, top, right: left + this.step.x + OVERLAP_IN, bottom: top + this.step.y + OVERLAP_IN };
  }

  /** The part of the drawing that belongs to this page alone: its window, less the outer half of each overlap. */
  shareOf(cell: Cell): Box {
    const window = this.windowAt(cell);
    const inner = withinJoins(window);
    return {
      left: (cell.column === 0 ? window : inner).left,
      top: (cell.row === 0 ? window : inner).top,
      right: (cell.column === this.columns - 1 ? window : inner).right,
      bottom: (cell.row === this.rows - 1 ? window : inner).bottom,
    };
  }

  /** The row of pages whose shares hold this height. */
  rowUnder(y: number): number {
    return indexUnder(y - this.box.top, this.step.y, this.rows);
  }

  columnUnder(x: number): number {
    return indexUnder(x - this.box.left, this.step.x, this.columns);
  }

  /** The page whose share holds a point. */
  cellUnder({ x, y }: Point): Cell {
    return { row: this.rowUnder(y), column: this.columnUnder(x) };
  }

  /** The pages whose shares hold some of a box. */
  indexesUnder({ left, top, right, bottom }: Box): number[] {
    const first = this.cellUnder({ x: left, y: top });
    const last = this.cellUnder({ x: right, y: bottom });
    const indexes: number[] = [];
    for (let row = first.row; row <= last.row; row++) {
      for (let column = first.column; column <= last.column; column++) indexes.push(this.indexOf({ row, column }));
    }
    return indexes;
  }

  rowsTouching(box: Box): number[] {
    return indexesTouching(box.top - this.box.top, box.bottom - this.box.top, this.step.y, this.rows);
  }

  columnsTouching(box: Box): number[] {
    return indexesTouching(box.left - this.box.left, box.right - this.box.left, this.step.x, this.columns);
  }

  cellsTouching(box: Box): Cell[] {
    return this.rowsTouching(box).flatMap(row => this.columnsTouching(box).map(column => ({ row, column })));
  }

  neighborsOf(index: number): number[] {
    const { row, column } = this.cellAt(index);
    return [
      ...(column > 0 ? [index - 1] : []),
      ...(column < this.columns - 1 ? [index + 1] : []),
      ...(row > 0 ? [index - this.columns] : []),
      ...(row < this.rows - 1 ? [index + this.columns] : []),
    ];
  }

  /** Whether a label here is whole on every page that shows it, and off the join marks and test squares. */
  keepsWhole(box: Box): boolean {
    return (
      boxContainsBox(this.box, box) &&
      this.cellsTouching(box).every(cell => {
        const window = this.windowAt(cell);
        const onMark = joinMarksOf(window).some(mark => boxContainsPoint(box, mark, JOIN_MARK_RADIUS_IN));
        return boxContainsBox(window, box) && !onMark && !boxesOverlap(testSquareIn(window), box);
      })
    );
  }
}
