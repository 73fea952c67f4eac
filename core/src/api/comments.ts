// GET  /gallery/:id/comments  open  ?PageQuery -> Page<GalleryComment>, newest first, without hidden ones
// POST /comments              NewComment       -> GalleryComment; a hidden one is held, and only its writer sees it
// DELETE /comments/:id                         -> 204; its writer only
// POST /comments/:id/report                    -> 204; each user counts once
import { z } from 'zod';
import { uuidSchema } from '../schema/ids';
import { galleryIdSchema } from './gallery';
import { timeSchema, typedText } from './values';

export const COMMENT_MAX_LENGTH = 500;
const commentTextSchema = typedText(COMMENT_MAX_LENGTH, 'Write a comment first');

export const newCommentSchema = z.strictObject({
  /** Send the same id on a retry, and the comment is posted once. */
  id: uuidSchema.optional(),
  galleryId: galleryIdSchema,
  text: commentTextSchema,
});
export type NewComment = z.infer<typeof newCommentSchema>;

const commentStatusSchema = z.enum(['visible', 'reported', 'hidden']);
export type CommentStatus = z.infer<typeof commentStatusSchema>;

export const galleryCommentSchema = z.object({
  id: uuidSchema,
  galleryId: galleryIdSchema,
  userId: z.string(),
  authorHandle: z.string(),
  text: z.string(),
  status: commentStatusSchema,
  reportedByMe: z.boolean(),
  createdAt: timeSchema,
});
export type GalleryComment = z.infer<typeof galleryCommentSchema>;
