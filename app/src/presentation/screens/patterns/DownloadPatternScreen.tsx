import type { ReactElement } from 'react';
import { absoluteUrl } from '../../../data/api/client';
import { galleryItem } from '../../../data/api/gallery';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import QuiltCard from '../../components/common/cards/QuiltCard';
import PatternCheckout from '../../components/patterns/PatternCheckout';
import { useSource } from '../../hooks/useSource';
import { patternStrings } from '../../strings/patterns';

export default function DownloadPatternScreen({ route }: ScreenProps<'DownloadPattern'>): ReactElement {
  const { galleryId } = route.params;
  const quilt = useSource(galleryItem(galleryId));
  return (
    <PatternCheckout
      {...patternStrings.download}
      subtitle={quilt.data?.title}
      quilt={quilt}
      choice={{ galleryId }}
      renderQuilt={item => (
        <QuiltCard short name={item.title} facts={item} picture={{ uri: absoluteUrl(item.pictureUrl) }} />
      )}
    />
  );
}
