import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../../theme';

interface Props {
  /** Names the group for a screen reader. */
  readonly label: string;
  /** For pictures that are slow to draw: about how many fit on a phone. The rest are mounted as they come near. */
  readonly inView?: number;
  readonly children: ReactNode;
}

const Gap = (): ReactElement => <View style={styles.gap} />;

/** Pictures that scroll sideways. It runs out over its parent's gutters, so that the next one peeks in at the edge. */
export default function SidewaysRow({ label, inView, children }: Props): ReactElement {
  const tiles = Children.toArray(children).filter(isValidElement);
  return (
    <FlatList
      horizontal
      role="group"
      aria-label={label}
      data={tiles}
      renderItem={({ item }) => item}
      ItemSeparatorComponent={Gap}
      initialNumToRender={inView ?? tiles.length}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  row: { paddingHorizontal: space.lg },
  gap: { width: space.sm },
});
