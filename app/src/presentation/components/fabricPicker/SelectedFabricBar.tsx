import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedFabric } from '../../../data/catalog/ownListings';
import { fabricStrings } from '../../strings/pickers';
import { BAR_TEXT_SCALE, colors, size, space } from '../../theme';
import Icon from '../common/basics/Icon';
import Tappable from '../common/buttons/Tappable';
import Text from '../common/basics/Text';
import FabricSwatch from './FabricSwatch';

interface Props {
  readonly fabric: ListedFabric;
  readonly onPreview: (fabric: ListedFabric) => void;
}

const SWATCH_SIDE = 36;

/** Names the fabric being tried. */
export default function SelectedFabricBar({ fabric, onPreview }: Props): ReactElement {
  return (
    <Tappable aria-label={fabricStrings.closerLook(fabric)} onPress={() => onPreview(fabric)} style={styles.bar}>
      <FabricSwatch fabricId={fabric.id} size={SWATCH_SIDE} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {fabric.name}
        </Text>
        <Text
          variant="small"
          tone={fabric.discontinued ? 'danger' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {fabricStrings.howSold(fabric)}
        </Text>
      </View>
      <Icon icon={ZoomIn} tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { flex: 1 },
});
