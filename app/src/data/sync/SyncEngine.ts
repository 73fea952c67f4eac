import type { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { reportError } from '../../domain/services';
import { rememberOwner, type Owner } from '../account/owner';
import { ApiError, reportIfUnexpected, signedOut } from '../api/errors';
import { isCutOff } from './AccountRequests';
import { Reconciler, type ConflictChoice } from './Reconciler';
import type { Stored } from './servers';
import { ALL_WELL, type SyncParts, type SyncStatus } from './status';
import type { SyncedDocument } from './SyncedStore';

const AHEAD_OF_ROUNDS = 1;

const NOT_ON_SERVER = {
  gone: { code: 'not_found', message: 'This design was deleted on another device.' },
  conflict: { code: 'version_conflict', message: 'This design was changed on two devices. Choose which to keep.' },
  changed: { code: 'version_conflict', message: 'This design has just changed. Look it over, then try again.' },
} as const;

interface EngineParts<Doc extends SyncedDocument> extends Omit<SyncParts<Doc>, 'status'> {
  /**
   * Designs and shelves take turns. Otherwise deleting a fabric could erase its picture from the server just as a design
   * that needs it was being sent.
   */
  readonly turn: Mutex;
}

/** Syncs one kind of document for whoever is signed in. It keeps no clock: see `schedule.ts`. */
export class SyncEngine<Doc extends SyncedDocument> {
  readonly status = createStore<SyncStatus<Doc>>(() => ALL_WELL);
  private account: Reconciler<Doc> | undefined;
  private nextRound: Promise<void> | undefined;
  private urgentWaiting = 0;
  /** The document that the last round was cut off on. It goes last, in case it is too large for the connection. */
  private stalledId: string | undefined;

  constructor(private readonly parts: EngineParts<Doc>) {}

  setOwner(owner: Owner | null): void {
    this.account = owner ? new Reconciler(owner, { ...this.parts, status: this.status }) : undefined;
    this.status.setState({ ...ALL_WELL, awaitingDesigns: owner !== null });
    if (owner) rememberOwner(this.parts.storage, owner).catch(reportError);
  }

  /** Resolves after a round that starts no sooner than this call. Never rejects: see `status`. */
  syncNow(): Promise<void> {
    return (this.nextRound ??= this.parts.turn.runExclusive(async () => {
      this.nextRound = undefined;
      if (this.account) await this.round(this.account);
    }));
  }

  /** The version under which the server holds the document exactly as it is now. */
  uploadNow(id: string): Promise<number> {
    const { store } = this.parts;
    const revision = store.summary(id)?.revision;
    return this.runUrgently(async account => {
      await account.reconcile(id, (await account.list()).get(id));
      const summary = store.summary(id);
      if (summary?.ownerId !== account.owner.id) throw new ApiError(NOT_ON_SERVER.gone);
      if (summary.syncState === 'conflict') {
        this.askAbout(id);
        throw new ApiError(NOT_ON_SERVER.conflict);
      }
      if (summary.syncState !== 'synced' || summary.revision !== revision) throw new ApiError(NOT_ON_SERVER.changed);
      return summary.version;
    });
  }

  /** Opens the choice for a document in conflict, or with null puts it off. */
  askAbout(id: string | null): void {
    this.status.setState({ askingId: id });
  }

  async resolve(other: Stored<Doc>, choice: ConflictChoice): Promise<void> {
    const revision = this.parts.store.summary(other.id)?.revision;
    await this.runUrgently(account => account.resolve(revision, other, choice));
    void this.syncNow();
  }

  /** Work that the quilter is waiting for. A round that is under way stops after its current document, and starts again. */
  private runUrgently<Result>(work: (account: Reconciler<Doc>) => Promise<Result>): Promise<Result> {
    const { account } = this;
    if (!account) return Promise.reject(signedOut());
    this.urgentWaiting += 1;
    return this.parts.turn.runExclusive(() => {
      this.urgentWaiting -= 1;
      return work(account);
    }, AHEAD_OF_ROUNDS);
  }

  private async round(account: Reconciler<Doc>): Promise<void> {
    const known = this.status.getState();
    const problems: Record<string, unknown> = {};
    let outcome: Partial<SyncStatus<Doc>> = { failure: null, problems, awaitingDesigns: false };
    try {
      const listing = await account.list();
      const owned = this.parts.store.ownedBy(account.owner.id).map(({ id }) => id);
      const ids = new Set([...owned, ...listing.keys()]);
      if (this.stalledId && ids.delete(this.stalledId)) ids.add(this.stalledId);
      for (const id of ids) {
        if (this.urgentWaiting > 0) return void this.syncNow();
        await account.reconcile(id, listing.get(id)).catch((error: unknown) => {
          if (isCutOff(error)) {
            this.stalledId = id;
            throw error;
          }
          if (!(id in known.problems)) reportIfUnexpected(error);
          problems[id] = error;
        });
      }
    } catch (failure) {
      if (!known.failure) reportIfUnexpected(failure);
      outcome = { failure };
    }
    if (account === this.account) this.status.setState(outcome);
  }
}
