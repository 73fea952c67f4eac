import type { Video } from '@pressleaf/core/api';
import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { absoluteUrl } from '../../../data/api/client';
import { videoStrings } from '../../strings/videos';
import { BAR_TEXT_SCALE, colors, radius, space } from '../../theme';
import Icon from '../common/basics/Icon';
import PictureCard from '../common/cards/PictureCard';
import Text from '../common/basics/Text';
import WallPicture from '../common/cards/WallPicture';

function VideoCard({ video }: { readonly video: Video }): ReactElement {
  const navigation = useNavigation();
  return (
    <PictureCard
      title={video.title}
      label={videoStrings.play(video.title)}
      onPress={() => navigation.navigate('VideoPlayer', { videoId: video.id })}
      picture={
        <WallPicture source={{ uri: absoluteUrl(video.posterUrl) }} style={styles.poster}>
          <View style={styles.length}>
            <Icon icon={Play} tone="accent" size={14} filled />
            <Text variant="label" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {videoStrings.duration(video.durationSec)}
            </Text>
          </View>
        </WallPicture>
      }
    >
      <Text variant="small" tone="muted">
        {video.summary}
      </Text>
    </PictureCard>
  );
}

export default memo(VideoCard);

const styles = StyleSheet.create({
  poster: { aspectRatio: 16 / 9 },
  length: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
});
