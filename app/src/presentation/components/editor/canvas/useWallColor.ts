import type { Editor } from '../../../../domain/editor/Editor';
import { useEditor } from '../../../hooks/useEditor';
import { colors } from '../../../theme';

export const useWallColor = (editor: Editor): string =>
  useEditor(editor.options, ({ lightWall }) => (lightWall ? colors.lightWall : colors.wall));
