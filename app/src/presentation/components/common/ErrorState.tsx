import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { commonStrings } from '../../strings/common';
import EmptyState from './EmptyState';

interface Props {
  readonly message?: string;
  readonly onRetry: () => void;
}

export default function ErrorState({ message = commonStrings.failure.message, onRetry }: Props): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      title={commonStrings.failure.title}
      message={message}
      action={{ label: commonStrings.retry, variant: 'secondary', onPress: onRetry }}
    />
  );
}
