import { applyMatrix, pivotMatrix, type Motion, type Point } from '@pressleaf/core';
import type { TransformsStyle } from 'react-native';

/** Where a view stands, in screen points: scaled and turned about its top left, then moved. */
export interface Pose extends Point {
  readonly scale: number;
  readonly degrees?: number;
}

export const AT_REST: Pose = { x: 0, y: 0, scale: 1 };

/**
 * Android draws nothing of a view that is shrunk more than 316 times, as undoing the closest zoom would be. So the
 * pose is this much smaller than asked, and its undoing this much larger.
 */
const HEADROOM = 2;

type Transform = NonNullable<TransformsStyle['transform']>;

export function poseTransform({ x, y, scale, degrees = 0 }: Pose): Transform {
  'worklet';
  return [{ translateX: x }, { translateY: y }, { rotate: `${degrees}deg` }, { scale: scale / HEADROOM }];
}

export const undoPoseTransform = ({ x, y, scale, degrees = 0 }: Pose): Transform => [
  { scale: HEADROOM / scale },
  { rotate: `${-degrees}deg` },
  { translateX: -x },
  { translateY: -y },
];

export function movePose(pose: Pose, { pivot, factor, degrees, shift }: Required<Motion>): Pose {
  const corner = applyMatrix(pivotMatrix(pivot, degrees, factor), pose);
  return {
    x: corner.x + shift.x,
    y: corner.y + shift.y,
    scale: pose.scale * factor,
    degrees: ((pose.degrees ?? 0) + degrees) % 360,
  };
}
