import type { MessagePort, ResourceLimits } from 'node:worker_threads';
import { Logger } from '@nestjs/common';
import { LimitError } from '@pressleaf/core';
import { Piscina } from 'piscina';
import { codeOf, stackOf } from './errors';
import { MINUTE_MS } from './time';

const logger = new Logger('Workers');

/** About a hundred pieces. A smaller design is read about as quickly as it is handed to another thread. */
export const WORTH_A_WORKER_BYTES = 32_000;

interface PoolOptions {
  readonly filename: string;
  /** The function of that file which does a task. */
  readonly name: string;
  readonly maxThreads: number;
  readonly concurrentTasksPerWorker?: number;
  /** The workers' Node options, which are otherwise this process's own. */
  readonly execArgv?: string[];
  readonly resourceLimits?: ResourceLimits;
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

/** An error loses its class on the way between threads, so a task returns this to refuse its input. */
export interface Refusal {
  /** Fit to show. */
  readonly refusal: string;
}

interface TaskLimits {
  readonly seconds: number;
  readonly heapMb: number;
  /** What the quilter is told when each limit is passed. */
  readonly tooSlow: string;
  readonly tooLarge: string;
}

interface TaskOptions {
  /** From the `FairQueue` in which the task has its turn. */
  readonly signal: AbortSignal;
  /** Another function of the pool's file. */
  readonly name?: string;
  readonly transferList?: MessagePort[];
}

/** For tasks whose cost depends on what a user sent. One that is refused or passes a limit rejects with a `LimitError`. */
export class LimitedPool {
  private readonly pool: Piscina<unknown, object>;
  private isClosed = false;

  constructor(private readonly options: PoolOptions & TaskLimits) {
    this.pool = openPool({ ...options, resourceLimits: { maxOldGenerationSizeMb: options.heapMb } });
  }

  async run<Result extends object>(task: unknown, { signal, ...rest }: TaskOptions): Promise<Result> {
    // A task that was still waiting for its turn would otherwise start a new thread.
    if (this.isClosed) throw new Error('The server is stopping');
    const { seconds, tooSlow, tooLarge } = this.options;
    const timeUp = AbortSignal.timeout(seconds * 1000);
    const result = await this.pool.run(task, { ...rest, signal: AbortSignal.any([signal, timeUp]) }).catch(error => {
      if (timeUp.aborted) throw new LimitError(tooSlow);
      throw codeOf(error) === 'ERR_WORKER_OUT_OF_MEMORY' ? new LimitError(tooLarge) : error;
    });
    if ('refusal' in result) throw new LimitError((result as Refusal).refusal);
    return result as Result;
  }

  /** Rejects whatever is under way. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.pool.destroy();
  }
}
