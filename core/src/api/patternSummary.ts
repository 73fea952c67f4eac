// GET /patterns/summary  ?PatternSummaryQuery  open -> PatternSummary; signed_out, version_conflict, unknown_artwork
//
// A guest can ask about gallery quilts only. Ask again for as long as the reply is `working`.
import { z } from 'zod';
import { DIFFICULTIES } from '../quilt/difficulty';
import { paperSchema } from './account';
import { patternQuoteQuerySchema } from './patterns';

/** Give a `PatternQuilt`. */
export const patternSummaryQuerySchema = patternQuoteQuerySchema.extend({
  paper: paperSchema.default('letter'),
  wholeShapes: z.stringbool().default(false),
});
export type PatternSummaryQuery = z.infer<typeof patternSummaryQuerySchema>;

const summaryFabricSchema = z.object({
  fabricId: z.string(),
  name: z.string(),
  color: z.string(),
  buyYards: z.number(),
  /** At today's price. Null for one of the quilter's own fabrics. */
  costCents: z.int().nullable(),
  discontinued: z.boolean(),
});
export type SummaryFabric = z.infer<typeof summaryFabricSchema>;

const readySummarySchema = z.object({
  status: z.literal('ready'),
  pageCount: z.int(),
  /** Sheets of printable fusible. */
  fusibleSheets: z.int(),
  difficulty: z.enum(DIFFICULTIES),
  /** As the pattern's Materials lists them. */
  fabrics: z.array(summaryFabricSchema),
  fabricCostCents: z.int(),
});
export type ReadySummary = z.infer<typeof readySummarySchema>;

export const patternSummarySchema = z.discriminatedUnion('status', [
  readySummarySchema,
  z.object({ status: z.literal('working') }),
  // No pattern can be made of this design. The reason is fit to show.
  z.object({ status: z.literal('refused'), reason: z.string() }),
]);
export type PatternSummary = z.infer<typeof patternSummarySchema>;
