import { boxOfPoints, distance, distanceToSegment, type Box, type Point, type Region } from '@pressleaf/core';

export const TOLERANCE_IN = 0.01;

const CELL_IN = 0.1;
const ROW = 10_000;
const AROUND = [-ROW, 0, ROW].flatMap(row => [row - 1, row, row + 1]);

type Line = readonly Point[];

const cellOf = ({ x, y }: Point) => Math.floor(y / CELL_IN) * ROW + Math.floor(x / CELL_IN);

/** Lines chopped into short dashes, so that two drawings can be compared point by point. */
export class Ink {
  readonly points: Point[] = [];
  private readonly cells = new Map<number, [Point, Point][]>();

  static ofRegion(region: Region) {
    return new Ink(region.map(ring => [...ring, ...ring.slice(0, 1)]));
  }

  constructor(readonly lines: readonly Line[]) {
    for (const line of lines) line.forEach((end, index) => this.addSegment(line[index - 1] ?? end, end));
  }

  passesThrough(point: Point, withinIn = TOLERANCE_IN) {
    const cell = cellOf(point);
    return AROUND.some(step =>
      this.cells.get(cell + step)?.some(([start, end]) => distanceToSegment(point, start, end) <= withinIn),
    );
  }

  /** The first few of these points that it does not pass through. */
  misses(points: readonly Point[]) {
    return points.filter(point => !this.passesThrough(point)).slice(0, 3);
  }

  /** Round each group of lines that touch. */
  clusters(): Box[] {
    const unseen = new Set(this.cells.keys());
    const boxes: Box[] = [];
    for (const first of unseen) {
      const cluster = [first];
      for (const cell of cluster) for (const step of AROUND) if (unseen.delete(cell + step)) cluster.push(cell + step);
      boxes.push(boxOfPoints(cluster.flatMap(cell => this.cells.get(cell) ?? []).flat()));
    }
    return boxes;
  }

  private addSegment(from: Point, to: Point) {
    const steps = Math.ceil(distance(from, to) / (CELL_IN / 2));
    for (let step = 1, start = from; step <= steps; step++) {
      const end = { x: from.x + ((to.x - from.x) * step) / steps, y: from.y + ((to.y - from.y) * step) / steps };
      this.cells.set(cellOf(end), [...(this.cells.get(cellOf(end)) ?? []), [start, end]]);
      this.points.push((start = end));
    }
  }
}
