import type { GalleryComment, GalleryItem, OwnSubmission, User } from '@pressleaf/core/api';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserX from 'lucide-react-native/icons/user-x';
import { deleteComment, reportComment, setBlocked, withdrawQuilt, withdrawSubmission } from '../../../data/api/gallery';
import { setSuspended, takeDown } from '../../../data/api/moderation';
import type { SignInReason } from '../../../infrastructure/navigation/routes';
import type { Question } from '../../store/confirmStore';
import { galleryStrings } from '../../strings/gallery';
import { moderationStrings } from '../../strings/moderation';
import type { IconGlyph } from '../common/basics/Icon';

/** Something that can be done to a quilt, a comment or a quilter. `useGalleryAction` runs it. */
export interface GalleryAction {
  readonly label: string;
  readonly spokenLabel?: string;
  readonly icon?: IconGlyph;
  /** Asked first, if there is one. */
  readonly question?: Question;
  /** For an action that is offered to guests too. */
  readonly signInReason?: SignInReason;
  readonly send: () => Promise<void>;
  /** Shown once it has worked. */
  readonly done: string;
}

interface Quilter {
  readonly id: string;
  readonly handle: string;
}

const words = { ...galleryStrings.actions, ...moderationStrings.actions };

export const galleryActions = {
  reportComment: ({ id, authorHandle }: GalleryComment): GalleryAction => ({
    ...words.reportComment(authorHandle),
    signInReason: 'report',
    send: () => reportComment(id),
  }),
  deleteComment: ({ id }: GalleryComment): GalleryAction => ({ ...words.deleteComment, send: () => deleteComment(id) }),
  withdrawQuilt: ({ id, title }: GalleryItem): GalleryAction => ({
    ...words.withdraw(title, true),
    send: () => withdrawQuilt(id),
  }),
  withdrawSubmission: ({ id, title, state }: OwnSubmission): GalleryAction => ({
    ...words.withdraw(title, state !== 'pending'),
    send: () => withdrawSubmission(id),
  }),
  block: ({ id, handle }: Quilter): GalleryAction => ({
    ...words.block(handle),
    icon: Ban,
    signInReason: 'block',
    send: () => setBlocked(id, true),
  }),
  unblock: ({ id, handle }: Quilter): GalleryAction => ({
    ...words.unblock(handle),
    send: () => setBlocked(id, false),
  }),
  takeDown: (what: 'quilt' | 'comment', id: string): GalleryAction => ({
    ...words.takeDown(what),
    icon: EyeOff,
    send: () => takeDown(`${what}s`, id),
  }),
  suspend: ({ id, handle }: Quilter): GalleryAction => ({
    ...words.suspend(handle),
    icon: UserX,
    send: () => setSuspended(id, true),
  }),
  liftSuspension: ({ id, handle }: Quilter): GalleryAction => ({
    ...words.liftSuspension(handle),
    send: () => setSuspended(id, false),
  }),
};

/** What the three dots offer this viewer on a quilt or a comment. They offer nothing on the viewer's own. */
export function moreActionsFor(
  viewer: User | null,
  what: 'quilt' | 'comment',
  { id, authorId, authorHandle }: Pick<GalleryItem, 'id' | 'authorId' | 'authorHandle'>,
): GalleryAction[] {
  if (viewer?.id === authorId) return [];
  const authors = authorId ? [{ id: authorId, handle: authorHandle }] : [];
  const forModerators = [galleryActions.takeDown(what, id), ...authors.map(galleryActions.suspend)];
  return [...authors.map(galleryActions.block), ...(viewer?.role === 'moderator' ? forModerators : [])];
}
