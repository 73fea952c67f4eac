import { designSchema, type Design } from '@pressleaf/core';
import {
  favoriteStateSchema,
  galleryCommentSchema,
  galleryItemSchema,
  type FavoriteState,
  type GalleryComment,
  type GalleryFilter,
  type GalleryItem,
  type NewComment,
} from '@pressleaf/core/api';
import { api, noReply } from './client';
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
