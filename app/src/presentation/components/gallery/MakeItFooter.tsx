import type { GalleryItem } from '@pressleaf/core/api';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { fetchGalleryDesign } from '../../../data/api/gallery';
import { useStartDesign } from '../../hooks/useStartDesign';
import { showFailure } from '../../store/toastStore';
import { galleryStrings } from '../../strings/gallery';
import ButtonPair from '../common/buttons/ButtonPair';

/** The two ways to make a gallery quilt: as it is, or changed first. */
export default function MakeItFooter({ item }: { readonly item: GalleryItem }): ReactElement {
  const navigation = useNavigation();
  const start = useStartDesign();
  const fetching = useMutation({ mutationFn: fetchGalleryDesign, onError: showFailure });

  function customize(): void {
    Keyboard.dismiss();
    fetching.mutate(item, { onSuccess: design => start({ ...design, sourceGalleryId: item.id }) });
  }

  function download(): void {
    Keyboard.dismiss();
    navigation.navigate('DownloadPattern', { galleryId: item.id });
  }

  return (
    <ButtonPair
      secondary={{ label: galleryStrings.download, onPress: download }}
      primary={{ label: galleryStrings.customize, busy: fetching.isPending, onPress: customize }}
    />
  );
}
