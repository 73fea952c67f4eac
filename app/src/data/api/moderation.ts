import { reportedCommentSchema, submissionSchema, type Review } from '@pressleaf/core/api';
import { api, noReply } from './client';
import { pagedSource } from './source';

export const reviewQueues = {
  submissions: pagedSource('/moderation/submissions', submissionSchema),
  comments: pagedSource('/moderation/comments', reportedCommentSchema),
};
export type ReviewQueue = keyof typeof reviewQueues;

export const sendReview = (queue: ReviewQueue, id: string, review: Review): Promise<void> =>
  api.post(`/moderation/${queue}/${id}`, noReply, review);
