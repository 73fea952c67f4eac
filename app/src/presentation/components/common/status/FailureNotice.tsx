import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useContext, useRef, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { OfflineError } from '../../../../data/api/errors';
import { commonStrings } from '../../../strings/common';
import { failureMessage } from '../../../strings/failure';
import Notice from './Notice';
import { RevealContext } from '../layout/ScrollArea';

interface Props {
  readonly error: unknown;
  /** Leave it out where the screen's own button retries. */
  readonly onRetry?: () => void;
  readonly busy?: boolean;
  /** It scrolls into view, and offers Retry only when offline, since a refused form must be corrected first. */
  readonly inForm?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** An error beside content that is still worth showing. Draws nothing without one. */
export default function FailureNotice({ error, onRetry, busy, inForm, style }: Props): ReactElement | null {
  const frame = useRef<View>(null);
  const area = useContext(RevealContext);
  if (!error) return null;
  const retry = onRetry && { label: commonStrings.retry, onPress: onRetry, busy };
  const { title, message } = commonStrings.offline;
  return (
    <View ref={frame} collapsable={false} onLayout={() => inForm && area?.reveal(frame.current)} style={style}>
      {error instanceof OfflineError ? (
        <Notice icon={WifiOff} title={title} message={retry ? undefined : message} action={retry} />
      ) : (
        <Notice tint="danger" message={failureMessage(error)} action={inForm ? undefined : retry} />
      )}
    </View>
  );
}
