import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import Button, { type ButtonProps } from './Button';

interface Props {
  readonly secondary: ButtonProps;
  readonly primary: ButtonProps;
  /** For two of equal weight. */
  readonly even?: boolean;
}

/** Two buttons that share spare room 1:2, and stack when their labels do not fit side by side. */
export default function ButtonPair({ secondary, primary, even }: Props): ReactElement {
  return (
    <View style={styles.pair}>
      <Button variant="secondary" {...secondary} style={styles.secondary} />
      <Button {...primary} style={even ? styles.secondary : styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  secondary: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.md },
  primary: { flexGrow: 2, maxWidth: '100%', paddingHorizontal: space.md },
});
