import type { PixelSize } from '../geometry/pixels';
import type { Point } from '../geometry/point';
import { clamp } from '../limits';
import type { Work } from '../work';

/** Every array of pixels has this many spare ones all round, so that loops need not watch for the picture's edge. */
export const MARGIN = 4;
/** The label of a pixel that is in the margin, transparent, or not part of the subject. */
export const OUTSIDE = -1;

export interface Grid extends PixelSize {
  /** From a pixel's index to that of the one below it. */
  readonly stride: number;
  readonly length: number;
}

/** For each pixel, the number of the area that it is in. */
export type Labels = Int32Array;

export function gridOf({ width, height }: PixelSize): Grid {
  const stride = width + 2 * MARGIN;
  return { width, height, stride, length: stride * (height + 2 * MARGIN) };
}

/** The index of the picture's nearest pixel. */
export const indexAt = ({ width, height, stride }: Grid, { x, y }: Point): number =>
  (clamp(Math.floor(y), { min: 0, max: height - 1 }) + MARGIN) * stride +
  (clamp(Math.floor(x), { min: 0, max: width - 1 }) + MARGIN);

const ROWS_PER_STEP = 4;

/** Visits each row of the picture as a range of indexes. */
export function* eachRow(grid: Grid, visit: (start: number, end: number, y: number) => void): Work<void> {
  for (let y = 0; y < grid.height; y++) {
    const start = (y + MARGIN) * grid.stride + MARGIN;
    visit(start, start + grid.width, y);
    if (y % ROWS_PER_STEP === 0) yield y / grid.height;
  }
}

/** Repeats the picture's edge out over the margin. */
export function fillMargin({ width, height, stride }: Grid, values: Int32Array): void {
  for (let y = MARGIN; y < MARGIN + height; y++) {
    const [start, end] = [y * stride + MARGIN, y * stride + MARGIN + width];
    values.fill(values[start] ?? 0, start - MARGIN, start).fill(values[end - 1] ?? 0, end, end + MARGIN);
  }
  const [top, bottom] = [MARGIN * stride, (MARGIN + height) * stride];
  for (let row = 0; row < MARGIN; row++) {
    values.copyWithin(row * stride, top, top + stride).copyWithin(bottom + row * stride, bottom - stride, bottom);
  }
}

export function* relabeled(grid: Grid, labels: Labels, newLabels: Int32Array): Work<Labels> {
  const result = new Int32Array(grid.length).fill(OUTSIDE);
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      const label = labels[at] ?? OUTSIDE;
      if (label >= 0) result[at] = newLabels[label] ?? OUTSIDE;
    }
  });
  return result;
}

/** A circle, in the photo's working pixels. */
export interface Spot extends Point {
  readonly radius: number;
}

const CORNER_CENTRALITY = 0.25;

/** 1 in the middle of the picture, where people put their subject, and less toward the corners. */
export const centrality = ({ width, height }: PixelSize, { x, y }: Point): number =>
  CORNER_CENTRALITY ** (2 * ((x / width - 0.5) ** 2 + (y / height - 0.5) ** 2));

/** From a pixel's index to those of eight pixels round it. */
export const ringOffsets = (stride: number, radius: number): number[] =>
  Array.from({ length: 8 }, (_, eighth) => {
    const angle = (eighth * Math.PI) / 4;
    return (Math.round(radius * Math.sin(angle)) * stride + Math.round(radius * Math.cos(angle))) | 0;
  });
