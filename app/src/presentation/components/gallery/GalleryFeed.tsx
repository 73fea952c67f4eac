import type { GalleryFilter, GalleryItem } from '@pressleaf/core/api';
import Heart from 'lucide-react-native/icons/heart';
import { useState, type ReactElement } from 'react';
import { galleryFeed } from '../../../data/api/gallery';
import { usePages } from '../../hooks/usePages';
import { galleryStrings } from '../../strings/gallery';
import CardGrid from '../common/cards/CardGrid';
import EmptyState from '../common/status/EmptyState';
import Loaded from '../common/status/Loaded';
import LoadingState from '../common/status/LoadingState';
import GalleryCard from './GalleryCard';
import { useFavorite } from './useFavorite';

export default function GalleryFeed({ filter }: { readonly filter: GalleryFilter }): ReactElement {
  const pages = usePages(galleryFeed(filter));
  const toggleFavorite = useFavorite();
  const [pulled, setPulled] = useState(false);

  function refresh(): void {
    setPulled(true);
    void pages.refetch().finally(() => setPulled(false));
  }

  function renderFeed(items: GalleryItem[]): ReactElement {
    if (items.length === 0) {
      return filter === 'favorites' ? (
        <EmptyState icon={Heart} {...galleryStrings.noFavorites} />
      ) : (
        <EmptyState {...galleryStrings.empty} />
      );
    }
    return (
      <CardGrid
        items={items}
        keyOf={item => item.id}
        renderCard={item => <GalleryCard item={item} onFavorite={toggleFavorite} />}
        refreshing={pulled}
        onRefresh={refresh}
        onEndReached={pages.loadMore}
        ListFooterComponent={pages.isLoadingMore ? <LoadingState /> : null}
      />
    );
  }

  return (
    <Loaded from={pages} edgeToEdge>
      {renderFeed}
    </Loaded>
  );
}
