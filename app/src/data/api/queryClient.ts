import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { PurchaseError } from '../../domain/services';
import { reportIfUnexpected } from './errors';

function onError(error: unknown): void {
  if (!(error instanceof PurchaseError)) reportIfUnexpected(error);
}

// Calls are never paused or retried unseen: a failure shows at once, with Retry.
export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError }),
  mutationCache: new MutationCache({ onError }),
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
