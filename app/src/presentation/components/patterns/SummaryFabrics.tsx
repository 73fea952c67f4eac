import { formatMoney, formatYards } from '@pressleaf/core';
import type { ReadySummary, SummaryFabric } from '@pressleaf/core/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { kitStrings } from '../../strings/kit';
import { patternStrings } from '../../strings/patterns';
import { colors, space } from '../../theme';
import Badge from '../common/basics/Badge';
import Text from '../common/basics/Text';
import Card from '../common/cards/Card';
import ListRow from '../common/cards/ListRow';
import Sheet from '../common/overlays/Sheet';
import FabricSwatch from '../fabricPicker/FabricSwatch';

const words = patternStrings.summary;
const SWATCH_SIDE = 44;

/** The fabrics' colors side by side, like a strip of patchwork. */
export function SwatchStrip({ fabrics }: { readonly fabrics: readonly SummaryFabric[] }): ReactElement {
  return (
    <View aria-hidden style={styles.strip}>
      {fabrics.map(({ fabricId, color }) => (
        <View key={fabricId} style={[styles.patch, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

function FabricRow({ fabric }: { readonly fabric: SummaryFabric }): ReactElement {
  const { fabricId, name, color, buyYards, costCents, discontinued } = fabric;
  return (
    <ListRow
      leading={<FabricSwatch fabricId={fabricId} color={color} size={SWATCH_SIDE} />}
      title={name}
      subtitle={formatYards(buyYards)}
      trailing={costCents !== null && <Text variant="strong">{formatMoney(costCents)}</Text>}
    >
      {costCents === null && <Badge label={words.notSold} />}
      {discontinued && <Badge tint="danger" label={kitStrings.discontinued} />}
    </ListRow>
  );
}

/** The cost of a pattern's fabric, which opens the list of what it is made up of. */
export default function SummaryFabrics({ summary }: { readonly summary: ReadySummary }): ReactElement {
  const { fabrics, fabricCostCents } = summary;
  const [isOpen, setIsOpen] = useState(false);
  const title = words.cost(fabricCostCents);
  const unpriced = fabrics.filter(fabric => fabric.costCents === null).length;
  return (
    <>
      <ListRow title={title} subtitle={words.fabrics(fabrics.length, unpriced)} onPress={() => setIsOpen(true)}>
        <SwatchStrip fabrics={fabrics} />
      </ListRow>
      {isOpen && (
        <Sheet title={title} subtitle={words.prices} onClose={() => setIsOpen(false)}>
          <Card rows>
            {fabrics.map(fabric => (
              <FabricRow key={fabric.fabricId} fabric={fabric} />
            ))}
          </Card>
          <Text variant="small" tone="muted">
            {words.notIncluded}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    height: space.lg,
    marginTop: space.xs,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  patch: { flex: 1 },
});
