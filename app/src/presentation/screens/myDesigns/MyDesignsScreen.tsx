import type { ReactElement } from 'react';
import LoadingState from '../../components/common/LoadingState';
import Screen from '../../components/common/Screen';

export default function MyDesignsScreen(): ReactElement {
  return (
    <Screen title="My Designs">
      <LoadingState />
    </Screen>
  );
}
