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

/** Numbers sets of pixels from 0, leaving out those where `mask` has the value `skipped`. */
export function* labelSets(grid: Grid, sets: Sets, mask: Labels | Uint8Array, skipped: number): Work<Labels> {
  const labels = new Int32Array(grid.length).fill(OUTSIDE);
  let count = 0;
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      if (mask[at] === skipped) continue;
      const parent = sets[at] ?? -1;
      if (parent >= 0 && (labels[at] = labels[parent] ?? OUTSIDE) >= 0) continue;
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
    for (let at = start, root = start; at < end; at++) {
      const label = labels[at];
      const joinsLeft = at > start && labels[at - 1] === label;
      if (joinsLeft) sets[at] = root;
      else root = at;
      if (labels[at - stride] !== label || (joinsLeft && labels[at - stride - 1] === label)) continue;
      const above = rootOf(sets, at - stride);
      if (root !== above) sets[root] = above;
      root = above;
    }
  });
  return yield* labelSets(grid, sets, labels, OUTSIDE);
}
