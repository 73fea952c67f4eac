import { objectNameSchema } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { renameSelected } from '../../../../domain/editor/commands/objectCommands';
import { nameOfSelected } from '../../../../domain/editor/names';
import type { EditorSheetProps } from '../../../hooks/useEditor';
import { editorStrings } from '../../../strings/editor';
import RenameDialog from '../../common/overlays/RenameDialog';

export default function RenameSheet({ editor, onClose }: EditorSheetProps): ReactElement {
  const [title] = editorStrings.buttons.rename;
  const save = (name: string): void => {
    renameSelected(editor, name);
    onClose();
  };
  return (
    <RenameDialog
      title={title}
      name={nameOfSelected(editor.state)}
      schema={objectNameSchema}
      onSave={save}
      onClose={onClose}
    />
  );
}
