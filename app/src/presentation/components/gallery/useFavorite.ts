import type { FavoriteState, GalleryItem, Page } from '@pressleaf/core/api';
import { useMutation, type InfiniteData } from '@tanstack/react-query';
import { useCallback } from 'react';
import { GALLERY_URL, galleryFeed, galleryItem, setFavorite } from '../../../data/api/gallery';
import { queryClient, reload } from '../../../data/api/queryClient';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { showFailure } from '../../store/toastStore';

const mutationKey = ['favorite'];

/** For each quilt with taps on their way, what the server last said of it. */
const confirmed = new Map<string, FavoriteState>();

const tapsOnTheirWay = (id: string): number =>
  queryClient.isMutating({ mutationKey, predicate: ({ state }) => (state.variables as GalleryItem).id === id });

function showEverywhere(id: string, { isFavorite, favoriteCount }: FavoriteState): void {
  const update = (item: GalleryItem): GalleryItem => (item.id === id ? { ...item, isFavorite, favoriteCount } : item);
  queryClient.setQueryData<GalleryItem>(galleryItem(id).queryKey, item => item && update(item));
  queryClient.setQueriesData<InfiniteData<Page<GalleryItem>>>(
    { queryKey: [GALLERY_URL] },
    feed => feed && { ...feed, pages: feed.pages.map(page => ({ ...page, items: page.items.map(update) })) },
  );
}

function restartLoads(): void {
  const loading = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: ({ queryKey }) => String(queryKey[0]).startsWith(GALLERY_URL),
  });
  void reload({ predicate: query => loading.includes(query) });
}

/** Turns a heart at once, and back again if the server does not follow. */
export function useFavorite(): (item: GalleryItem) => void {
  const signInFirst = useSignInFirst();
  const { mutate } = useMutation({
    mutationKey,
    // Quick taps reach the server in order.
    scope: { id: 'favorite' },
    mutationFn: (before: GalleryItem) => setFavorite(before.id, !before.isFavorite),
    onMutate: ({ id, isFavorite, favoriteCount }) => {
      if (!confirmed.has(id)) confirmed.set(id, { isFavorite, favoriteCount });
      showEverywhere(id, { isFavorite: !isFavorite, favoriteCount: favoriteCount + (isFavorite ? -1 : 1) });
    },
    onSuccess: (state, { id }) => {
      confirmed.set(id, state);
      restartLoads();
      void reload({ queryKey: galleryFeed('favorites').queryKey });
    },
    onError: showFailure,
    onSettled: (_state, _error, before) => {
      if (tapsOnTheirWay(before.id) > 1) return;
      showEverywhere(before.id, confirmed.get(before.id) ?? before);
      confirmed.delete(before.id);
    },
  });
  return useCallback(item => signInFirst('favorite', () => mutate(item)), [signInFirst, mutate]);
}
