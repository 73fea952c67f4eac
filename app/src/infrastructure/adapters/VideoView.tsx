import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoViewProps } from '../../domain/services';

function VideoView({ url, title, onError }: VideoViewProps): ReactElement {
  const source = useMemo(() => ({ uri: url, metadata: { title } }), [url, title]);
  return (
    <Video
      source={source}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      accessibilityLabel={title}
      onError={({ error }) => onError(new Error(error.errorString ?? error.localizedDescription ?? 'The video failed'))}
      style={styles.video}
    />
  );
}

export default memo(VideoView);

const styles = StyleSheet.create({
  video: { flex: 1 },
});
