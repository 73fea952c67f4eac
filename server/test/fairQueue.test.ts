import { FairQueue, QUICK_JOB_MS } from '../src/shared/fair-queue';

let queue: FairQueue, events: string[];
beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  [queue, events] = [new FairQueue({ workers: 1, jobsPerAccount: 3 }), []];
});
afterEach(() => jest.useRealTimers());

/** The first letter of a job's name is its account. */
const add = (name: string, seconds: number) =>
  queue.run(name[0], signal => {
    const note = (what: string) => events.push(`${name} ${what} at ${Date.now() / 1000}`);
    note('starts');
    return new Promise((resolve, reject) => {
      const timer = setTimeout(resolve, seconds * 1000, name);
      signal.onabort = () => {
        clearTimeout(timer);
        reject(note('stops'));
      };
    });
  });

test("a small job starts at once beside another account's slow ones", async () => {
  void [add('A1', 180), add('A2', 180), add('B1', 1)];
  await jest.runAllTimersAsync();
  expect(events).toEqual(['A1 starts at 0', 'B1 starts at 0', 'A2 starts at 180']);
});

test('when slow jobs hold every thread, the newest makes way once, and still ends with its result', async () => {
  const jobs = [add('A1', 100), add('B1', 100), add('C1', 1)];
  await jest.advanceTimersByTimeAsync(101_000);
  jobs.push(add('D1', 100));
  await jest.advanceTimersByTimeAsync(QUICK_JOB_MS + 4000);
  jobs.push(add('E1', 1));
  await jest.runAllTimersAsync();
  expect(events).toEqual([
    ...['A1 starts at 0', 'B1 starts at 0', 'B1 stops at 5', 'C1 starts at 5', 'B1 starts at 100'],
    ...['D1 starts at 101', 'D1 stops at 110', 'E1 starts at 110', 'D1 starts at 200'],
  ]);
  expect(await Promise.all(jobs)).toEqual(['A1', 'B1', 'C1', 'D1', 'E1']);
});

test('accounts take turns, and each has a limit', async () => {
  for (const name of ['A1', 'A2', 'A3', 'B1', 'B2', 'C1']) void add(name, 2);
  await expect(add('A4', 2)).rejects.toMatchObject({ code: 'too_many_requests' });
  await jest.runAllTimersAsync();
  expect(events.map(event => event.slice(0, 2))).toEqual(['A1', 'B1', 'C1', 'A2', 'B2', 'A3']);
});
