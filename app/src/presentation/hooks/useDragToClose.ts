import type { ViewStyle } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSING_DISTANCE = 90;
const CLOSING_SPEED = 900;

interface DragToClose {
  readonly gesture: ReturnType<typeof usePanGesture>;
  readonly style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/** A sheet follows a finger down, and closes when it is pulled far or flicked. */
export function useDragToClose(onClose: () => void): DragToClose {
  const pulled = useSharedValue(0);
  const gesture = usePanGesture({
    onUpdate: event => {
      'worklet';
      pulled.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      'worklet';
      if (event.translationY > CLOSING_DISTANCE || event.velocityY > CLOSING_SPEED) scheduleOnRN(onClose);
      pulled.set(withTiming(0));
    },
  });
  return { gesture, style: useAnimatedStyle<ViewStyle>(() => ({ transform: [{ translateY: pulled.get() }] })) };
}
