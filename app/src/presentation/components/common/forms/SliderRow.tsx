import { clamp, type Range } from '@pressleaf/core';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { colors, size, space } from '../../../theme';
import Text from '../basics/Text';

interface Props {
  readonly label: string;
  readonly value: number;
  readonly range: Range;
  readonly step?: number;
  /** Follows the number, as in "50%". */
  readonly unit?: string;
  readonly onChange: (value: number) => void;
}

export default function SliderRow({ label, value, range, step = 1, unit = '', onChange }: Props): ReactElement {
  // VoiceOver cannot move the library's slider, so there the whole row stands in for it.
  const forVoiceOver: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    accessibilityValue: { text: value + unit },
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onChange(clamp(value + (actionName === 'increment' ? step : -step), range)),
  };
  return (
    <View {...(Platform.OS === 'ios' && forVoiceOver)} style={styles.row}>
      <Text aria-hidden variant="label" style={styles.label}>
        {label}
      </Text>
      <Slider
        accessibilityLabel={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Text aria-hidden variant="strong" style={styles.value}>
        {value + unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { minWidth: 56 },
  slider: { flex: 1, height: size.target },
  value: { minWidth: size.target, textAlign: 'right' },
});
