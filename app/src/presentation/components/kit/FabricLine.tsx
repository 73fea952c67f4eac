import { formatMoney } from '@pressleaf/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '../../strings/common';
import { kitStrings } from '../../strings/kit';
import { space } from '../../theme';
import Text from '../common/basics/Text';
import { useWrappingRow } from '../common/layout/useWrappingRow';
import FabricSwatch from '../fabricPicker/FabricSwatch';

interface Props {
  readonly fabricId: string;
  readonly name: string;
  readonly sku: string;
  readonly amounts: readonly string[];
  /** Null for a fabric that is left out, because the quilter has it at home. */
  readonly priceCents: number | null;
  readonly currency: string;
  readonly children?: ReactNode;
}

export default function FabricLine(props: Props): ReactElement {
  const { fabricId, name, sku, amounts, priceCents, currency, children } = props;
  const wrapping = useWrappingRow();
  return (
    <View style={[styles.line, wrapping.row]}>
      <FabricSwatch fabricId={fabricId} size={48} />
      <View style={[styles.words, wrapping.words]}>
        <View style={styles.top}>
          <Text style={styles.name}>{name}</Text>
          <Text tone={priceCents === null ? 'muted' : 'text'} style={styles.price}>
            {priceCents === null ? kitStrings.atHome : formatMoney(priceCents, currency)}
          </Text>
        </View>
        <Text variant="small" tone="muted">
          {dotted(sku, ...amounts)}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: space.xs },
  top: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  name: { maxWidth: '100%' },
  price: { marginLeft: 'auto' },
});
