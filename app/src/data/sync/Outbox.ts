import { designSchema } from '@pressleaf/core';
import { z } from 'zod';
import { reportError, type KeyValueStorage } from '../../domain/services';
import { accountFolder } from '../account/accountFolder';
import type { DesignStore, DesignSummary } from '../designs';
import { parseRecord } from '../storedJson';

const sentSaveSchema = z.object({
  baseVersion: z.int(),
  baseVersionId: z.string().optional(),
  revision: z.int(),
  design: designSchema,
});
export type SentSave = z.infer<typeof sentSaveSchema>;

/** An account's saves that have been sent and not answered, at most one for each design. */
export class Outbox {
  /** Held in memory too, so that a device with no room left still uploads. */
  private readonly held = new Map<string, SentSave>();

  constructor(
    private readonly ownerId: string,
    private readonly storage: KeyValueStorage,
    private readonly designs: Pick<DesignStore, 'flush'>,
  ) {}

  async find({ id, version, lineage: [versionId] }: DesignSummary): Promise<SentSave | null> {
    const save = this.held.get(id) ?? parseRecord(sentSaveSchema, await this.storage.get(this.keyOf(id)));
    // If the design's base has moved on, the save was answered, and the app stopped before its record was removed.
    return save?.baseVersion === version && (save.baseVersionId ?? versionId) === versionId ? save : null;
  }

  async keep(save: SentSave): Promise<void> {
    const { id } = save.design;
    this.held.set(id, save);
    // The design is stored first. Otherwise a restart could give this revision's number to other content.
    if (await this.designs.flush()) await this.storage.set(this.keyOf(id), JSON.stringify(save)).catch(reportError);
  }

  /** The record goes only once what the answer changed is stored. */
  async drop(id: string): Promise<void> {
    this.held.delete(id);
    if (await this.designs.flush()) await this.storage.removeMany([this.keyOf(id)]).catch(reportError);
  }

  private keyOf(id: string): string {
    return `${accountFolder(this.ownerId)}/outbox/${id}`;
  }
}
