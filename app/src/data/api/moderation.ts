import {
  listedQuilterSchema,
  reportedCommentSchema,
  reportedQuiltSchema,
  submissionSchema,
  type Review,
} from '@pressleaf/core/api';
import { api, noReply } from './client';
import { pagedSource } from './source';

export const reviewQueues = {
  submissions: pagedSource('/moderation/submissions', submissionSchema),
  quilts: pagedSource('/moderation/quilts', reportedQuiltSchema),
  comments: pagedSource('/moderation/comments', reportedCommentSchema),
};
export type ReviewQueue = keyof typeof reviewQueues;

export const sendReview = (queue: ReviewQueue, id: string, review: Review): Promise<void> =>
  api.post(`/moderation/${queue}/${id}`, noReply, review);

export const takeDown = (kind: 'quilts' | 'comments', id: string): Promise<void> =>
  api.delete(`/moderation/${kind}/${id}`, noReply);

export const suspendedQuilters = pagedSource('/moderation/suspensions', listedQuilterSchema);

export const setSuspended = (userId: string, isSuspended: boolean): Promise<void> =>
  api[isSuspended ? 'put' : 'delete'](`/moderation/suspensions/${userId}`, noReply);
