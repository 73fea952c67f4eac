import { LimitError, motifOf, savedMotif, shelfNameSchema } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { currentCatalog } from '../../../../data/catalog';
import { newItemDetails } from '../../../../data/shelves/newItems';
import { nameOfSelected } from '../../../../domain/editor/names';
import type { EditorSheetProps } from '../../../hooks/useEditor';
import { showRefusal } from '../../../store/toastStore';
import { myMotifStrings as strings } from '../../../strings/shelves';
import RenameDialog from '../../common/overlays/RenameDialog';
import { shelve } from '../../shelves/shelfActions';

/** Asks for a name, and keeps the selection in My motifs under it. */
export default function SaveMotifSheet({ editor, onClose }: EditorSheetProps): ReactElement {
  async function save(name: string): Promise<void> {
    const { design, selected } = editor.state;
    onClose();
    if (selected.some(({ motif }) => !motifOf(design, currentCatalog(), motif.id)))
      return showRefusal(strings.notDownloaded);
    try {
      await shelve([savedMotif(design, selected, newItemDetails(name))], strings.saved(name));
    } catch (error) {
      if (!(error instanceof LimitError)) throw error;
      showRefusal(error.message);
    }
  }
  return (
    <RenameDialog
      title={strings.saveTitle}
      name={nameOfSelected(editor.state)}
      schema={shelfNameSchema}
      onSave={save}
      onClose={onClose}
    />
  );
}
