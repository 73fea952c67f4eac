import { useState, type ReactElement } from 'react';
import { galleryItem } from '../../../data/api/gallery';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Screen from '../../components/common/layout/Screen';
import { isUnavailable } from '../../components/common/status/FailureState';
import Loaded from '../../components/common/status/Loaded';
import Comments from '../../components/gallery/Comments';
import MakeItFooter from '../../components/gallery/MakeItFooter';
import QuiltDetails from '../../components/gallery/QuiltDetails';
import ReportQuiltSheet from '../../components/gallery/ReportQuiltSheet';
import { useCommentDraft } from '../../components/gallery/useCommentDraft';
import { useFavorite } from '../../components/gallery/useFavorite';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { useSource } from '../../hooks/useSource';
import { galleryStrings } from '../../strings/gallery';

export default function GalleryDetailScreen({ navigation, route }: ScreenProps<'GalleryDetail'>): ReactElement {
  const { galleryId } = route.params;
  const quilt = useSource(galleryItem(galleryId));
  const shown = isUnavailable(quilt.error) ? undefined : quilt.data;
  // Signing in reloads the quilt, so whatever must carry on afterward is held here rather than inside `Loaded`.
  const draft = useCommentDraft(galleryId);
  const toggleFavorite = useFavorite();
  const signInFirst = useSignInFirst();
  const [isReporting, setIsReporting] = useState(false);
  // Over the keyboard, Customize would look like the way to send a comment.
  const typing = useIsKeyboardOpen();

  function leave(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={shown?.title ?? galleryStrings.title}
      subtitle={shown && galleryStrings.by(shown.authorHandle)}
      scroll
      footer={shown && !typing && <MakeItFooter item={shown} />}
    >
      <Loaded from={quilt}>
        {item => (
          <>
            <QuiltDetails
              item={item}
              onFavorite={() => toggleFavorite(item)}
              onReport={() => signInFirst('report', () => setIsReporting(true))}
              onGone={leave}
            />
            <Comments galleryId={galleryId} draft={draft} />
          </>
        )}
      </Loaded>
      {isReporting && <ReportQuiltSheet galleryId={galleryId} onClose={() => setIsReporting(false)} />}
    </Screen>
  );
}
