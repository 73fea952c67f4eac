import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineError } from '../../../data/api/errors';
import { useDesignSummary } from '../../hooks/useDesigns';
import { commonStrings } from '../../strings/common';
import { failureMessage } from '../../strings/failure';
import { syncStrings } from '../../strings/sync';
import { space } from '../../theme';
import FailureNotice from '../common/status/FailureNotice';
import Notice from '../common/status/Notice';
import Pinned from '../common/layout/Pinned';
import { useSyncNow, useSyncStatus } from './useSync';

/** Why sync has stopped, or else why one design is left behind. Draws nothing while all is well. */
export default function SyncNotice(): ReactElement | null {
  const { failure, problems } = useSyncStatus(status => status);
  const [busy, retry] = useSyncNow();
  const [id = '', problem] = Object.entries(problems)[0] ?? [];
  const name = useDesignSummary(id)?.name;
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
