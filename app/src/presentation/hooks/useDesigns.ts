import { useMemo } from 'react';
import { useStore } from 'zustand';
import { designStore, isVisible, type DesignSummary, type SaveState } from '../../data/designs';

/** The designs of whoever is using the app, the last changed first. */
export function useDesignSummaries(): DesignSummary[] {
  const summaries = useStore(designStore().state, state => state.summaries);
  const accountId = useStore(designStore().state, state => state.accountId);
  return useMemo(
    () =>
      Object.values(summaries)
        .filter(summary => isVisible(summary, accountId))
        .sort((a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt)),
    [summaries, accountId],
  );
}

export const useDesignSummary = (id: string): DesignSummary | undefined =>
  useStore(designStore().state, state => state.summaries[id]);

export const useSaveState = (): SaveState => useStore(designStore().state, state => state.saveState);

/** Undefined once the design is gone, or belongs to an account that is not signed in. */
export const useDesignName = (id: string): string | undefined =>
  useStore(designStore().state, ({ summaries: { [id]: summary }, accountId }) =>
    summary && isVisible(summary, accountId) ? summary.name : undefined,
  );
