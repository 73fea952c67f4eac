import type { ReactElement } from 'react';
import LoadingState from '../../components/common/LoadingState';
import Screen from '../../components/common/Screen';

export default function GalleryScreen(): ReactElement {
  return (
    <Screen title="Gallery">
      <LoadingState />
    </Screen>
  );
}
