import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { space } from '../../../theme';
import Text from '../basics/Text';

interface Props {
  readonly facts: readonly (readonly [label: string, value: string])[];
  /** Gives each a line of its own, as large text always does. */
  readonly stacked?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A few figures side by side, each over its name. */
export default function FactsRow({ facts, stacked, style }: Props): ReactElement {
  const factStyle = useIsLargeText() || stacked ? styles.line : styles.column;
  return (
    <View style={[styles.row, style]}>
      {facts.map(([label, value]) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={factStyle}>
          <Text variant="heading">{value}</Text>
          <Text variant="small" tone="muted">
            {label}
          </Text>
        </View>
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
