import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius, space } from '../../theme';

interface Props {
  readonly pictureLabel: string;
  /** Fills the frame that it is given. */
  readonly picture: ReactNode;
  readonly children: ReactNode;
}

const PICTURE_SHARE = 0.4;

/** A large picture with its details below it, or beside it in landscape. */
export default function PreviewLayout({ pictureLabel, picture, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const isWide = width > height;
  return (
    <View style={[styles.stack, isWide && styles.sideBySide]}>
      <View
        accessible
        role="img"
        aria-label={pictureLabel}
        style={[styles.frame, { height: height * PICTURE_SHARE }, isWide && styles.picture]}
      >
        {picture}
      </View>
      <View style={[styles.stack, isWide && styles.details]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  sideBySide: { flexDirection: 'row', gap: space.lg },
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.mat },
  picture: { flex: 2 },
  details: { flex: 3 },
});
