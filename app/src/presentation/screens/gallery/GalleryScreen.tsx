import { GALLERY_FILTERS, type GalleryFilter } from '@pressleaf/core/api';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ChipRow from '../../components/common/buttons/ChipRow';
import Screen from '../../components/common/layout/Screen';
import GalleryFeed from '../../components/gallery/GalleryFeed';
import { galleryStrings } from '../../strings/gallery';
import { space } from '../../theme';

const FILTERS = GALLERY_FILTERS.map(value => ({ value, label: galleryStrings.filters[value] }));

export default function GalleryScreen(): ReactElement {
  const [filter, setFilter] = useState<GalleryFilter>('newest');
  return (
    <Screen title={galleryStrings.title}>
      <View style={styles.filters}>
        <ChipRow label={galleryStrings.filter} options={FILTERS} value={filter} onChange={setFilter} />
      </View>
      <GalleryFeed key={filter} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingBottom: space.sm } });
