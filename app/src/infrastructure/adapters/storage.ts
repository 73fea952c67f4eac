import { batchesOf } from '@pressleaf/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { splitRows } from '../../data/splitRows';
import type { KeyValueStorage } from '../../domain/services';

/** Older Androids' SQLite refuses a statement with more than 999 values. */
const KEYS_PER_STATEMENT = 500;

const database = createAsyncStorage('pressleaf');

async function inBatches<Result>(keys: string[], run: (batch: string[]) => Promise<Result>): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of batchesOf(keys, KEYS_PER_STATEMENT)) results.push(await run(batch));
  return results;
}

export const storage: KeyValueStorage = splitRows({
  getMany: async keys => Object.assign({}, ...(await inBatches(keys, batch => database.getMany(batch)))),
  setMany: entries => database.setMany(entries),
  async removeMany(keys) {
    await inBatches(keys, batch => database.removeMany(batch));
  },
  keys: () => database.getAllKeys(),
});
