import { useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { space } from '../../../theme';
import { PinnedContext } from './Pinned';

/**
 * Styles for a row, and for the words in it, that keep room for a long word in large text. A picture, price or button
 * that would leave less gets a line of its own. Pinned text grows too little to need that.
 */
export function useWrappingRow(): { readonly row?: ViewStyle; readonly words?: ViewStyle } {
  const pinned = useContext(PinnedContext);
  return useIsLargeText() && !pinned ? styles : {};
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap', rowGap: space.xs }, words: { minWidth: 190 } });
