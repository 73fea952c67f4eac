import { batchesOf } from '@pressleaf/core';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useContainerSize } from '../../../hooks/useContainerSize';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { colors, space } from '../../../theme';

type Passed = 'onEndReached' | 'ListHeaderComponent' | 'ListFooterComponent';

interface Props<Item> extends Pick<FlashListProps<Item>, Passed> {
  readonly items: readonly Item[];
  readonly keyOf: (item: Item) => string;
  readonly renderCard: (item: Item) => ReactElement;
  /** Wide cards stand one to a row on a phone, and others two. */
  readonly wide?: boolean;
  /** When this changes, the grid scrolls to its top to show what has arrived there. */
  readonly topKey?: string;
  readonly refreshing?: boolean;
  readonly onRefresh?: () => void;
}

const CARD_WIDTH = 230;
const WIDE_CARD_WIDTH = 340;
/** On a phone held sideways, a card of full width would be taller than the list. */
const SHORT_SCREEN_SHARE = 0.65;
const HALF_GAP = space.md / 2;

/** Fills its parent, and adds columns as that widens. */
export default function CardGrid<Item>(props: Props<Item>): ReactElement {
  const { items, keyOf, renderCard, wide, topKey, refreshing = false, onRefresh, ...list } = props;
  const [container, onLayout] = useContainerSize();
  const scroller = useRef<FlashListRef<Item[]>>(null);
  useScrollToTop(scroller);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: true }), [topKey]);
  const largeText = useIsLargeText();
  const roomy = largeText || wide;
  const cardWidth =
    (roomy ? WIDE_CARD_WIDTH : CARD_WIDTH) * (useIsShortScreen() && !largeText ? SHORT_SCREEN_SHARE : 1);
  const columns = Math.max(roomy ? 1 : 2, Math.floor((container?.width ?? 0) / cardWidth));
  // FlashList's own columns let a row overlap the one above when cards of different heights change places.
  const rows = useMemo(() => batchesOf(items, columns), [items, columns]);
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {container && (
        <FlashList
          // FlashList throws when a row reports its size after it has gone, as on turning the phone (its issue 2291).
          key={columns}
          ref={scroller}
          data={rows}
          keyExtractor={row => row.map(keyOf).join()}
          renderItem={({ item: row }) => (
            <View style={styles.row}>
              {row.map((item, column) => (
                <View key={column} style={[styles.cell, { width: `${100 / columns}%` }]}>
                  {renderCard(item)}
                </View>
              ))}
            </View>
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={refreshing}
                onRefresh={onRefresh}
                tintColor={colors.accent}
                colors={[colors.accent]}
                progressBackgroundColor={colors.raised}
              />
            )
          }
          contentContainerStyle={styles.content}
          {...list}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  content: { paddingHorizontal: space.lg - HALF_GAP, paddingBottom: space.lg },
  row: { flexDirection: 'row' },
  cell: { padding: HALF_GAP },
});
