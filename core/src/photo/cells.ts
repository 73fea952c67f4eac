import { asStage, type Work } from '../work';
import { eachRow, type Labels } from './grid';
import { STEPS, type LabImage } from './labImage';
import { labelSets, rootOf, separateSets } from './sets';

const CELLS = 4500;
/** Even pixels of one color cost this much to join, so that no cell in a flat area grows huge. */
const FLAT_COST = STEPS * STEPS;
const FIRST_LIMIT = 4 * FLAT_COST;
const LIMIT_GROWTH = 2.2;
const PAIRS_PER_STEP = 4096;

/**
 * Gathers pixels into a few thousand cells of nearly one color, which all later steps work on. Each pass joins the
 * neighbors that are cheaper to join than a rising limit, which is far quicker than always finding the cheapest.
 */
export function* findCells(image: LabImage): Work<Labels> {
  const { grid, opaque } = image;
  const { stride, length } = grid;
  const [l, a, b] = [image.l.slice(), image.a.slice(), image.b.slice()];
  const sizes = new Int32Array(length).fill(1);
  const sets = separateSets(length);
  const [firsts, seconds] = [new Int32Array(2 * length), new Int32Array(2 * length)];
  let pairs = 0;
  let count = 0;
  const addPair = (first: number, second: number): void => {
    firsts[pairs] = first;
    seconds[pairs++] = second;
  };
  yield* asStage(
    0,
    0.1,
    eachRow(grid, (start, end) => {
      for (let at = start; at < end; at++) {
        if (!opaque[at]) continue;
        count++;
        if (opaque[at + 1]) addPair(at, at + 1);
        if (opaque[at + stride]) addPair(at, at + stride);
      }
    }),
  );

  const pixels = count;
  for (let limit = FIRST_LIMIT; count > CELLS && pairs > 0; limit *= LIMIT_GROWTH) {
    const waiting = pairs;
    pairs = 0;
    for (let pair = 0; pair < waiting; pair++) {
      if (pair % PAIRS_PER_STEP === 0)
        yield 0.1 + 0.8 * Math.min(1, Math.log(pixels / count) / Math.log(pixels / CELLS));
      const one = rootOf(sets, firsts[pair] ?? 0);
      const other = rootOf(sets, seconds[pair] ?? 0);
      if (one === other) continue;
      const dl = (l[other] ?? 0) - (l[one] ?? 0);
      const da = (a[other] ?? 0) - (a[one] ?? 0);
      const db = (b[other] ?? 0) - (b[one] ?? 0);
      const size = sizes[one] ?? 0;
      const total = size + (sizes[other] ?? 0);
      const share = 1 - size / total;
      if ((dl * dl + da * da + db * db + FLAT_COST) * size * share > limit) {
        addPair(one, other);
        continue;
      }
      l[one] = (l[one] ?? 0) + Math.round(dl * share);
      a[one] = (a[one] ?? 0) + Math.round(da * share);
      b[one] = (b[one] ?? 0) + Math.round(db * share);
      sizes[one] = total;
      sets[other] = one;
      count--;
    }
  }
  return yield* asStage(0.9, 1, labelSets(grid, sets, opaque, 0));
}
