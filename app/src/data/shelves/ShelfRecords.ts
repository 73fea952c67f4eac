import { shelfFabricSchema, shelfItemSchema, shelfMotifFields, type ShelfItem } from '@pressleaf/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../../domain/services';
import { parseRecord } from '../storedJson';
import { syncSummarySchema } from '../sync/syncSummary';
import { WriteBehind, type SaveState } from '../WriteBehind';

const motifListingSchema = shelfMotifFields
  .omit({ pieces: true })
  .extend({ pieceCount: z.int(), fabricCount: z.int() });
export type MotifListing = z.infer<typeof motifListingSchema>;

const shelfSummarySchema = syncSummarySchema.extend({
  /** All of the item but a motif's outlines, which are read only when they are needed. Null once it is deleted. */
  listing: z.discriminatedUnion('kind', [shelfFabricSchema, motifListingSchema]).nullable(),
});
export type ShelfSummary = z.infer<typeof shelfSummarySchema>;

const summaryKey = (id: string): string => `shelves/${id}/summary`;
const contentKey = (id: string): string => `shelves/${id}/content`;
const SUMMARY_KEY = /^shelves\/[^/]+\/summary$/;

/** A null erases that part, and an absent item is left alone. */
export interface ShelfChange {
  readonly summary: ShelfSummary | null;
  readonly item?: ShelfItem | null;
}

/** The shelves' rows in the device's storage. */
export class ShelfRecords extends WriteBehind<ShelfChange> {
  constructor(
    private readonly storage: KeyValueStorage,
    onState: (state: SaveState) => void,
  ) {
    super(onState);
  }

  async readSummaries(): Promise<ShelfSummary[]> {
    const keys = (await this.storage.keys()).filter(key => SUMMARY_KEY.test(key));
    return Object.values(await this.storage.getMany(keys)).flatMap(text => parseRecord(shelfSummarySchema, text) ?? []);
  }

  /** The latest content, stored or not. Null if it is damaged or gone. */
  readItem(id: string): Promise<ShelfItem | null> {
    return this.turn.runExclusive(async () => {
      const stored = await this.storage.get(contentKey(id));
      const waiting = this.unsaved.get(id)?.item;
      return waiting === undefined ? parseRecord(shelfItemSchema, stored) : waiting;
    });
  }

  protected async write(id: string, { summary, item }: ShelfChange): Promise<void> {
    if (!summary) return this.storage.removeMany([summaryKey(id), contentKey(id)]);
    const content = item && { [contentKey(id)]: JSON.stringify(item) };
    await this.storage.setMany({ [summaryKey(id)]: JSON.stringify(summary), ...content });
    if (item === null) await this.storage.removeMany([contentKey(id)]);
  }
}
