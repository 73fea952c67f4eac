import { groupBy } from '@pressleaf/core';
import { Mutex } from 'async-mutex';
import type { KeyValueStorage } from '../domain/services';

/** A character takes at most three bytes, so a row stays under 1 MB. Android cannot read back one of 2 MB. */
const ROW_LENGTH = 330_000;
const EXTRA_ROW = /#\d+$/;

const extraKeys = (key: string, count = 0): string[] => Array.from({ length: count }, (_, n) => `${key}#${n + 1}`);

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

/** Stores a long value in several rows, `key`, `key#1`, `key#2` and so on, and reads it back as one. */
export function splitRows(rows: Omit<KeyValueStorage, 'get' | 'set'>): KeyValueStorage {
  // Native calls run on a thread pool, where an older save could overtake a newer one.
  const queue = new Mutex();
  let extraCounts: Map<string, number> | undefined;

  async function countExtraRows(): Promise<Map<string, number>> {
    const extras = (await rows.keys()).filter(key => EXTRA_ROW.test(key));
    return new Map([...groupBy(extras, key => key.replace(EXTRA_ROW, ''))].map(([key, { length }]) => [key, length]));
  }

  const inTurn = <Result>(work: (counts: Map<string, number>) => Promise<Result>): Promise<Result> =>
    queue.runExclusive(async () => work((extraCounts ??= await countExtraRows())));

  const getMany: KeyValueStorage['getMany'] = keys =>
    inTurn(async counts => {
      const texts = await rows.getMany(keys.flatMap(key => [key, ...extraKeys(key, counts.get(key))]));
      const valueOf = (key: string): string | null =>
        texts[key]?.concat(...extraKeys(key, counts.get(key)).map(extra => texts[extra] ?? '')) ?? null;
      return Object.fromEntries(keys.map(key => [key, valueOf(key)]));
    });

  const setMany: KeyValueStorage['setMany'] = entries =>
    inTurn(async counts => {
      const written: Record<string, string> = {};
      for (const [key, value] of Object.entries(entries)) {
        const [first = '', ...rest] = splitText(value);
        written[key] = first;
        // Rows that a longer value had are emptied in the same transaction, so a crash cannot leave a stale end.
        if (rest.length > (counts.get(key) ?? 0)) counts.set(key, rest.length);
        extraKeys(key, counts.get(key)).forEach((extra, index) => (written[extra] = rest[index] ?? ''));
      }
      await rows.setMany(written);
    });

  return {
    get: async key => (await getMany([key]))[key] ?? null,
    set: (key, value) => setMany({ [key]: value }),
    getMany,
    setMany,
    removeMany: keys =>
      inTurn(counts => rows.removeMany(keys.flatMap(key => [key, ...extraKeys(key, counts.get(key)).reverse()]))),
    keys: () => queue.runExclusive(async () => (await rows.keys()).filter(key => !EXTRA_ROW.test(key))),
  };
}
