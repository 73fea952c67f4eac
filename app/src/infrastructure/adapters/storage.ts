import { batchesOf } from '@pressleaf/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../../domain/services';

/** Older Androids' SQLite refuses a statement with more than 999 values. */
const KEYS_PER_STATEMENT = 500;

const database = createAsyncStorage('pressleaf');
// Native calls run on a thread pool, where an older save could overtake a newer one.
const queue = new Mutex();

function inBatches<Result>(keys: string[], run: (batch: string[]) => Promise<Result>): Promise<Result[]> {
  return queue.runExclusive(async () => {
    const results: Result[] = [];
    for (const batch of batchesOf(keys, KEYS_PER_STATEMENT)) results.push(await run(batch));
    return results;
  });
}

export const storage: KeyValueStorage = {
  get: key => queue.runExclusive(() => database.getItem(key)),
  set: (key, value) => queue.runExclusive(() => database.setItem(key, value)),
  getMany: async keys => Object.assign({}, ...(await inBatches(keys, batch => database.getMany(batch)))),
  setMany: entries => queue.runExclusive(() => database.setMany(entries)),
  async removeMany(keys) {
    await inBatches(keys, batch => database.removeMany(batch));
  },
  keys: () => queue.runExclusive(() => database.getAllKeys()),
};
