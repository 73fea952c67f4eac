import type { PixelSize, Point } from '@pressleaf/core';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useContainerSize } from '../../hooks/useContainerSize';
import { colors, space } from '../../theme';

/** One finger's movement, in the picture's pixels. */
export interface StageTouch {
  move(to: Point): void;
  end?(): void;
}

interface Props {
  readonly label: string;
  readonly picture: PixelSize;
  /** `scale` is the screen points for each of the picture's pixels. */
  readonly onTouch?: (from: Point, scale: number) => StageTouch;
  /** Drawn in a box the size of the picture. */
  readonly children: (scale: number) => ReactNode;
}

/** A picture on the design wall, as large as fits, which follows one finger. */
export default function PictureStage({ label, picture, onTouch, children }: Props): ReactElement {
  const [measured, onLayout] = useContainerSize();
  const room = measured ?? picture;
  const fit = (side: keyof PixelSize): number => Math.max(1, room[side] - 2 * space.lg) / picture[side];
  const scale = Math.min(fit('width'), fit('height'));
  const [width, height] = [picture.width * scale, picture.height * scale];
  const onPicture = ({ x, y }: Point): Point => ({
    x: (x - (room.width - width) / 2) / scale,
    y: (y - (room.height - height) / 2) / scale,
  });

  const held = useRef<{ id: number; touch?: StageTouch }>(undefined);
  const release = (): void => {
    held.current?.touch?.end?.();
    held.current = undefined;
  };
  // The pan only claims the touches. Its own figures start at activation, so the raw ones are used.
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 1,
    onTouchesDown: ({ changedTouches: [finger] }) => {
      if (finger) held.current ??= { id: finger.id, touch: onTouch?.(onPicture(finger), scale) };
    },
    onTouchesMove: ({ changedTouches }) => {
      const finger = changedTouches.find(({ id }) => id === held.current?.id);
      if (finger) held.current?.touch?.move(onPicture(finger));
    },
    onTouchesUp: release,
    onTouchesCancel: release,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.wall}>
        {measured && (
          <View accessible role="img" aria-label={label} style={[styles.picture, { width, height }]}>
            {children(scale)}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wall: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.wall },
  picture: { position: 'absolute', pointerEvents: 'none' },
});
