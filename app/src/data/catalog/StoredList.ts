import { batchesOf } from '@pressleaf/core';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { services } from '../../domain/services';
import { readJson } from '../storedJson';

/** Keeps each row far under Android's 2 MB, however many years of additions there are. */
const ITEMS_PER_ROW = 400;

const cursorSchema = z.object({
  since: z.string().optional(),
  /** The server's stamp on the latest change that is wholly stored here. */
  changedAt: z.string().nullish(),
});
export type Cursor = z.infer<typeof cursorSchema>;

/** Raise it when items gain a field. An older list is still shown, but the server is asked for all of it again. */
const FORMAT = 2;

const headSchema = z.object({ cursor: cursorSchema, rows: z.int().nonnegative(), format: z.int().optional() });

/** What one of the server's lists has sent so far, by id, with the place to ask from next. */
export class StoredList<Item extends { readonly id: string }> {
  items: ReadonlyMap<string, Item> = new Map();
  cursor: Cursor = {};
  private readonly writing = new Mutex();

  constructor(
    private readonly key: string,
    private readonly itemSchema: z.ZodType<Item>,
  ) {}

  /** If any part is unreadable the list starts over, so that the server sends all of it again. */
  async read(): Promise<void> {
    const head = await readJson(this.key, headSchema);
    if (!head) return;
    const items = new Map<string, Item>();
    for (let row = 0; row < head.rows; row++) {
      const stored = await readJson(`${this.key}/${row}`, z.array(this.itemSchema));
      if (!stored) return;
      for (const item of stored) items.set(item.id, item);
    }
    this.items = items;
    this.cursor = head.format === FORMAT ? head.cursor : {};
  }

  /** One transaction, so the cursor is never ahead of the items. */
  put(arrivals: readonly Item[], cursor: Cursor = {}, otherRows: Record<string, string> = {}): Promise<void> {
    return this.writing.runExclusive(async () => {
      const entries = { ...otherRows };
      let { items } = this;
      if (arrivals.some(item => JSON.stringify(item) !== JSON.stringify(items.get(item.id)))) {
        items = new Map([...items, ...arrivals.map(item => [item.id, item] as const)]);
        batchesOf([...items.values()], ITEMS_PER_ROW).forEach((batch, row) => {
          entries[`${this.key}/${row}`] = JSON.stringify(batch);
        });
      }
      const head = {
        cursor: { ...this.cursor, ...cursor },
        rows: Math.ceil(items.size / ITEMS_PER_ROW),
        format: FORMAT,
      };
      await services().storage.setMany({ ...entries, [this.key]: JSON.stringify(head) });
      this.items = items;
      this.cursor = head.cursor;
    });
  }
}
