import { growBox, type Box } from '@pressleaf/core';
import { FreeSpace, GAP_IN } from '../geometry/freeSpace';
import { boxAround } from '../geometry/moves';
import { FRAME_INSET_IN } from './fewestPages';
import { testSquareIn } from './paper';
import { joinMarksOf, OVERLAP_IN, type Cell, type TileGrid } from './tileGrid';

/** Keeps small templates off the line where two pages meet, and a full gap from those across it. */
const JOIN_INSET_IN = (OVERLAP_IN + GAP_IN) / 2;
/** Nobody cuts round the test square, so things may lie this much nearer to it than to each other. */
const NEARER_IN = 0.2;

export const takeTestSquare = (room: FreeSpace, window: Box): void =>
  room.takeBox(growBox(testSquareIn(window), -NEARER_IN));

/** The pages of a grid that are printed, and the blank room that is left on them. */
export class JoinedPages {
  readonly room: FreeSpace;
  readonly windows: readonly Box[];
  /** For each page, where something can lie without crossing a join. */
  readonly interiors: readonly Box[];

  constructor(
    readonly grid: TileGrid,
    private readonly printed: ReadonlySet<number>,
  ) {
    const cells = grid.cellsTouching(grid.box);
    const pages = cells.filter(cell => this.isPrinted(cell));
    this.room = new FreeSpace(grid.box);
    this.windows = pages.map(cell => grid.windowAt(cell));
    this.interiors = pages.map(cell => this.interiorOf(cell));
    for (const cell of cells) if (!this.isPrinted(cell)) this.room.takeBox(growBox(grid.shareOf(cell), -NEARER_IN));
  }

  /** Keeps whatever is added later off the test squares and the join marks. */
  takeMarks(): void {
    for (const window of this.windows) {
      takeTestSquare(this.room, window);
      if (this.windows.length > 1) for (const mark of joinMarksOf(window)) this.room.takeBox(boxAround(mark, 0, 0));
    }
  }

  private isPrinted({ row, column }: Cell): boolean {
    return column >= 0 && column < this.grid.columns && this.printed.has(this.grid.indexOf({ row, column }));
  }

  private interiorOf({ row, column }: Cell): Box {
    const { left, top, right, bottom } = this.grid.windowAt({ row, column });
    const inset = (down: number, across: number): number =>
      this.isPrinted({ row: row + down, column: column + across }) ? JOIN_INSET_IN : FRAME_INSET_IN;
    return {
      left: left + inset(0, -1),
      top: top + inset(-1, 0),
      right: right - inset(0, 1),
      bottom: bottom - inset(1, 0),
    };
  }
}
