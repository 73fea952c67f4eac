import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  Fragment,
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { BAR_TEXT_SCALE, motion, space } from '../../theme';
import Text from '../common/basics/Text';
import { gridRows, rowIndexOf, type GridPlace, type GridRow, type Section } from './gridRows';

export interface TileListProps<Item> {
  readonly sections: readonly Section<Item>[];
  readonly renderTile: (item: Item, side: number) => ReactElement;
  readonly columns: number;
  readonly side: number;
  readonly gap: number;
  /** Smaller headings, for a short panel. */
  readonly dense?: boolean;
  readonly startAt?: GridPlace;
  readonly onMove?: (place: GridPlace) => void;
  /** Each time that this changes, its tile is brought into view. */
  readonly followId?: string;
}

/** About this many rows beyond the screen are ready, so that a flick meets no blank cell. */
const DRAW_AHEAD_ROWS = 5;

function showsRow<Row>(list: FlashListRef<Row> | null, index: number): boolean {
  const shown = list?.computeVisibleIndices();
  return shown !== undefined && index >= shown.startIndex && index <= shown.endIndex;
}

export default function TileList<Item extends { readonly id: string }>(
  props: TileListProps<Item>,
): ReactElement | null {
  const { sections, renderTile, columns, side, gap, dense, startAt, onMove, followId } = props;
  const list = useRef<FlashListRef<GridRow<Item>>>(null);
  const scrollY = useRef<number>(undefined);
  const rows = useMemo(() => gridRows(sections, columns), [sections, columns]);
  const layout = `${columns} × ${side}`;
  const [start, setStart] = useState(() => ({
    jumps: 0,
    layout,
    index: rowIndexOf(rows, startAt?.anchor),
    viewOffset: startAt?.offset,
  }));

  // Rows in view come first: drawing ahead waits until the sheet has risen, or the typing pauses. A list that starts
  // partway down does not wait, since measuring the rows above it later would make it flash.
  const [loads, setLoads] = useState(0);
  const [hasSettled, setSettled] = useState(false);
  const wasTouched = useRef(false);
  const settle = useEffectEvent(() => {
    setSettled(true);
    // FlashList seeks its start for only 100 ms, which on a busy device ends before those rows are measured.
    const row = start.index > 0 && !wasTouched.current && list.current?.getLayout(start.index);
    if (row) list.current?.scrollToOffset({ offset: row.y + (start.viewOffset ?? 0), animated: false });
  });
  useEffect(() => {
    if (loads === 0) return undefined;
    const timer = setTimeout(() => settle(), motion.enterMs);
    return () => clearTimeout(timer);
  }, [loads]);

  // A fresh list lands on its row exactly, where scrolling across unmeasured rows falls short.
  const jumpTo = useEffectEvent((index: number, viewOffset: number) => {
    wasTouched.current = false;
    scrollY.current = undefined;
    setStart(({ jumps }) => ({ jumps: jumps + 1, index, viewOffset, layout }));
  });

  // When turning the phone changes the tiles, the list goes to the followed one, or else keeps its top row.
  const topRow = useRef(startAt?.anchor);
  const isStale = start.layout !== layout;
  useLayoutEffect(() => {
    if (!isStale) return;
    const index = rowIndexOf(rows, followId);
    jumpTo(index >= 0 ? index : rowIndexOf(rows, topRow.current), 0);
  }, [isStale, rows, followId]);

  const followed = useRef(followId);
  useEffect(() => {
    if (followed.current === followId) return;
    followed.current = followId;
    const index = rowIndexOf(rows, followId);
    if (index >= 0 && !showsRow(list.current, index)) jumpTo(index, -side / 2);
  }, [followId, rows, side]);

  // Measuring rows after a flick moves them with no scroll, so the place is reported after each layout too.
  const reportPlace = (): void => {
    if (scrollY.current === undefined) return;
    const index = list.current?.getFirstVisibleIndex() ?? -1;
    const [row, place] = [rows[index], list.current?.getLayout(index)];
    if (!row || !place) return;
    topRow.current = row.key;
    onMove?.({ anchor: row.key, offset: scrollY.current - place.y });
  };
  const noteScroll = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
    scrollY.current = nativeEvent.contentOffset.y;
    reportPlace();
  };

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<GridRow<Item>>) =>
      row.kind === 'heading' ? (
        <View style={[styles.heading, dense && styles.denseHeading]}>
          <Text
            role="heading"
            aria-level={3}
            variant={dense ? 'caption' : 'heading'}
            tone={dense ? 'muted' : 'text'}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.title}
          >
            {row.title}
          </Text>
          {row.note ? (
            <Text variant="small" tone="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {row.note}
            </Text>
          ) : null}
        </View>
      ) : (
        <View style={[styles.tiles, { gap, paddingBottom: gap }]}>
          {/* Keyed by column, so that a recycled row keeps its views. */}
          {row.items.map((item, column) => (
            <Fragment key={column}>{renderTile(item, side)}</Fragment>
          ))}
        </View>
      ),
    [dense, gap, renderTile, side],
  );

  // The old list must not be given the new rows: FlashList can throw when it loses rows as its size changes.
  if (isStale) return null;
  return (
    <FlashList
      key={start.jumps}
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      drawDistance={hasSettled || start.index > 0 ? side * DRAW_AHEAD_ROWS : 0}
      initialScrollIndex={start.index > 0 ? start.index : undefined}
      initialScrollIndexParams={start}
      onLoad={() => setLoads(count => count + 1)}
      onScroll={noteScroll}
      onCommitLayoutEffect={reportPlace}
      onTouchStart={() => (wasTouched.current = true)}
      // A list that starts partway down must hold still while the rows above it are measured.
      maintainVisibleContentPosition={{ disabled: start.index < 0 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  denseHeading: { paddingBottom: space.xs },
  title: { flexShrink: 1 },
  tiles: { flexDirection: 'row', paddingHorizontal: space.lg },
});
