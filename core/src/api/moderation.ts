// Moderators only; anyone else gets forbidden. Both queues are oldest first.
// GET  /moderation/submissions      ?PageQuery -> Page<Submission>
// GET  /moderation/submissions/:id/picture     -> JPEG
// POST /moderation/submissions/:id  Review     -> 204; already_reviewed if it was decided the other way
// GET  /moderation/comments         ?PageQuery -> Page<ReportedComment>
// POST /moderation/comments/:id     Review     -> 204; approve shows it again, reject keeps it hidden
import { z } from 'zod';
import { uuidSchema } from '../schema/ids';
import { galleryCommentSchema } from './comments';
import { galleryItemSchema } from './gallery';
import { quiltFactsSchema, timeSchema } from './values';

export const reviewSchema = z.strictObject({ decision: z.enum(['approve', 'reject']) });
export type Review = z.infer<typeof reviewSchema>;

export const submissionSchema = quiltFactsSchema.extend({
  id: uuidSchema,
  patternId: uuidSchema,
  title: z.string(),
  authorHandle: z.string(),
  pictureUrl: z.string(),
  /** The gallery design that it was customized from. */
  source: galleryItemSchema.nullable(),
  createdAt: timeSchema,
});
export type Submission = z.infer<typeof submissionSchema>;

export const reportedCommentSchema = galleryCommentSchema
  .omit({ reportedByMe: true })
  .extend({ galleryTitle: z.string(), reportCount: z.int() });
export type ReportedComment = z.infer<typeof reportedCommentSchema>;
