import type { Review } from '@pressleaf/core/api';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { GALLERY_URL } from '../../../data/api/gallery';
import { reviewQueues, sendReview, type ReviewQueue } from '../../../data/api/moderation';
import { reload } from '../../../data/api/queryClient';
import { showFailure, showToast } from '../../store/toastStore';
import { moderationStrings } from '../../strings/moderation';
import type { ButtonProps } from '../common/buttons/Button';
import ButtonPair from '../common/buttons/ButtonPair';

interface Props {
  readonly queue: ReviewQueue;
  readonly id: string;
  /** Tells one pair of buttons from the next for a screen reader. */
  readonly subject: string;
}

export default function Verdict({ queue, id, subject }: Props): ReactElement {
  const reviewing = useMutation({
    mutationFn: (review: Review) => sendReview(queue, id, review),
    onSuccess: (_reply, { decision }) => {
      showToast(moderationStrings.decided[queue][decision], 'success');
      void reload({ queryKey: [GALLERY_URL] });
    },
    onError: showFailure,
    onSettled: () => reload({ queryKey: reviewQueues[queue].queryKey }),
  });
  const button = (decision: Review['decision']): ButtonProps => ({
    label: moderationStrings[decision],
    spokenLabel: `${moderationStrings[decision]} ${subject}`,
    busy: reviewing.isPending && reviewing.variables.decision === decision,
    disabled: reviewing.isPending,
    onPress: () => reviewing.mutate({ decision }),
  });
  return <ButtonPair secondary={button('reject')} primary={button('approve')} />;
}
