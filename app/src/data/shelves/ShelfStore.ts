import { asOwnMotif, summaryOf, type ShelfItem } from '@pressleaf/core';
import type { KeyValueStorage } from '../../domain/services';
import { UnreadableDesignError } from '../designs/UnreadableDesignError';
import { SyncedStore } from '../sync/SyncedStore';
import { afterEdit, NO_BASE, type SyncSummary } from '../sync/syncSummary';
import { ShelfRecords, type ShelfChange, type ShelfSummary } from './ShelfRecords';

function listingOf(item: ShelfItem): ShelfSummary['listing'] {
  if (item.kind === 'fabric') return item;
  const { pieces: _pieces, ...details } = item;
  const { pieceCount, fabricCount } = summaryOf(asOwnMotif(item));
  return { ...details, pieceCount, fabricCount };
}

/** My fabrics and My motifs on this device. */
export class ShelfStore extends SyncedStore<ShelfItem, ShelfSummary> {
  private readonly records: ShelfRecords;

  constructor(storage: KeyValueStorage) {
    super();
    this.records = new ShelfRecords(storage, saveState => this.showSaveState(saveState));
  }

  /** Adds an item or changes one. Resolves to whether it is stored yet: on a full device, it is tried again. */
  save(item: ShelfItem): Promise<boolean> {
    this.putItem(item, afterEdit(item, this.summary(item.id), this.state.getState().accountId));
    return this.flush();
  }

  async read(id: string): Promise<ShelfItem> {
    const item = await this.records.readItem(id);
    if (item) return item;
    // With no base, sync fetches the item again.
    if (this.summary(id)?.syncState === 'synced') this.amend(id, NO_BASE);
    throw new UnreadableDesignError('The shelf item cannot be read');
  }

  replace(item: ShelfItem, synced: Partial<SyncSummary>): void {
    this.putItem(item, { ...afterEdit(item, this.summary(item.id), null), ...synced });
  }

  async duplicate(id: string): Promise<void> {
    const { copy, ownerId } = await this.copyOf(id);
    this.putItem(copy, afterEdit(copy, undefined, ownerId));
  }

  flush(): Promise<boolean> {
    return this.records.flush();
  }

  protected readSummaries(): Promise<ShelfSummary[]> {
    return this.records.readSummaries();
  }

  /** Shelves have no Recently deleted, so of a deleted item only the fact of its deletion is kept. */
  protected put(id: string, summary: ShelfSummary): void {
    if (summary.deleted) this.erase(id, summary);
    else this.change(id, { summary });
  }

  protected erase(id: string, summary: ShelfSummary | null): void {
    this.change(id, { summary: summary && { ...summary, listing: null }, item: null });
  }

  private putItem(item: ShelfItem, summary: SyncSummary): void {
    this.change(item.id, { summary: { ...summary, listing: listingOf(item) }, item });
  }

  private change(id: string, change: ShelfChange): void {
    this.records.queue(id, change);
    this.show(id, change.summary);
  }
}
