// GET    /gallery               open  ?GalleryQuery -> Page<GalleryItem>; signed_out for a guest's favorites
// GET    /gallery/:id           open                -> GalleryItem
// GET    /gallery/:id/design    open                -> Design; give the copy a new id and set its sourceGalleryId
// GET    /gallery/:id/thumbnail, /picture  open     -> JPEG
// PUT    /gallery/:id/favorite                      -> FavoriteState
// DELETE /gallery/:id/favorite                      -> FavoriteState
// POST   /gallery/:id/report    QuiltReport         -> 204; each user counts once
// DELETE /gallery/:id                               -> 204; its author withdraws it
// GET    /submissions           ?PageQuery          -> Page<OwnSubmission>, newest first
// DELETE /submissions/:id                           -> 204; withdraws it from review, or from the gallery
// GET    /blocks                ?PageQuery          -> Page<ListedQuilter>, newest first
// PUT    /blocks/:userId, DELETE /blocks/:userId    -> 204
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
  /** Null for the publisher, and once the author's account is deleted. */
  authorId: z.string().nullable(),
  authorHandle: z.string(),
  byPublisher: z.boolean(),
  /** The quilt that this one was customized from. Its id is null once its author has withdrawn it. */
  basedOn: z.object({ id: galleryIdSchema.nullable(), title: z.string(), authorHandle: z.string() }).nullable(),
  reportedByMe: z.boolean(),
  thumbnailUrl: z.string(),
  pictureUrl: z.string(),
  designSnapshotUrl: z.string(),
  /** The public page's full address. */
  shareUrl: z.string(),
  publishedAt: timeSchema,
});
export type GalleryItem = z.infer<typeof galleryItemSchema>;

export const REPORT_REASONS = ['offensive', 'copied', 'spam', 'other'] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS, 'Choose a reason');
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const quiltReportSchema = z.strictObject({ reason: reportReasonSchema.default('other') });
export type QuiltReport = z.infer<typeof quiltReportSchema>;

/** A design that the user has submitted to the gallery. */
export const ownSubmissionSchema = z.object({
  /** The id of the pattern that it was submitted with. */
  id: z.string(),
  title: z.string(),
  /** `hidden` is an approved quilt that is out of sight because of reports or a suspension. */
  state: z.enum(['pending', 'approved', 'hidden', 'rejected', 'takenDown']),
  /** Set while it can be seen in the gallery. */
  galleryId: galleryIdSchema.nullable(),
  /** Null while the pattern is being made. */
  thumbnailUrl: z.string().nullable(),
  createdAt: timeSchema,
});
export type OwnSubmission = z.infer<typeof ownSubmissionSchema>;

/** A quilter who is blocked or suspended, and since when. */
export const listedQuilterSchema = z.object({ id: z.string(), handle: z.string(), since: timeSchema });
export type ListedQuilter = z.infer<typeof listedQuilterSchema>;
