import { boxHeight, boxWidth, type Box } from '../geometry/box';
import { chainMatrices, IDENTITY, type Matrix } from '../geometry/matrix';
import type { Point } from '../geometry/point';
import type { Region } from '../geometry/region';

/** Along the longer side. It is fine enough for a small picture, and takes the same time for a quilt of any size. */
const CELLS_ACROSS = 192;

/** A coarse picture of a quilt, in which each cell holds the number of the last shape that was painted over its center. */
export class Grid {
  readonly cellIn: number;
  readonly columns: number;
  readonly rows: number;
  /** Row by row. */
  readonly cells: Uint16Array;
  private readonly toCells: Matrix;

  constructor(private readonly box: Box) {
    this.cellIn = Math.max(boxWidth(box), boxHeight(box)) / CELLS_ACROSS;
    this.columns = Math.round(boxWidth(box) / this.cellIn);
    this.rows = Math.round(boxHeight(box) / this.cellIn);
    this.cells = new Uint16Array(this.columns * this.rows);
    const [across, down] = [this.columns / boxWidth(box), this.rows / boxHeight(box)];
    this.toCells = [across, 0, 0, down, -box.left * across, -box.top * down];
  }

  /** Undefined off the quilt. */
  numberAt({ x, y }: Point): number | undefined {
    const column = Math.floor((x - this.box.left) / this.cellIn);
    const row = Math.floor((y - this.box.top) / this.cellIn);
    return column >= 0 && column < this.columns ? this.cells[row * this.columns + column] : undefined;
  }

  /** Returns false if the region missed the center of every cell. */
  paint(number: number, region: Region, matrix = IDENTITY): boolean {
    let painted = false;
    this.crossingsOf(region, matrix).forEach((crossings, row) => {
      crossings.sort((a, b) => a - b);
      for (let index = 0; index < crossings.length; index += 2) {
        const start = Math.max(0, Math.round(crossings[index] ?? 0));
        const end = Math.min(this.columns, Math.round(crossings[index + 1] ?? 0));
        if (start >= end) continue;
        this.cells.fill(number, row * this.columns + start, row * this.columns + end);
        painted = true;
      }
    });
    return painted;
  }

  /** For each row, where the region's edges cross its middle. It allocates no points, since a quilt has many thousands. */
  private crossingsOf(region: Region, matrix: Matrix): Map<number, number[]> {
    const [a, b, c, d, e, f] = chainMatrices(matrix, this.toCells);
    const byRow = new Map<number, number[]>();
    for (const ring of region) {
      let [fromX, fromY, fromRow] = [0, 0, 0];
      for (let index = 0; index <= ring.length; index++) {
        const point = ring[index % ring.length];
        if (!point) break;
        const x = a * point.x + c * point.y + e;
        const y = b * point.x + d * point.y + f;
        const toRow = Math.round(y);
        if (index > 0 && toRow !== fromRow) {
          const end = Math.min(this.rows, Math.max(fromRow, toRow));
          for (let row = Math.max(0, Math.min(fromRow, toRow)); row < end; row++) {
            const crossing = fromX + ((x - fromX) * (row + 0.5 - fromY)) / (y - fromY);
            if (!byRow.get(row)?.push(crossing)) byRow.set(row, [crossing]);
          }
        }
        fromX = x;
        fromY = y;
        fromRow = toRow;
      }
    }
    return byRow;
  }
}
