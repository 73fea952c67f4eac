import { formatSize } from '@pressleaf/core';
import type { GalleryItem } from '@pressleaf/core/api';
import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { absoluteUrl } from '../../../data/api/client';
import { galleryItem } from '../../../data/api/gallery';
import { queryClient } from '../../../data/api/queryClient';
import { galleryStrings } from '../../strings/gallery';
import { space } from '../../theme';
import CornerButton from '../common/buttons/CornerButton';
import Icon from '../common/basics/Icon';
import PictureCard from '../common/cards/PictureCard';
import Text from '../common/basics/Text';
import WallPicture from '../common/cards/WallPicture';

interface Props {
  readonly item: GalleryItem;
  readonly onFavorite: (item: GalleryItem) => void;
}

function GalleryCard({ item, onFavorite }: Props): ReactElement {
  const navigation = useNavigation();

  function open(): void {
    // The feed has all that the detail shows, so it opens with no wait.
    queryClient.setQueryData(galleryItem(item.id).queryKey, item);
    navigation.navigate('GalleryDetail', { galleryId: item.id });
  }

  return (
    <PictureCard
      picture={<WallPicture source={{ uri: absoluteUrl(item.thumbnailUrl) }} />}
      title={item.title}
      label={galleryStrings.card(item)}
      onPress={open}
      corner={
        <CornerButton
          icon={Heart}
          label={galleryStrings.favoriteQuilt(item.title)}
          on={item.isFavorite}
          onPress={() => onFavorite(item)}
        />
      }
    >
      <Text variant="small" tone="muted" numberOfLines={1}>
        {item.authorHandle}
      </Text>
      <View style={styles.facts}>
        <Text variant="small" tone="muted">
          {formatSize(item)}
        </Text>
        <View style={styles.count}>
          <Icon icon={Heart} size={14} tone="muted" />
          <Text variant="small" tone="muted">
            {item.favoriteCount.toLocaleString('en-US')}
          </Text>
        </View>
      </View>
    </PictureCard>
  );
}

export default memo(GalleryCard);

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
