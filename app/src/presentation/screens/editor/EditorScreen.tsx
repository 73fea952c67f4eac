import type { ReactElement } from 'react';
import LoadingState from '../../components/common/LoadingState';
import Screen from '../../components/common/Screen';

export default function EditorScreen(): ReactElement {
  return (
    <Screen title="Editor">
      <LoadingState />
    </Screen>
  );
}
