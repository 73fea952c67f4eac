import { z } from 'zod';
import { reportError } from '../../domain/services';
import { accountFolder } from '../account/accountFolder';
import { parseRecord } from '../storedJson';
import type { SyncParts } from './status';
import type { SyncedDocument } from './SyncedStore';
import type { SyncSummary } from './syncSummary';

const sentTermsSchema = z.object({ baseVersion: z.int(), baseVersionId: z.string().optional(), revision: z.int() });

export interface SentSave<Doc> extends z.infer<typeof sentTermsSchema> {
  /** A shelf item is stored under this name too. */
  readonly design: Doc;
}

/** An account's saves that have been sent and not answered, at most one for each document. */
export class Outbox<Doc extends SyncedDocument> {
  /** Held in memory too, so that a device with no room left still uploads. */
  private readonly held = new Map<string, SentSave<Doc>>();
  private readonly schema: z.ZodType<SentSave<Doc>>;

  constructor(
    private readonly ownerId: string,
    private readonly parts: SyncParts<Doc>,
  ) {
    this.schema = sentTermsSchema.extend({ design: parts.kind.schema });
  }

  async find({ id, version, lineage: [versionId] }: SyncSummary): Promise<SentSave<Doc> | null> {
    const save = this.held.get(id) ?? parseRecord(this.schema, await this.parts.storage.get(this.keyOf(id)));
    // If the document's base has moved on, the save was answered, and the app stopped before its record was removed.
    return save?.baseVersion === version && (save.baseVersionId ?? versionId) === versionId ? save : null;
  }

  async keep(save: SentSave<Doc>): Promise<void> {
    const { id } = save.design;
    this.held.set(id, save);
    // The document is stored first. Otherwise a restart could give this revision's number to other content.
    if (await this.parts.store.flush())
      await this.parts.storage.set(this.keyOf(id), JSON.stringify(save)).catch(reportError);
  }

  /** The record goes only once what the answer changed is stored. */
  async drop(id: string): Promise<void> {
    this.held.delete(id);
    if (await this.parts.store.flush()) await this.parts.storage.removeMany([this.keyOf(id)]).catch(reportError);
  }

  private keyOf(id: string): string {
    return `${accountFolder(this.ownerId)}/${this.parts.kind.outboxFolder}/${id}`;
  }
}
