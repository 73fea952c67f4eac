import { useQueryClient } from '@tanstack/react-query';

/** Tries a load again, with whatever else failed on this screen, which most likely failed for the same reason. */
export function useRetryAll(refetch: () => Promise<unknown>): () => void {
  const queryClient = useQueryClient();
  return () => {
    void refetch();
    void queryClient.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: query => query.state.status === 'error',
    });
  };
}
