import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { poseTransform, undoPoseTransform, type Pose } from './pose';
import { OWN_SURFACE } from './surfaces';

interface Props {
  readonly live: SharedValue<Pose>;
  /** The pose that the children are already drawn in. */
  readonly drawn: Pose;
  readonly children: ReactNode;
}

/** Moves its children by the difference between two poses. */
export default function Carrier({ live, drawn, children }: Props): ReactElement {
  const moving = useAnimatedStyle(() => ({ transform: poseTransform(live.get()) }));
  return (
    <Animated.View style={[OWN_SURFACE, moving]}>
      <View style={[OWN_SURFACE, { transform: undoPoseTransform(drawn) }]}>{children}</View>
    </Animated.View>
  );
}
