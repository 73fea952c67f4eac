import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { syncStrings } from '../../strings/sync';
import { space } from '../../theme';
import Notice from '../common/status/Notice';
import Pinned from '../common/layout/Pinned';
import { openConflictChoice } from './useSync';

/** In the editor, the way back to a choice that was put off. */
export default function ConflictNotice({ designId }: { readonly designId: string }): ReactElement {
  const { title, choose } = syncStrings.conflict;
  const action = { label: choose, onPress: () => void openConflictChoice(designId) };
  return (
    <Pinned>
      <Notice icon={Copy} message={title} action={action} style={styles.notice} />
    </Pinned>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.sm, marginBottom: space.sm } });
