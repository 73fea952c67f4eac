import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedFabric } from '../../../data/catalog/ownListings';
import { fabricStrings } from '../../strings/pickers';
import { colors, radius, space } from '../../theme';
import Icon from '../common/basics/Icon';
import PickerTile from '../picker/PickerTile';
import FabricSwatch from './FabricSwatch';

interface Props {
  readonly fabric: ListedFabric;
  readonly side: number;
  readonly selected: boolean;
  readonly onPick: (fabricId: string) => void;
  readonly onPreview: (fabric: ListedFabric) => void;
}

const MARK_ICON = 14;

function FabricTile({ fabric, side, selected, onPick, onPreview }: Props): ReactElement {
  return (
    <PickerTile
      label={fabricStrings.swatch(fabric)}
      selected={selected}
      onPick={() => onPick(fabric.id)}
      onPreview={() => onPreview(fabric)}
    >
      <FabricSwatch fabricId={fabric.id} size={side} />
      {selected && (
        <View style={[StyleSheet.absoluteFill, styles.ring]}>
          <View style={styles.lining} />
          <View style={[styles.mark, styles.check]}>
            <Icon icon={Check} tone="accent" size={MARK_ICON} />
          </View>
        </View>
      )}
      {fabric.discontinued && (
        <View style={[styles.mark, styles.discontinued]}>
          <Icon icon={Ban} tone="danger" size={MARK_ICON} />
        </View>
      )}
    </PickerTile>
  );
}

export default memo(FabricTile);

const styles = StyleSheet.create({
  ring: { borderRadius: radius.chip, borderWidth: 2, borderColor: colors.accent },
  // A dark line inside the ring, so that it shows on yellow cloth too.
  lining: { flex: 1, borderRadius: radius.chip - 2, borderWidth: 2, borderColor: colors.page },
  mark: { position: 'absolute', padding: space.xxs, borderRadius: radius.round, backgroundColor: colors.page },
  check: { right: space.xs, bottom: space.xs },
  discontinued: { left: space.xs, top: space.xs },
});
