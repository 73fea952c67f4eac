import { useState } from 'react';
import { useStore } from 'zustand';
import { designStore, type SyncState } from '../../../data/designs';
import { syncEngine, syncNow, type SyncStatus } from '../../../data/sync';
import { showFailure } from '../../store/toastStore';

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

/** After a restart the other copy has to be fetched again, and the choice opens when it arrives. */
export async function openConflictChoice(id: string): Promise<void> {
  if (id in syncEngine().status.getState().otherCopies) return syncEngine().askAbout(id);
  await syncNow();
  const { failure } = syncEngine().status.getState();
  return failure ? showFailure(failure) : undefined;
}
