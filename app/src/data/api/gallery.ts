import { designSchema, type Design } from '@pressleaf/core';
import {
  favoriteStateSchema,
  galleryCommentSchema,
  galleryItemSchema,
  listedQuilterSchema,
  ownSubmissionSchema,
  type FavoriteState,
  type GalleryComment,
  type GalleryFilter,
  type GalleryItem,
  type NewComment,
  type QuiltReport,
} from '@pressleaf/core/api';
import { api, noReply } from './client';
import { reload } from './queryClient';
import { pagedSource, source, type PagedSource, type Source } from './source';

export const GALLERY_URL = '/gallery';

// The id can come from a link.
const itemUrl = (id: string): string => `${GALLERY_URL}/${encodeURIComponent(id)}`;

export const galleryFeed = (filter: GalleryFilter): PagedSource<GalleryItem> =>
  pagedSource(GALLERY_URL, galleryItemSchema, { filter });

export const galleryItem = (id: string): Source<GalleryItem> => source(itemUrl(id), galleryItemSchema);

export const fetchGalleryDesign = (item: GalleryItem): Promise<Design> => api.get(item.designSnapshotUrl, designSchema);

export const setFavorite = (id: string, isFavorite: boolean): Promise<FavoriteState> =>
  api[isFavorite ? 'put' : 'delete'](`${itemUrl(id)}/favorite`, favoriteStateSchema);

export const galleryComments = (id: string): PagedSource<GalleryComment> =>
  pagedSource(`${itemUrl(id)}/comments`, galleryCommentSchema);

export const postComment = (comment: NewComment): Promise<GalleryComment> =>
  api.post('/comments', galleryCommentSchema, comment);

export const reportComment = (id: string): Promise<void> => api.post(`/comments/${id}/report`, noReply);

export const deleteComment = (id: string): Promise<void> => api.delete(`/comments/${id}`, noReply);

export const reportQuilt = (id: string, report: QuiltReport): Promise<void> =>
  api.post(`${itemUrl(id)}/report`, noReply, report);

export const withdrawQuilt = (id: string): Promise<void> => api.delete(itemUrl(id), noReply);

export const ownSubmissions = pagedSource('/submissions', ownSubmissionSchema);

export const withdrawSubmission = (id: string): Promise<void> => api.delete(`/submissions/${id}`, noReply);

export const blockedQuilters = pagedSource('/blocks', listedQuilterSchema);

export const setBlocked = (userId: string, isBlocked: boolean): Promise<void> =>
  api[isBlocked ? 'put' : 'delete'](`/blocks/${userId}`, noReply);

/** For after a report, block, removal or review, any of which can change several lists at once. */
export const reloadGallery = (): Promise<void> =>
  reload({
    predicate: ({ queryKey }) => /^\/(gallery|moderation|submissions|blocks|patterns$)/.test(String(queryKey[0])),
  });
