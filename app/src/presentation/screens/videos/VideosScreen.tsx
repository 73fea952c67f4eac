import CirclePlay from 'lucide-react-native/icons/circle-play';
import type { ReactElement } from 'react';
import { videos } from '../../../data/api/videos';
import CardGrid from '../../components/common/cards/CardGrid';
import EmptyState from '../../components/common/status/EmptyState';
import Loaded from '../../components/common/status/Loaded';
import Screen from '../../components/common/layout/Screen';
import VideoCard from '../../components/videos/VideoCard';
import { useSource } from '../../hooks/useSource';
import { videoStrings } from '../../strings/videos';

export default function VideosScreen(): ReactElement {
  const list = useSource(videos);
  return (
    <Screen title={videoStrings.title}>
      <Loaded from={list} edgeToEdge>
        {({ items }) =>
          items.length > 0 ? (
            <CardGrid wide items={items} keyOf={video => video.id} renderCard={video => <VideoCard video={video} />} />
          ) : (
            <EmptyState icon={CirclePlay} {...videoStrings.empty} />
          )
        }
      </Loaded>
    </Screen>
  );
}
