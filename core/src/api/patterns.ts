// GET  /patterns/quote  ?PatternQuoteQuery -> PatternQuote
// POST /patterns        PatternRequest     -> Pattern; no_gems, price_changed, version_conflict, unknown_artwork,
//                                             too_many_requests, forbidden
// GET  /patterns        ?PageQuery         -> Page<Pattern>, newest first
// GET  /patterns/:id                       -> Pattern; poll it for progress
// DELETE /patterns/:id                     -> 204; only for a failed one
// GET  /patterns/:id/pdf, /cut-files, /thumbnail -> the files, for their owner only
//
// Asking again for the same quilt, paper and shapes returns the pattern that exists, unless that is outdated. If it
// failed, it is made again.
import { z } from 'zod';
import type { Design } from '../schema/design';
import { uuidSchema } from '../schema/ids';
import { paperSchema, type Paper } from './account';
import { versionInQuerySchema, versionSchema } from './designs';
import { galleryIdSchema } from './gallery';
import { quiltFactsSchema, timeSchema } from './values';

/** The most patterns that one account can have queued or generating. */
export const PATTERNS_IN_THE_MAKING = 5;

/** Give a `PatternQuilt`. With none, the quote is for a quilt that the user does not own. */
export const patternQuoteQuerySchema = z
  .object({
    designId: uuidSchema,
    designVersion: versionInQuerySchema,
    galleryId: galleryIdSchema,
    patternId: uuidSchema,
  })
  .partial();
export type PatternQuoteQuery = z.infer<typeof patternQuoteQuerySchema>;

/** One gem, free with the pass, or free because it is paid for. */
const patternCostSchema = z.enum(['gem', 'pass', 'owned']);
export type PatternCost = z.infer<typeof patternCostSchema>;

export const patternQuoteSchema = z.object({
  cost: patternCostSchema,
  /** False when asking would give no_gems. */
  canGenerate: z.boolean(),
  gemBalance: z.int(),
  /** How many of those are set aside for patterns that are being made. */
  gemsHeld: z.int(),
});
export type PatternQuote = z.infer<typeof patternQuoteSchema>;

const savedDesignSchema = z.object({ designId: uuidSchema, designVersion: versionSchema });
const galleryQuiltSchema = z.object({ galleryId: galleryIdSchema });
/** That pattern's own copy of its design, which outlasts edits and deletion. */
const earlierPatternSchema = z.object({ patternId: uuidSchema });

/** The ways to name the quilt that a pattern is of. */
export const patternQuiltSchema = z.union([galleryQuiltSchema, earlierPatternSchema, savedDesignSchema]);
export type PatternQuilt = z.infer<typeof patternQuiltSchema>;

/** The choices that change a pattern's files but not its price. */
export interface PatternVariant {
  readonly paper: Paper;
  /** Pieces are left as drawn, and not trimmed to what shows. */
  readonly wholeShapes: boolean;
}

export const variantOf = ({ paper, wholeShapes }: PatternVariant): PatternVariant => ({ paper, wholeShapes });

const patternChoices = {
  // Without these, an earlier pattern's are kept. Any other quilt is trimmed, on the account's paper.
  paper: paperSchema.optional(),
  wholeShapes: z.boolean().optional(),
  /** The cost that the quilter saw. If that was free and a gem is now needed, the request is refused. */
  expectedCost: patternCostSchema.optional(),
};

/** Submitting makes a quilter's own shapes and fabric pictures public, so it takes their word that it may. */
export const hasOwnArtwork = (design: Design): boolean => design.ownMotifs.length > 0 || design.ownFabrics.length > 0;

const submissionChoiceSchema = z
  .object({
    submitToStore: z.boolean(),
    /** Needed to submit a design that `hasOwnArtwork`. */
    hasRightToShare: z.boolean(),
  })
  .partial();
export type SubmissionChoice = z.infer<typeof submissionChoiceSchema>;

export const patternRequestSchema = z.union(
  [
    z.strictObject({ ...savedDesignSchema.shape, ...patternChoices, ...submissionChoiceSchema.shape }),
    z.strictObject({ ...galleryQuiltSchema.shape, ...patternChoices }),
    z.strictObject({ ...earlierPatternSchema.shape, ...patternChoices }),
  ],
  'Give designId and designVersion, galleryId or patternId. The paper is letter or a4, wholeShapes is true or false, and expectedCost is gem, pass or owned',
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
  // These two defaults are for the records that release 1.0.0 left on a device.
  wholeShapes: z.boolean().default(true),
  /** An earlier release made it, so its piece numbers and amounts may differ from those of files made today. */
  isOutdated: z.boolean().default(true),
  status: patternStatusSchema,
  /** From 0 to 1, as the generator reports it. */
  progress: z.number(),
  /** Why it failed, fit to show. Null for a fault of the server's that only its log explains. */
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
