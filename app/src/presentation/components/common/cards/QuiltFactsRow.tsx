import { formatSize } from '@pressleaf/core';
import type { QuiltFacts } from '@pressleaf/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { commonStrings } from '../../../strings/common';
import { space } from '../../../theme';
import Text from '../basics/Text';

function Fact({ label, value }: { readonly label: string; readonly value: string }): ReactElement {
  const style = useIsLargeText() ? styles.line : styles.column;
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <Text variant="heading">{value}</Text>
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </View>
  );
}

export default function QuiltFactsRow({ facts }: { readonly facts: QuiltFacts }): ReactElement {
  return (
    <View style={styles.row}>
      <Fact label={commonStrings.facts.size} value={formatSize(facts)} />
      <Fact label={commonStrings.facts.pieces} value={facts.pieceCount.toLocaleString('en-US')} />
      <Fact label={commonStrings.facts.fabrics} value={String(facts.fabricCount)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: space.md, padding: space.md },
  column: { alignItems: 'center' },
  line: {
    width: '100%',
    flexDirection: 'row-reverse',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
  },
});
