import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Pinned from '../../components/common/layout/Pinned';
import Screen from '../../components/common/layout/Screen';
import EmptyState from '../../components/common/status/EmptyState';
import LoadingState from '../../components/common/status/LoadingState';
import Notice from '../../components/common/status/Notice';
import HeaderActions from '../../components/editor/chrome/HeaderActions';
import Workbench from '../../components/editor/chrome/Workbench';
import SaveFailureNotice from '../../components/myDesigns/SaveFailureNotice';
import ConflictNotice from '../../components/sync/ConflictNotice';
import { useLeaveWhenGone, useSyncState } from '../../components/sync/useSync';
import { useDesignName, useSaveState } from '../../hooks/useDesigns';
import { useEditor, type EditorProps } from '../../hooks/useEditor';
import { useOpenDesign } from '../../hooks/useOpenDesign';
import { commonStrings } from '../../strings/common';
import { editorStrings as strings } from '../../strings/editor';
import { syncStrings } from '../../strings/sync';
import { space } from '../../theme';

/** On a screen shorter than this, the header gives its room to the quilt while a panel is open. */
const ROOMY_HEIGHT = 750;

function RecoveredNotice(): ReactElement | null {
  const [read, setRead] = useState(false);
  if (read) return null;
  const dismiss = { label: strings.hints.last, onPress: () => setRead(true) };
  return <Notice {...strings.recovered} action={dismiss} style={styles.notice} />;
}

interface OpenProps extends EditorProps {
  readonly title: string;
  readonly recovered: boolean;
}

function OpenEditor({ editor, title, recovered }: OpenProps): ReactElement {
  const designId = editor.state.design.id;
  const saveState = useSaveState();
  const syncState = useSyncState(designId);
  const small = useWindowDimensions().height < ROOMY_HEIGHT;
  const headerYields = useEditor(editor.panels, state => small && state.panel !== null);
  return (
    <Screen
      title={headerYields ? undefined : title}
      subtitle={saveState === 'saved' ? syncStrings.saved[syncState] : strings.saveState[saveState]}
      actions={<HeaderActions editor={editor} />}
    >
      <SaveFailureNotice />
      {syncState === 'conflict' && <ConflictNotice designId={designId} />}
      <Pinned>
        {recovered && <RecoveredNotice />}
        <Workbench key={designId} editor={editor} />
      </Pinned>
    </Screen>
  );
}

export default function EditorScreen({ route, navigation }: ScreenProps<'Editor'>): ReactElement {
  const { designId } = route.params;
  const opened = useOpenDesign(designId);
  const name = useDesignName(designId);
  const inConflict = useSyncState(designId) === 'conflict';
  useLeaveWhenGone(designId);

  const title = name ?? strings.title;
  if (opened.status === 'open' && opened.editor.state.design.id === designId) {
    return <OpenEditor editor={opened.editor} title={title} recovered={opened.recovered} />;
  }
  const goBack = { label: commonStrings.unavailable.action, onPress: navigation.goBack };
  return (
    <Screen title={title}>
      {inConflict && <ConflictNotice designId={designId} />}
      {opened.status === 'unreadable' ? (
        <EmptyState icon={FileX} {...strings.unreadable} action={goBack} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { margin: space.sm } });
