// GET    /designs                   -> DesignList, whole, with deletions
// GET    /designs/:id               -> StoredDesign; not_found once deleted
// GET    /designs/:id/versions/:version -> DesignVersion, as that save was answered; not_found if a restore forgot it
// PUT    /designs/:id  DesignSave   -> DesignVersion; version_conflict
// DELETE /designs/:id?baseVersion=N -> DesignVersion; version_conflict, not_found if it was never saved
//
// A save whose content equals what is stored succeeds with the stored version, whatever its base. An edit saved over a
// deletion brings the design back with a new version. Deleting twice succeeds. Another account's id is not_found.
import { z } from 'zod';
import { designSchema } from '../schema/design';
import { uuidSchema } from '../schema/ids';
import { timeSchema } from './values';

export const versionSchema = z.int().min(0).max(1_000_000_000);
export const versionInQuerySchema = z.coerce.number<number | string>().pipe(versionSchema);

export const designSaveSchema = z.strictObject({
  /** 0 for a new design. */
  baseVersion: versionSchema,
  design: designSchema,
  /** Content that the design had at or since the base succeeds with the version that it had, and changes nothing. */
  matchEarlier: z.boolean().optional(),
});
export type DesignSave = z.infer<typeof designSaveSchema>;

export const designDeletionSchema = z.object({ baseVersion: versionInQuerySchema });
export type DesignDeletion = z.infer<typeof designDeletionSchema>;

export const designVersionSchema = z.object({
  id: uuidSchema,
  ownerId: z.string(),
  /** A deletion takes a version too. */
  version: versionSchema,
  updatedAt: timeSchema,
  deleted: z.boolean(),
});
export type DesignVersion = z.infer<typeof designVersionSchema>;

export const designListSchema = z.object({ items: z.array(designVersionSchema) });
export type DesignList = z.infer<typeof designListSchema>;

export const storedDesignSchema = designVersionSchema.extend({ design: designSchema });
export type StoredDesign = z.infer<typeof storedDesignSchema>;
