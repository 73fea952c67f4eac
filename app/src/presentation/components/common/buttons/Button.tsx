import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BAR_TEXT_SCALE, colors, radius, size, space, type Tone } from '../../../theme';
import Icon, { type IconGlyph } from '../basics/Icon';
import Tappable from './Tappable';
import Text from '../basics/Text';
import { toggledProps } from './toggledProps';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger';

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: Variant;
  readonly icon?: IconGlyph;
  /** Shows a spinner and takes no presses. */
  readonly busy?: boolean;
  readonly disabled?: boolean;
  /** For a button that is on or off. */
  readonly selected?: boolean;
  /** For a button inside a row. It keeps its width while busy, so that the row holds still. */
  readonly compact?: boolean;
  /** For a screen reader, where the label alone does not say enough. */
  readonly spokenLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

const TONES: Record<Variant, Tone> = { primary: 'onAccent', secondary: 'text', quiet: 'accent', danger: 'danger' };

export default function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, busy, disabled, selected, compact, spokenLabel, style } = props;
  const tone = selected ? 'accent' : TONES[variant];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      {...toggledProps(selected)}
      disabled={disabled || busy}
      once
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        selected && styles.selected,
        busy && styles.busy,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} style={compact && StyleSheet.absoluteFill} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={20} filled={selected} />
      )}
      <Text
        variant={compact ? 'label' : 'strong'}
        tone={tone}
        centered
        maxFontSizeMultiplier={compact ? BAR_TEXT_SCALE : undefined}
        style={[styles.label, compact && busy && styles.behindSpinner]}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.clear,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  busy: { opacity: 0.8 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderColor: colors.outline },
  quiet: {},
  danger: { backgroundColor: colors.dangerTint, borderColor: colors.danger },
  label: { flexShrink: 1 },
  behindSpinner: { opacity: 0 },
});
