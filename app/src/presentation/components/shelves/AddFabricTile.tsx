import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { myFabricStrings } from '../../strings/shelves';
import { BAR_TEXT_SCALE, colors, radius, size } from '../../theme';
import Icon from '../common/basics/Icon';
import Text from '../common/basics/Text';
import Tappable from '../common/buttons/Tappable';

interface Props {
  readonly side: number;
  readonly onPress: () => void;
}

/** Stands first among the swatches of My fabrics, where a short panel has no room for a button. */
export default function AddFabricTile({ side, onPress }: Props): ReactElement {
  return (
    <Tappable
      once
      aria-label={myFabricStrings.add}
      onPress={onPress}
      style={[styles.tile, { width: side, height: side }]}
    >
      <Icon icon={Camera} tone="accent" size={size.iconSmall} />
      <Text variant="caption" tone="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {myFabricStrings.addCaption}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
});
