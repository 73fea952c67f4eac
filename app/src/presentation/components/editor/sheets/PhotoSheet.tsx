import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Picture } from '../../../../domain/services';
import type { EditorSheetProps } from '../../../hooks/useEditor';
import PhotoSourceSheet from '../../photo/PhotoSourceSheet';

export default function PhotoSheet({ editor, onClose }: EditorSheetProps): ReactElement {
  const navigation = useNavigation();
  function convert(picture: Picture): void {
    onClose();
    navigation.navigate('Photo', { designId: editor.state.design.id, picture });
  }
  return <PhotoSourceSheet onPicked={convert} onClose={onClose} />;
}
