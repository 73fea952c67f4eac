import { useIsFocused } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import LoadingState from '../../components/common/LoadingState';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import HeaderActions from '../../components/editor/chrome/HeaderActions';
import Workbench from '../../components/editor/chrome/Workbench';
import SaveFailureNotice from '../../components/myDesigns/SaveFailureNotice';
import ConflictNotice from '../../components/sync/ConflictNotice';
import { useSyncState } from '../../components/sync/useSync';
import { useDesignName, useSaveState } from '../../hooks/useDesigns';
import { useOpenDesign } from '../../hooks/useOpenDesign';
import { editorStrings as strings } from '../../strings/editor';
import { syncStrings } from '../../strings/sync';
import { space } from '../../theme';

function RecoveredNotice(): ReactElement | null {
  const [read, setRead] = useState(false);
  if (read) return null;
  return (
    <View style={styles.notice}>
      <Notice {...strings.recovered}>
        <Button compact variant="secondary" label={strings.hints.last} onPress={() => setRead(true)} />
      </Notice>
    </View>
  );
}

export default function EditorScreen({ route, navigation }: ScreenProps<'Editor'>): ReactElement {
  const { designId } = route.params;
  const opened = useOpenDesign(designId);
  const name = useDesignName(designId);
  const saveState = useSaveState();
  const syncState = useSyncState(designId);
  const standing = saveState === 'saved' ? syncStrings.saved[syncState] : strings.saveState[saveState];
  const focused = useIsFocused();
  const editor = opened.status === 'open' && opened.editor.state.design.id === designId ? opened.editor : undefined;

  // The design was deleted on another device, or its account signed out.
  useEffect(() => {
    if (name === undefined && focused) navigation.goBack();
  }, [name, focused, navigation]);

  return (
    <Screen
      title={name ?? strings.title}
      subtitle={editor && standing}
      actions={editor && <HeaderActions editor={editor} />}
    >
      <SaveFailureNotice />
      {syncState === 'conflict' && <ConflictNotice designId={designId} />}
      {opened.status === 'open' && opened.recovered && <RecoveredNotice />}
      {editor && <Workbench key={designId} editor={editor} />}
      {opened.status === 'opening' && <LoadingState />}
      {opened.status === 'unreadable' && <EmptyState icon={FileX} {...strings.unreadable} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.sm } });
