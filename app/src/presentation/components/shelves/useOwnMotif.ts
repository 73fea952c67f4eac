import { OWN_PREFIX, type Motif } from '@pressleaf/core';
import { useQuery } from '@tanstack/react-query';
import { loadMotif, type ListedMotif } from '../../../data/catalog';

/** One of My motifs with its outlines, once they have been read from storage. Undefined for a library motif. */
export const useOwnMotif = ({ id }: ListedMotif): Motif | undefined =>
  useQuery({
    queryKey: ['ownMotif', id],
    queryFn: async () => (await loadMotif(id)) ?? null,
    enabled: id.startsWith(OWN_PREFIX),
    // Its outlines never change.
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  }).data ?? undefined;
