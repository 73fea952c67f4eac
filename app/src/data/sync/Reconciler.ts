import { comparableText, type Design } from '@pressleaf/core';
import type { DesignVersion, StoredDesign } from '@pressleaf/core/api';
import { readOwner, type Owner } from '../account/owner';
import { isRefusal } from '../api/errors';
import { UnreadableDesignError, type DesignStore, type DesignSummary } from '../designs';
import { baseOn, deletedNow } from '../designs/summary';
import { AccountRequests } from './AccountRequests';
import type { DesignServer } from './designServer';
import { Outbox } from './Outbox';
import { withConflict, withoutConflict, type SyncParts } from './status';
import { Uploader } from './Uploader';

export type ConflictChoice = 'this' | 'other' | 'both';

/**
 * Brings one account's designs into step with the server, a design at a time. Its calls must not overlap. The quilter
 * may edit or delete during any wait, so a summary is read afresh after each.
 */
export class Reconciler {
  private readonly designs: DesignStore;
  private readonly requests: AccountRequests<DesignServer>;
  private readonly outbox: Outbox;
  private readonly uploader: Uploader;

  constructor(
    readonly owner: Owner,
    private readonly parts: SyncParts,
  ) {
    const { designs, storage, server } = parts;
    this.designs = designs;
    this.requests = new AccountRequests(server, () => designs.state.getState().accountId === owner.id);
    this.outbox = new Outbox(owner.id, storage, designs);
    this.uploader = new Uploader(designs, this.requests, this.outbox);
  }

  /** The server's latest version of each design, by its id. */
  async list(): Promise<Map<string, DesignVersion>> {
    const { items } = await this.requests.ask(server => server.list());
    await this.takeOverForgottenAccounts();
    return new Map(items.map(item => [item.id, item]));
  }

  async reconcile(id: string, listed: DesignVersion | undefined): Promise<void> {
    const found = this.designs.summary(id);
    if (found && found.ownerId !== this.owner.id) return;
    // Unchanged content brings a deleted design back only when its save is based on the deletion.
    if (found?.restored && listed?.deleted) this.designs.amend(id, baseOn(listed, found.lineage));
    if (found?.syncState === 'synced' && (await this.isForgotten(found, listed))) {
      this.designs.amend(id, { syncState: 'pending' });
    }

    const other = this.parts.status.getState().otherCopies[id];
    const awaitsChoice = other && this.designs.summary(id)?.syncState === 'conflict';
    if (awaitsChoice && other.versionId === listed?.versionId) return;
    try {
      await this.uploader.upload(id);
    } catch (error) {
      if (isRefusal(error, 'version_conflict')) return this.handleConflict(id);
      if (error instanceof UnreadableDesignError && listed?.deleted === false) return this.download(id);
      throw error;
    }
    this.parts.status.setState(status => withoutConflict(status, id));
    if (listed && (!found || this.designs.summary(id))) await this.pull(listed);
  }

  /** A choice never overrules edits made after the copies that it was between: the conflict then stands. */
  async resolve(revision: number | undefined, other: StoredDesign, choice: ConflictChoice): Promise<void> {
    const { id } = other;
    const isAsShown = (): boolean => {
      const summary = this.designs.summary(id);
      return summary?.syncState === 'conflict' && summary.revision === revision;
    };
    if (!isAsShown()) return;
    if (choice === 'both') await this.designs.duplicate(id).then(() => this.requireStored());
    else await this.discard(choice === 'this' ? other.design : await this.readIfSound(id));
    if (!isAsShown()) return;
    if (choice === 'this') this.designs.amend(id, { ...baseOn(other, other.lineage), syncState: 'pending' });
    else this.take(other);
    this.parts.status.setState(status => withoutConflict(status, id));
    await this.outbox.drop(id);
  }

  /**
   * An account that a restored server has forgotten gets a new id at its next sign-in, and its designs follow it. Those
   * of an account that was deleted do not.
   */
  private async takeOverForgottenAccounts(): Promise<void> {
    const { storage, designs, server } = this.parts;
    for (const ownerId of designs.ownerIds()) {
      if (ownerId === this.owner.id || (await readOwner(storage, ownerId))?.email !== this.owner.email) continue;
      if (await server.isAccountDeleted(ownerId)) continue;
      for (const { id } of designs.ownedBy(ownerId)) designs.amend(id, { ownerId: this.owner.id });
    }
  }

  /** Whether the server lacks a save or a deletion that it once confirmed, as it does after going back to a backup. */
  private async isForgotten(summary: DesignSummary, listed: DesignVersion | undefined): Promise<boolean> {
    if (summary.deleted) return listed?.deleted === false;
    if (!listed) return true;
    const [baseId] = summary.lineage;
    if (baseId === undefined || baseId === listed.versionId) return false;
    const onRecord = await this.requests.askIfThere(server => server.getVersion(summary.id, summary.version));
    return onRecord?.versionId !== baseId;
  }

  /** A design that was deleted here comes back. For any other, the quilter is asked. */
  private async handleConflict(id: string): Promise<void> {
    const other = await this.fetch(id);
    const summary = this.designs.summary(id);
    if (!other || !summary) return;
    if (!summary.deleted) {
      this.designs.amend(id, { syncState: 'conflict' });
      return this.parts.status.setState(status => withConflict(status, other));
    }
    const deleted = await this.readIfSound(id);
    if (deleted && comparableText(deleted) !== comparableText(other.design)) await this.discard(deleted);
    if (this.designs.summary(id)?.revision !== summary.revision) return;
    this.take(other);
    this.parts.status.setState(status => ({
      ...withoutConflict(status, id),
      broughtBack: { name: other.design.name },
    }));
  }

  private async pull({ id, version, deleted }: DesignVersion): Promise<void> {
    const summary = this.designs.summary(id);
    if (summary && (summary.syncState !== 'synced' || summary.deleted || summary.version >= version)) return;
    if (deleted) this.designs.amend(id, deletedNow('deletedElsewhere'));
    else await this.download(id, summary?.lineage[0]);
  }

  /** With `baseId`, it takes only a copy that grew from that version: the server may have been restored this minute. */
  private async download(id: string, baseId?: string): Promise<void> {
    const revision = this.designs.summary(id)?.revision;
    const stored = await this.fetch(id);
    if (!stored || (baseId && !stored.lineage.includes(baseId))) return;
    if (this.designs.summary(id)?.revision === revision) this.take(stored);
  }

  /** Null when it has just been deleted, which the next round deals with. */
  private fetch(id: string): Promise<StoredDesign | null> {
    return this.requests.askIfThere(server => server.get(id));
  }

  private take(stored: StoredDesign): void {
    const { design, lineage, updatedAt } = stored;
    this.designs.replace(design, { ...baseOn(stored, lineage), ownerId: this.owner.id, updatedAt });
  }

  private readIfSound(id: string): Promise<Design | null> {
    return this.designs.read(id).catch((error: unknown) => {
      if (error instanceof UnreadableDesignError) return null;
      throw error;
    });
  }

  private async discard(copy: Design | null): Promise<void> {
    if (!copy) return;
    this.designs.keepDiscarded(copy, this.owner.id);
    await this.requireStored();
  }

  /** A copy must be on the disk before its original is replaced. */
  private async requireStored(): Promise<void> {
    if (!(await this.designs.flush())) throw new Error('The copy of a design in conflict could not be stored');
  }
}
