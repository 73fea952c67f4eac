import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, typography, type TextVariant, type Tone } from '../../theme';

interface Props extends TextProps {
  readonly variant?: TextVariant;
  readonly tone?: Tone;
  readonly centered?: boolean;
}

export default function Text(props: Props): ReactElement {
  const { variant = 'body', tone = 'text', centered, maxFontSizeMultiplier = 2, style, ...rest } = props;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles[variant], { color: colors[tone] }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
