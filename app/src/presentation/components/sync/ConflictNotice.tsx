import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { syncStrings } from '../../strings/sync';
import { space } from '../../theme';
import Notice from '../common/Notice';
import { openConflictChoice } from './useSync';

/** In the editor, the way back to a choice that was put off. */
export default function ConflictNotice({ designId }: { readonly designId: string }): ReactElement {
  const { title, choose } = syncStrings.conflict;
  const action = { label: choose, onPress: () => void openConflictChoice(designId) };
  return <Notice icon={Copy} message={title} action={action} style={styles.notice} />;
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.sm, marginBottom: space.sm } });
