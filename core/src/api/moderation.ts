// Moderators only; anyone else gets forbidden. The queues are oldest first.
// A review answers already_reviewed if another moderator has decided the other way.
// GET  /moderation/submissions      ?PageQuery -> Page<Submission>
// GET  /moderation/submissions/:id/picture     -> JPEG
// POST /moderation/submissions/:id  Review     -> 204; unchanged_copy
// GET  /moderation/comments         ?PageQuery -> Page<ReportedComment>
// POST /moderation/comments/:id     Review     -> 204; approve shows it again, reject keeps it hidden
// GET  /moderation/quilts           ?PageQuery -> Page<ReportedQuilt>
// GET  /moderation/quilts/:id/picture          -> JPEG
// POST /moderation/quilts/:id       Review     -> 204; approve shows it again, reject takes it down
// DELETE /moderation/quilts/:id, /moderation/comments/:id -> 204; takes it down, whether reported or not
// GET  /moderation/suspensions      ?PageQuery -> Page<ListedQuilter>, newest first
// PUT, DELETE /moderation/suspensions/:userId  -> 204
import { z } from 'zod';
import { uuidSchema } from '../schema/ids';
import { galleryCommentSchema } from './comments';
import { galleryItemSchema, reportReasonSchema } from './gallery';
import { quiltFactsSchema, timeSchema } from './values';

export const reviewSchema = z.strictObject({ decision: z.enum(['approve', 'reject']) });
export type Review = z.infer<typeof reviewSchema>;

export const submissionSchema = quiltFactsSchema.extend({
  id: uuidSchema,
  patternId: uuidSchema,
  title: z.string(),
  authorId: z.string(),
  authorHandle: z.string(),
  pictureUrl: z.string(),
  /** The gallery design that it was customized from. */
  source: galleryItemSchema.nullable(),
  createdAt: timeSchema,
});
export type Submission = z.infer<typeof submissionSchema>;

export const reportedCommentSchema = galleryCommentSchema.omit({ reportedByMe: true }).extend({
  galleryTitle: z.string(),
  reportCount: z.int(),
  /** The word filter stopped it before anyone saw it. */
  held: z.boolean(),
});
export type ReportedComment = z.infer<typeof reportedCommentSchema>;

export const reportedQuiltSchema = quiltFactsSchema.extend({
  ...galleryItemSchema.pick({ id: true, title: true, authorId: true, authorHandle: true, pictureUrl: true }).shape,
  /** One for each report. */
  reasons: z.array(reportReasonSchema),
  isHidden: z.boolean(),
});
export type ReportedQuilt = z.infer<typeof reportedQuiltSchema>;
