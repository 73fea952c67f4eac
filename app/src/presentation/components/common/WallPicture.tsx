import { Image, type ImageSource } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '../../theme';

interface Props {
  readonly source: ImageSource | null;
  /** Leave it out where words beside the picture already name it. */
  readonly label?: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** A whole quilt, never cropped, on a square of design wall. */
export default function WallPicture({ source, label = '', style, children }: Props): ReactElement {
  return (
    <View aria-hidden={label === ''} style={[styles.wall, style]}>
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel={label}
          contentFit="contain"
          style={styles.picture}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.wall },
  picture: { flex: 1 },
});
