import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { absoluteUrl } from '../../../data/api/client';
import { videos } from '../../../data/api/videos';
import { services } from '../../../domain/services';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import ErrorState from '../../components/common/ErrorState';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { useSource } from '../../hooks/useSource';
import { videoStrings } from '../../strings/videos';
import { colors } from '../../theme';

export default function VideoPlayerScreen({ route }: ScreenProps<'VideoPlayer'>): ReactElement {
  const { VideoView } = services();
  const list = useSource(videos, { staleTime: Infinity });
  const video = list.data?.items.find(({ id }) => id === route.params.videoId);
  const focused = useIsFocused();
  const [failed, setFailed] = useState(false);
  return (
    <Screen
      title={video?.title ?? videoStrings.title}
      footer={video?.summary && <Text tone="muted">{video.summary}</Text>}
    >
      <Loaded from={list} edgeToEdge>
        {() =>
          video && !failed ? (
            <View style={styles.stage}>
              {focused && (
                <VideoView url={absoluteUrl(video.streamUrl)} title={video.title} onError={() => setFailed(true)} />
              )}
            </View>
          ) : (
            <ErrorState message={videoStrings.unplayable} onRetry={() => setFailed(false)} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, backgroundColor: colors.black } });
