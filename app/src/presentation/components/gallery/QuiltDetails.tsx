import type { GalleryItem } from '@pressleaf/core/api';
import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Share2 from 'lucide-react-native/icons/share-2';
import Sprout from 'lucide-react-native/icons/sprout';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { absoluteUrl } from '../../../data/api/client';
import { services } from '../../../domain/services';
import { useSystemSheet } from '../../hooks/useSystemSheet';
import { useUser } from '../../hooks/useUser';
import { galleryStrings } from '../../strings/gallery';
import Button from '../common/buttons/Button';
import ButtonPair from '../common/buttons/ButtonPair';
import Card from '../common/cards/Card';
import ListRow from '../common/cards/ListRow';
import QuiltCard from '../common/cards/QuiltCard';
import SummaryCard from '../patterns/SummaryCard';
import { usePatternSummary } from '../patterns/usePatternSummary';
import { ActionButton, ActionMenu } from './ActionControls';
import { galleryActions, moreActionsFor } from './galleryActions';

interface Props {
  readonly item: GalleryItem;
  readonly onFavorite: () => void;
  readonly onReport: () => void;
  /** The user has done something that takes this quilt out of their gallery. */
  readonly onGone: () => void;
}

/** A gallery quilt's picture, facts and credit, and the buttons that act on it. */
export default function QuiltDetails({ item, onFavorite, onReport, onGone }: Props): ReactElement {
  const navigation = useNavigation();
  const send = useSystemSheet();
  const user = useUser();
  const summary = usePatternSummary({ galleryId: item.id });
  const { basedOn, reportedByMe } = item;
  const { report } = galleryStrings;
  const openSource = (): void => navigation.dispatch(StackActions.push('GalleryDetail', { galleryId: basedOn?.id }));
  return (
    <>
      <QuiltCard name={item.title} facts={item} picture={{ uri: absoluteUrl(item.pictureUrl) }} />
      {basedOn && (
        <Card rows>
          <ListRow
            icon={Sprout}
            title={galleryStrings.basedOn(basedOn.title)}
            subtitle={galleryStrings.by(basedOn.authorHandle)}
            onPress={basedOn.id ? openSource : undefined}
          />
        </Card>
      )}
      <ButtonPair
        even
        secondary={{
          icon: Heart,
          label: galleryStrings.favoriteWithCount(item.favoriteCount),
          selected: item.isFavorite,
          onPress: onFavorite,
        }}
        primary={{
          variant: 'secondary',
          icon: Share2,
          label: galleryStrings.share,
          onPress: () => send(() => services().share.shareLink({ title: item.title, url: item.shareUrl })),
        }}
      />
      <SummaryCard summary={summary} />
      <View style={styles.actions}>
        {user?.id === item.authorId ? (
          <ActionButton icon={Undo2} action={galleryActions.withdrawQuilt(item)} onDone={onGone} />
        ) : (
          <Button
            compact
            variant="quiet"
            icon={Flag}
            label={reportedByMe ? report.quiltReported : report.quilt}
            disabled={reportedByMe}
            onPress={onReport}
          />
        )}
        <ActionMenu
          label={galleryStrings.more}
          title={item.title}
          actions={moreActionsFor(user, 'quilt', item)}
          onDone={onGone}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
