import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BAR_TEXT_SCALE, colors, radius, size, space, type Tone } from '../../../theme';
import Icon, { type IconGlyph } from '../basics/Icon';
import Tappable from './Tappable';
import Text from '../basics/Text';
import { toggledProps } from './toggledProps';

interface Props {
  readonly icon: IconGlyph;
  readonly label: string;
  readonly onPress: () => void;
  /** Words under the icon, as toolbars need: true for the label, or a shorter text. */
  readonly caption?: boolean | string;
  readonly selected?: boolean;
  readonly disabled?: boolean;
  /** A double tap counts as one. */
  readonly once?: boolean;
  readonly tone?: Tone;
  readonly style?: StyleProp<ViewStyle>;
}

export default function IconButton(props: Props): ReactElement {
  const { icon, label, onPress, caption, selected, disabled, once, style } = props;
  const tone = selected ? 'accent' : props.tone;
  return (
    <Tappable
      aria-label={label}
      {...toggledProps(selected)}
      disabled={disabled}
      once={once}
      onPress={onPress}
      style={[styles.button, selected && styles.selected, style]}
    >
      <Icon icon={icon} tone={tone} />
      {caption ? (
        <Text variant="caption" tone={tone} centered maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {caption === true ? label : caption}
        </Text>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    padding: space.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.accentTint },
});
