// GET    /gallery               open  ?GalleryQuery -> Page<GalleryItem>; signed_out for a guest's favorites
// GET    /gallery/:id           open                -> GalleryItem
// GET    /gallery/:id/design    open                -> Design; give the copy a new id and set its sourceGalleryId
// GET    /gallery/:id/thumbnail, /picture  open     -> JPEG
// PUT    /gallery/:id/favorite                      -> FavoriteState
// DELETE /gallery/:id/favorite                      -> FavoriteState
// GET    /quilts/:id            open                -> the public page, which leads to `galleryLink(id)`
import { z } from 'zod';
import { pageQuerySchema } from './paging';
import { quiltFactsSchema, timeSchema } from './values';

export const APP_LINK_PREFIX = 'pressleaf://';
export const galleryLink = (id: string): string => `${APP_LINK_PREFIX}gallery/${id}`;

export const galleryIdSchema = z.string().min(1).max(80);

export const GALLERY_FILTERS = ['newest', 'popular', 'publisher', 'favorites'] as const;
export type GalleryFilter = (typeof GALLERY_FILTERS)[number];

export const galleryQuerySchema = pageQuerySchema.extend({ filter: z.enum(GALLERY_FILTERS).default('newest') });
export type GalleryQuery = z.infer<typeof galleryQuerySchema>;

export const favoriteStateSchema = z.object({ favoriteCount: z.int(), isFavorite: z.boolean() });
export type FavoriteState = z.infer<typeof favoriteStateSchema>;

export const galleryItemSchema = quiltFactsSchema.extend({
  ...favoriteStateSchema.shape,
  id: galleryIdSchema,
  title: z.string(),
  authorHandle: z.string(),
  byPublisher: z.boolean(),
  thumbnailUrl: z.string(),
  pictureUrl: z.string(),
  designSnapshotUrl: z.string(),
  /** The public page's full address. */
  shareUrl: z.string(),
  publishedAt: timeSchema,
});
export type GalleryItem = z.infer<typeof galleryItemSchema>;
