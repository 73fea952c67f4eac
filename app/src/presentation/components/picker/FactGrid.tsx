import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { space } from '../../theme';
import Text from '../common/basics/Text';

interface Props {
  readonly facts: readonly (readonly [label: string, value: string])[];
}

/** Two to a row, or one with large text. */
export default function FactGrid({ facts }: Props): ReactElement {
  const width = useIsLargeText() ? '100%' : '50%';
  return (
    <View style={styles.facts}>
      {facts.map(([label, value]) => (
        <View key={label} accessible style={[styles.fact, { width }]}>
          <Text variant="small" tone="muted">
            {label}
          </Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  fact: { paddingRight: space.sm },
});
