import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBarTextScale } from '../../../hooks/useBarTextScale';
import { space } from '../../../theme';

/** At the usual text size, this holds the longest label and the longest number. */
const LEAST_FIELD_WIDTH = 138;

/** Nudge fields, two to a row, or one where large text needs the room. */
export default function FieldGrid({ children }: { readonly children: ReactNode }): ReactElement {
  const minWidth = LEAST_FIELD_WIDTH * useBarTextScale();
  return (
    <View style={styles.grid}>
      {Children.map(children, field => field && <View style={[styles.cell, { minWidth }]}>{field}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, marginHorizontal: -space.xs },
  cell: { width: '50%', flexGrow: 1, flexDirection: 'row', paddingHorizontal: space.xs },
});
