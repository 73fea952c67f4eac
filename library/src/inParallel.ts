import os from 'node:os';
import Piscina from 'piscina';

/** A thread takes about a second to start, so it must have this many jobs to pay for itself. */
const JOBS_PER_THREAD = 8;

/** Clipping makes short-lived points by the million, and a roomy nursery collects them far less often. */
const resourceLimits = { maxYoungGenerationSizeMb: 128 };

/** Runs `work`, which must be an export of the file `filename`, on each job. Results are in the jobs' order. */
export async function inParallel<Job, Result>(
  filename: string,
  work: (job: Job) => Promise<Result>,
  jobs: readonly Job[],
): Promise<Result[]> {
  const threads = Math.min(os.availableParallelism(), Math.floor(jobs.length / JOBS_PER_THREAD));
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
