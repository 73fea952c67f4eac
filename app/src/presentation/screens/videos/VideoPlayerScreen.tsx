import type { ReactElement } from 'react';
import { videos } from '../../../data/api/videos';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Button, { type ButtonProps } from '../../components/common/buttons/Button';
import EmptyState, { withRetry } from '../../components/common/status/EmptyState';
import Loaded from '../../components/common/status/Loaded';
import Screen from '../../components/common/layout/Screen';
import Player from '../../components/videos/Player';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useSource } from '../../hooks/useSource';
import { videoStrings } from '../../strings/videos';

/** A tutorial carries its title in the picture, so the header gives its place in the course. */
export default function VideoPlayerScreen({ navigation, route }: ScreenProps<'VideoPlayer'>): ReactElement {
  const list = useSource(videos, { staleTime: Infinity });
  const course = list.data?.items ?? [];
  const index = course.findIndex(({ id }) => id === route.params.videoId);
  const video = course[index];
  const next = video && course[index + 1];
  const short = useIsShortScreen();
  const goOn: ButtonProps | undefined = next && {
    variant: 'secondary',
    label: videoStrings.next(next.title),
    onPress: () => navigation.setParams({ videoId: next.id }),
  };
  return (
    <Screen
      title={video ? videoStrings.place(index + 1, course.length) : videoStrings.title}
      actions={short && goOn && <Button compact {...goOn} label={videoStrings.nextShort} spokenLabel={goOn.label} />}
      footer={!short && goOn && <Button {...goOn} />}
    >
      <Loaded from={list} edgeToEdge>
        {() =>
          video ? (
            <Player key={video.id} video={video} />
          ) : (
            <EmptyState {...withRetry(list.refetch)} {...videoStrings.unplayable} />
          )
        }
      </Loaded>
    </Screen>
  );
}
