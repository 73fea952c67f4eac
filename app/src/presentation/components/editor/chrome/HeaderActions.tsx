import { useNavigation } from '@react-navigation/native';
import Scissors from 'lucide-react-native/icons/scissors';
import { memo, type ReactElement } from 'react';
import type { EditorProps } from '../../../hooks/useEditor';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { editorStrings } from '../../../strings/editor';
import Button from '../../common/buttons/Button';
import SharePictureButton from './SharePictureButton';

const { short, full } = editorStrings.generate;

function HeaderActions({ editor }: EditorProps): ReactElement {
  const navigation = useNavigation();
  // With large text, the design's name needs the icon's room.
  const icon = useIsLargeText() ? undefined : Scissors;
  const generate = (): void => {
    // Closing the panel enters a number that was left half typed, so that the pattern has it.
    editor.panels.closeAll();
    navigation.navigate('GeneratePattern', { designId: editor.state.design.id });
  };
  return (
    <>
      <SharePictureButton editor={editor} />
      <Button compact icon={icon} label={short} spokenLabel={full} onPress={generate} />
    </>
  );
}

export default memo(HeaderActions);
