// POST /feedback  NewFeedback -> 204
import { z } from 'zod';
import { uuidSchema } from '../schema/ids';
import { typedText } from './values';

export const FEEDBACK_CATEGORIES = ['feature', 'fabric', 'content', 'patternError'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

export const FEEDBACK_MAX_LENGTH = 2000;

export const newFeedbackSchema = z.strictObject({
  /** Send the same id on a retry, and the feedback is kept once. */
  id: uuidSchema.optional(),
  category: z.enum(FEEDBACK_CATEGORIES, 'Choose a category'),
  message: typedText(FEEDBACK_MAX_LENGTH, 'Write a message first'),
  designId: uuidSchema.nullish(),
});
export type NewFeedback = z.infer<typeof newFeedbackSchema>;
