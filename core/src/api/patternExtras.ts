// POST /patterns/:id/extras  ExtraRequest -> ExtraFiles; not_made
// GET  /patterns/:id/extras/:file         -> a file that the reply above names
//
// Extras are the free files of a ready pattern that few quilters need, so each is made when it is first asked for. Ask
// again for as long as the reply is `working`.
import { z } from 'zod';
import { uuidSchema } from '../schema/ids';

/** The size of a cutting machine's mat, in inches. */
export const matSchema = z.enum(['12x12', '12x24']);
export type Mat = z.infer<typeof matSchema>;

export const patternExtraSchema = z.enum(
  ['mat-12x12', 'mat-12x24', 'copy-shop'],
  'Choose mat-12x12, mat-12x24 or copy-shop',
);
export type PatternExtra = z.infer<typeof patternExtraSchema>;

const extraFileKindSchema = z.enum(['pdf', 'zip']);
export type ExtraFileKind = z.infer<typeof extraFileKindSchema>;

/** Undefined for the copy shop's file. */
export const matOfExtra = (extra: PatternExtra): Mat | undefined =>
  matSchema.options.find(mat => extra === `mat-${mat}`);

/** A mat's PDF is its key, and its zip holds the SVGs and DXFs. */
export const fileKindsOf = (extra: PatternExtra): ExtraFileKind[] => (matOfExtra(extra) ? ['pdf', 'zip'] : ['pdf']);

export const extraRequestSchema = z.strictObject({ extra: patternExtraSchema });
export type ExtraRequest = z.infer<typeof extraRequestSchema>;

export const extraFilesSchema = z.object({
  status: z.enum(['working', 'ready']),
  /** The pattern whose piece numbers the ready files use. For an outdated pattern, it is a new one of the same quilt. */
  patternId: uuidSchema,
  /** Empty until they are ready. */
  files: z.array(z.object({ kind: extraFileKindSchema, url: z.string(), bytes: z.int() })),
});
export type ExtraFiles = z.infer<typeof extraFilesSchema>;
