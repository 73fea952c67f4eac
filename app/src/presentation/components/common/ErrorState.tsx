import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { commonStrings } from '../../strings/common';
import EmptyState from './EmptyState';
import type { IconGlyph } from './Icon';

interface Props {
  readonly icon?: IconGlyph;
  readonly title?: string;
  readonly message: string;
  readonly onRetry: () => void;
}

export default function ErrorState(props: Props): ReactElement {
  const { icon = TriangleAlert, title = commonStrings.failure.title, message, onRetry } = props;
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      action={{ label: commonStrings.retry, variant: 'secondary', onPress: onRetry }}
    />
  );
}
