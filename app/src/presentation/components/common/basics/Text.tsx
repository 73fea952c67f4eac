import { useContext, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import {
  BAR_TEXT_SCALE,
  colors,
  TEXT_SCALE,
  TITLE_SCALES,
  typography,
  type TextVariant,
  type Tone,
} from '../../../theme';
import { PinnedContext } from '../layout/Pinned';

interface Props extends TextProps {
  readonly variant?: TextVariant;
  readonly tone?: Tone;
  readonly centered?: boolean;
}

export default function Text(props: Props): ReactElement {
  const { variant = 'body', tone = 'text', centered, maxFontSizeMultiplier, style, ...rest } = props;
  const usualScale = useContext(PinnedContext) ? BAR_TEXT_SCALE : (TITLE_SCALES[variant] ?? TEXT_SCALE);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? usualScale}
      style={[styles[variant], { color: colors[tone] }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
