import { unusedCopyName, type Design, type ShelfItem } from '@pressleaf/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { newId } from '../newId';
import type { SaveState } from '../WriteBehind';
import { deletedNow, type SyncSummary } from './syncSummary';

/** What follows an account from one device to another. */
export type SyncedDocument = Design | ShelfItem;

export interface SyncedState<Summary extends SyncSummary> {
  /** Every account's, deleted ones included. */
  readonly summaries: Readonly<Record<string, Summary>>;
  readonly accountId: string | null;
  readonly saveState: SaveState;
}

export const isVisible = (summary: SyncSummary, accountId: string | null): boolean =>
  !summary.deleted && summary.ownerId === accountId;

/** The documents of one kind on this device, and whose they are. A change shows in `state` at once and is stored behind. */
export abstract class SyncedStore<Doc extends SyncedDocument, Summary extends SyncSummary = SyncSummary> {
  readonly state: Pick<StoreApi<SyncedState<Summary>>, 'getState' | 'getInitialState' | 'subscribe'>;
  private readonly changes: { setState(change: Partial<SyncedState<Summary>>): void };

  constructor() {
    this.state = this.changes = createStore<SyncedState<Summary>>(() => ({
      summaries: {},
      accountId: null,
      saveState: 'saved',
    }));
  }

  /** Rejects with an UnreadableDesignError if it is damaged. */
  abstract read(id: string): Promise<Doc>;

  /** Takes the server's copy in place of this device's. */
  abstract replace(document: Doc, synced: Partial<SyncSummary>): void;

  /** The copy has the original's owner, even if the account changes while it is read. */
  abstract duplicate(id: string): Promise<void>;

  /** A store that has a Recently deleted is handed each copy that the quilter gives up in a conflict. */
  keepDiscarded?(copy: Doc, ownerId: string): void;

  /** Resolves to whether everything is now stored. */
  abstract flush(): Promise<boolean>;

  async hydrate(): Promise<void> {
    const stored = Object.fromEntries((await this.readSummaries()).map(summary => [summary.id, summary]));
    this.changes.setState({ summaries: { ...stored, ...this.state.getState().summaries } });
    this.setAccount(this.state.getState().accountId);
  }

  summary(id: string): Summary | undefined {
    return this.state.getState().summaries[id];
  }

  ownedBy(ownerId: string | null): Summary[] {
    return Object.values(this.state.getState().summaries).filter(summary => summary.ownerId === ownerId);
  }

  /** The accounts that have something here. */
  ownerIds(): string[] {
    return [...new Set(Object.values(this.state.getState().summaries).flatMap(({ ownerId }) => ownerId ?? []))];
  }

  /** What a guest made joins the account that signs in. */
  setAccount(accountId: string | null): void {
    this.changes.setState({ accountId });
    if (!accountId) return;
    for (const { id } of this.ownedBy(null)) this.amend(id, { ownerId: accountId, syncState: 'pending' });
  }

  async forgetAccount(accountId: string): Promise<void> {
    for (const { id } of this.ownedBy(accountId)) this.purge(id);
    await this.flush();
  }

  amend(id: string, fields: Partial<SyncSummary> | Partial<Summary>): void {
    const summary = this.summary(id);
    if (summary) this.put(id, { ...summary, ...fields });
  }

  remove(id: string): void {
    this.changeHere(id, deletedNow('deletedHere'));
  }

  /** Erases what was deleted. Its summary stays while sync has still to send the deletion. */
  deleteForever(id: string): void {
    const summary = this.summary(id);
    if (summary?.deleted)
      this.erase(id, summary.syncState === 'pending' ? { ...summary, recentlyDeleted: null } : null);
  }

  /** Removes every trace of a document from this device. */
  purge(id: string): void {
    this.erase(id, null);
  }

  protected abstract readSummaries(): Promise<Summary[]>;

  /** Stores a summary, and passes it to `show`. */
  protected abstract put(id: string, summary: Summary): void;

  /** Like `put`, and erases the content. With null it erases the summary too. */
  protected abstract erase(id: string, summary: Summary | null): void;

  protected show(id: string, summary: Summary | null): void {
    const { [id]: _replaced, ...others } = this.state.getState().summaries;
    this.changes.setState({ summaries: summary ? { ...others, [id]: summary } : others });
  }

  protected showSaveState(saveState: SaveState): void {
    if (saveState !== this.state.getState().saveState) this.changes.setState({ saveState });
  }

  /** A change that leaves the content alone, but that the server must hear of. */
  protected changeHere(id: string, fields: Partial<SyncSummary>): void {
    const summary = this.summary(id);
    if (!summary) return;
    this.amend(id, { ...fields, revision: summary.revision + 1, syncState: summary.ownerId ? 'pending' : 'local' });
    void this.flush();
  }

  /** A copy with a new id, and a name that its owner has not used. */
  protected async copyOf(id: string): Promise<{ copy: Doc; ownerId: string | null }> {
    const original = await this.read(id);
    const ownerId = this.summary(id)?.ownerId ?? null;
    const taken = new Set(this.ownedBy(ownerId).flatMap(({ deleted, name }) => (deleted ? [] : name)));
    return { copy: { ...original, id: newId(), name: unusedCopyName(original.name, taken) }, ownerId };
  }
}

/** Any such store as sync sees it, whatever else its summaries hold. */
export type Syncable<Doc extends SyncedDocument> = Pick<SyncedStore<Doc>, keyof SyncedStore<Doc>>;
