import { GALLERY_FILTERS, type GalleryFilter } from '@pressleaf/core/api';
import { useState, type ReactElement } from 'react';
import ChipRow from '../../components/common/buttons/ChipRow';
import Screen from '../../components/common/layout/Screen';
import GalleryFeed from '../../components/gallery/GalleryFeed';
import { galleryStrings } from '../../strings/gallery';

const FILTERS = GALLERY_FILTERS.map(value => ({ value, label: galleryStrings.filters[value] }));

export default function GalleryScreen(): ReactElement {
  const [filter, setFilter] = useState<GalleryFilter>('newest');
  const filters = <ChipRow label={galleryStrings.filter} options={FILTERS} value={filter} onChange={setFilter} />;
  return (
    <Screen title={galleryStrings.title} choices={filters}>
      <GalleryFeed key={filter} filter={filter} />
    </Screen>
  );
}
