import type { Work } from '../work';
import { eachRow, OUTSIDE, type Grid, type Labels } from './grid';

/** Disjoint sets of numbers. Each entry names another member of its set, or is -1 for the set's root. */
export type Sets = Int32Array;

export const separateSets = (count: number): Sets => new Int32Array(count).fill(-1);

export function rootOf(sets: Sets, member: number): number {
  let root = member;
  for (let next = sets[root] ?? -1; next >= 0; next = sets[root] ?? -1) root = next;
  if (root !== member) sets[member] = root;
  return root;
}

/** Numbers sets of pixels from 0. */
export function* labelSets(grid: Grid, sets: Sets, isInside: (at: number) => boolean): Work<Labels> {
  const labels = new Int32Array(grid.length).fill(OUTSIDE);
  let count = 0;
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      if (!isInside(at)) continue;
      const root = rootOf(sets, at);
      if ((labels[root] ?? 0) < 0) labels[root] = count++;
      labels[at] = labels[root] ?? 0;
    }
  });
  return labels;
}

/** Gives each connected patch of one label a number of its own. */
export function* connectedPatches(grid: Grid, labels: Labels): Work<Labels> {
  const { stride } = grid;
  const sets = separateSets(grid.length);
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      const label = labels[at];
      const joinsLeft = labels[at - 1] === label;
      if (joinsLeft) sets[at] = rootOf(sets, at - 1);
      if (labels[at - stride] !== label || (joinsLeft && labels[at - stride - 1] === label)) continue;
      const own = rootOf(sets, at);
      const above = rootOf(sets, at - stride);
      if (own !== above) sets[own] = above;
    }
  });
  return yield* labelSets(grid, sets, at => (labels[at] ?? 0) >= 0);
}
