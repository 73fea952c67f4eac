import { Logger } from '@nestjs/common';
import { Piscina } from 'piscina';
import { stackOf } from './errors';
import { MINUTE_MS } from './time';

const logger = new Logger('Workers');

interface PoolOptions {
  readonly filename: string;
  /** The function of that file which does a task. */
  readonly name: string;
  readonly maxThreads: number;
  readonly concurrentTasksPerWorker?: number;
  /** The workers' Node options, which are otherwise this process's own. */
  readonly execArgv?: string[];
}

const SCHEDULING = {
  minThreads: 0,
  idleTimeout: 10 * MINUTE_MS,
  // Otherwise a task that finds every thread busy goes to the back of the queue.
  stricterFIFO: true,
};

/** Threads start when there is work, and end after a while with none. */
export function openPool<Task, Result>(options: PoolOptions): Piscina<Task, Result> {
  const pool = new Piscina<Task, Result>({ ...options, ...SCHEDULING });
  return pool.on('error', error => {
    logger.error(`A ${options.name} worker stopped`, stackOf(error));
    // Fails the tasks that would wait for good on a thread that never started. The next task starts another.
    if (pool.threads.length === 0) void pool.destroy();
  });
}
