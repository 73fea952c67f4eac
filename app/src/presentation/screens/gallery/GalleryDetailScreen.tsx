import Heart from 'lucide-react-native/icons/heart';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { absoluteUrl } from '../../../data/api/client';
import { galleryItem } from '../../../data/api/gallery';
import { services } from '../../../domain/services';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import ButtonPair from '../../components/common/buttons/ButtonPair';
import { isUnavailable } from '../../components/common/status/FailureState';
import Loaded from '../../components/common/status/Loaded';
import QuiltCard from '../../components/common/cards/QuiltCard';
import Screen from '../../components/common/layout/Screen';
import Comments from '../../components/gallery/Comments';
import MakeItFooter from '../../components/gallery/MakeItFooter';
import { useCommentDraft } from '../../components/gallery/useCommentDraft';
import { useFavorite } from '../../components/gallery/useFavorite';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useSource } from '../../hooks/useSource';
import { useSystemSheet } from '../../hooks/useSystemSheet';
import { galleryStrings } from '../../strings/gallery';

export default function GalleryDetailScreen({ route }: ScreenProps<'GalleryDetail'>): ReactElement {
  const { galleryId } = route.params;
  const quilt = useSource(galleryItem(galleryId));
  const draft = useCommentDraft(galleryId);
  const toggleFavorite = useFavorite();
  const send = useSystemSheet();
  // Over the keyboard, Customize would look like the way to send a comment.
  const typing = useIsKeyboardOpen();
  return (
    <Screen
      title={quilt.data?.title ?? galleryStrings.title}
      subtitle={quilt.data && galleryStrings.by(quilt.data.authorHandle)}
      scroll
      footer={quilt.data && !typing && !isUnavailable(quilt.error) && <MakeItFooter item={quilt.data} />}
    >
      <Loaded from={quilt}>
        {item => (
          <>
            <QuiltCard name={item.title} facts={item} picture={{ uri: absoluteUrl(item.pictureUrl) }} />
            <ButtonPair
              even
              secondary={{
                icon: Heart,
                label: galleryStrings.favoriteWithCount(item.favoriteCount),
                selected: item.isFavorite,
                onPress: () => toggleFavorite(item),
              }}
              primary={{
                variant: 'secondary',
                icon: Share2,
                label: galleryStrings.share,
                onPress: () => send(() => services().share.shareLink({ title: item.title, url: item.shareUrl })),
              }}
            />
            <Comments galleryId={galleryId} draft={draft} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
