import type { DesignVersion, StoredDesign } from '@pressleaf/core/api';
import type { Owner } from '../account/owner';
import { isRefusal, OfflineError, signedOut } from '../api/errors';
import { UnreadableDesignError, type DesignStore, type DesignSummary } from '../designs';
import type { DesignServer } from './designServer';
import { Outbox, type SentSave } from './Outbox';
import { baseAfterRestore, baseOf, reclaimDesigns } from './restoredServer';
import { withConflict, withoutConflict, type SyncParts } from './status';

export type ConflictChoice = 'this' | 'other' | 'both';

/** The fault is not the design's, and a save may have landed all the same. */
export const isCutOff = (error: unknown): boolean => error instanceof OfflineError || isRefusal(error, 'signed_out');

/**
 * Brings one account's designs into step with the server, a design at a time. Its calls must not overlap. The quilter
 * may edit or delete during any wait, so a summary is read afresh after each.
 */
export class Reconciler {
  private readonly designs: DesignStore;
  private readonly outbox: Outbox;

  constructor(
    readonly owner: Owner,
    private readonly parts: SyncParts,
  ) {
    this.designs = parts.designs;
    this.outbox = new Outbox(owner.id, parts.storage, parts.designs);
  }

  /** The server's latest version of each design, by its id. */
  async list(): Promise<Map<string, DesignVersion>> {
    const { items } = await this.ask(server => server.list());
    await reclaimDesigns(this.parts, this.owner);
    return new Map(items.map(item => [item.id, item]));
  }

  async reconcile(id: string, listed: DesignVersion | undefined): Promise<void> {
    const found = this.designs.summary(id);
    if (found && found.ownerId !== this.owner.id) return;
    if (found) {
      const base = await baseAfterRestore(found, listed, version =>
        this.askIfThere(server => server.getVersion(id, version)),
      );
      if (base) this.designs.amend(id, { ...base, syncState: 'pending' });
    }

    const other = this.parts.status.getState().otherCopies[id];
    const awaitsChoice = other && this.designs.summary(id)?.syncState === 'conflict';
    if (awaitsChoice && other.version === listed?.version && other.updatedAt === listed.updatedAt) return;
    try {
      await this.push(id);
    } catch (error) {
      if (isRefusal(error, 'version_conflict')) return this.meetOtherCopy(id);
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
    if (choice === 'both' && isAsShown()) {
      await this.designs.duplicate(id).catch((error: unknown) => {
        // Unless it was deleted meanwhile, which leaves nothing to copy.
        if (isAsShown()) throw error;
      });
      if (!(await this.designs.flush())) throw new Error('The copy of a design in conflict could not be stored');
    }
    if (!isAsShown()) return;
    if (choice === 'this') this.designs.amend(id, { ...baseOf(other), syncState: 'pending' });
    else this.take(other);
    this.parts.status.setState(status => withoutConflict(status, id));
    await this.outbox.drop(id);
  }

  private async push(id: string): Promise<void> {
    const waiting = (): DesignSummary | undefined => {
      const summary = this.designs.summary(id);
      return summary?.syncState === 'synced' ? undefined : summary;
    };
    const found = waiting();
    const unanswered = found && (await this.outbox.find(found));
    if (unanswered) await this.send(unanswered);

    const latest = waiting();
    if (!latest) return undefined;
    if (latest.deleted) return this.sendDeletion(latest);
    try {
      // The revision is taken before the read: an edit in between then counts as still pending, never as sent.
      const { version: baseVersion, revision } = latest;
      return await this.send({ baseVersion, revision, design: await this.designs.read(id) });
    } catch (error) {
      if (error instanceof UnreadableDesignError && waiting()?.deleted) return this.sendDeletion(latest);
      throw error;
    }
  }

  private async send(save: SentSave): Promise<void> {
    const { baseVersion, revision, design } = save;
    await this.outbox.keep(save);
    try {
      const stored = await this.ask(server => server.save({ baseVersion, design, matchEarlier: true }));
      const isLatest = this.designs.summary(design.id)?.revision === revision;
      this.designs.amend(design.id, { ...baseOf(stored), syncState: isLatest ? 'synced' : 'pending' });
    } catch (error) {
      // With no summary left, the account was deleted meanwhile.
      if (!isCutOff(error) || !this.designs.summary(design.id)) await this.outbox.drop(design.id);
      throw error;
    }
    await this.outbox.drop(design.id);
  }

  private async sendDeletion({ id, version }: DesignSummary): Promise<void> {
    await this.askIfThere(server => server.remove(id, version));
    await this.forget(id);
  }

  private async meetOtherCopy(id: string): Promise<void> {
    const other = await this.fetch(id);
    if (!other) return;
    const deletedHere = this.designs.summary(id)?.deleted;
    if (deletedHere) this.take(other);
    else this.designs.amend(id, { syncState: 'conflict' });
    this.parts.status.setState(status =>
      deletedHere
        ? { ...withoutConflict(status, id), broughtBack: { name: other.design.name } }
        : withConflict(status, other),
    );
  }

  private async pull({ id, version, deleted }: DesignVersion): Promise<void> {
    const summary = this.designs.summary(id);
    if (summary && (summary.syncState !== 'synced' || summary.version >= version)) return;
    if (!deleted) await this.download(id);
    else if (summary) await this.forget(id);
  }

  private async download(id: string): Promise<void> {
    const revision = this.designs.summary(id)?.revision;
    const stored = await this.fetch(id);
    if (stored && this.designs.summary(id)?.revision === revision) this.take(stored);
  }

  /** Null when it has just been deleted, which the next round deals with. */
  private fetch(id: string): Promise<StoredDesign | null> {
    return this.askIfThere(server => server.get(id));
  }

  private take({ design, version, updatedAt }: StoredDesign): void {
    this.designs.replace(design, { ownerId: this.owner.id, version, updatedAt });
  }

  private async forget(id: string): Promise<void> {
    this.designs.purge(id);
    await this.outbox.drop(id);
  }

  /** Like `ask`, with null for what the server does not have. */
  private askIfThere<Reply>(request: (server: DesignServer) => Promise<Reply>): Promise<Reply | null> {
    return this.ask(request).catch((error: unknown) => {
      if (isRefusal(error, 'not_found')) return null;
      throw error;
    });
  }

  /** A request never leaves with another account's token, and a reply that outlives the sign-in changes nothing. */
  private async ask<Reply>(request: (server: DesignServer) => Promise<Reply>): Promise<Reply> {
    const checkAccount = (): void => {
      if (this.designs.state.getState().accountId !== this.owner.id) throw signedOut();
    };
    checkAccount();
    return request(this.parts.server).finally(checkAccount);
  }
}
