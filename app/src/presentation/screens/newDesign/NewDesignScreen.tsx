import type { ReactElement } from 'react';
import LoadingState from '../../components/common/LoadingState';
import Screen from '../../components/common/Screen';

export default function NewDesignScreen(): ReactElement {
  return (
    <Screen title="New Design">
      <LoadingState />
    </Screen>
  );
}
