import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme';
import Text from '../common/Text';

interface Props {
  readonly facts: readonly (readonly [label: string, value: string])[];
}

const LEAST_FACT_WIDTH = 110;

/** Two to a row, or one with large text. */
export default function FactGrid({ facts }: Props): ReactElement {
  const minWidth = LEAST_FACT_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <View style={styles.facts}>
      {facts.map(([label, value]) => (
        <View key={label} accessible style={[styles.fact, { minWidth }]}>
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
  fact: { width: '50%', paddingRight: space.sm },
});
