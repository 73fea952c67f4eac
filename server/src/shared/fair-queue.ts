import { ApiError } from './errors';

/** A job that runs longer than this counts as slow. */
export const QUICK_JOB_MS = 5000;

/** A queue runs one job more than it has `workers`, so its pool needs this many threads. */
export const threadsFor = (workers: number): number => workers + 1;

interface Job {
  readonly accountId: string;
  /** Resolves with false when the job was stopped, and must run again. */
  readonly attempt: (signal: AbortSignal) => Promise<boolean>;
  isSlow: boolean;
  wasStopped: boolean;
}

interface Limits {
  /** How many slow jobs can count on running at once. */
  readonly workers: number;
  /** An account's further jobs are refused. */
  readonly jobsPerAccount?: number;
}

/**
 * Shares worker threads between accounts. Accounts take turns, with one job running for each. Nobody can tell
 * beforehand which jobs are slow, so one spare thread is kept for new jobs. A slow job may stay on it until a new job
 * is waiting. It is then stopped, at most once, and starts again when another slow job ends.
 */
export class FairQueue {
  private waiting: Job[] = [];
  private readonly running = new Map<Job, AbortController>();

  constructor(private readonly limits: Limits) {}

  /** `work` must reject soon after its signal aborts. It is then called again later. */
  run<Result>(accountId: string, work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const own = [...this.waiting, ...this.running.keys()].filter(job => job.accountId === accountId);
      if (own.length >= (this.limits.jobsPerAccount ?? Infinity)) {
        throw new ApiError(
          'too_many_requests',
          'We are still working on your earlier requests. Try again in a moment.',
        );
      }
      const attempt = async (signal: AbortSignal): Promise<boolean> => {
        try {
          resolve(await work(signal));
        } catch (error) {
          if (signal.aborted) return false;
          reject(error);
        }
        return true;
      };
      this.waiting.push({ accountId, attempt, isSlow: false, wasStopped: false });
      this.schedule();
    });
  }

  private schedule(): void {
    const { workers } = this.limits;
    const running = [...this.running.keys()];
    const slowCount = running.filter(job => job.isSlow).length;
    const next = this.waiting.find(
      job => (!job.isSlow || slowCount < workers) && running.every(other => other.accountId !== job.accountId),
    );
    if (!next) return;
    if (running.length < threadsFor(workers)) {
      void this.start(next);
      this.schedule();
    } else if (slowCount === running.length) {
      const newest = running.findLast(job => !job.wasStopped);
      if (newest) this.running.get(newest)?.abort();
    }
  }

  private async start(job: Job): Promise<void> {
    const stopper = new AbortController();
    this.waiting = this.waiting.filter(other => other !== job);
    this.running.set(job, stopper);
    const slowTimer = setTimeout(() => {
      job.isSlow = true;
      this.schedule();
    }, QUICK_JOB_MS);
    job.wasStopped = !(await job.attempt(stopper.signal));
    clearTimeout(slowTimer);
    this.running.delete(job);
    if (job.wasStopped) this.waiting.unshift(job);
    // The account has had its turn, so its jobs go behind everyone else's.
    const isOwn = (other: Job): number => Number(other.accountId === job.accountId);
    this.waiting.sort((a, b) => isOwn(a) - isOwn(b));
    this.schedule();
  }
}
