import type { Work } from '../work';
import type { Area } from './areas';
import { eachRow, OUTSIDE, type Labels } from './grid';
import { STEPS, type LabImage } from './labImage';

const ROUNDS = 3;
const PIXELS_PER_STEP = 1000;
/** The squared color difference that outweighs one neighbor's vote. */
const COLOR_PER_VOTE = 40 * STEPS * STEPS;
/** Enough to keep a line two pixels wide, and too few for a line of one. */
const MOST_COLOR_VOTES = 9;
/** A pupil or a glint of fewer pixels would be worn away altogether. */
const SMALLEST_WORN = 30;
/** A quarter of the pixels that vote. The rest are these turned about the middle. */
const VOTERS = [
  [1, 0],
  [1, 1],
  [3, 0],
  [2, 2],
] as const;

/**
 * Moves pixels on the edge of a piece, in place, to the piece that most of their neighbors are in, unless their color
 * says otherwise. Ragged edges in soft shading are worn smooth, and sharp ones stay where the photo has them.
 */
export function* tidyEdges(
  { grid, l, a, b }: LabImage,
  labels: Labels,
  pieces: readonly Area[],
  importanceAt: (at: number) => number,
): Work<void> {
  const { stride } = grid;
  const voters = VOTERS.flatMap(([x, y]) => [y * stride + x, x * stride - y, -y * stride - x, -x * stride + y]);
  const inSteps = new Map(
    pieces.map(({ id, l, a, b, size }) => [id, { l: (l * STEPS) | 0, a: (a * STEPS) | 0, b: (b * STEPS) | 0, size }]),
  );
  const missAt = (at: number, label: number): number => {
    const shade = inSteps.get(label);
    if (!shade) return 0;
    const dl = (l[at] ?? 0) - shade.l;
    const da = (a[at] ?? 0) - shade.a;
    const db = (b[at] ?? 0) - shade.b;
    return dl * dl + da * da + db * db;
  };
  /** Pairs of a pixel and the label beside it that might claim it. */
  let claims: number[] = [];
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      const own = labels[at] ?? OUTSIDE;
      const right = labels[at + 1] ?? OUTSIDE;
      const below = labels[at + stride] ?? OUTSIDE;
      if (own !== right) claims.push(at, right, at + 1, own);
      if (own !== below) claims.push(at, below, at + stride, own);
    }
  });
  const heard = new Int32Array(grid.length);
  for (let round = 0; round < ROUNDS; round++) {
    const next: number[] = [];
    heard.fill(OUTSIDE);
    for (let index = 0; index < claims.length; index += 2) {
      if (index % (2 * PIXELS_PER_STEP) === 0) yield;
      const at = claims[index] ?? 0;
      const rival = claims[index + 1] ?? OUTSIDE;
      const own = labels[at] ?? OUTSIDE;
      if (own === rival || own < 0 || rival < 0 || heard[at] === rival) continue;
      heard[at] = rival;
      let votes = ((missAt(at, own) - missAt(at, rival)) * importanceAt(at)) / COLOR_PER_VOTE;
      votes = votes > MOST_COLOR_VOTES ? MOST_COLOR_VOTES : votes < -MOST_COLOR_VOTES ? -MOST_COLOR_VOTES : votes | 0;
      for (let left = voters.length; left > 0 && votes + left > 0; left--) {
        const label = labels[at + (voters[left - 1] ?? 0)];
        if (label === rival) votes++;
        else if (label === own) votes--;
      }
      if (votes <= 0 || (inSteps.get(own)?.size ?? 0) < SMALLEST_WORN) continue;
      labels[at] = rival;
      next.push(at - 1, rival, at + 1, rival, at - stride, rival, at + stride, rival);
    }
    claims = next;
  }
}
