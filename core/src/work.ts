/**
 * A long job that can be paused. It yields wherever it may be interrupted, with the share of it that is done (0 to 1)
 * if it knows. One job calls another with `yield*`.
 */
export type Work<Result> = Generator<number | undefined, Result, void>;

export interface SliceOptions {
  /** An `AbortSignal` fits. */
  readonly signal?: { readonly aborted: boolean };
  /** Called at most once for each slice. */
  readonly onProgress?: (share: number) => void;
  readonly sliceMs?: number;
}

/** Leaves part of a 60 Hz frame for drawing and touches. */
const SLICE_MS = 12;

export function runWhole<Result>(work: Work<Result>, onProgress?: (share: number) => void): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    if (step.value !== undefined) onProgress?.(step.value);
  }
}

/** Runs the first slice at once, and lets timers and touches in between the rest. Gives undefined if it is cancelled. */
export async function runInSlices<Result>(
  work: Work<Result>,
  { signal, onProgress, sliceMs = SLICE_MS }: SliceOptions = {},
): Promise<Result | undefined> {
  while (!signal?.aborted) {
    const deadline = Date.now() + sliceMs;
    let share: number | undefined;
    do {
      const step = work.next();
      if (step.done) return step.value;
      share = step.value ?? share;
    } while (Date.now() < deadline);
    if (share !== undefined) onProgress?.(share);
    await new Promise<void>(resume => setTimeout(resume, 0));
  }
  return undefined;
}

/** `map`, with a pause after each item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  resultOf: (item: Item, index: number) => Result,
): Work<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(resultOf(item, results.length));
    yield results.length / items.length;
  }
  return results;
}

/** Runs one stage of a larger job, whose progress it takes from one share to another. */
export function* asStage<Result>(from: number, to: number, work: Work<Result>): Work<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    yield step.value === undefined ? undefined : from + (to - from) * step.value;
  }
}

/** Runs a small part of a larger job, whose progress it leaves alone. */
export function* withoutProgress<Result>(work: Work<Result>): Work<Result> {
  let step = work.next();
  for (; !step.done; step = work.next()) yield;
  return step.value;
}
