import { pictureIdsIn } from '@pressleaf/core';
import type { DesignVersion } from '@pressleaf/core/api';
import { UnreadableDesignError } from '../designs';
import { isCutOff, type AccountRequests } from './AccountRequests';
import type { Outbox, SentSave } from './Outbox';
import type { DocumentServer } from './servers';
import type { SyncParts } from './status';
import type { SyncedDocument, Syncable } from './SyncedStore';
import { baseOn, type SyncSummary } from './syncSummary';

/** Sends the server what it lacks of a document: any unanswered save, and then the latest edit or the deletion. */
export class Uploader<Doc extends SyncedDocument> {
  constructor(
    private readonly store: Syncable<Doc>,
    private readonly pictures: SyncParts<Doc>['pictures'],
    private readonly requests: AccountRequests<DocumentServer<Doc>>,
    private readonly outbox: Outbox<Doc>,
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
      return await this.sendSave(latest, { revision: latest.revision, design: await this.store.read(id) });
    } catch (error) {
      if (error instanceof UnreadableDesignError && this.waiting(id)?.deleted) return this.upload(id);
      throw error;
    }
  }

  private waiting(id: string): SyncSummary | undefined {
    const summary = this.store.summary(id);
    return summary?.syncState === 'synced' ? undefined : summary;
  }

  private async sendSave(
    { id, version: baseVersion, lineage: baseLineage }: SyncSummary,
    { revision, design }: Pick<SentSave<Doc>, 'revision' | 'design'>,
  ): Promise<void> {
    await this.outbox.keep({ baseVersion, baseVersionId: baseLineage[0], revision, design });
    try {
      await this.sendPictures(pictureIdsIn(design));
      const stored = await this.requests.ask(server => server.save(design, { baseVersion, baseLineage }));
      this.noteAnswer(id, revision, stored);
    } catch (error) {
      // With no summary left, the account was deleted meanwhile.
      if (!isCutOff(error) || !this.store.summary(id)) await this.outbox.drop(id);
      throw error;
    }
    await this.outbox.drop(id);
  }

  /** The server is asked each time, since it erases unused pictures and may have gone back to a backup. */
  private async sendPictures(pictureIds: readonly string[]): Promise<void> {
    if (pictureIds.length === 0) return;
    const { items: onServer } = await this.requests.ask(server => server.listPictures());
    for (const id of pictureIds.filter(each => !onServer.includes(each))) {
      // A picture that is lost for good must not keep its design from syncing.
      const jpeg = await this.pictures.readToUpload(id);
      if (jpeg) await this.requests.ask(server => server.savePicture(id, jpeg));
    }
  }

  private async sendDeletion({ id, revision, version: baseVersion, lineage: baseLineage }: SyncSummary): Promise<void> {
    const stored = await this.requests.askIfThere(server => server.remove(id, { baseVersion, baseLineage }));
    const summary = this.store.summary(id);
    if (summary?.deleted && !summary.recentlyDeleted) this.store.purge(id);
    else this.noteAnswer(id, revision, stored);
    await this.outbox.drop(id);
  }

  /** A document that has changed since `revision` was sent stays pending. */
  private noteAnswer(id: string, revision: number, stored: DesignVersion | null): void {
    const summary = this.store.summary(id);
    if (!summary) return;
    const base = stored && baseOn(stored, summary.lineage);
    if (summary.revision === revision) this.store.amend(id, { ...base, syncState: 'synced', restored: false });
    else this.store.amend(id, { ...base, syncState: 'pending' });
  }
}
