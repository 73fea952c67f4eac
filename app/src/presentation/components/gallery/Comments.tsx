import { COMMENT_MAX_LENGTH } from '@pressleaf/core/api';
import type { ReactElement } from 'react';
import { galleryComments } from '../../../data/api/gallery';
import { usePages } from '../../hooks/usePages';
import { lengthHint } from '../../strings/common';
import { galleryStrings } from '../../strings/gallery';
import Button from '../common/Button';
import Card from '../common/Card';
import FailureNotice from '../common/FailureNotice';
import FormField from '../common/FormField';
import PagedList from '../common/PagedList';
import Section from '../common/Section';
import Text from '../common/Text';
import CommentRow from './CommentRow';
import type { CommentDraft } from './useCommentDraft';

interface Props {
  readonly galleryId: string;
  readonly draft: CommentDraft;
}

export default function Comments({ galleryId, draft }: Props): ReactElement {
  const words = galleryStrings.comments;
  const pages = usePages(galleryComments(galleryId));
  return (
    <Section title={words.title}>
      <FormField
        control={draft.control}
        name="text"
        label={words.field}
        hint={lengthHint(draft.text, COMMENT_MAX_LENGTH)}
        multiline
      />
      <FailureNotice error={draft.error} onRetry={draft.post} />
      <Button variant="secondary" label={words.post} busy={draft.posting} onPress={draft.post} />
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
    </Section>
  );
}
