import type { GalleryComment } from '@pressleaf/core/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/useUser';
import { formatDate } from '../../strings/common';
import { galleryStrings } from '../../strings/gallery';
import { size, space } from '../../theme';
import Badge from '../common/basics/Badge';
import Text from '../common/basics/Text';
import Tappable from '../common/buttons/Tappable';
import { ActionMenu } from './ActionControls';
import { galleryActions, moreActionsFor } from './galleryActions';
import { useGalleryAction } from './useGalleryAction';

export default function CommentRow({ comment }: { readonly comment: GalleryComment }): ReactElement {
  const { comments: words, report } = galleryStrings;
  const { id, userId, authorHandle, reportedByMe } = comment;
  const user = useUser();
  const [run, busy] = useGalleryAction();
  const action = user?.id === userId ? galleryActions.deleteComment(comment) : galleryActions.reportComment(comment);
  return (
    <View style={styles.comment}>
      <Text variant="label">{authorHandle}</Text>
      <Text>{comment.text}</Text>
      {comment.status === 'hidden' && <Badge tint="accent" label={words.heldBadge} />}
      <View style={styles.bottom}>
        <Text variant="small" tone="muted">
          {formatDate(comment.createdAt)}
        </Text>
        <View style={styles.actions}>
          <Tappable
            aria-label={reportedByMe ? report.reported : action.spokenLabel}
            disabled={reportedByMe || busy}
            onPress={() => run(action)}
            style={styles.action}
          >
            <Text variant="label" tone="muted">
              {reportedByMe ? report.reported : action.label}
            </Text>
          </Tappable>
          <ActionMenu
            label={words.more(authorHandle)}
            title={words.by(authorHandle)}
            actions={moreActionsFor(user, 'comment', { id, authorId: userId, authorHandle })}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { gap: space.xs, paddingTop: space.md },
  bottom: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  actions: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center' },
  action: { minWidth: size.target, minHeight: size.target, justifyContent: 'center' },
});
