import { clamp, OWN_PREFIX } from '@pressleaf/core';
import { Image } from 'expo-image';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { currentCatalog, type ListedMotif } from '../../../data/catalog';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { usePickerChoices } from '../../hooks/usePickerChoices';
import { motifStrings } from '../../strings/pickers';
import { BAR_TEXT_SCALE, colors, radius, space } from '../../theme';
import Icon from '../common/basics/Icon';
import Text from '../common/basics/Text';
import PickerTile from '../picker/PickerTile';
import OwnMotifThumbnail from '../shelves/OwnMotifThumbnail';

interface Props {
  readonly motif: ListedMotif;
  readonly side: number;
  readonly onPick: (motif: ListedMotif) => void;
  readonly onPreview: (motif: ListedMotif) => void;
}

/** On a narrower tile, "Hummingbird" would break in two at the larger type. */
const ROOMY_SIDE = 108;
/** Tiles and their titles grow with the system's text size, as far as two to a row. */
const TILE_TEXT_SCALE = 1.5;
const NARROW_SIDE = 90;
const WIDE_SCREEN = 380;

export function useLeastTileSide(): number {
  const { width, fontScale } = useWindowDimensions();
  const isCramped = useIsShortScreen() || width < WIDE_SCREEN;
  return (isCramped ? NARROW_SIDE : ROOMY_SIDE) * clamp(fontScale, { min: 1, max: TILE_TEXT_SCALE });
}

function MotifTile({ motif, side, onPick, onPreview }: Props): ReactElement {
  const isStarred = usePickerChoices(state => state.starredMotifIds.includes(motif.id));
  return (
    <PickerTile
      once
      label={motifStrings.tile(motif, isStarred)}
      onPick={() => onPick(motif)}
      onPreview={() => onPreview(motif)}
      style={[styles.tile, { width: side }]}
    >
      <View aria-hidden style={[styles.mat, { height: side }]}>
        {motif.id.startsWith(OWN_PREFIX) ? (
          <OwnMotifThumbnail motif={motif} />
        ) : (
          <Image
            source={currentCatalog().motifThumbnail(motif.id)}
            recyclingKey={motif.id}
            contentFit="contain"
            loading="eager"
            style={styles.picture}
          />
        )}
        {motif.isNew && (
          <View style={styles.new}>
            <Text variant="caption" tone="onAccent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {motifStrings.new}
            </Text>
          </View>
        )}
        {isStarred && (
          <View style={styles.star}>
            <Icon icon={Star} tone="accent" size={14} filled />
          </View>
        )}
      </View>
      <Text
        variant={side < ROOMY_SIDE ? 'caption' : 'label'}
        numberOfLines={2}
        maxFontSizeMultiplier={TILE_TEXT_SCALE}
        style={styles.title}
      >
        {motif.title}
      </Text>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={TILE_TEXT_SCALE}>
        {motifStrings.pieces(motif.pieceCount)}
      </Text>
    </PickerTile>
  );
}

export default memo(MotifTile);

// At the foot, where a mark hides no face.
const corner = { position: 'absolute', bottom: space.xs, borderRadius: radius.round } as const;

const styles = StyleSheet.create({
  tile: { paddingBottom: space.xs },
  mat: { marginBottom: space.xs, borderRadius: radius.control, backgroundColor: colors.mat, pointerEvents: 'none' },
  picture: { flex: 1, margin: space.xs },
  title: { paddingRight: space.xs },
  new: {
    ...corner,
    left: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    backgroundColor: colors.accent,
  },
  star: { ...corner, right: space.xs, padding: space.xs, backgroundColor: colors.page },
});
