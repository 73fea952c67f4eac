import os from 'node:os';
import Piscina from 'piscina';

/** A thread takes seconds to start and warm up, so it must have this many jobs to pay for itself. */
const JOBS_PER_THREAD = 16;
/** For about this many jobs, a thread keeps a second core busy optimizing its code. */
const WARM_UP_JOBS = 64;

/**
 * Clipping makes short-lived points by the million, and a roomy nursery collects them far less often. The `library`
 * script gives the main thread one too.
 */
const resourceLimits = { maxYoungGenerationSizeMb: 128 };

/** Runs `work`, which must be an export of the file `filename`, on each job. Results are in the jobs' order. */
export async function inParallel<Job, Result>(
  filename: string,
  work: (job: Job) => Promise<Result>,
  jobs: readonly Job[],
): Promise<Result[]> {
  const cores = os.availableParallelism();
  const room = jobs.length > cores * WARM_UP_JOBS ? cores : cores / 2;
  const threads = Math.floor(Math.min(room, jobs.length / JOBS_PER_THREAD));
  if (threads < 2) {
    const results: Result[] = [];
    for (const job of jobs) results.push(await work(job));
    return results;
  }
  const pool = new Piscina<Job, Result>({
    filename,
    name: work.name,
    minThreads: threads,
    maxThreads: threads,
    resourceLimits,
  });
  try {
    return await Promise.all(jobs.map(job => pool.run(job)));
  } finally {
    await pool.destroy();
  }
}
