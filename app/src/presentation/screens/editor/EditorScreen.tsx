import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Text from '../../components/common/basics/Text';
import Button from '../../components/common/buttons/Button';
import Pinned from '../../components/common/layout/Pinned';
import Screen from '../../components/common/layout/Screen';
import Sheet from '../../components/common/overlays/Sheet';
import EmptyState from '../../components/common/status/EmptyState';
import LoadingState from '../../components/common/status/LoadingState';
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

/** On a screen shorter than this, the header gives its room to the quilt while a panel is open. */
const ROOMY_HEIGHT = 750;

/** A sheet, since this is read once, and a notice of its length would leave a small screen no canvas. */
function RecoveredSheet(): ReactElement | null {
  const [read, setRead] = useState(false);
  if (read) return null;
  const { title, message } = strings.recovered;
  const close = (): void => setRead(true);
  return (
    <Sheet title={title} onClose={close} footer={<Button label={strings.hints.last} onPress={close} />}>
      <Text>{message}</Text>
    </Sheet>
  );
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
        <Workbench key={designId} editor={editor} />
      </Pinned>
      {recovered && <RecoveredSheet />}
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
