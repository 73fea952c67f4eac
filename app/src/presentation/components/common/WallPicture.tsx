import { Image, type ImageSource } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '../../theme';

interface Props {
  readonly source: ImageSource | null;
  /** Leave it out where words beside the picture already name it. */
  readonly label?: string;
  /** The size that leads a list row. */
  readonly small?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** A whole quilt, never cropped, on a square of design wall. */
export default function WallPicture({ source, label = '', small, style, children }: Props): ReactElement {
  return (
    <View aria-hidden={label === ''} style={[styles.wall, small && styles.small, style]}>
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          // A picture that needs a token is private, and should not outlast its account on the disk.
          cachePolicy={source.headers ? 'memory' : 'memory-disk'}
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
  small: { width: 68, borderRadius: radius.chip },
  picture: { flex: 1 },
});
