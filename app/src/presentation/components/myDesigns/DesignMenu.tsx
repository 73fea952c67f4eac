import { designNameSchema, formatSize } from '@pressleaf/core';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { designStore, type DesignSummary } from '../../../data/designs';
import { useZodForm } from '../../hooks/useZodForm';
import { confirm } from '../../store/confirmStore';
import { reportAndShowFailure } from '../../store/toastStore';
import { commonStrings } from '../../strings/common';
import { designStrings as strings } from '../../strings/designs';
import Dialog from '../common/overlays/Dialog';
import FormField from '../common/forms/FormField';
import ListRow from '../common/cards/ListRow';
import Sheet from '../common/overlays/Sheet';

interface Props {
  readonly summary: DesignSummary;
  readonly onClose: () => void;
}

const renameSchema = z.object({ name: designNameSchema });

function RenameDialog({ summary, onClose }: Props): ReactElement {
  const form = useZodForm(renameSchema, { name: summary.name });
  const save = form.handleSubmit(({ name }) =>
    designStore().rename(summary.id, name).then(onClose, reportAndShowFailure),
  );
  return (
    <Dialog title={strings.renameTitle} action={{ label: commonStrings.save, onPress: save }} onClose={onClose}>
      <FormField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="name"
        label={strings.name}
        returnKeyType="done"
        onSubmitEditing={save}
      />
    </Dialog>
  );
}

export default function DesignMenu({ summary, onClose }: Props): ReactElement {
  const [renaming, setRenaming] = useState(false);
  if (renaming) return <RenameDialog summary={summary} onClose={onClose} />;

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
