import type { OwnSubmission } from '@pressleaf/core/api';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { privatePicture } from '../../../data/api/client';
import { ownSubmissions } from '../../../data/api/gallery';
import Badge from '../../components/common/basics/Badge';
import Button from '../../components/common/buttons/Button';
import Card from '../../components/common/cards/Card';
import ListRow from '../../components/common/cards/ListRow';
import PagedList from '../../components/common/cards/PagedList';
import WallPicture from '../../components/common/cards/WallPicture';
import Screen from '../../components/common/layout/Screen';
import EmptyState from '../../components/common/status/EmptyState';
import { ActionButton } from '../../components/gallery/ActionControls';
import { galleryActions } from '../../components/gallery/galleryActions';
import { usePages } from '../../hooks/usePages';
import { formatDate } from '../../strings/common';
import { galleryStrings } from '../../strings/gallery';
import { space, type Tint } from '../../theme';

const words = galleryStrings.submissions;

const TINTS: Record<OwnSubmission['state'], Tint> = {
  pending: 'accent',
  approved: 'success',
  hidden: 'accent',
  rejected: 'danger',
  takenDown: 'danger',
};

function SubmissionCard({ submission }: { readonly submission: OwnSubmission }): ReactElement {
  const { navigate } = useNavigation();
  const { title, state, galleryId, thumbnailUrl, createdAt } = submission;
  return (
    <Card rows>
      <ListRow
        leading={<WallPicture small source={thumbnailUrl ? privatePicture(thumbnailUrl) : null} />}
        title={title}
        subtitle={formatDate(createdAt)}
      >
        <Badge tint={TINTS[state]} label={words.states[state]} />
      </ListRow>
      {state !== 'rejected' && state !== 'takenDown' && (
        <View style={styles.actions}>
          {galleryId && (
            <Button
              compact
              variant="quiet"
              label={words.view}
              onPress={() => navigate('GalleryDetail', { galleryId })}
            />
          )}
          <ActionButton action={galleryActions.withdrawSubmission(submission)} />
        </View>
      )}
    </Card>
  );
}

export default function MySubmissionsScreen(): ReactElement {
  const pages = usePages(ownSubmissions);
  return (
    <Screen title={words.title} scroll>
      <PagedList pages={pages} empty={<EmptyState {...words.empty} />}>
        {submissions => submissions.map(submission => <SubmissionCard key={submission.id} submission={submission} />)}
      </PagedList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', paddingVertical: space.xs },
});
