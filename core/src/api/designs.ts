// GET    /designs                   -> DesignList, whole, with deletions
// GET    /designs/:id               -> StoredDesign; not_found once deleted
// GET    /designs/:id/versions/:version -> DesignVersion, as that save was answered; not_found if a restore forgot it
// PUT    /designs/:id  DesignSave   -> DesignVersion; version_conflict
// DELETE /designs/:id?baseVersion=N -> DesignVersion; version_conflict, not_found if it was never saved
//
// A save whose content equals what is stored succeeds with the stored version, whatever its base. An edit saved over a
// deletion brings the design back with a new version. Deleting twice succeeds. Another account's id is not_found.
//
// A server that was restored from a backup uses version numbers again, so each version also has an id that never
// repeats. A request that gives `baseLineage` is judged by those ids, and any other by `baseVersion`.
import { z } from 'zod';
import { designSchema } from '../schema/design';
import { uuidSchema } from '../schema/ids';
import { timeSchema } from './values';

export const versionSchema = z.int().min(0).max(1_000_000_000);
export const versionInQuerySchema = z.coerce.number<number | string>().pipe(versionSchema);

/** How many ids a request's lineage may hold. They all fit in the address of a deletion. */
export const LINEAGE_LENGTH = 300;

/** The ids of the versions that a copy grew from, newest first. */
const baseLineageSchema = z.array(z.string().max(32)).max(LINEAGE_LENGTH);

export const designSaveSchema = z.strictObject({
  /** 0 for a new design. */
  baseVersion: versionSchema,
  baseLineage: baseLineageSchema.optional(),
  design: designSchema,
  /** Content that the design had at or since the base succeeds with the version that it had, and changes nothing. */
  matchEarlier: z.boolean().optional(),
});
export type DesignSave = z.infer<typeof designSaveSchema>;

export const designDeletionSchema = z.object({
  baseVersion: versionInQuerySchema,
  /** Separated by commas. */
  baseLineage: z
    .string()
    .transform(ids => ids.split(','))
    .pipe(baseLineageSchema)
    .optional(),
});
/** What a save or a deletion was based on. */
export type DesignBase = z.infer<typeof designDeletionSchema>;

export const designVersionSchema = z.object({
  id: uuidSchema,
  ownerId: z.string(),
  /** A deletion takes a version too. */
  version: versionSchema,
  versionId: z.string(),
  updatedAt: timeSchema,
  deleted: z.boolean(),
});
export type DesignVersion = z.infer<typeof designVersionSchema>;

export const designListSchema = z.object({ items: z.array(designVersionSchema) });
export type DesignList = z.infer<typeof designListSchema>;

export const storedDesignSchema = designVersionSchema.extend({
  design: designSchema,
  /** The ids of this save and of all before it, newest first. */
  lineage: z.array(z.string()),
});
export type StoredDesign = z.infer<typeof storedDesignSchema>;
