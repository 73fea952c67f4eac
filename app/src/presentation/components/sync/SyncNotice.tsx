import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { OfflineError } from '../../../data/api/errors';
import { shelfStore } from '../../../data/shelves';
import { shelfSyncEngine } from '../../../data/sync';
import { useDesignSummary } from '../../hooks/useDesigns';
import { commonStrings } from '../../strings/common';
import { failureMessage } from '../../strings/failure';
import { syncStrings } from '../../strings/sync';
import { space } from '../../theme';
import FailureNotice from '../common/status/FailureNotice';
import Notice from '../common/status/Notice';
import Pinned from '../common/layout/Pinned';
import { useSyncNow, useSyncStatus } from './useSync';

/** Why sync has stopped, or else why one design or shelf item is left behind. Draws nothing while all is well. */
export default function SyncNotice(): ReactElement | null {
  const { failure, problems } = useSyncStatus(status => status);
  const [busy, retry] = useSyncNow();
  const shelfProblems = useStore(shelfSyncEngine().status, status => status.problems);
  const [id = '', problem] = Object.entries({ ...problems, ...shelfProblems })[0] ?? [];
  const name = (useDesignSummary(id) ?? shelfStore().summary(id))?.name;
  if (!failure && !problem) return null;
  const cause = failure ?? problem;
  return (
    <Pinned>
      {cause instanceof OfflineError ? (
        <FailureNotice error={cause} onRetry={retry} busy={busy} style={styles.notice} />
      ) : (
        <Notice
          tint="danger"
          title={failure ? syncStrings.stopped : syncStrings.problem(name)}
          message={failureMessage(cause)}
          action={{ label: commonStrings.retry, onPress: retry, busy }}
          style={styles.notice}
        />
      )}
    </Pinned>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg, marginBottom: space.sm } });
