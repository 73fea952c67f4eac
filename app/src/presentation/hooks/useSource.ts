import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { Source } from '../../data/api/source';

/** What a screen needs to know of anything that it loads. Data can outlast a later failure. */
export interface Loading<Data> {
  readonly data: Data | undefined;
  readonly error: unknown;
  readonly isFetching: boolean;
  readonly refetch: () => Promise<unknown>;
}

type Options<Data> = Pick<
  UseQueryOptions<Data>,
  'enabled' | 'placeholderData' | 'refetchInterval' | 'gcTime' | 'staleTime'
>;

export const CHANGING_POLL_MS = 1500;

/** Loads while the screen is in front, and again each time that it comes back there. */
export function useSource<Data>(
  { isChanging, ...source }: Source<Data>,
  options?: Options<Data>,
): UseQueryResult<Data> {
  return useQuery({
    ...source,
    refetchInterval: ({ state }) =>
      state.data !== undefined && isChanging?.(state.data, state.error) && CHANGING_POLL_MS,
    ...options,
    subscribed: useIsFocused(),
  });
}
