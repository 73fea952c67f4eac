import { MessageChannel } from 'node:worker_threads';
import { Logger } from '@nestjs/common';
import { LimitError } from '@pressleaf/core';
import { Piscina } from 'piscina';
import type { Config } from '../config';
import { stackOf } from '../errors';
import { DataPaths } from '../files/data-paths';
import { MINUTE_MS } from '../time';
import type { Renderer } from './renderer';
import type { PatternResult, PatternTask, PictureTask } from './worker';

const logger = new Logger('Workers');

/** `execArgv` is the workers' Node options, which are otherwise this process's own. */
export function workerRenderer(config: Config, execArgv?: string[]): Renderer {
  const catalogDir = new DataPaths(config.DATA_DIR).catalog;
  const timeLimit = (): AbortSignal => AbortSignal.timeout(config.PATTERN_TIMEOUT_SEC * 1000);

  function openPool<Task, Result>(name: string, maxThreads: number): Piscina<Task, Result> {
    const filename = require.resolve('./worker');
    const idleTimeout = 10 * MINUTE_MS;
    const pool = new Piscina<Task, Result>({ filename, name, execArgv, minThreads: 0, maxThreads, idleTimeout });
    return pool.on('error', error => logger.error(`A ${name} worker stopped`, stackOf(error)));
  }

  // Two pools, so that a long pattern never holds up the gallery's pictures.
  const patterns = openPool<PatternTask, PatternResult>('pattern', config.PATTERN_WORKERS);
  const pictures = openPool<PictureTask, Uint8Array>('picture', 1);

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
