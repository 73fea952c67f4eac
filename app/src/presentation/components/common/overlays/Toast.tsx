import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntrance } from '../../../hooks/useEntrance';
import { hideToast, useToastStore, type ToastMessage } from '../../../store/toastStore';
import { BAR_TEXT_SCALE, colors, radius, size, space } from '../../../theme';
import Icon from '../basics/Icon';
import Text from '../basics/Text';

const LOOKS = {
  info: { icon: Info, tone: 'accent' },
  success: { icon: CircleCheck, tone: 'success' },
  error: { icon: TriangleAlert, tone: 'danger' },
} as const;

const readingTimeMs = (text: string): number => 2000 + text.length * 50;

// It sits at the top, where neither the keyboard nor a sheet can hide it, and lets touches through.
function Bubble({ toast }: { readonly toast: ToastMessage }): ReactElement {
  const { top } = useSafeAreaInsets();
  const entrance = useEntrance(-space.lg);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, readingTimeMs(toast.text));
    return () => clearTimeout(timer);
  }, [toast]);
  const { icon, tone } = LOOKS[toast.kind];
  return (
    <Animated.View style={[styles.lane, { top: top + space.xs }, entrance]}>
      <View role="status" style={[styles.bubble, { borderColor: colors[tone] }]}>
        <Icon icon={icon} tone={tone} size={20} />
        <Text maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.text}>
          {toast.text}
        </Text>
      </View>
    </Animated.View>
  );
}

export default function Toast(): ReactElement | null {
  const toast = useToastStore(state => state.toast);
  return toast && <Bubble toast={toast} />;
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: space.sm, right: space.sm, alignItems: 'center', pointerEvents: 'none' },
  bubble: {
    width: '100%',
    maxWidth: size.column,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    backgroundColor: colors.raised,
  },
  text: { flex: 1, minWidth: 0 },
});
