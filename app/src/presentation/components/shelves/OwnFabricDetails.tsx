import { itemIdOf, nearestEighth } from '@pressleaf/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import type { ListedFabric } from '../../../data/catalog/ownListings';
import { shelfStore } from '../../../data/shelves';
import { useCatalog } from '../../hooks/useCatalog';
import { fabricStrings } from '../../strings/pickers';
import { myFabricStrings, shelfStrings } from '../../strings/shelves';
import Text from '../common/basics/Text';
import ButtonPair from '../common/buttons/ButtonPair';
import FactGrid from '../picker/FactGrid';
import FabricDetailsSheet from './FabricDetailsSheet';
import { askToDelete } from './shelfActions';

interface Props {
  readonly fabric: ListedFabric;
  readonly onChanged: () => void;
  readonly onDeleted: () => void;
}

/** What the closer look says of a photographed fabric. One that is on the shelf can be changed or deleted there. */
export default function OwnFabricDetails({ fabric, onChanged, onDeleted }: Props): ReactElement {
  const [isChanging, setChanging] = useState(false);
  const isMine = useCatalog().myFabrics.some(({ id }) => id === fabric.id);
  const item = shelfStore().summary(itemIdOf(fabric.id))?.listing;
  return (
    <>
      <FactGrid
        facts={[
          [myFabricStrings.filedUnder, fabric.colorFamily],
          [fabricStrings.facts.repeat, fabricStrings.repeat(nearestEighth(fabric.repeatIn))],
        ]}
      />
      <Text variant="small" tone="muted">
        {myFabricStrings.notInKits}
      </Text>
      {isMine && (
        <ButtonPair
          even
          secondary={{ label: shelfStrings.change, icon: Pencil, onPress: () => setChanging(true) }}
          primary={{
            label: shelfStrings.delete,
            icon: Trash,
            variant: 'danger',
            onPress: () => askToDelete(fabric.id, fabric.name, onDeleted),
          }}
        />
      )}
      {isChanging && item?.kind === 'fabric' && (
        <FabricDetailsSheet fabric={item} onSaved={onChanged} onClose={() => setChanging(false)} />
      )}
    </>
  );
}
