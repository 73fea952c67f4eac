import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useEntrance } from '../../../hooks/useEntrance';
import { putLayer, removeLayer } from '../../../store/overlayStore';
import { colors, motion } from '../../../theme';

interface Props {
  readonly onClose: () => void;
  readonly children: ReactNode;
}

function Layer({ onClose, children }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const entrance = useEntrance();
  useAndroidBack(onClose);
  // Someone who taps outside to put the keyboard away must not lose what they typed.
  const tapOutside = (): void => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());
  return (
    <Animated.View exiting={FadeOut.duration(motion.quickMs)} onAccessibilityEscape={onClose} style={styles.layer}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.scrim, entrance]}>
        <Pressable accessible={false} tabIndex={-1} onPress={tapOutside} style={styles.layer} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/**
 * Draws its children over the whole app, in OverlayHost. No native modal is involved, so any number can be open, and
 * the share sheet can follow at once. The children do not see React contexts provided inside the screen.
 */
export default function Overlay(props: Props): null {
  const id = useId();
  const focused = useIsFocused();
  useLayoutEffect(() => {
    if (!focused) return undefined;
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id, focused]);
  useLayoutEffect(() => {
    if (focused) putLayer(id, <Layer {...props} />);
  }, [id, focused, props]);
  return null;
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
});
