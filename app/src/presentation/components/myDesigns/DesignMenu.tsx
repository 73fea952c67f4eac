import { designNameSchema, formatSize } from '@pressleaf/core';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { designStore, type DesignSummary } from '../../../data/designs';
import { confirm } from '../../store/confirmStore';
import { reportAndShowFailure } from '../../store/toastStore';
import { designStrings as strings } from '../../strings/designs';
import RenameDialog from '../common/overlays/RenameDialog';
import ListRow from '../common/cards/ListRow';
import Sheet from '../common/overlays/Sheet';

interface Props {
  readonly summary: DesignSummary;
  readonly onClose: () => void;
}

export default function DesignMenu({ summary, onClose }: Props): ReactElement {
  const [renaming, setRenaming] = useState(false);
  if (renaming) {
    const rename = (name: string): Promise<void> =>
      designStore().rename(summary.id, name).then(onClose, reportAndShowFailure);
    return (
      <RenameDialog
        title={strings.renameTitle}
        name={summary.name}
        schema={designNameSchema}
        onSave={rename}
        onClose={onClose}
      />
    );
  }

  const duplicate = (): void => {
    onClose();
    designStore().duplicate(summary.id).catch(reportAndShowFailure);
  };
  const remove = async (): Promise<void> => {
    onClose();
    if (await confirm({ ...strings.confirmRemove(summary.name), destructive: true })) designStore().remove(summary.id);
  };
  return (
    <Sheet title={summary.name} subtitle={formatSize(summary)} onClose={onClose}>
      <View>
        <ListRow icon={Pencil} title={strings.rename} trailing={null} onPress={() => setRenaming(true)} />
        <ListRow icon={CopyPlus} title={strings.duplicate} trailing={null} onPress={duplicate} />
        <ListRow destructive icon={Trash} title={strings.remove} trailing={null} onPress={remove} />
      </View>
    </Sheet>
  );
}
