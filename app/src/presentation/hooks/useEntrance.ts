import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { motion } from '../theme';

/** A style that fades a view in as it mounts, while it travels from `offsetY` points below its place. */
export function useEntrance(offsetY = 0): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: motion.enterMs, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  return useAnimatedStyle<ViewStyle>(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
}
