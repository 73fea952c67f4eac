import type { Video } from '@pressleaf/core/api';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { absoluteUrl } from '../../../data/api/client';
import { services } from '../../../domain/services';
import { videoStrings } from '../../strings/videos';
import { colors } from '../../theme';
import EmptyState, { withRetry } from '../common/status/EmptyState';

/** Plays while its screen is in front. */
export default function Player({ video }: { readonly video: Video }): ReactElement {
  const { VideoView } = services();
  const focused = useIsFocused();
  const [failed, setFailed] = useState(false);
  if (failed) return <EmptyState {...withRetry(() => setFailed(false))} {...videoStrings.unplayable} />;
  return (
    <View style={styles.stage}>
      {focused && <VideoView url={absoluteUrl(video.streamUrl)} title={video.title} onError={() => setFailed(true)} />}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, backgroundColor: colors.black } });
