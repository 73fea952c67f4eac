import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';
import { BAR_TEXT_SCALE, colors, radius, size, space } from '../../../theme';
import Tappable from './Tappable';
import Text from '../basics/Text';
import { toggledProps } from './toggledProps';

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  readonly selected?: boolean;
  readonly disabled?: boolean;
  /** A colour dot or small icon. */
  readonly leading?: ReactNode;
  readonly inBar?: boolean;
  readonly onLayout?: (event: LayoutChangeEvent) => void;
}

export default function Chip({ label, onPress, selected, disabled, leading, inBar, onLayout }: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      {...toggledProps(selected)}
      disabled={disabled}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.chip, selected && styles.selected]}
    >
      {leading}
      <Text
        variant="label"
        tone={selected ? 'accent' : 'muted'}
        maxFontSizeMultiplier={inBar ? BAR_TEXT_SCALE : undefined}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
