import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../../theme';

interface Props {
  /** Names the group for a screen reader. */
  readonly label: string;
  readonly children: ReactNode;
}

/** Pictures that scroll sideways. It runs out over its parent's gutters, so that the next one peeks in at the edge. */
export default function SidewaysRow({ label, children }: Props): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      <View role="group" aria-label={label} style={styles.row}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
});
