import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { raiseShield } from '../../../store/tapShieldStore';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly style?: StyleProp<ViewStyle>;
  readonly onPress?: () => void;
  /** A double tap counts as one. For whatever leaves the screen, decides or spends. */
  readonly once?: boolean;
}

/** The base of every control: a button that dims while pressed. Its text names it, or else give `aria-label`. */
export default function Tappable({ style, disabled, onPress, once, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={event => {
        if (once) raiseShield(event);
        onPress?.();
      }}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.4 } });
