import type { ShelfFabric } from '@pressleaf/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useCatalog } from '../../hooks/useCatalog';
import { myFabricStrings } from '../../strings/shelves';
import { radius } from '../../theme';
import ClothBox from '../quilt/ClothBox';
import { viewBoxOf } from '../quilt/QuiltPicture';

/** In tiles: enough to show the joins both ways. */
const SHOWN = { left: 0, top: 0, right: 3, bottom: 1.3 };

/** A length of the fabric as a quilt would show it. */
export default function RepeatedTile({
  fabric: { id, color, pictureId },
}: {
  readonly fabric: ShelfFabric;
}): ReactElement {
  const paint = { fabricId: id, color, repeatIn: 1, tile: useCatalog().ownPictures.get(pictureId) };
  return (
    <View accessible role="img" aria-label={myFabricStrings.preview} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={viewBoxOf(SHOWN)}>
        <ClothBox key={pictureId} box={SHOWN} fabricId={id} paintOf={() => paint} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: SHOWN.right / SHOWN.bottom, overflow: 'hidden', borderRadius: radius.card },
});
