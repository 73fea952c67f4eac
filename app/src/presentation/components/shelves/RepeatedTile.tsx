import type { ShelfFabric } from '@pressleaf/core';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useCatalog } from '../../hooks/useCatalog';
import { myFabricStrings } from '../../strings/shelves';
import { radius } from '../../theme';
import Cloth from '../quilt/Cloth';
import { boxPatch } from '../quilt/patches';
import { viewBoxOf } from '../quilt/QuiltPicture';

/** In tiles: enough to show the joins both ways. */
const SHOWN = { left: 0, top: 0, right: 3, bottom: 1.3 };

/** A length of the fabric as a quilt would show it. */
export default function RepeatedTile({
  fabric: { id, color, pictureId },
}: {
  readonly fabric: ShelfFabric;
}): ReactElement {
  const tile = useCatalog().ownPictures.get(pictureId);
  const patch = useMemo(() => boxPatch(id, { fabricId: id, color, repeatIn: 1, tile }, SHOWN), [id, color, tile]);
  return (
    <View accessible role="img" aria-label={myFabricStrings.preview} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={viewBoxOf(SHOWN)}>
        <Cloth groups={[{ key: id, bounds: SHOWN, patches: [patch] }]} edgeIn={0} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: SHOWN.right / SHOWN.bottom, overflow: 'hidden', borderRadius: radius.card },
});
