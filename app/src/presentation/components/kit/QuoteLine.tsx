import type { KitQuoteLine } from '@pressleaf/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { kitStrings } from '../../strings/kit';
import { space } from '../../theme';
import Badge from '../common/basics/Badge';
import ChipRow from '../common/buttons/ChipRow';
import Text from '../common/basics/Text';
import FabricSwatch from '../fabricPicker/FabricSwatch';
import FabricLine from './FabricLine';

interface Props {
  readonly line: KitQuoteLine;
  readonly currency: string;
  /** The match that was tapped, which shows as chosen before its price has come. */
  readonly swap: string | undefined;
  readonly onSwap: (fabricId: string) => void;
}

export default function QuoteLine({ line, currency, swap, onSwap }: Props): ReactElement {
  const { fabric, patternFabricId, yards, buyYards, priceCents, matches } = line;
  return (
    <View>
      <FabricLine
        fabricId={fabric.id}
        name={fabric.name}
        sku={fabric.sku}
        amounts={kitStrings.amounts(yards, buyYards)}
        priceCents={priceCents}
        currency={currency}
      >
        {fabric.discontinued && <Badge tint="danger" label={kitStrings.discontinued} />}
        {fabric.id !== patternFabricId && <Badge tint="success" label={kitStrings.swapped} />}
      </FabricLine>
      {matches.length > 0 && (
        <View style={styles.matches}>
          <Text variant="label" tone="muted">
            {kitStrings.matches}
          </Text>
          <ChipRow
            wrap
            label={kitStrings.matches}
            options={matches.map(({ id, name }) => ({
              value: id,
              label: name,
              leading: <FabricSwatch fabricId={id} size={28} />,
            }))}
            value={swap}
            onChange={onSwap}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ matches: { gap: space.sm, paddingBottom: space.lg } });
