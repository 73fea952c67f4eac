import { finishedSize, type Design } from '@pressleaf/core';
import { LINEAGE_LENGTH, type DesignVersion } from '@pressleaf/core/api';
import { z } from 'zod';
import { tracePhotoSchema } from '../../domain/editor/tracePhoto';

const summaryFields = z.object({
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
  /** The ids of that version and of those before it, newest first. A restored server repeats numbers, but not ids. */
  lineage: z.array(z.string()).default([]),
  syncState: z.enum(['local', 'pending', 'synced', 'conflict']),
  /** The summary of a deleted design stays at least until the server has heard of the deletion. */
  deleted: z.boolean(),
  /** Set while a deleted design's content is kept, so that it can be restored. */
  recentlyDeleted: z
    .object({ since: z.iso.datetime(), reason: z.enum(['deletedHere', 'deletedElsewhere', 'notChosen']) })
    .nullable()
    .default(null),
  /** It was taken out of Recently deleted, and the server has not confirmed that yet. */
  restored: z.boolean().default(false),
  thumbnailPath: z.string().nullable(),
  /** The revision that the thumbnail shows. */
  thumbnailRevision: z.int(),
  tracePhoto: tracePhotoSchema.optional(),
});
/** What the device knows of a design beside its content. Lists and sync read only these. */
export type DesignSummary = z.infer<typeof summaryFields>;
export type SyncState = DesignSummary['syncState'];
export type RecentDeletion = NonNullable<DesignSummary['recentlyDeleted']>;

/** Release 1.0.0 kept a version's time instead of an id. The server names such versions in the same way. */
export const designSummarySchema: z.ZodType<DesignSummary> = summaryFields
  .extend({ versionAt: z.iso.datetime().nullish() })
  .transform(({ versionAt, ...summary }) =>
    versionAt && summary.version > 0
      ? { ...summary, lineage: [`${summary.version}-${Date.parse(versionAt)}`] }
      : summary,
  );

export type Base = Pick<DesignSummary, 'version' | 'lineage'>;

export const NO_BASE: Base = { version: 0, lineage: [] };

export const baseOn = ({ version, versionId }: DesignVersion, earlierIds: readonly string[]): Base => ({
  version,
  lineage: [...new Set([versionId, ...earlierIds])].slice(0, LINEAGE_LENGTH),
});

export const deletedNow = (
  reason: RecentDeletion['reason'],
): Pick<DesignSummary, 'deleted' | 'recentlyDeleted' | 'restored'> => ({
  deleted: true,
  recentlyDeleted: { since: new Date().toISOString(), reason },
  restored: false,
});

/** The summary after a change made on this device. */
export function editedSummary(design: Design, old: DesignSummary | undefined, accountId: string | null): DesignSummary {
  const ownerId = old ? old.ownerId : accountId;
  const waiting = old?.syncState === 'conflict' ? 'conflict' : 'pending';
  return {
    ...NO_BASE,
    restored: false,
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
    recentlyDeleted: null,
  };
}
