import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Text from '../common/Text';

interface Props {
  readonly facts: readonly (readonly [label: string, value: string])[];
}

export default function FactGrid({ facts }: Props): ReactElement {
  return (
    <View style={styles.facts}>
      {facts.map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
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
