import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listedFabric } from '../../../data/catalog/ownListings';
import { useCatalog } from '../../hooks/useCatalog';
import { colors, radius } from '../../theme';

interface Props {
  readonly fabricId: string;
  readonly size: number;
  /** For a fabric that this device may not know. */
  readonly color?: string;
}

/** A whole tile shrunk below this is only speckle, so a small swatch shows a corner of it. */
const LEAST_TILE_SIDE = 120;

/** A square of cloth. It is decoration: whatever holds it names the fabric. */
export default function FabricSwatch({ fabricId, size, color }: Props): ReactElement {
  const catalog = useCatalog();
  const tile = catalog.fabricTile(fabricId);
  const tileSide = Math.max(size, LEAST_TILE_SIDE);
  const backgroundColor = listedFabric(catalog, fabricId)?.color ?? color ?? colors.raised;
  const borderRadius = Math.min(radius.chip, size / 4);
  return (
    <View aria-hidden style={[styles.swatch, { width: size, height: size, borderRadius, backgroundColor }]}>
      {tile !== undefined && (
        <Image source={tile} recyclingKey={fabricId} style={{ width: tileSide, height: tileSide }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The edge keeps the darkest indigos from melting into the panel.
  swatch: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, pointerEvents: 'none' },
});
