import Pin from 'lucide-react-native/icons/pin';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { panelStrings } from '../../../../strings/editorPanels';
import { colors, radius, size, space } from '../../../../theme';
import Icon from '../../../common/basics/Icon';
import Tappable from '../../../common/buttons/Tappable';
import { toggledProps } from '../../../common/buttons/toggledProps';
import FabricSwatch from '../../../fabricPicker/FabricSwatch';

interface Props {
  readonly fabricId: string;
  readonly name: string;
  readonly pinned: boolean;
  /** It has left the quilt. Pinning it brings it back. */
  readonly dropped: boolean;
  readonly onPress: () => void;
}

export default function PinnableSwatch({ fabricId, name, pinned, dropped, onPress }: Props): ReactElement {
  const label = dropped ? panelStrings.fewerFabrics.bringBack(name) : panelStrings.palette.pin(name);
  return (
    <Tappable aria-label={label} {...toggledProps(pinned)} onPress={onPress} style={styles.swatch}>
      <View style={dropped && styles.dropped}>
        <FabricSwatch fabricId={fabricId} size={size.target} />
      </View>
      {(pinned || dropped) && (
        <View style={[styles.mark, pinned && styles.pin]}>
          <Icon icon={pinned ? Pin : X} tone={pinned ? 'onAccent' : 'text'} size={size.iconSmall} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center' },
  dropped: { opacity: 0.45 },
  mark: { position: 'absolute', padding: space.xs, borderRadius: radius.round },
  pin: { backgroundColor: colors.text },
});
