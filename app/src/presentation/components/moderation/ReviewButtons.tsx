import type { Review } from '@pressleaf/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reloadGallery } from '../../../data/api/gallery';
import { sendReview, type ReviewQueue } from '../../../data/api/moderation';
import { showFailure, showToast } from '../../store/toastStore';
import { moderationStrings } from '../../strings/moderation';
import { space } from '../../theme';
import type { ButtonProps } from '../common/buttons/Button';
import ButtonPair from '../common/buttons/ButtonPair';
import { ActionMenu } from '../gallery/ActionControls';
import { galleryActions } from '../gallery/galleryActions';

interface Props {
  readonly queue: ReviewQueue;
  readonly id: string;
  /** Tells one pair of buttons from the next for a screen reader. */
  readonly subject: string;
  readonly authorId: string | null;
  readonly authorHandle: string;
}

/** Approve and Reject, with a way to suspend the author. */
export default function ReviewButtons({ queue, id, subject, authorId, authorHandle }: Props): ReactElement {
  const reviewing = useMutation({
    mutationFn: (review: Review) => sendReview(queue, id, review),
    onSuccess: (_reply, { decision }) => showToast(moderationStrings.decided[queue][decision], 'success'),
    onError: showFailure,
    onSettled: reloadGallery,
  });
  const button = (decision: Review['decision']): ButtonProps => ({
    label: moderationStrings[decision],
    spokenLabel: `${moderationStrings[decision]} ${subject}`,
    busy: reviewing.isPending && reviewing.variables.decision === decision,
    disabled: reviewing.isPending,
    onPress: () => reviewing.mutate({ decision }),
  });
  return (
    <View style={styles.row}>
      <View style={styles.decisions}>
        <ButtonPair secondary={button('reject')} primary={button('approve')} />
      </View>
      <ActionMenu
        label={moderationStrings.more(subject)}
        title={authorHandle}
        actions={authorId ? [galleryActions.suspend({ id: authorId, handle: authorHandle })] : []}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  decisions: { flex: 1 },
});
