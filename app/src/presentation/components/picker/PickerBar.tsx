import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { pickerStrings } from '../../strings/pickers';
import { BAR_TEXT_SCALE, size, space } from '../../theme';
import ChipRow, { type ChipOption } from '../common/buttons/ChipRow';
import Field from '../common/forms/Field';
import IconButton from '../common/buttons/IconButton';

interface Props<Shelf> {
  readonly searchLabel: string;
  readonly searchHint?: string;
  readonly query: string;
  readonly onQuery: (query: string) => void;
  /** The quilter is about to type: the moment to build an index. */
  readonly onSearchFocus: () => void;
  readonly shelvesLabel: string;
  readonly shelves: readonly ChipOption<Shelf>[];
  readonly shelf: Shelf;
  readonly onShelf: (shelf: Shelf) => void;
  /** One row in place of two: a button swaps the chips for the search box. */
  readonly compact: boolean;
  /** Stands at the end of the first row. */
  readonly filterButton?: ReactNode;
  /** A further row, below the others. */
  readonly children?: ReactNode;
}

const LONGEST_QUERY = 60;

export default function PickerBar<Shelf>(props: Props<Shelf>): ReactElement {
  const { searchLabel, searchHint, query, onQuery, onSearchFocus, shelvesLabel, shelves, shelf, onShelf, compact } =
    props;
  const [isSearchOpen, setSearchOpen] = useState(false);
  const isSearching = isSearchOpen || query !== '';
  // Above a keyboard, what is found needs the chips' room.
  const isTyping = useIsKeyboardOpen() && query !== '';
  const endSearch = (): void => {
    setSearchOpen(false);
    onQuery('');
  };
  return (
    <View style={styles.bar}>
      {(!compact || isSearching) && (
        <View style={[styles.row, styles.search]}>
          <Field
            hideLabel
            icon={Search}
            label={searchLabel}
            placeholder={searchHint ?? searchLabel}
            value={query}
            onChangeText={onQuery}
            onFocus={() => {
              setSearchOpen(true);
              onSearchFocus();
            }}
            autoFocus={isSearchOpen}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            maxLength={LONGEST_QUERY}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.fill}
          />
          {(compact || query !== '') && (
            <IconButton icon={X} tone="muted" label={pickerStrings.clearSearch} onPress={endSearch} />
          )}
          {props.filterButton}
        </View>
      )}
      {!(compact && isSearching) && !isTyping && (
        <View style={styles.row}>
          {compact && (
            <IconButton icon={Search} label={searchLabel} onPress={() => setSearchOpen(true)} style={styles.opener} />
          )}
          <View style={styles.fill}>
            <ChipRow
              label={shelvesLabel}
              options={shelves}
              value={query.trim() ? undefined : shelf}
              onChange={chosen => {
                Keyboard.dismiss();
                endSearch();
                onShelf(chosen);
              }}
            />
          </View>
          {compact && props.filterButton ? <View style={styles.filter}>{props.filterButton}</View> : null}
        </View>
      )}
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.xs, paddingBottom: space.xs },
  row: { minHeight: size.control, flexDirection: 'row', alignItems: 'center' },
  search: { gap: space.xs, paddingHorizontal: space.lg },
  fill: { flex: 1 },
  filter: { marginLeft: space.xs, marginRight: space.lg },
  opener: { marginLeft: space.sm },
});
