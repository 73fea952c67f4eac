import { finishedSize, type Design } from '@pressleaf/core';
import { z } from 'zod';
import { tracePhotoSchema } from '../../domain/editor/tracePhoto';
import { afterEdit, syncSummarySchema } from '../sync/syncSummary';

const summaryFields = syncSummarySchema.extend({
  widthIn: z.number(),
  heightIn: z.number(),
  thumbnailPath: z.string().nullable(),
  /** The revision that the thumbnail shows. */
  thumbnailRevision: z.int(),
  /** Forgotten if it cannot be read, since a summary that cannot be read hides its design. */
  tracePhoto: tracePhotoSchema.optional().catch(undefined),
});
/** What the device knows of a design beside its content. Lists and sync read only these. */
export type DesignSummary = z.infer<typeof summaryFields>;

/** Release 1.0.0 kept a version's time instead of an id. The server names such versions in the same way. */
export const designSummarySchema: z.ZodType<DesignSummary> = summaryFields
  .extend({ versionAt: z.iso.datetime().nullish() })
  .transform(({ versionAt, ...summary }) =>
    versionAt && summary.version > 0
      ? { ...summary, lineage: [`${summary.version}-${Date.parse(versionAt)}`] }
      : summary,
  );

/** The summary after a change made on this device. */
export const editedSummary = (
  design: Design,
  old: DesignSummary | undefined,
  accountId: string | null,
): DesignSummary => ({
  thumbnailPath: null,
  thumbnailRevision: 0,
  ...old,
  ...afterEdit(design, old, accountId),
  ...finishedSize(design),
});
