import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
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

/** A few choices that share a panel's width, above chips that they must not be mistaken for. Large text scrolls them. */
export default function Tabs<Value>({ label, tabs, value, onChange }: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginBottom: space.xs },
  row: { flexGrow: 1, paddingHorizontal: space.sm },
  tab: {
    flexGrow: 1,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  chosen: { borderBottomColor: colors.accent },
});
