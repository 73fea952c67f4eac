import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { PagedSource } from '../../data/api/source';
import { CHANGING_POLL_MS, type Loading } from './useSource';

export interface Pages<Item> extends Loading<Item[]> {
  readonly hasMore: boolean;
  readonly isLoadingMore: boolean;
  readonly loadMore: () => void;
}

/** Reloading a long list costs a call for each page, and can move what the user was looking at. */
const LONG_LIST_FRESH_MS = 5 * 60_000;

export function usePages<Item extends { id: string }>({
  queryKey,
  loadPage,
  isChanging,
}: PagedSource<Item>): Pages<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > 1 ? LONG_LIST_FRESH_MS : 0),
    refetchInterval: ({ state }) =>
      isChanging && state.data?.pages.some(page => page.items.some(isChanging)) && CHANGING_POLL_MS,
    subscribed: useIsFocused(),
  });
  const pages = query.data?.pages;
  // An item can come twice when the order changes between pages.
  const data = useMemo(
    () => pages && [...new Map(pages.flatMap(page => page.items).map(item => [item.id, item])).values()],
    [pages],
  );
  return {
    data,
    error: query.error,
    isFetching: query.isFetching,
    refetch: () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
  };
}
