// GET    /shelf-items                        -> DesignList, whole, with deletions
// GET    /shelf-items/:id                    -> StoredShelfItem
// GET    /shelf-items/:id/versions/:version  -> DesignVersion
// PUT    /shelf-items/:id  ShelfItemSave     -> DesignVersion; version_conflict, storage_full
// DELETE /shelf-items/:id?baseVersion=N      -> DesignVersion; version_conflict
// GET    /pictures                           -> PictureList
// PUT    /pictures/:id     PictureUpload     -> 204; storage_full
// GET    /pictures/:id (open)                -> the JPEG; not_found for anyone who may not see it
// POST   /motif-imports    MotifImport       -> ImportedMotifs; invalid_input says why a file cannot be used
//
// My fabrics and My motifs are saved, versioned and deleted by the rules for designs, which designs.ts gives.
import { z } from 'zod';
import { LIMITS } from '../limits';
import { motifGeometrySchema, shelfItemSchema } from '../schema/shelfItem';
import { designSaveSchema, storedDesignSchema } from './designs';

export const shelfItemSaveSchema = designSaveSchema.omit({ design: true }).extend({ item: shelfItemSchema });
export const storedShelfItemSchema = storedDesignSchema.omit({ design: true }).extend({ item: shelfItemSchema });

/** The ids of the fabric pictures that the account has on the server. */
export const pictureListSchema = z.object({ items: z.array(z.string()) });
export type PictureList = z.infer<typeof pictureListSchema>;

/** A file in base64. Its size is checked once it is decoded. */
const fileSchema = z.string();

/** A square JPEG with no camera data. Its id is the SHA-256 of its bytes. */
export const pictureUploadSchema = z.strictObject({ jpeg: fileSchema });
export type PictureUpload = z.infer<typeof pictureUploadSchema>;

export const motifImportSchema = z.strictObject({
  fileName: z.string().max(255),
  svg: fileSchema,
  /** The length of the motif's longer side. */
  sizeIn: z.number().min(LIMITS.importedSideIn.min).max(LIMITS.importedSideIn.max),
});
export type MotifImport = z.infer<typeof motifImportSchema>;

const importedMotifSchema = z.object({
  name: z.string(),
  geometry: motifGeometrySchema,
  /** What was changed so that it can be cut, as sentences. */
  notes: z.array(z.string()),
});
export type ImportedMotif = z.infer<typeof importedMotifSchema>;

/** One for each page of the drawing. The server keeps neither these nor the file. */
export const importedMotifsSchema = z.object({ items: z.array(importedMotifSchema) });
export type ImportedMotifs = z.infer<typeof importedMotifsSchema>;
