import { counted, finishedSize, formatSize, pieceCount, type Design } from '@pressleaf/core';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { ensureArtwork } from '../../../data/catalog';
import { useContainerSize } from '../../hooks/useContainerSize';
import { syncStrings } from '../../strings/sync';
import { colors, radius, space } from '../../theme';
import Button from '../common/buttons/Button';
import Text from '../common/basics/Text';
import QuiltPicture from '../quilt/QuiltPicture';

interface Props {
  readonly side: 'this' | 'other';
  readonly design: Design;
  readonly updatedAt: string;
  /** For when the two copies differ in name. */
  readonly named: boolean;
  /** Saves height, so that the button shows without scrolling. */
  readonly factsBeside: boolean;
  readonly busy: boolean;
  readonly onKeep: () => void;
  readonly style: StyleProp<ViewStyle>;
}

/** The most of the screen's height that a picture takes. */
const HEIGHT_SHARE = 0.22;

export default function ConflictCopy(props: Props): ReactElement {
  const { side, design, updatedAt, named, factsBeside, busy, onKeep, style } = props;
  const { picture, changedAt, [side]: words } = syncStrings.conflict;
  const [wall, onLayout] = useContainerSize();
  const tallest = useWindowDimensions().height * HEIGHT_SHARE;
  const room = wall ? Math.min(wall.width - 2 * space.sm, tallest) : 0;
  useEffect(() => void ensureArtwork(design), [design]);
  return (
    <View role="group" aria-label={words.title} style={[styles.copy, style]}>
      <Text variant="strong">{words.title}</Text>
      <View style={[styles.body, factsBeside && styles.across]}>
        <View
          accessible
          role="img"
          aria-label={picture(words.title, design.name)}
          onLayout={onLayout}
          style={[styles.wall, factsBeside && { width: tallest + 2 * space.sm }, { height: room + 2 * space.sm }]}
        >
          {room ? <QuiltPicture design={design} maxWidth={room} maxHeight={room} /> : null}
        </View>
        <View style={factsBeside && styles.besideWall}>
          {named && (
            <Text variant="label" numberOfLines={2}>
              {design.name}
            </Text>
          )}
          <Text variant="small">{changedAt(updatedAt)}</Text>
          <Text variant="small" tone="muted">
            {formatSize(finishedSize(design))}
          </Text>
          <Text variant="small" tone="muted">
            {counted(pieceCount(design), 'piece')}
          </Text>
        </View>
      </View>
      <Button compact variant="secondary" label={words.keep} busy={busy} onPress={onKeep} />
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { gap: space.sm },
  wall: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.wall,
  },
  body: { flexGrow: 1, gap: space.sm },
  across: { flexDirection: 'row' },
  besideWall: { flex: 1 },
});
