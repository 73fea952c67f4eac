import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactElement } from 'react';
import { isRefusal, OfflineError } from '../../../data/api/errors';
import { failureMessage } from '../../strings/failure';
import { signInStrings } from '../../strings/signIn';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import OfflineState from './OfflineState';

interface Props {
  readonly error: unknown;
  readonly onRetry: () => void;
}

/** The state that suits an error, for a screen with nothing else to show. */
export default function FailureState({ error, onRetry }: Props): ReactElement {
  const navigation = useNavigation();
  if (error instanceof OfflineError) return <OfflineState onRetry={onRetry} />;
  if (!isRefusal(error, 'signed_out')) return <ErrorState message={failureMessage(error)} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={CircleUserRound}
      {...signInStrings.needed}
      action={{ label: signInStrings.title, onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
