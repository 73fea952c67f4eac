import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { usePanGesture, type PanGesture, type PanGestureConfig } from 'react-native-gesture-handler';
import { toQuilt } from '../canvas/camera';
import type { Stage } from '../canvas/Stage';
import { TouchRouter } from './TouchRouter';

interface Wheel {
  readonly nativeEvent: { offsetX: number; offsetY: number; deltaX: number; deltaY: number };
}

interface CanvasInput {
  readonly gesture: PanGesture;
  /** Phones ignore these; a browser sends its wheel. */
  readonly wheelProps: { readonly onWheel: (event: Wheel) => void };
}

const WHEEL_POINTS_PER_DOUBLING = 400;

export function useCanvasInput(stage: Stage): CanvasInput {
  // The pan only claims the touches. Its own figures start at activation, so the router works from the raw ones.
  const config = useMemo((): PanGestureConfig => {
    const router = new TouchRouter(stage);
    return {
      disableReanimated: true,
      minDistance: 1,
      onTouchesDown: event => router.down(event.changedTouches),
      onTouchesMove: event => router.move(event.changedTouches),
      onTouchesUp: event => router.up(event.changedTouches),
      onTouchesCancel: () => router.cancel(),
      // Any sooner, the canvas would grow and move the quilt from under the finger.
      onFinalize: () => Keyboard.dismiss(),
    };
  }, [stage]);

  const onWheel = ({ nativeEvent: { offsetX: x, offsetY: y, deltaX, deltaY } }: Wheel): void => {
    if (stage.state.gesture === 'objects' || stage.state.gesture === 'drawing') return;
    const scale = stage.camera.scale * 2 ** (-deltaY / WHEEL_POINTS_PER_DOUBLING);
    stage.moveCamera(toQuilt(stage.camera, { x, y }), { x: x - deltaX, y }, scale);
  };
  return { gesture: usePanGesture(config), wheelProps: { onWheel } };
}
