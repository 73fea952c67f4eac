import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useContainerSize } from '../../hooks/useContainerSize';
import { BAR_TEXT_SCALE, space } from '../../theme';
import Text from '../common/basics/Text';
import TileList, { type TileListProps } from './TileList';

interface Props<Item> extends Omit<TileListProps<Item>, 'columns' | 'side'> {
  /** Names what is shown. When it changes, the list starts afresh. */
  readonly shelfKey: string;
  readonly leastTileSide: number;
  readonly emptyMessage?: string;
  readonly emptyAction?: ReactNode;
  /** Stands above the tiles, to say that they are a guess. */
  readonly note?: string;
}

/** Fills its parent with as many columns of square tiles as fit. */
export default function PickerGrid<Item extends { readonly id: string }>(props: Props<Item>): ReactElement {
  const { shelfKey, leastTileSide, emptyMessage, emptyAction, note, ...list } = props;
  const [container, onLayout] = useContainerSize();
  const span = (container?.width ?? 0) - 2 * space.lg + list.gap;
  const columns = Math.max(1, Math.floor(span / (leastTileSide + list.gap)));
  return (
    <View testID="tiles" onLayout={onLayout} style={styles.grid}>
      {note ? (
        <Text
          aria-live="polite"
          variant="small"
          tone="muted"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.note}
        >
          {note}
        </Text>
      ) : null}
      {list.sections.some(section => section.items.length > 0) ? (
        container && <TileList key={shelfKey} {...list} columns={columns} side={span / columns - list.gap} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
          <Text aria-live="polite" tone="muted" centered>
            {emptyMessage}
          </Text>
          {emptyAction}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  note: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  empty: {
    flexGrow: 1,
    gap: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
