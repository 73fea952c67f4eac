import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../../theme';
import Icon, { type IconGlyph } from '../basics/Icon';
import Tappable from './Tappable';
import { toggledProps } from './toggledProps';

interface Props {
  readonly icon: IconGlyph;
  readonly label: string;
  readonly on?: boolean;
  readonly onPress: () => void;
}

/** An icon on a dark disc, which shows over any picture. */
export default function CornerButton({ icon, label, on, onPress }: Props): ReactElement {
  return (
    <Tappable aria-label={label} {...toggledProps(on)} onPress={onPress} style={styles.target}>
      <View style={styles.disc}>
        <Icon icon={icon} size={size.iconSmall} tone={on ? 'accent' : 'text'} filled={on} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: space.sm - 1, borderRadius: radius.round, backgroundColor: colors.scrim },
});
