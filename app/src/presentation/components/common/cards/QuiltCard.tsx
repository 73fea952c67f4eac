import { formatSize } from '@pressleaf/core';
import type { QuiltFacts } from '@pressleaf/core/api';
import type { ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useContainerSize, type ContainerSize } from '../../../hooks/useContainerSize';
import { useIsSideways } from '../../../hooks/useIsSideways';
import { commonStrings } from '../../../strings/common';
import { cardSurface, colors, space } from '../../../theme';
import FactsRow from './FactsRow';
import WallPicture from './WallPicture';

interface Props {
  readonly name: string;
  readonly facts: QuiltFacts;
  /** An image, or a way to draw the quilt at a size. */
  readonly picture: ImageSource | ((size: ContainerSize) => ReactElement);
  /** Leaves more room for what is below it. */
  readonly short?: boolean;
}

/** The most of the screen's height that the quilt takes. */
const HEIGHT_SHARE = { short: 0.28, full: 0.48 };
const LEAST_HEIGHT = 130;

/** A quilt hung on the design wall, with its size and counts. */
export default function QuiltCard({ name, facts, picture, short }: Props): ReactElement {
  const [wall, onLayout] = useContainerSize();
  const sideways = useIsSideways();
  const tallest = Math.max(LEAST_HEIGHT, useWindowDimensions().height * HEIGHT_SHARE[short ? 'short' : 'full']);
  const aspectRatio = facts.widthIn / facts.heightIn;
  const width = wall ? Math.min(wall.width - 2 * space.lg, tallest * aspectRatio) : 0;
  return (
    <View style={[styles.card, sideways && styles.across]}>
      <View accessible role="img" aria-label={name} onLayout={onLayout} style={[styles.wall, sideways && styles.half]}>
        {width > 0 &&
          (typeof picture === 'function' ? (
            picture({ width, height: width / aspectRatio })
          ) : (
            <WallPicture source={picture} style={{ width, aspectRatio }} />
          ))}
      </View>
      <FactsRow
        stacked={sideways}
        style={sideways && styles.sideFacts}
        facts={[
          [commonStrings.facts.size, formatSize(facts)],
          [commonStrings.facts.pieces, facts.pieceCount.toLocaleString('en-US')],
          [commonStrings.facts.fabrics, String(facts.fabricCount)],
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, overflow: 'hidden' },
  across: { flexDirection: 'row' },
  half: { width: '50%' },
  sideFacts: { width: '50%', alignContent: 'center', paddingHorizontal: space.xl },
  wall: { alignItems: 'center', justifyContent: 'center', paddingVertical: space.lg, backgroundColor: colors.wall },
});
