import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { UnreadableDesignError } from '../../../data/designs';
import { useDesignSummary } from '../../hooks/useDesigns';
import { commonStrings } from '../../strings/common';
import { designStrings } from '../../strings/designs';
import { failureMessage } from '../../strings/failure';
import { syncStrings } from '../../strings/sync';
import { space } from '../../theme';
import FailureNotice from '../common/FailureNotice';
import Notice from '../common/Notice';
import { useSyncNow, useSyncStatus } from './useSync';

/** Why sync has stopped, or else why one design is left behind. Draws nothing while all is well. */
export default function SyncNotice(): ReactElement | null {
  const { failure, problems } = useSyncStatus(status => status);
  const [busy, retry] = useSyncNow();
  const [id = '', problem] = Object.entries(problems)[0] ?? [];
  const name = useDesignSummary(id)?.name;
  if (failure) return <FailureNotice error={failure} onRetry={retry} busy={busy} style={styles.notice} />;
  if (!problem) return null;
  return (
    <Notice
      tint="danger"
      title={syncStrings.problem(name)}
      message={problem instanceof UnreadableDesignError ? designStrings.unreadable : failureMessage(problem)}
      action={{ label: commonStrings.retry, onPress: retry, busy }}
      style={[styles.notice, styles.problem]}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginBottom: space.sm },
  problem: { paddingVertical: space.md },
});
