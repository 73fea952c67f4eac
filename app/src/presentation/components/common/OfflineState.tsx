import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { commonStrings } from '../../strings/common';
import EmptyState from './EmptyState';

export default function OfflineState({ onRetry }: { readonly onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon={WifiOff}
      {...commonStrings.offline}
      action={{ label: commonStrings.retry, variant: 'secondary', onPress: onRetry }}
    />
  );
}
