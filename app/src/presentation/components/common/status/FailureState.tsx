import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { isRefusal, OfflineError } from '../../../../data/api/errors';
import { commonStrings } from '../../../strings/common';
import { failureMessage } from '../../../strings/failure';
import { signInStrings } from '../../../strings/signIn';
import EmptyState, { withRetry } from './EmptyState';

interface Props {
  readonly error: unknown;
  readonly onRetry: () => void;
}

/** Trying again cannot help, and what was loaded before no longer holds. */
export const isUnavailable = (error: unknown): boolean => isRefusal(error, 'not_found', 'forbidden');

/** The state that suits an error, for a screen with nothing else to show. */
export default function FailureState({ error, onRetry }: Props): ReactElement {
  const navigation = useNavigation();
  if (error instanceof OfflineError)
    return <EmptyState {...withRetry(onRetry)} icon={WifiOff} {...commonStrings.offline} />;
  if (isRefusal(error, 'signed_out')) {
    const signIn = { label: signInStrings.title, onPress: () => navigation.navigate('SignIn') };
    return <EmptyState icon={CircleUserRound} {...signInStrings.needed} action={signIn} />;
  }
  const message = failureMessage(error);
  if (!isUnavailable(error)) return <EmptyState {...withRetry(onRetry)} message={message} />;
  const { title, action } = commonStrings.unavailable;
  return (
    <EmptyState icon={SearchX} title={title} message={message} action={{ label: action, onPress: navigation.goBack }} />
  );
}
