import type { ReactElement } from 'react';
import LoadingState from '../../components/common/LoadingState';
import Screen from '../../components/common/Screen';

export default function AccountScreen(): ReactElement {
  return (
    <Screen title="Account">
      <LoadingState />
    </Screen>
  );
}
