import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cardSurface, space } from '../../../theme';
import Stitches from '../basics/Stitches';

interface Props {
  /** Its children are list rows, with a line of stitches between each two. */
  readonly rows?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

export default function Card({ rows, style, children }: Props): ReactElement {
  if (!rows) return <View style={[styles.card, styles.padded, style]}>{children}</View>;
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Stitches />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, paddingHorizontal: space.lg },
  padded: { paddingVertical: space.lg, gap: space.md },
});
