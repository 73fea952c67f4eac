import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineError } from '../../../data/api/errors';
import { space } from '../../theme';
import FailureNotice from './FailureNotice';

interface Props {
  readonly error: unknown;
  readonly onRetry: () => void;
}

/** Why a form did not go through. "You're offline" comes with Retry; a refusal is left to the form's own button. */
export default function SendFailure({ error, onRetry }: Props): ReactElement {
  return (
    <FailureNotice error={error} onRetry={error instanceof OfflineError ? onRetry : undefined} style={styles.notice} />
  );
}

const styles = StyleSheet.create({ notice: { marginTop: space.xs } });
