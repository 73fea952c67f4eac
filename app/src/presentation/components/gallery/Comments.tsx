import { COMMENT_MAX_LENGTH } from '@pressleaf/core/api';
import type { ReactElement } from 'react';
import { galleryComments } from '../../../data/api/gallery';
import { usePages } from '../../hooks/usePages';
import { useRetryAll } from '../../hooks/useRetryAll';
import { commonStrings, lengthHint } from '../../strings/common';
import { galleryStrings } from '../../strings/gallery';
import Card from '../common/cards/Card';
import FormField from '../common/forms/FormField';
import Notice from '../common/status/Notice';
import PagedList from '../common/cards/PagedList';
import Section from '../common/layout/Section';
import FailureNotice from '../common/status/FailureNotice';
import Text from '../common/basics/Text';
import CommentRow from './CommentRow';
import type { CommentDraft } from './useCommentDraft';

const words = galleryStrings.comments;

function CommentList({ galleryId }: { readonly galleryId: string }): ReactElement {
  const pages = usePages(galleryComments(galleryId));
  const retry = useRetryAll(pages.refetch);
  if (pages.error && !pages.data)
    return <Notice tint="muted" message={words.notLoaded} action={{ label: commonStrings.retry, onPress: retry }} />;
  return (
    <PagedList
      pages={pages}
      empty={
        <Text tone="muted" centered>
          {words.none}
        </Text>
      }
    >
      {comments => (
        <Card rows>
          {comments.map(comment => (
            <CommentRow key={comment.id} comment={comment} />
          ))}
        </Card>
      )}
    </PagedList>
  );
}

interface Props {
  readonly galleryId: string;
  readonly draft: CommentDraft;
}

export default function Comments({ galleryId, draft }: Props): ReactElement {
  return (
    <Section title={words.title}>
      <FormField
        control={draft.control}
        name="text"
        label={words.field}
        hint={lengthHint(draft.text, COMMENT_MAX_LENGTH)}
        multiline
        action={{ label: words.post, busy: draft.posting, onPress: draft.post }}
      />
      <FailureNotice inForm error={draft.error} onRetry={draft.post} />
      <CommentList galleryId={galleryId} />
    </Section>
  );
}
