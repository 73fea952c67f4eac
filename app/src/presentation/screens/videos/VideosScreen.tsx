import type { ReactElement } from 'react';
import LoadingState from '../../components/common/LoadingState';
import Screen from '../../components/common/Screen';

export default function VideosScreen(): ReactElement {
  return (
    <Screen title="Videos">
      <LoadingState />
    </Screen>
  );
}
