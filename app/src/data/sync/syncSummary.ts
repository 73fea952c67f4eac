import { LINEAGE_LENGTH, type DesignVersion } from '@pressleaf/core/api';
import { z } from 'zod';

export const syncSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  updatedAt: z.iso.datetime(),
  /** Counts the changes of content on this device. */
  revision: z.int(),
  /** Null for a guest's. */
  ownerId: z.string().nullable(),
  /** The server's version that the content grew from; 0 before the first upload. */
  version: z.int(),
  /** The ids of that version and of those before it, newest first. A restored server repeats numbers, but not ids. */
  lineage: z.array(z.string()).default([]),
  syncState: z.enum(['local', 'pending', 'synced', 'conflict']),
  /** The summary of what was deleted stays at least until the server has heard of the deletion. */
  deleted: z.boolean(),
  /** Set for the days after a deletion in which a design can be restored. */
  recentlyDeleted: z
    .object({ since: z.iso.datetime(), reason: z.enum(['deletedHere', 'deletedElsewhere', 'notChosen']) })
    .nullable()
    .default(null),
  /** It was taken out of Recently deleted, and the server has not confirmed that yet. */
  restored: z.boolean().default(false),
});
/** What sync knows of a design or a shelf item, beside its content. */
export type SyncSummary = z.infer<typeof syncSummarySchema>;
export type SyncState = SyncSummary['syncState'];
export type RecentDeletion = NonNullable<SyncSummary['recentlyDeleted']>;

export type Base = Pick<SyncSummary, 'version' | 'lineage'>;

export const NO_BASE: Base = { version: 0, lineage: [] };

export const baseOn = ({ version, versionId }: DesignVersion, earlierIds: readonly string[]): Base => ({
  version,
  lineage: [...new Set([versionId, ...earlierIds])].slice(0, LINEAGE_LENGTH),
});

export const deletedNow = (
  reason: RecentDeletion['reason'],
): Pick<SyncSummary, 'deleted' | 'recentlyDeleted' | 'restored'> => ({
  deleted: true,
  recentlyDeleted: { since: new Date().toISOString(), reason },
  restored: false,
});

/** The summary after a change made on this device. */
export function afterEdit(
  { id, name }: Pick<SyncSummary, 'id' | 'name'>,
  old: SyncSummary | undefined,
  accountId: string | null,
): SyncSummary {
  const ownerId = old ? old.ownerId : accountId;
  const waiting = old?.syncState === 'conflict' ? 'conflict' : 'pending';
  return {
    ...NO_BASE,
    restored: false,
    ...old,
    id,
    name,
    updatedAt: new Date().toISOString(),
    revision: (old?.revision ?? 0) + 1,
    ownerId,
    syncState: ownerId ? waiting : 'local',
    deleted: false,
    recentlyDeleted: null,
  };
}
