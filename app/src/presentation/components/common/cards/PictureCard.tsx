import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsSideways } from '../../../hooks/useIsSideways';
import { cardSurface, colors, space } from '../../../theme';
import Tappable from '../buttons/Tappable';
import Text from '../basics/Text';

interface Props {
  readonly picture: ReactNode;
  readonly title: string;
  /** All that a screen reader should say of the card. */
  readonly label: string;
  readonly onPress: () => void;
  readonly onLongPress?: () => void;
  /** A button over the picture's top right corner. */
  readonly corner?: ReactNode;
  /** Lines under the title. */
  readonly children?: ReactNode;
}

const SIDE_PICTURE_WIDTH = 140;

/** Large text needs wide cards, and on a phone's side a picture that wide would push the words out of view. */
export function useHasSidePicture(): boolean {
  const largeText = useIsLargeText();
  return useIsSideways() && largeText;
}

export default function PictureCard({
  picture,
  title,
  label,
  onPress,
  onLongPress,
  corner,
  children,
}: Props): ReactElement {
  const across = useHasSidePicture();
  return (
    <View style={styles.card}>
      <Tappable
        aria-label={label}
        once
        onPress={onPress}
        onLongPress={onLongPress}
        style={[styles.face, across && styles.across]}
      >
        <View style={across && styles.sidePicture}>{picture}</View>
        <View style={[styles.words, across && styles.sideWords]}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </View>
      </Tappable>
      {corner ? <View style={[styles.corner, across && styles.sideCorner]}>{corner}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, flexGrow: 1, overflow: 'hidden' },
  face: { flexGrow: 1 },
  words: { gap: space.xxs, padding: space.md },
  corner: { position: 'absolute', top: 0, width: '100%', alignItems: 'flex-end', pointerEvents: 'box-none' },
  across: { flexDirection: 'row' },
  sidePicture: { width: SIDE_PICTURE_WIDTH, justifyContent: 'center', backgroundColor: colors.wall },
  sideWords: { flex: 1 },
  sideCorner: { width: SIDE_PICTURE_WIDTH },
});
