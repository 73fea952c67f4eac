import type { Work } from '../work';
import { fillMargin, MARGIN, type Grid } from './grid';

const LINES_PER_STEP = 16;

/** One row or column, whose first and last values stand in for those beyond its ends. */
function blurLine(from: Int32Array, to: Int32Array, first: number, last: number, step: number, radius: number): void {
  const reach = radius * step;
  const count = 2 * radius + 1;
  let sum = (radius + 1) * (from[first] ?? 0);
  for (let at = first + step; at <= first + reach; at += step) sum += from[at < last ? at : last] ?? 0;
  for (let at = first; at <= last; at += step) {
    to[at] = sum / count;
    const entering = at + reach + step;
    const leaving = at - reach;
    sum += (from[entering < last ? entering : last] ?? 0) - (from[leaving > first ? leaving : first] ?? 0);
  }
}

/** The mean of the square round each pixel. */
export function* blurred(grid: Grid, values: Int32Array, radius: number): Work<Int32Array> {
  const { width, height, stride, length } = grid;
  const [across, both] = [new Int32Array(length), new Int32Array(length)];
  const corner = MARGIN * stride + MARGIN;
  for (let y = 0; y < height; y++) {
    blurLine(values, across, corner + y * stride, corner + y * stride + width - 1, 1, radius);
    if (y % LINES_PER_STEP === 0) yield;
  }
  for (let x = 0; x < width; x++) {
    blurLine(across, both, corner + x, corner + x + (height - 1) * stride, stride, radius);
    if (x % LINES_PER_STEP === 0) yield;
  }
  fillMargin(grid, both);
  return both;
}
