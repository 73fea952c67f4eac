import { useIsFocused } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Scissors from 'lucide-react-native/icons/scissors';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import LoadingState from '../../components/common/LoadingState';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import SharePictureButton from '../../components/editor/chrome/SharePictureButton';
import Workbench from '../../components/editor/chrome/Workbench';
import SaveFailureNotice from '../../components/myDesigns/SaveFailureNotice';
import { useDesignName, useSaveState } from '../../hooks/useDesigns';
import { useOpenDesign } from '../../hooks/useOpenDesign';
import { editorStrings as strings } from '../../strings/editor';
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
  const focused = useIsFocused();
  const editor = opened.status === 'open' && opened.editor.state.design.id === designId ? opened.editor : undefined;

  // The design was deleted on another device, or its account signed out.
  useEffect(() => {
    if (name === undefined && focused) navigation.goBack();
  }, [name, focused, navigation]);

  const generate = (): void => {
    editor?.arrange({ panel: null });
    navigation.navigate('GeneratePattern', { designId });
  };
  const actions = editor && (
    <>
      <SharePictureButton editor={editor} />
      <Button
        compact
        icon={Scissors}
        label={strings.generate.short}
        spokenLabel={strings.generate.full}
        onPress={generate}
      />
    </>
  );
  return (
    <Screen title={name ?? strings.title} subtitle={editor && strings.saveState[saveState]} actions={actions}>
      <SaveFailureNotice />
      {opened.status === 'open' && opened.recovered && <RecoveredNotice />}
      {editor && <Workbench key={designId} editor={editor} />}
      {opened.status === 'opening' && <LoadingState />}
      {opened.status === 'unreadable' && <EmptyState icon={FileX} {...strings.unreadable} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.sm } });
