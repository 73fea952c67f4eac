import { itemIdOf, shelfNameSchema } from '@pressleaf/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { ListedMotif } from '../../../data/catalog';
import { shelfStore } from '../../../data/shelves';
import { reportAndShowFailure } from '../../store/toastStore';
import { shelfStrings } from '../../strings/shelves';
import ButtonPair from '../common/buttons/ButtonPair';
import RenameDialog from '../common/overlays/RenameDialog';
import { askToDelete, shelve } from './shelfActions';

interface Props {
  readonly motif: ListedMotif;
  /** Called once it has been renamed or deleted. */
  readonly onDone: () => void;
}

export default function OwnMotifActions({ motif: { id, title }, onDone }: Props): ReactElement {
  const [isRenaming, setRenaming] = useState(false);
  async function rename(name: string): Promise<void> {
    await shelve([{ ...(await shelfStore().read(itemIdOf(id))), name }]);
    onDone();
  }
  return (
    <>
      <ButtonPair
        even
        secondary={{ label: shelfStrings.rename, icon: Pencil, onPress: () => setRenaming(true) }}
        primary={{
          label: shelfStrings.delete,
          icon: Trash,
          variant: 'danger',
          onPress: () => askToDelete(id, title, onDone),
        }}
      />
      {isRenaming && (
        <RenameDialog
          title={shelfStrings.rename}
          name={title}
          schema={shelfNameSchema}
          onSave={name => rename(name).catch(reportAndShowFailure)}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
