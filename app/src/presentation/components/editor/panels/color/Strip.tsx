import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../../../theme';

interface Props {
  /** Each needs a key. */
  readonly tiles: readonly ReactElement[];
  /** About how many fit on a phone. */
  readonly inView: number;
}

/** A row in a panel that scrolls sideways, from edge to edge. It mounts only the tiles that are in view or nearly so. */
export default function Strip({ tiles, inView }: Props): ReactElement {
  return (
    <FlatList
      horizontal
      testID="strip"
      data={tiles}
      renderItem={({ item }) => item}
      initialNumToRender={inView}
      windowSize={2}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  row: { paddingHorizontal: space.md },
});
