import { useMutation } from '@tanstack/react-query';
import { reloadGallery } from '../../../data/api/gallery';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { confirm } from '../../store/confirmStore';
import { showFailure, showToast } from '../../store/toastStore';
import type { GalleryAction } from './galleryActions';

/** Runs an action: signs a guest in, asks its question, sends it, and reloads what it may have changed. */
export function useGalleryAction(onDone?: () => void): [run: (action: GalleryAction) => void, busy: boolean] {
  const signInFirst = useSignInFirst();
  const sending = useMutation({
    mutationFn: (action: GalleryAction) => action.send(),
    onSuccess: (_reply, action) => {
      showToast(action.done, 'success');
      onDone?.();
    },
    onError: showFailure,
    // After a failure too, since a call whose reply was lost may still have worked.
    onSettled: reloadGallery,
  });
  const run = (action: GalleryAction): void =>
    signInFirst(action.signInReason ?? 'account', async () => {
      if (!action.question || (await confirm(action.question))) sending.mutate(action);
    });
  return [run, sending.isPending];
}
