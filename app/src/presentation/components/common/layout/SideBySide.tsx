import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../../theme';

interface Props {
  readonly first: ReactNode;
  readonly children: ReactNode;
}

/** Two parts of a sheet. The first stands above the rest, or beside it when the screen is on its side. */
export default function SideBySide({ first, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      <View style={[styles.stack, isWide && styles.first]}>{first}</View>
      <View style={[styles.stack, isWide && styles.rest]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: 'row', gap: space.lg },
  first: { flex: 3 },
  rest: { flex: 4 },
});
