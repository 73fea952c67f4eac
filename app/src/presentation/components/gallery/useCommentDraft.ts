import { newCommentSchema, type NewComment } from '@pressleaf/core/api';
import { useMutation } from '@tanstack/react-query';
import type { Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { galleryComments, postComment } from '../../../data/api/gallery';
import { reload } from '../../../data/api/queryClient';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRetryId } from '../../hooks/useRetryId';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { useZodForm } from '../../hooks/useZodForm';
import { showToast } from '../../store/toastStore';
import { galleryStrings } from '../../strings/gallery';

const draftSchema = newCommentSchema.pick({ text: true });

export interface CommentDraft {
  readonly control: Control<Pick<NewComment, 'text'>>;
  readonly text: string;
  readonly post: () => void;
  readonly posting: boolean;
  readonly error: unknown;
}

/** Held by the screen, so that the text outlasts the reload that follows signing in. */
export function useCommentDraft(galleryId: string): CommentDraft {
  const signInFirst = useSignInFirst();
  const retryId = useRetryId();
  const form = useZodForm(draftSchema, { text: '' });
  const text = form.watch('text');
  useDiscardGuard(text.trim() !== '');
  const posting = useMutation({
    mutationFn: postComment,
    onSuccess: (posted, sent) => {
      retryId.forget();
      if (posted.status === 'hidden') showToast(galleryStrings.comments.held);
      else showToast(galleryStrings.comments.posted, 'success');
      // Whatever was typed while it was on its way has not been sent.
      if (draftSchema.safeParse(form.getValues()).data?.text === sent.text) {
        form.reset();
        Keyboard.dismiss();
      }
      return reload({ queryKey: galleryComments(galleryId).queryKey });
    },
  });
  const post = form.handleSubmit(draft =>
    signInFirst('comment', () => posting.mutate(retryId.stamp({ ...draft, galleryId }))),
  );
  return { control: form.control, text, post, posting: posting.isPending, error: posting.error };
}
