import type { Grid } from './grid';

/** One side of a pixel, on the edge of a shape. */
export interface Side {
  /** Where it starts, as the index of the pixel whose top left corner that is. */
  readonly corner: number;
  readonly inside: number;
  readonly outside: number;
}

/**
 * The rings round the pixels that have a mark: clockwise for an outline, and the other way for a hole.
 * `rim` must hold every marked pixel that has none above it.
 */
export function traceRings({ stride }: Grid, marks: Int32Array, mark: number, rim: readonly number[]): Side[][] {
  const steps = [1, stride, -1, -stride];
  const startCorners = [0, 1, stride + 1, stride];
  const tracedTops = new Set<number>();
  const rings: Side[][] = [];
  rim.forEach(first => {
    if (marks[first - stride] === mark || tracedTops.has(first)) return;
    const ring: Side[] = [];
    let inside = first;
    let heading = 0;
    do {
      const forward = steps[heading] ?? 0;
      const left = steps[(heading + 3) % 4] ?? 0;
      if (heading === 0) tracedTops.add(inside);
      ring.push({ corner: inside + (startCorners[heading] ?? 0), inside, outside: inside + left });
      if (marks[inside + forward] !== mark) heading = (heading + 1) % 4;
      else if (marks[inside + forward + left] !== mark) inside += forward;
      else {
        inside += forward + left;
        heading = (heading + 3) % 4;
      }
    } while (inside !== first || heading !== 0);
    rings.push(ring);
  });
  return rings;
}
