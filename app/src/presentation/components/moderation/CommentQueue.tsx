import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { reviewQueues } from '../../../data/api/moderation';
import { usePages } from '../../hooks/usePages';
import { moderationStrings } from '../../strings/moderation';
import Badge from '../common/basics/Badge';
import Card from '../common/cards/Card';
import EmptyState from '../common/status/EmptyState';
import PagedList from '../common/cards/PagedList';
import Text from '../common/basics/Text';
import ReviewButtons from './ReviewButtons';

export default function CommentQueue(): ReactElement {
  const pages = usePages(reviewQueues.comments);
  return (
    <PagedList pages={pages} empty={<EmptyState icon={ShieldCheck} {...moderationStrings.empty.comments} />}>
      {comments =>
        comments.map(({ id, userId, authorHandle, galleryTitle, text, reportCount, status, held }) => (
          <Card key={id}>
            <Badge
              tint="danger"
              label={held ? moderationStrings.held : moderationStrings.reports(reportCount, status === 'hidden')}
            />
            <Text>{text}</Text>
            <Text variant="small" tone="muted">
              {moderationStrings.commentOn(authorHandle, galleryTitle)}
            </Text>
            <ReviewButtons
              queue="comments"
              id={id}
              subject={moderationStrings.commentBy(authorHandle)}
              authorId={userId}
              authorHandle={authorHandle}
            />
          </Card>
        ))
      }
    </PagedList>
  );
}
