// All open. The lists hold what was published or changed on top of the bundled catalog; by id, bundled artwork answers too.
// GET /motifs   ?CatalogQuery -> MotifChanges
// GET /motifs/:id             -> PublishedMotif
// GET /motifs/:id/thumbnail, /svg -> picture
// GET /fabrics  ?CatalogQuery -> FabricChanges
// GET /fabrics/:id            -> Fabric
// GET /fabrics/:id/swatch     -> JPEG tile
//
// A `swatchUrl` that starts with a slash is a tile to download, and changes when the tile does; any other names the
// bundled tile. An item can come twice, so store by id.
import { z } from 'zod';
import { fabricSchema } from '../schema/fabric';
import { slugSchema } from '../schema/ids';
import { motifSchema } from '../schema/motif';
import { timeSchema } from './values';

export const catalogQuerySchema = z.object({
  /** The last reply's `since`. Leave it out the first time. */
  since: z
    .union([z.iso.date(), z.iso.datetime({ offset: true })], 'Give an ISO date or time, like 2027-01-31')
    .optional(),
});
export type CatalogQuery = z.infer<typeof catalogQuerySchema>;

export const packSummarySchema = z.object({ id: slugSchema, title: z.string(), releaseDate: z.iso.date() });
export type PackSummary = z.infer<typeof packSummarySchema>;

export const publishedMotifSchema = motifSchema.extend({
  /** Null for a bundled motif, which is listed only once it is retired or repainted. */
  pack: packSummarySchema.nullable(),
  /** Changes whenever the picture does. */
  thumbnailUrl: z.string(),
  /** One of its fabrics has had a new swatch, so a thumbnail that the app bundles is out of date. */
  repainted: z.boolean().optional(),
});
export type PublishedMotif = z.infer<typeof publishedMotifSchema>;

const changes = {
  /** Store it once this reply's pictures have arrived. */
  since: timeSchema,
  /** Ask again at once with the new `since`. */
  hasMore: z.boolean(),
};

export const motifChangesSchema = z.object({
  motifs: z.array(publishedMotifSchema),
  ...changes,
  /** The latest change to any fabric. While it stays the same, there is no need to ask for fabrics. */
  fabricsChangedAt: timeSchema.nullable(),
});
export type MotifChanges = z.infer<typeof motifChangesSchema>;

export const fabricChangesSchema = z.object({ fabrics: z.array(fabricSchema), ...changes });
export type FabricChanges = z.infer<typeof fabricChangesSchema>;
