// For a task that hands a user's input to native code. A worker thread would not do: it cannot be stopped inside a
// native call, its memory limit counts only JavaScript's heap, and a crash in it ends the whole server.
import { fork } from 'node:child_process';
import { Worker } from 'node:worker_threads';
import type { Refusal } from './worker-pool';

interface ProcessLimits {
  /** Counted from when the process has loaded. */
  readonly seconds: number;
  /** All that the process holds, native memory included. */
  readonly memoryMb: number;
}

interface LimitedWorker extends ProcessLimits {
  /** A script that calls `serveOneTask`. */
  readonly filename: string;
  /** Its Node options, which are otherwise this process's own. */
  readonly execArgv?: string[];
  /** What the quilter is told when each limit is passed. */
  readonly tooSlow: string;
  readonly tooLarge: string;
}

interface Order<Task> extends ProcessLimits {
  readonly task: Task;
}

const STARTED = 'started';

/** Does one task in a new process, which has ended by the time that this settles. */
export function runInLimitedProcess<Result extends object>(
  { filename, execArgv = process.execArgv, seconds, memoryMb, tooSlow, tooLarge }: LimitedWorker,
  task: unknown,
  signal: AbortSignal,
): Promise<Result | Refusal> {
  return new Promise((resolve, reject) => {
    const child = fork(filename, {
      execArgv,
      signal,
      killSignal: 'SIGKILL',
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    let outcome: Result | Refusal | undefined;
    let timer: NodeJS.Timeout | undefined;
    let errorText = '';
    const finish = (result: Result | Refusal): void => {
      outcome ??= result;
      child.kill('SIGKILL');
    };
    child.stderr?.on('data', (text: Buffer) => (errorText = (errorText + text.toString()).slice(-2000)));
    child.on('message', (message: Result | typeof STARTED) => {
      if (message === STARTED) timer = setTimeout(() => finish({ refusal: tooSlow }), seconds * 1000);
      else finish(message);
    });
    child.on('error', reject);
    child.on('close', (_code, endedBy) => {
      clearTimeout(timer);
      // A signal that we did not send comes from the memory watch, or from native code that ran out of stack or memory.
      if (outcome || endedBy) resolve(outcome ?? { refusal: tooLarge });
      else reject(new Error(`A worker process failed: ${errorText}`));
    });
    child.send({ task, seconds, memoryMb } satisfies Order<unknown>);
  });
}

/** It has a thread to itself, since the task never yields. It also keeps the time, in case the server has been killed. */
const WATCH = `
  const { seconds, memoryMb } = require('node:worker_threads').workerData;
  const end = () => process.kill(process.pid, 'SIGKILL');
  setInterval(() => process.memoryUsage.rss() > memoryMb * 1e6 && end(), 10);
  setTimeout(end, 2 * seconds * 1000);`;

/** The other side of `runInLimitedProcess`. */
export function serveOneTask<Task>(work: (task: Task) => object): void {
  process.once('message', ({ task, ...limits }: Order<Task>) => {
    new Worker(WATCH, { eval: true, workerData: limits, execArgv: [] }).once('online', () =>
      process.send?.(STARTED, () => process.send?.(work(task))),
    );
  });
}
