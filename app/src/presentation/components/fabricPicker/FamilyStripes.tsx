import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListedFabric } from '../../../data/catalog/ownListings';
import { size, space } from '../../theme';

const LIGHT_MEDIUM_DARK = [0.25, 0.5, 0.75];

/** A light, a medium and a dark of one family, pieced like a rail fence block. */
export default function FamilyStripes({ fabrics }: { readonly fabrics: readonly ListedFabric[] }): ReactElement {
  return (
    <View style={styles.block}>
      {LIGHT_MEDIUM_DARK.map(share => (
        <View
          key={share}
          style={[styles.stripe, { backgroundColor: fabrics[Math.floor(fabrics.length * share)]?.color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { width: size.iconSmall, height: size.iconSmall, overflow: 'hidden', borderRadius: space.xs },
  stripe: { flex: 1 },
});
