import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { designStore, isVisible, type DesignSummary, type SaveState } from '../../data/designs';
import { recentlyDeletedIn, type DeletedSummary } from '../../data/designs/recentlyDeleted';

/** The designs of whoever is using the app, the last changed first. A covered screen does not follow each edit. */
export function useDesignSummaries(): DesignSummary[] {
  const focused = useIsFocused();
  const seen = useRef(designStore().state.getState().summaries);
  const summaries = useStore(designStore().state, state => (focused ? (seen.current = state.summaries) : seen.current));
  const accountId = useStore(designStore().state, state => state.accountId);
  return useMemo(
    () =>
      Object.values(summaries)
        .filter(summary => isVisible(summary, accountId))
        .sort((a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt)),
    [summaries, accountId],
  );
}

export const useRecentlyDeleted = (): DeletedSummary[] => useStore(designStore().state, useShallow(recentlyDeletedIn));

export const useDesignSummary = (id: string): DesignSummary | undefined =>
  useStore(designStore().state, state => state.summaries[id]);

export const useSaveState = (): SaveState => useStore(designStore().state, state => state.saveState);

/** Undefined once the design is gone, or belongs to an account that is not signed in. */
export const useDesignName = (id: string): string | undefined =>
  useStore(designStore().state, ({ summaries: { [id]: summary }, accountId }) =>
    summary && isVisible(summary, accountId) ? summary.name : undefined,
  );
