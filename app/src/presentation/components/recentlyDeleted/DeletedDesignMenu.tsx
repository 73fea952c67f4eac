import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { designStore } from '../../../data/designs';
import { daysLeft, type DeletedSummary } from '../../../data/designs/recentlyDeleted';
import { confirm } from '../../store/confirmStore';
import { showToast } from '../../store/toastStore';
import { designStrings } from '../../strings/designs';
import ListRow from '../common/cards/ListRow';
import Sheet from '../common/overlays/Sheet';

const strings = designStrings.recentlyDeleted;

interface Props {
  readonly summary: DeletedSummary;
  readonly onClose: () => void;
}

export default function DeletedDesignMenu({ summary, onClose }: Props): ReactElement {
  const { id, name } = summary;
  const restore = (): void => {
    onClose();
    designStore().restore(id);
    showToast(strings.restored(name), 'success');
  };
  const erase = async (): Promise<void> => {
    onClose();
    if (await confirm({ ...strings.confirmErase(name), destructive: true })) designStore().deleteForever(id);
  };
  return (
    <Sheet title={name} subtitle={strings.daysLeft(daysLeft(summary))} onClose={onClose}>
      <View>
        <ListRow icon={Undo2} title={strings.restore} trailing={null} onPress={restore} />
        <ListRow destructive icon={Trash} title={strings.erase} trailing={null} onPress={erase} />
      </View>
    </Sheet>
  );
}
