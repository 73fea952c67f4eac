import type { GalleryComment } from '@pressleaf/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { galleryComments, reportComment } from '../../../data/api/gallery';
import { reload } from '../../../data/api/queryClient';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { useUser } from '../../hooks/useUser';
import { confirm } from '../../store/confirmStore';
import { showFailure, showToast } from '../../store/toastStore';
import { formatDate } from '../../strings/common';
import { galleryStrings } from '../../strings/gallery';
import { size, space } from '../../theme';
import Tappable from '../common/buttons/Tappable';
import Text from '../common/basics/Text';

export default function CommentRow({ comment }: { readonly comment: GalleryComment }): ReactElement {
  const words = galleryStrings.comments;
  const mine = useUser()?.id === comment.userId;
  const signInFirst = useSignInFirst();
  const reporting = useMutation({
    mutationFn: reportComment,
    onSuccess: () => {
      showToast(words.thanks, 'success');
      return reload({ queryKey: galleryComments(comment.galleryId).queryKey });
    },
    onError: showFailure,
  });
  const report = async (): Promise<void> => {
    if (await confirm(words.reportQuestion)) reporting.mutate(comment.id);
  };
  return (
    <View style={styles.comment}>
      <View style={styles.top}>
        <View style={styles.byline}>
          <Text variant="label">{comment.authorHandle}</Text>
          <Text variant="small" tone="muted">
            {formatDate(comment.createdAt)}
          </Text>
        </View>
        {!mine && (
          <Tappable
            aria-label={comment.reportedByMe ? words.reported : words.reportBy(comment.authorHandle)}
            disabled={comment.reportedByMe || reporting.isPending}
            onPress={() => signInFirst('report', report)}
            style={styles.report}
          >
            <Text variant="label" tone="muted">
              {comment.reportedByMe ? words.reported : words.report}
            </Text>
          </Tappable>
        )}
      </View>
      <Text>{comment.text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { gap: space.xs, paddingVertical: space.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  byline: { maxWidth: '100%' },
  report: { marginLeft: 'auto', minWidth: size.target, minHeight: size.target, justifyContent: 'center' },
});
