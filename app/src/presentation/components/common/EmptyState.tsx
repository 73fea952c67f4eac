import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, space } from '../../theme';
import Button, { type ButtonProps } from './Button';
import Icon, { type IconGlyph } from './Icon';
import Mark from './Mark';
import Text from './Text';

interface Props {
  /** The mark, when left out. */
  readonly icon?: IconGlyph;
  readonly title: string;
  readonly message?: string;
  readonly action?: ButtonProps;
  readonly children?: ReactNode;
}

const PATCH = 96;
const SEAM_RADIUS = 41;
const STITCH = (2 * Math.PI * SEAM_RADIUS) / 44;

/** A stitched patch, a sentence and the next thing to do, centred in whatever space there is. */
export default function EmptyState({ icon, title, message, action, children }: Props): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      <View aria-hidden style={styles.patch}>
        <Svg width={PATCH} height={PATCH} style={StyleSheet.absoluteFill}>
          <Circle cx="50%" cy="50%" r={PATCH / 2} fill={colors.raised} />
          <Circle
            cx="50%"
            cy="50%"
            r={SEAM_RADIUS}
            fill="none"
            stroke={colors.outline}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeDasharray={[STITCH, STITCH]}
          />
        </Svg>
        {icon ? <Icon icon={icon} tone="accent" size={36} /> : <Mark size={46} />}
      </View>
      <Text role="heading" aria-level={2} variant="title" centered style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" centered style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  patch: { width: PATCH, height: PATCH, alignItems: 'center', justifyContent: 'center', marginBottom: space.sm },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 180, marginTop: space.md },
});
