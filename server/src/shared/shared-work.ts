import { Logger } from '@nestjs/common';
import { stackOf } from './errors';

/** Lets callers who ask for the same thing at the same time wait for one piece of work. */
export class SharedWork<Result> {
  private readonly running = new Map<string, Promise<Result>>();

  run(key: string, work: () => Promise<Result>): Promise<Result> {
    const result = this.running.get(key) ?? work().finally(() => this.running.delete(key));
    this.running.set(key, result);
    return result;
  }
}

/** Gives up waiting for an answer. The work behind it may still finish. */
export function withinSeconds<Result>(seconds: number, answer: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer came within ${seconds} s`)), seconds * 1000);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

const STOPPING_SEC = 2;

/** Work that no request waits for. Its failures are logged, and it gets a moment to finish when the server stops. */
export class BackgroundWork {
  private readonly running = new Set<Promise<unknown>>();
  private timer?: NodeJS.Timeout;

  constructor(private readonly logger: Logger) {}

  get isStarted(): boolean {
    return this.timer !== undefined;
  }

  /** Runs `routine` now, and then at every interval until `stop`. */
  start(intervalMs: number, routine: () => void): void {
    this.timer = setInterval(routine, intervalMs);
    routine();
  }

  run(failureMessage: string, work: () => Promise<unknown>): void {
    if (!this.isStarted) return;
    const done = work()
      .catch(error => this.isStarted && this.logger.error(failureMessage, stackOf(error)))
      .finally(() => this.running.delete(done));
    this.running.add(done);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    await withinSeconds(STOPPING_SEC, Promise.all(this.running)).catch(() => {
      this.logger.warn('Unfinished work is left for the next start');
    });
  }
}
