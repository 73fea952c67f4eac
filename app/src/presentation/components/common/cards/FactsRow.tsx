import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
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

interface Props {
  readonly facts: readonly (readonly [label: string, value: string])[];
  readonly style?: StyleProp<ViewStyle>;
}

/** A few figures side by side, each over its name. */
export default function FactsRow({ facts, style }: Props): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {facts.map(([label, value]) => (
        <Fact key={label} label={label} value={value} />
      ))}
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
