import { join } from 'node:path';
import { LimitError } from '@pressleaf/core';
import { LimitedPool } from '../src/shared/worker-pool';

test('a task that needs too much memory is refused with its reason, and the next one runs', async () => {
  const limits = { seconds: 20, heapMb: 32, tooSlow: 'Too slow', tooLarge: 'Too large' };
  const pool = new LimitedPool({
    ...limits,
    filename: join(__dirname, 'support/greedy.js'),
    name: 'greedy',
    maxThreads: 1,
  });
  const { signal } = new AbortController();
  await expect(pool.run({}, { signal })).rejects.toStrictEqual(new LimitError('Too large'));
  expect(await pool.run({}, { signal, name: 'modest' })).toEqual({ done: true });
  await pool.close();
});
