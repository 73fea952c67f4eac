import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../../../theme';
import Text from '../../common/basics/Text';
import Tappable from '../../common/buttons/Tappable';
import { toggledProps } from '../../common/buttons/toggledProps';

export interface Tab<Value> {
  readonly value: Value;
  readonly label: string;
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  readonly label: string;
  readonly tabs: readonly Tab<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** A few choices that share a panel's width, above chips that they must not be mistaken for. */
export default function Tabs<Value>({ label, tabs, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.row}>
      {tabs.map(tab => (
        <Tappable
          key={tab.label}
          aria-label={tab.label}
          {...toggledProps(tab.value === value)}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.chosen]}
        >
          <Text variant="label" tone={tab.value === value ? 'accent' : 'muted'}>
            {tab.label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: space.sm, marginBottom: space.xs },
  tab: {
    flexGrow: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  chosen: { borderBottomColor: colors.accent },
});
