import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { designStore, type SyncState } from '../../../data/designs';
import { syncEngine, syncNow, type SyncStatus } from '../../../data/sync';
import { useDesignName } from '../../hooks/useDesigns';
import { showToast } from '../../store/toastStore';
import { syncStrings } from '../../strings/sync';

export type ShownSyncState = SyncState | 'problem';

export const useSyncStatus = <Value>(select: (status: SyncStatus) => Value): Value =>
  useStore(syncEngine().status, select);

export function useSyncState(id: string): ShownSyncState {
  const state = useStore(designStore().state, ({ summaries }) => summaries[id]?.syncState ?? 'local');
  return useSyncStatus(({ problems }) => id in problems) ? 'problem' : state;
}

/** A round that the quilter asked for, and whether it is still going. */
export function useSyncNow(): [boolean, () => void] {
  const [busy, setBusy] = useState(false);
  const start = (): void => {
    setBusy(true);
    void syncNow().then(() => setBusy(false));
  };
  return [busy, start];
}

/** Leaves a design's screen when its account signs out, or when another device deletes it, which it explains. */
export function useLeaveWhenGone(designId: string): void {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const gone = useDesignName(designId) === undefined;
  useEffect(() => {
    if (!gone || !focused) return;
    const summary = designStore().summary(designId);
    if (summary?.deleted) showToast(syncStrings.deletedElsewhere(summary.name));
    navigation.goBack();
  }, [designId, gone, focused, navigation]);
}
