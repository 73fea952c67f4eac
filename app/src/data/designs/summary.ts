import { finishedSize, type Design } from '@pressleaf/core';
import { z } from 'zod';

/** What the device knows of a design beside its content. Lists and sync read only these. */
export const designSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  widthIn: z.number(),
  heightIn: z.number(),
  updatedAt: z.iso.datetime(),
  /** Counts the changes of content on this device. */
  revision: z.int(),
  /** Null for a guest's design. */
  ownerId: z.string().nullable(),
  /** The server's version that the content grew from; 0 before the first upload. */
  version: z.int(),
  /** When the server stored that version. A server restored from a backup uses numbers again, but never times. */
  versionAt: z.iso.datetime().nullable().default(null),
  syncState: z.enum(['local', 'pending', 'synced', 'conflict']),
  /** The summary of a deleted design stays until the server has heard of the deletion. */
  deleted: z.boolean(),
  thumbnailPath: z.string().nullable(),
  /** The revision that the thumbnail shows. */
  thumbnailRevision: z.int(),
});
export type DesignSummary = z.infer<typeof designSummarySchema>;
export type SyncState = DesignSummary['syncState'];

/** The summary after a change made on this device. */
export function editedSummary(design: Design, old: DesignSummary | undefined, accountId: string | null): DesignSummary {
  const ownerId = old ? old.ownerId : accountId;
  const waiting = old?.syncState === 'conflict' ? 'conflict' : 'pending';
  return {
    version: 0,
    versionAt: null,
    thumbnailPath: null,
    thumbnailRevision: 0,
    ...old,
    ...finishedSize(design),
    id: design.id,
    name: design.name,
    updatedAt: new Date().toISOString(),
    revision: (old?.revision ?? 0) + 1,
    ownerId,
    syncState: ownerId ? waiting : 'local',
    deleted: false,
  };
}
