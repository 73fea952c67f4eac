import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';

/** Nudge fields, two to a row on a phone and more on a tablet. */
export default function FieldGrid({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, field => field && <View style={styles.cell}>{field}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    marginHorizontal: -space.xs,
  },
  cell: { width: '50%', maxWidth: 264, flexDirection: 'row', paddingHorizontal: space.xs },
});
