import type { TransformsStyle } from 'react-native';
import type { LayerTransform } from '../../../../domain/editor/canvas/DragPreview';

/**
 * Android draws nothing of a view that is shrunk more than 316 times, as the inverse of the closest zoom would be. So
 * the inverse is this much larger than asked, and the transform around it this much smaller.
 */
const SCALE_OFFSET = 2;

type Transform = NonNullable<TransformsStyle['transform']>;

export function transformStyle({ x, y, scale, degrees = 0, stretch = 1 }: LayerTransform): Transform {
  'worklet';
  return [
    { translateX: x },
    { translateY: y },
    { rotate: `${degrees}deg` },
    { scale: scale / SCALE_OFFSET },
    { scaleX: stretch },
  ];
}

export const inverseTransformStyle = ({ x, y, scale, degrees = 0, stretch = 1 }: LayerTransform): Transform => [
  { scaleX: 1 / stretch },
  { scale: SCALE_OFFSET / scale },
  { rotate: `${-degrees}deg` },
  { translateX: -x },
  { translateY: -y },
];
