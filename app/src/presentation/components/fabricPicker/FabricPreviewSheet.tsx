import { formatMoney } from '@pressleaf/core';
import { Image } from 'expo-image';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isSold, type ListedFabric } from '../../../data/catalog/ownListings';
import { useCatalog } from '../../hooks/useCatalog';
import { fabricStrings } from '../../strings/pickers';
import Badge from '../common/basics/Badge';
import Button from '../common/buttons/Button';
import Sheet from '../common/overlays/Sheet';
import Text from '../common/basics/Text';
import FactGrid from '../picker/FactGrid';
import PreviewLayout from '../picker/PreviewLayout';
import OwnFabricDetails from '../shelves/OwnFabricDetails';

interface Props {
  readonly fabric: ListedFabric;
  /** It is the one in use, so it is picked again if its details are changed. */
  readonly selected?: boolean;
  readonly onPick: (fabricId: string) => void;
  readonly onClose: () => void;
}

export default function FabricPreviewSheet({ fabric, selected, onPick, onClose }: Props): ReactElement {
  const tile = useCatalog().fabricTile(fabric.id);
  const { facts } = fabricStrings;
  const pick = (): void => {
    onClose();
    onPick(fabric.id);
  };
  return (
    <Sheet title={fabric.name} onClose={onClose} footer={<Button label={fabricStrings.use} onPress={pick} />}>
      <PreviewLayout
        pictureLabel={fabric.name}
        picture={<Image source={tile} accessibilityLabel={fabric.name} style={StyleSheet.absoluteFill} />}
      >
        {fabric.discontinued && (
          <>
            <Badge tint="danger" icon={Ban} label={fabricStrings.discontinued} />
            <Text variant="small">{fabricStrings.discontinuedNote}</Text>
          </>
        )}
        {isSold(fabric) ? (
          <FactGrid
            facts={[
              [facts.sku, fabric.sku],
              [facts.price, formatMoney(fabric.pricePerYardCents)],
              [facts.maker, fabric.manufacturer],
              [facts.repeat, fabricStrings.repeat(fabric.repeatIn)],
            ]}
          />
        ) : (
          <OwnFabricDetails fabric={fabric} onChanged={selected ? pick : onClose} onDeleted={onClose} />
        )}
      </PreviewLayout>
    </Sheet>
  );
}
