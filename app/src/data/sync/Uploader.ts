import type { DesignVersion } from '@pressleaf/core/api';
import { UnreadableDesignError, type DesignStore, type DesignSummary } from '../designs';
import { baseOn } from '../designs/summary';
import { isCutOff, type AccountRequests } from './AccountRequests';
import type { DesignServer } from './designServer';
import type { Outbox, SentSave } from './Outbox';

/** Sends the server what it lacks of a design: any unanswered save, and then the latest edit or the deletion. */
export class Uploader {
  constructor(
    private readonly designs: DesignStore,
    private readonly requests: AccountRequests<DesignServer>,
    private readonly outbox: Outbox,
  ) {}

  async upload(id: string): Promise<void> {
    const found = this.waiting(id);
    const unanswered = found && (await this.outbox.find(found));
    if (unanswered) await this.sendSave(found, unanswered);

    const latest = this.waiting(id);
    if (!latest) return undefined;
    if (latest.deleted) return this.sendDeletion(latest);
    try {
      // The revision is taken before the read: an edit in between then counts as still pending, never as sent.
      return await this.sendSave(latest, { revision: latest.revision, design: await this.designs.read(id) });
    } catch (error) {
      if (error instanceof UnreadableDesignError && this.waiting(id)?.deleted) return this.upload(id);
      throw error;
    }
  }

  private waiting(id: string): DesignSummary | undefined {
    const summary = this.designs.summary(id);
    return summary?.syncState === 'synced' ? undefined : summary;
  }

  private async sendSave(
    { id, version: baseVersion, lineage: baseLineage }: DesignSummary,
    { revision, design }: Pick<SentSave, 'revision' | 'design'>,
  ): Promise<void> {
    await this.outbox.keep({ baseVersion, baseVersionId: baseLineage[0], revision, design });
    try {
      const stored = await this.requests.ask(server =>
        server.save({ baseVersion, baseLineage, design, matchEarlier: true }),
      );
      this.noteAnswer(id, revision, stored);
    } catch (error) {
      // With no summary left, the account was deleted meanwhile.
      if (!isCutOff(error) || !this.designs.summary(id)) await this.outbox.drop(id);
      throw error;
    }
    await this.outbox.drop(id);
  }

  private async sendDeletion({
    id,
    revision,
    version: baseVersion,
    lineage: baseLineage,
  }: DesignSummary): Promise<void> {
    const stored = await this.requests.askIfThere(server => server.remove(id, { baseVersion, baseLineage }));
    const summary = this.designs.summary(id);
    if (summary?.deleted && !summary.recentlyDeleted) this.designs.purge(id);
    else this.noteAnswer(id, revision, stored);
    await this.outbox.drop(id);
  }

  /** A design that has changed since `revision` was sent stays pending. */
  private noteAnswer(id: string, revision: number, stored: DesignVersion | null): void {
    const summary = this.designs.summary(id);
    if (!summary) return;
    const base = stored && baseOn(stored, summary.lineage);
    if (summary.revision === revision) this.designs.amend(id, { ...base, syncState: 'synced', restored: false });
    else this.designs.amend(id, { ...base, syncState: 'pending' });
  }
}
