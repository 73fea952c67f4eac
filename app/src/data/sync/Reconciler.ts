import type { DesignVersion } from '@pressleaf/core/api';
import { readOwner, type Owner } from '../account/owner';
import { isRefusal } from '../api/errors';
import { UnreadableDesignError } from '../designs';
import { AccountRequests } from './AccountRequests';
import { Outbox } from './Outbox';
import type { DocumentServer, Stored } from './servers';
import { withConflict, withoutConflict, type SyncParts } from './status';
import type { SyncedDocument, Syncable } from './SyncedStore';
import { baseOn, deletedNow, type SyncSummary } from './syncSummary';
import { Uploader } from './Uploader';

export type ConflictChoice = 'this' | 'other' | 'both';

/**
 * Brings one account's documents into step with the server, a document at a time. Its calls must not overlap. The quilter
 * may edit or delete during any wait, so a summary is read afresh after each.
 */
export class Reconciler<Doc extends SyncedDocument> {
  private readonly store: Syncable<Doc>;
  private readonly requests: AccountRequests<DocumentServer<Doc>>;
  private readonly outbox: Outbox<Doc>;
  private readonly uploader: Uploader<Doc>;

  constructor(
    readonly owner: Owner,
    private readonly parts: SyncParts<Doc>,
  ) {
    const { store, pictures, server } = parts;
    this.store = store;
    this.requests = new AccountRequests(server, () => store.state.getState().accountId === owner.id);
    this.outbox = new Outbox(owner.id, parts);
    this.uploader = new Uploader(store, pictures, this.requests, this.outbox);
  }

  /** The server's latest version of each document, by its id. */
  async list(): Promise<Map<string, DesignVersion>> {
    const { items } = await this.requests.ask(server => server.list());
    await this.takeOverForgottenAccounts();
    return new Map(items.map(item => [item.id, item]));
  }

  async reconcile(id: string, listed: DesignVersion | undefined): Promise<void> {
    const found = this.store.summary(id);
    if (found && found.ownerId !== this.owner.id) return;
    // Unchanged content brings a deleted document back only when its save is based on the deletion.
    if (found?.restored && listed?.deleted) this.store.amend(id, baseOn(listed, found.lineage));
    if (found?.syncState === 'synced' && (await this.isForgotten(found, listed))) {
      this.store.amend(id, { syncState: 'pending' });
    }

    const other = this.parts.status.getState().otherCopies[id];
    const awaitsChoice = other && this.store.summary(id)?.syncState === 'conflict';
    if (awaitsChoice && other.versionId === listed?.versionId) return;
    try {
      await this.uploader.upload(id);
    } catch (error) {
      if (isRefusal(error, 'version_conflict')) return this.handleConflict(id);
      if (error instanceof UnreadableDesignError && listed?.deleted === false) return this.download(id);
      throw error;
    }
    this.parts.status.setState(status => withoutConflict(status, id));
    if (listed && (!found || this.store.summary(id))) await this.pull(listed);
  }

  /** A choice never overrules edits made after the copies that it was between: the conflict then stands. */
  async resolve(revision: number | undefined, other: Stored<Doc>, choice: ConflictChoice): Promise<void> {
    const { id } = other;
    const isAsShown = (): boolean => {
      const summary = this.store.summary(id);
      return summary?.syncState === 'conflict' && summary.revision === revision;
    };
    if (!isAsShown()) return;
    if (choice === 'both') await this.store.duplicate(id).then(() => this.requireStored());
    else await this.discard(choice === 'this' ? other.document : await this.readIfSound(id));
    if (!isAsShown()) return;
    if (choice === 'this') this.store.amend(id, { ...baseOn(other, other.lineage), syncState: 'pending' });
    else this.take(other);
    this.parts.status.setState(status => withoutConflict(status, id));
    await this.outbox.drop(id);
  }

  /**
   * An account that a restored server has forgotten gets a new id at its next sign-in, and its documents follow it. Those
   * of an account that was deleted do not.
   */
  private async takeOverForgottenAccounts(): Promise<void> {
    const { storage, store, server } = this.parts;
    for (const ownerId of store.ownerIds()) {
      if (ownerId === this.owner.id || (await readOwner(storage, ownerId))?.email !== this.owner.email) continue;
      if (await server.isAccountDeleted(ownerId)) continue;
      for (const { id } of store.ownedBy(ownerId)) store.amend(id, { ownerId: this.owner.id });
    }
  }

  /** Whether the server lacks a save or a deletion that it once confirmed, as it does after going back to a backup. */
  private async isForgotten(summary: SyncSummary, listed: DesignVersion | undefined): Promise<boolean> {
    if (summary.deleted) return listed?.deleted === false;
    if (!listed) return true;
    const [baseId] = summary.lineage;
    if (baseId === undefined || baseId === listed.versionId) return false;
    const onRecord = await this.requests.askIfThere(server => server.getVersion(summary.id, summary.version));
    return onRecord?.versionId !== baseId;
  }

  /** A document that was deleted here comes back. Any other is in conflict. */
  private async handleConflict(id: string): Promise<void> {
    const other = await this.fetch(id);
    const summary = this.store.summary(id);
    if (!other || !summary) return;
    if (!summary.deleted) {
      this.store.amend(id, { syncState: 'conflict' });
      if (this.parts.kind.onConflict === 'keepBoth') return this.resolve(summary.revision, other, 'both');
      return this.parts.status.setState(status => withConflict(status, other));
    }
    const deleted = await this.readIfSound(id);
    const { comparableText } = this.parts.kind;
    if (deleted && comparableText(deleted) !== comparableText(other.document)) await this.discard(deleted);
    if (this.store.summary(id)?.revision !== summary.revision) return;
    this.take(other);
    this.parts.status.setState(status => ({
      ...withoutConflict(status, id),
      broughtBack: { name: other.document.name },
    }));
  }

  private async pull({ id, version, deleted }: DesignVersion): Promise<void> {
    const summary = this.store.summary(id);
    if (summary && (summary.syncState !== 'synced' || summary.deleted || summary.version >= version)) return;
    if (deleted) this.store.amend(id, deletedNow('deletedElsewhere'));
    else await this.download(id, summary?.lineage[0]);
  }

  /** With `baseId`, it takes only a copy that grew from that version: the server may have been restored this minute. */
  private async download(id: string, baseId?: string): Promise<void> {
    const revision = this.store.summary(id)?.revision;
    const stored = await this.fetch(id);
    if (!stored || (baseId && !stored.lineage.includes(baseId))) return;
    if (this.store.summary(id)?.revision === revision) this.take(stored);
  }

  /** Null when it has just been deleted, which the next round deals with. */
  private fetch(id: string): Promise<Stored<Doc> | null> {
    return this.requests.askIfThere(server => server.get(id));
  }

  private take(stored: Stored<Doc>): void {
    const { document, lineage, updatedAt } = stored;
    const synced = { ownerId: this.owner.id, updatedAt, restored: false, syncState: 'synced' } as const;
    this.store.replace(document, { ...baseOn(stored, lineage), ...synced });
  }

  private readIfSound(id: string): Promise<Doc | null> {
    return this.store.read(id).catch((error: unknown) => {
      if (error instanceof UnreadableDesignError) return null;
      throw error;
    });
  }

  private async discard(copy: Doc | null): Promise<void> {
    if (!copy) return;
    this.store.keepDiscarded?.(copy, this.owner.id);
    await this.requireStored();
  }

  /** A copy must be on the disk before its original is replaced. */
  private async requireStored(): Promise<void> {
    if (!(await this.store.flush())) throw new Error('The copy of a document in conflict could not be stored');
  }
}
