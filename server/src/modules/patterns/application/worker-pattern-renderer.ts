import { MessageChannel } from 'node:worker_threads';
import type { Config } from '../../../shared/config';
import { FairQueue, threadsFor } from '../../../shared/fair-queue';
import { DataPaths } from '../../../shared/files';
import { LimitedPool, openPool, WORTH_A_WORKER_BYTES } from '../../../shared/worker-pool';
import { outlineOf, type DesignOutline } from '../domain/design-outline';
import type { PatternRenderer, RenderedPattern } from '../domain/pattern-renderer';
import type { DesignTask, PatternTask } from './pattern-worker';

const HEAP_MB = 1024;
const OUTLINE_LIMITS = { workers: 1, jobsPerAccount: 20 };
const SUMMARY_LIMITS = { workers: 1, jobsPerAccount: 10 };
const ADVICE = 'Try it with fewer pieces, or fewer piled on one another.';

export function workerPatternRenderer(config: Config, execArgv?: string[]): PatternRenderer {
  const catalogDir = new DataPaths(config.DATA_DIR).catalog;
  const patternWorker = {
    filename: require.resolve('./pattern-worker'),
    execArgv,
    seconds: config.PATTERN_TIMEOUT_SEC,
    heapMb: HEAP_MB,
    tooSlow: `This design took too long to draw. ${ADVICE}`,
    tooLarge: `This design needs more memory than we can give it. ${ADVICE}`,
  };
  const patterns = new LimitedPool({
    ...patternWorker,
    name: 'pattern',
    maxThreads: threadsFor(config.PATTERN_WORKERS),
  });

  // Summaries are free, so they have threads of their own, and never hold up a pattern that is being paid for.
  const summaryTurns = new FairQueue(SUMMARY_LIMITS);
  const summaries = new LimitedPool({
    ...patternWorker,
    name: 'figures',
    maxThreads: threadsFor(SUMMARY_LIMITS.workers),
  });

  // Outlines have threads of their own, so that a price never waits for a pattern.
  const outlineTurns = new FairQueue(OUTLINE_LIMITS);
  const outlines = openPool<string, DesignOutline>({
    filename: require.resolve('../domain/design-outline'),
    name: 'outlineOf',
    execArgv,
    maxThreads: threadsFor(OUTLINE_LIMITS.workers),
  });

  return {
    outline: async (ownerId, document) =>
      document.length < WORTH_A_WORKER_BYTES
        ? outlineOf(document)
        : outlineTurns.run(ownerId, signal => outlines.run(document, { signal })),
    pattern: (job, { signal, onProgress }) => {
      const { port1: reports, port2: progress } = new MessageChannel();
      reports.on('message', onProgress);
      const task: PatternTask = { ...job, catalogDir, progress };
      return patterns
        .run<RenderedPattern>(task, { signal, transferList: [progress] })
        .finally(() => reports.off('message', onProgress).close());
    },
    extra: (job, signal) => patterns.run({ ...job, catalogDir }, { signal, name: 'extra' }),
    figures: (askerId, job) => summaryTurns.run(askerId, signal => summaries.run({ ...job, catalogDir }, { signal })),
    firstReleaseMaterials: (document, signal) =>
      patterns.run({ catalogDir, document } satisfies DesignTask, { signal, name: 'firstReleaseMaterials' }),
    close: async () => {
      await Promise.all([patterns.close(), summaries.close(), outlines.destroy()]);
    },
  };
}
