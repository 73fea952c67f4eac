import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';
import Chip from '../buttons/Chip';

/** The commonest come first, since a narrow field shows only three without scrolling. */
const FRACTIONS = [...'¼½¾⅛⅜⅝⅞'];

interface Props {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

/** Keys for a number pad that has no slash. Each puts its fraction after the whole inches that are typed. */
export default function FractionKeys({ value, onChangeText }: Props): ReactElement {
  const wholeInches = /^-?\d*/.exec(value.trim())?.[0] ?? '';
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.keys}>
      {FRACTIONS.map(fraction => (
        <Chip key={fraction} inBar label={fraction} onPress={() => onChangeText(wholeInches + fraction)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ keys: { gap: space.xs } });
