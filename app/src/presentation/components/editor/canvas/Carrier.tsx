import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { poseTransform, undoPoseTransform, type Pose } from './pose';

interface Props {
  readonly live: SharedValue<Pose>;
  /** The pose that the children are already drawn in. */
  readonly drawn: Pose;
  readonly children: ReactNode;
}

/** Fills its parent as a surface that moves without being painted again. Phones do that anyway; a browser must be told. */
export const OWN_SURFACE: ViewStyle & { willChange: string } = {
  ...StyleSheet.absoluteFill,
  transformOrigin: 'top left',
  willChange: 'transform',
};

/** Moves its children by the difference between two poses. */
export default function Carrier({ live, drawn, children }: Props): ReactElement {
  const moving = useAnimatedStyle(() => ({ transform: poseTransform(live.get()) }));
  return (
    <Animated.View style={[OWN_SURFACE, moving]}>
      <View style={[OWN_SURFACE, { transform: undoPoseTransform(drawn) }]}>{children}</View>
    </Animated.View>
  );
}
