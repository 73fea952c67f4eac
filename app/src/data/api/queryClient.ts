import { MutationCache, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';
import { reportIfUnexpected } from './errors';

// Calls are never paused or retried unseen: a failure shows at once, with Retry.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: reportIfUnexpected }),
  mutationCache: new MutationCache({ onError: reportIfUnexpected }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** After a change. A load that set out before it is dropped, since it would bring back the old state. */
export async function reload(which: QueryFilters): Promise<void> {
  await queryClient.cancelQueries(which);
  await queryClient.invalidateQueries(which);
}
