import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { size, space } from '../../../theme';
import Chip from './Chip';

export interface ChipOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly leading?: ReactNode;
}

interface Props<Value> {
  /** Names the group for a screen reader. */
  readonly label: string;
  readonly options: readonly ChipOption<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
  /** In a form, chips wrap. Otherwise they scroll from edge to edge and bring their own gutter. */
  readonly wrap?: boolean;
}

export default function ChipRow<Value>({ label, options, value, onChange, wrap }: Props<Value>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const chipLefts = useRef(new Map<Value, number>());

  function reveal(chosen: Value, animated: boolean): void {
    const left = chipLefts.current.get(chosen) ?? 0;
    scroller.current?.scrollTo({ x: Math.max(0, left - 2 * size.target), animated });
  }

  const chips = (
    <View role="group" aria-label={label} style={[styles.row, wrap ? styles.wrapped : styles.gutter]}>
      {options.map(option => (
        <Chip
          key={option.label}
          label={option.label}
          leading={option.leading}
          inBar={!wrap}
          selected={option.value === value}
          onPress={() => {
            reveal(option.value, true);
            onChange(option.value);
          }}
          onLayout={({ nativeEvent }) => {
            chipLefts.current.set(option.value, nativeEvent.layout.x);
            if (option.value === value) reveal(option.value, false);
          }}
        />
      ))}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  gutter: { paddingHorizontal: space.lg },
});
