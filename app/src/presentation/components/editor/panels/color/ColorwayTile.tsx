import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../../theme';
import Text from '../../../common/basics/Text';
import Tappable from '../../../common/buttons/Tappable';
import { toggledProps } from '../../../common/buttons/toggledProps';

/** On common phones this leaves part of a tile showing at the edge, which says that the row scrolls. */
export const PICTURE_SIDE = 92;

interface Props {
  readonly label: string;
  readonly selected?: boolean;
  readonly onPress: () => void;
  readonly children: ReactNode;
}

export default function ColorwayTile({ label, selected, onPress, children }: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      {...toggledProps(selected)}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected]}
    >
      <View style={styles.picture}>{children}</View>
      <Text variant="label" tone={selected ? 'accent' : 'text'} centered numberOfLines={1}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: space.xxs,
    padding: space.xxs,
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: radius.chip,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  picture: {
    width: PICTURE_SIDE,
    height: PICTURE_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
});
