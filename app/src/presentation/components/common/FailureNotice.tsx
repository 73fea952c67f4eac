import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { OfflineError } from '../../../data/api/errors';
import { commonStrings } from '../../strings/common';
import { failureMessage } from '../../strings/failure';
import Notice from './Notice';

interface Props {
  readonly error: unknown;
  /** Leave it out where the screen's own button retries. */
  readonly onRetry?: () => void;
  readonly busy?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** An error beside content that is still worth showing. Draws nothing without one. */
export default function FailureNotice({ error, onRetry, busy, style }: Props): ReactElement | null {
  if (!error) return null;
  const action = onRetry && { label: commonStrings.retry, onPress: onRetry, busy };
  if (!(error instanceof OfflineError))
    return <Notice tint="danger" message={failureMessage(error)} action={action} style={style} />;
  const { title, message } = commonStrings.offline;
  return <Notice icon={WifiOff} title={title} message={action ? undefined : message} action={action} style={style} />;
}
