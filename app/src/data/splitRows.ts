import { Mutex } from 'async-mutex';
import { RepeatedWriteError, type KeyValueStorage } from '../domain/services';

/** A character takes at most three bytes, so a row stays under 1 MB. Android cannot read back one of 2 MB. */
const ROW_LENGTH = 330_000;
const EXTRA_ROW = /#\d+$/;

const rowKey = (key: string, index: number): string => (index === 0 ? key : `${key}#${index}`);

/** The keys of the rows that a value takes up, in order. */
function rowKeysOf(key: string, stored: ReadonlySet<string>): string[] {
  const keys = [key];
  while (stored.has(rowKey(key, keys.length))) keys.push(rowKey(key, keys.length));
  return keys;
}

function splitText(text: string): string[] {
  const rows: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + ROW_LENGTH;
    // The two halves of an emoji stay together, since half of one cannot be stored.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
}

/**
 * Stores a long value in several rows, `key`, `key#1`, `key#2` and so on, and reads it back as one. Every write passes
 * through here, so the device is asked for its list of keys only once.
 */
export function splitRows(rows: Omit<KeyValueStorage, 'get' | 'set'>): KeyValueStorage {
  // Native calls run on a thread pool, where an older save could overtake a newer one.
  const queue = new Mutex();
  let storedKeys: Set<string> | undefined;
  let lastWriteFailed = false;

  const inTurn = <Result>(work: (stored: Set<string>) => Result | Promise<Result>): Promise<Result> =>
    queue.runExclusive(async () => {
      const stored = (storedKeys ??= new Set(await rows.keys()));
      try {
        return await work(stored);
      } catch (error) {
        // Part of the work may have been done, so the list can no longer be trusted.
        storedKeys = undefined;
        throw error;
      }
    });

  const getMany: KeyValueStorage['getMany'] = keys =>
    inTurn(async stored => {
      const texts = await rows.getMany(keys.flatMap(key => rowKeysOf(key, stored)));
      const valueOf = (key: string): string | null => {
        const [first, ...rest] = rowKeysOf(key, stored).map(each => texts[each]);
        return first?.concat(rest.join('')) ?? null;
      };
      return Object.fromEntries(keys.map(key => [key, valueOf(key)]));
    });

  const setMany: KeyValueStorage['setMany'] = entries =>
    inTurn(async stored => {
      const written: Record<string, string> = {};
      for (const [key, value] of Object.entries(entries)) {
        // Rows that a longer value had are emptied in the same transaction, so a crash cannot leave a stale end.
        for (const each of rowKeysOf(key, stored)) written[each] = '';
        splitText(value).forEach((text, index) => (written[rowKey(key, index)] = text));
      }
      await rows.setMany(written).catch((error: unknown) => {
        const failure = lastWriteFailed ? new RepeatedWriteError(error) : error;
        lastWriteFailed = true;
        throw failure;
      });
      lastWriteFailed = false;
      for (const key of Object.keys(written)) stored.add(key);
    });

  const removeMany: KeyValueStorage['removeMany'] = keys =>
    inTurn(async stored => {
      // In this order, a removal that is cut short leaves neither a shortened value nor a gap in the numbers.
      const removed = keys.flatMap(key => [key, ...rowKeysOf(key, stored).slice(1).reverse()]);
      await rows.removeMany(removed);
      for (const key of removed) stored.delete(key);
    });

  return {
    get: async key => (await getMany([key]))[key] ?? null,
    set: (key, value) => setMany({ [key]: value }),
    getMany,
    setMany,
    removeMany,
    keys: () => inTurn(stored => [...stored].filter(key => !EXTRA_ROW.test(key))),
  };
}
