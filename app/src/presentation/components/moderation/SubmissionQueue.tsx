import type { Submission } from '@pressleaf/core/api';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { absoluteUrl, privatePicture } from '../../../data/api/client';
import { reviewQueues } from '../../../data/api/moderation';
import { usePages } from '../../hooks/usePages';
import { dotted, formatDate } from '../../strings/common';
import { galleryStrings } from '../../strings/gallery';
import { moderationStrings } from '../../strings/moderation';
import EmptyState from '../common/status/EmptyState';
import ListRow from '../common/cards/ListRow';
import PagedList from '../common/cards/PagedList';
import QuiltCard from '../common/cards/QuiltCard';
import Section from '../common/layout/Section';
import WallPicture from '../common/cards/WallPicture';
import ReviewButtons from './ReviewButtons';

function SubmissionReview({ submission }: { readonly submission: Submission }): ReactElement {
  const navigation = useNavigation();
  const { id, title, authorId, authorHandle, createdAt, pictureUrl, source } = submission;
  return (
    <Section title={title} hint={dotted(galleryStrings.by(authorHandle), formatDate(createdAt))}>
      <QuiltCard name={title} facts={submission} picture={privatePicture(pictureUrl)} />
      {source && (
        <ListRow
          leading={<WallPicture small source={{ uri: absoluteUrl(source.thumbnailUrl) }} />}
          title={moderationStrings.source(source.title)}
          subtitle={galleryStrings.by(source.authorHandle)}
          onPress={() => navigation.navigate('GalleryDetail', { galleryId: source.id })}
        />
      )}
      <ReviewButtons queue="submissions" id={id} subject={title} authorId={authorId} authorHandle={authorHandle} />
    </Section>
  );
}

export default function SubmissionQueue(): ReactElement {
  const pages = usePages(reviewQueues.submissions);
  return (
    <PagedList pages={pages} empty={<EmptyState icon={ShieldCheck} {...moderationStrings.empty.submissions} />}>
      {submissions => submissions.map(submission => <SubmissionReview key={submission.id} submission={submission} />)}
    </PagedList>
  );
}
