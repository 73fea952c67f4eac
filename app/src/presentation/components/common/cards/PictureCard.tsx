import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, space } from '../../../theme';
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

export default function PictureCard({
  picture,
  title,
  label,
  onPress,
  onLongPress,
  corner,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.card}>
      <Tappable aria-label={label} once onPress={onPress} onLongPress={onLongPress} style={styles.face}>
        {picture}
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {children}
        </View>
      </Tappable>
      {corner ? <View style={styles.corner}>{corner}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, flexGrow: 1, overflow: 'hidden' },
  face: { flexGrow: 1 },
  words: { gap: space.xxs, padding: space.md },
  corner: { position: 'absolute', top: 0, right: 0 },
});
