import { setTimeout } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';

/** Long enough that most work is answered at the first asking, and far below the time at which an app gives up. */
const WAIT_MS = 2000;

/** Work that can outlast a request, so that its caller asks again until it is done. */
export class PolledWork<Result> {
  private readonly jobs: LRUCache<string, Promise<Result>>;

  /** It remembers this many results, of those most recently asked for. */
  constructor(max: number) {
    this.jobs = new LRUCache({ max });
  }

  /** Starts the work if it is new, and gives undefined while it goes on. A failure is told once, and then forgotten. */
  async poll(key: string, work: () => Promise<Result>): Promise<Result | undefined> {
    const job = this.jobs.get(key) ?? work();
    this.jobs.set(key, job);
    try {
      return await Promise.race([job, setTimeout(WAIT_MS, undefined, { ref: false })]);
    } catch (error) {
      this.forget(key);
      throw error;
    }
  }

  forget(key: string): void {
    this.jobs.delete(key);
  }
}
