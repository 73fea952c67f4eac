import { MessageChannel } from 'node:worker_threads';
import { LimitError } from '@pressleaf/core';
import type { Config } from '../config';
import { DataPaths } from '../files';
import { openPool } from '../worker-pool';
import type { Renderer } from './renderer';
import type { PatternResult, PatternTask, PictureTask } from './worker';

export function workerRenderer(config: Config, execArgv?: string[]): Renderer {
  const catalogDir = new DataPaths(config.DATA_DIR).catalog;
  const worker = { filename: require.resolve('./worker'), execArgv };
  const timeLimit = (): AbortSignal => AbortSignal.timeout(config.PATTERN_TIMEOUT_SEC * 1000);

  // Two pools, so that a long pattern never holds up the gallery's pictures.
  const patterns = openPool<PatternTask, PatternResult>({
    ...worker,
    name: 'pattern',
    maxThreads: config.PATTERN_WORKERS,
  });
  const pictures = openPool<PictureTask, Uint8Array>({ ...worker, name: 'picture', maxThreads: 1 });

  return {
    pattern: async (job, onProgress) => {
      const { port1: reports, port2: progress } = new MessageChannel();
      reports.on('message', onProgress);
      const result = await patterns
        .run({ catalogDir, job, progress }, { transferList: [progress], signal: timeLimit() })
        .finally(() => reports.off('message', onProgress).close());
      if ('refusal' in result) throw new LimitError(result.refusal);
      return result;
    },
    picture: job => pictures.run({ catalogDir, job }, { signal: timeLimit() }),
    close: async () => {
      await Promise.all([patterns.destroy(), pictures.destroy()]);
    },
  };
}
