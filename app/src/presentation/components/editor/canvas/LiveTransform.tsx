import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { LayerTransform } from '../../../../domain/editor/canvas/DragPreview';
import type { Observable } from '../../../../domain/editor/Observable';
import { OWN_SURFACE } from './surfaces';
import { inverseTransformStyle, transformStyle } from './transformStyles';
import { useLiveValue } from './useLiveValue';

interface Props {
  readonly live: Observable<LayerTransform>;
  /** The transform that the children are already drawn with. */
  readonly drawn: LayerTransform;
  readonly children: ReactNode;
}

/**
 * Moves its children during a gesture without drawing them again. The outer view applies the live transform, and the
 * inner one takes off the drawn one. So the picture is right whether React or the UI thread updates first.
 */
export default function LiveTransform({ live, drawn, children }: Props): ReactElement {
  const shared = useLiveValue(live);
  const moving = useAnimatedStyle(() => ({ transform: transformStyle(shared.get()) }));
  return (
    <Animated.View style={[OWN_SURFACE, moving]}>
      <View style={[OWN_SURFACE, { transform: inverseTransformStyle(drawn) }]}>{children}</View>
    </Animated.View>
  );
}
