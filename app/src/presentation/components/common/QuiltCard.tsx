import { clamp } from '@pressleaf/core';
import type { QuiltFacts } from '@pressleaf/core/api';
import type { ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContainerSize, type ContainerSize } from '../../hooks/useContainerSize';
import { colors, radius, space } from '../../theme';
import QuiltFactsRow from './QuiltFactsRow';
import WallPicture from './WallPicture';

interface Props {
  readonly name: string;
  readonly facts: QuiltFacts;
  /** An image, or a way to draw the quilt at a size. */
  readonly picture: ImageSource | ((size: ContainerSize) => ReactElement);
  /** Leaves more room for what is below it. */
  readonly short?: boolean;
}

/** Width over height. */
const WALL_SHAPE = { min: 1, max: 1.6 };

/** A quilt hung on the design wall, over its size and counts. */
export default function QuiltCard({ name, facts, picture, short }: Props): ReactElement {
  const [wall, onLayout] = useContainerSize();
  const scale =
    wall && Math.min((wall.width - 2 * space.lg) / facts.widthIn, (wall.height - 2 * space.lg) / facts.heightIn);
  const size = scale ? { width: facts.widthIn * scale, height: facts.heightIn * scale } : null;
  const shape = facts.widthIn / facts.heightIn;
  return (
    <View style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={name}
        onLayout={onLayout}
        style={[styles.wall, { aspectRatio: short ? WALL_SHAPE.max : clamp(shape, WALL_SHAPE) }]}
      >
        {size &&
          (typeof picture === 'function' ? (
            picture(size)
          ) : (
            <WallPicture source={picture} style={{ width: size.width, aspectRatio: shape }} />
          ))}
      </View>
      <QuiltFactsRow facts={facts} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  wall: {
    width: '100%',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.wall,
  },
});
