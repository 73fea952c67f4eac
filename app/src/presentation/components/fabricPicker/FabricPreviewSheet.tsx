import { formatMoney, type Fabric } from '@pressleaf/core';
import { Image } from 'expo-image';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { fabricStrings } from '../../strings/pickers';
import Badge from '../common/basics/Badge';
import Button from '../common/buttons/Button';
import Sheet from '../common/overlays/Sheet';
import Text from '../common/basics/Text';
import FactGrid from '../picker/FactGrid';
import PreviewLayout from '../picker/PreviewLayout';

interface Props {
  readonly fabric: Fabric;
  readonly onPick: (fabricId: string) => void;
  readonly onClose: () => void;
}

export default function FabricPreviewSheet({ fabric, onPick, onClose }: Props): ReactElement {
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
        <FactGrid
          facts={[
            [facts.sku, fabric.sku],
            [facts.price, formatMoney(fabric.pricePerYardCents)],
            [facts.maker, fabric.manufacturer],
            [facts.repeat, fabricStrings.repeat(fabric.repeatIn)],
          ]}
        />
      </PreviewLayout>
    </Sheet>
  );
}
