import { useContext, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { OfflineError } from '../../../data/api/errors';
import FailureNotice from './FailureNotice';
import { RevealContext } from './ScrollArea';

interface Props {
  readonly error: unknown;
  /** Offered with "You're offline". A refusal is left to the form's own button. */
  readonly onRetry: () => void;
}

/** Why a form did not go through. It scrolls into view, and draws nothing without an error. */
export default function SendFailure({ error, onRetry }: Props): ReactElement | null {
  const frame = useRef<View>(null);
  const area = useContext(RevealContext);
  if (!error) return null;
  return (
    <View ref={frame} collapsable={false} onLayout={() => area?.reveal(frame.current)}>
      <FailureNotice error={error} onRetry={error instanceof OfflineError ? onRetry : undefined} />
    </View>
  );
}
