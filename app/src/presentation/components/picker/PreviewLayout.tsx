import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radius } from '../../theme';
import SideBySide from '../common/layout/SideBySide';

interface Props {
  readonly pictureLabel: string;
  /** Fills the frame that it is given. */
  readonly picture: ReactNode;
  readonly children: ReactNode;
}

const PICTURE_SHARE = 0.4;

/** A large picture with its details below it, or beside it in landscape. */
export default function PreviewLayout({ pictureLabel, picture, children }: Props): ReactElement {
  const height = useWindowDimensions().height * PICTURE_SHARE;
  const frame = (
    <View accessible role="img" aria-label={pictureLabel} style={[styles.frame, { height }]}>
      {picture}
    </View>
  );
  return <SideBySide first={frame}>{children}</SideBySide>;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.mat },
});
