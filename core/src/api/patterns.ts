// GET  /patterns/quote  ?PatternQuoteQuery -> PatternQuote
// POST /patterns        PatternRequest     -> Pattern; no_gems, version_conflict, unknown_artwork
// GET  /patterns        ?PageQuery         -> Page<Pattern>, newest first, without failed ones
// GET  /patterns/:id                       -> Pattern; poll it for progress
// GET  /patterns/:id/pdf, /cut-files, /thumbnail -> the files, for their owner only
//
// Asking again for the same quilt on the same paper returns the pattern that exists, unless that one failed.
import { z } from 'zod';
import { uuidSchema } from '../schema/ids';
import { paperSchema } from './account';
import { versionInQuerySchema, versionSchema } from './designs';
import { galleryIdSchema } from './gallery';
import { quiltFactsSchema, timeSchema } from './values';

/** Give a design and its version, or a gallery id. With neither, the quote is for edits not yet saved. */
export const patternQuoteQuerySchema = z
  .object({ designId: uuidSchema, designVersion: versionInQuerySchema, galleryId: galleryIdSchema })
  .partial();
export type PatternQuoteQuery = z.infer<typeof patternQuoteQuerySchema>;

export const patternQuoteSchema = z.object({
  /** One gem, free with the pass, or free because it is paid for. */
  cost: z.enum(['gem', 'pass', 'owned']),
  /** False when asking would give no_gems. Patterns in flight each hold a gem. */
  canGenerate: z.boolean(),
  gemBalance: z.int(),
});
export type PatternQuote = z.infer<typeof patternQuoteSchema>;

/** Without `paper`, the account's is used. */
export const patternRequestSchema = z.union(
  [
    z.strictObject({
      designId: uuidSchema,
      designVersion: versionSchema,
      paper: paperSchema.optional(),
      submitToStore: z.boolean().optional(),
    }),
    z.strictObject({ galleryId: galleryIdSchema, paper: paperSchema.optional() }),
  ],
  'Give designId and designVersion, or galleryId, and letter or a4 as the paper',
);
export type PatternRequest = z.infer<typeof patternRequestSchema>;

const patternStatusSchema = z.enum(['queued', 'generating', 'ready', 'failed']);
export type PatternStatus = z.infer<typeof patternStatusSchema>;

const storeReviewSchema = z.enum(['none', 'pending', 'approved', 'rejected']);
export type StoreReview = z.infer<typeof storeReviewSchema>;

export const patternSchema = quiltFactsSchema.extend({
  id: uuidSchema,
  name: z.string(),
  designId: uuidSchema,
  /** 0 for a gallery pattern. */
  designVersion: versionSchema,
  galleryId: galleryIdSchema.nullable(),
  paper: paperSchema,
  status: patternStatusSchema,
  /** From 0 to 1, as the generator reports it. */
  progress: z.number(),
  /** Set when it failed for a reason that a retry will not cure. Fit to show. */
  failureMessage: z.string().nullable(),
  // These five are null until it is ready. The sizes let a download be checked for completeness.
  pdfUrl: z.string().nullable(),
  pdfBytes: z.int().nullable(),
  svgZipUrl: z.string().nullable(),
  svgZipBytes: z.int().nullable(),
  thumbnailUrl: z.string().nullable(),
  submittedToStore: z.boolean(),
  storeReview: storeReviewSchema,
  createdAt: timeSchema,
});
export type Pattern = z.infer<typeof patternSchema>;
