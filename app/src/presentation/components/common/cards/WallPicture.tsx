import { Image, type ImageSource } from 'expo-image';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { services } from '../../../../domain/services';
import { colors, radius } from '../../../theme';
import Mark from '../basics/Mark';

interface Props {
  /** A number is a picture that is bundled with the app. */
  readonly source: ImageSource | number | null;
  /** The size that leads a list row. */
  readonly small?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** The source for a picture among this device's files, if it has been made yet. */
export const storedPicture = (path: string | null | undefined): ImageSource | null =>
  path ? { uri: services().files.uri(path) } : null;

const FIRST_RETRY_MS = 2000;

/** An image that fails, as in a tunnel, never tries again by itself. A new key makes it, less and less often. */
function useRetryKey(): [number, () => void] {
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number>();
  useEffect(() => {
    if (failedAttempt === undefined) return undefined;
    const timer = setTimeout(() => setAttempt(failedAttempt + 1), FIRST_RETRY_MS * 2 ** failedAttempt);
    return () => clearTimeout(timer);
  }, [failedAttempt]);
  return [attempt, () => setFailedAttempt(attempt)];
}

/** A whole quilt, never cropped, on a square of design wall. The mark stands in until it has loaded. */
export default function WallPicture({ source, small, style, children }: Props): ReactElement {
  const [retryKey, onError] = useRetryKey();
  const [loadedUri, setLoadedUri] = useState<string>();
  const { uri, headers }: ImageSource = typeof source === 'number' ? {} : (source ?? {});
  return (
    <View aria-hidden style={[styles.wall, small && styles.small, style]}>
      {(!source || uri !== loadedUri) && (
        <View style={styles.waiting}>
          <Mark size={small ? 28 : 48} />
        </View>
      )}
      {source && (
        <Image
          key={retryKey}
          source={source}
          onLoad={() => setLoadedUri(uri)}
          onError={onError}
          recyclingKey={uri}
          // A picture that needs a token is private, and should not outlast its account on the disk.
          cachePolicy={headers ? 'memory' : 'memory-disk'}
          accessibilityLabel=""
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
  waiting: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', opacity: 0.25 },
  picture: { flex: 1 },
});
