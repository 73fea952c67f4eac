import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { usePanGesture, type PanGesture, type PanGestureConfig } from 'react-native-gesture-handler';
import type { TouchRouter } from '../../../../domain/editor/canvas/TouchRouter';

interface Wheel {
  readonly nativeEvent: { offsetX: number; offsetY: number; deltaX: number; deltaY: number };
}

interface CanvasInput {
  readonly gesture: PanGesture;
  /** Phones ignore these; a browser sends its wheel. */
  readonly wheelProps: { readonly onWheel: (event: Wheel) => void };
}

export function useCanvasInput(router: TouchRouter): CanvasInput {
  // The pan only claims the touches. Its own figures start at activation, so the router works from the raw ones.
  const config = useMemo((): PanGestureConfig => {
    return {
      disableReanimated: true,
      minDistance: 1,
      onTouchesDown: event => router.down(event.changedTouches),
      onTouchesMove: event => router.move(event.changedTouches),
      onTouchesUp: event => router.up(event.changedTouches),
      onTouchesCancel: () => router.cancel(),
      // Putting the keyboard away any sooner would grow the canvas and move the quilt from under the finger.
      onFinalize: () => Keyboard.dismiss(),
    };
  }, [router]);

  const onWheel = ({ nativeEvent: { offsetX: x, offsetY: y, deltaX, deltaY } }: Wheel): void =>
    router.wheel({ x, y }, { x: deltaX, y: deltaY });
  return { gesture: usePanGesture(config), wheelProps: { onWheel } };
}
