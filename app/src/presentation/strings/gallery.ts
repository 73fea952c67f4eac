import { counted, formatSize } from '@pressleaf/core';
import type { GalleryItem } from '@pressleaf/core/api';

const THANKS = 'Thank you. A moderator will take a look.';

export const galleryStrings = {
  title: 'Gallery',
  filter: 'Show',
  filters: { newest: 'Newest', popular: 'Popular', publisher: 'Publisher', favorites: 'Favorites' },
  empty: { title: 'No quilts here yet', message: 'Submit one of yours when you generate its pattern.' },
  noFavorites: { title: 'No favorites yet', message: 'Tap the heart on any quilt to keep it here.' },
  by: (handle: string) => `by ${handle}`,
  card: (item: GalleryItem) =>
    `${item.title} by ${item.authorHandle}, ${formatSize(item)}, ${counted(item.favoriteCount, 'favorite')}`,
  favoriteWithCount: (count: number) => (count > 0 ? `Favorite · ${count.toLocaleString('en-US')}` : 'Favorite'),
  favoriteQuilt: (title: string) => `Favorite ${title}`,
  share: 'Share',
  customize: 'Customize',
  download: 'Download Pattern',
  comments: {
    title: 'Comments',
    none: 'No comments yet. Be the first.',
    notLoaded: 'The comments did not load.',
    field: 'Add a comment',
    post: 'Post',
    posted: 'Your comment is posted.',
    held: 'A moderator will read your comment before others see it.',
    heldBadge: 'Waiting for review · only you see this',
    by: (handle: string) => `Comment by ${handle}`,
    more: (handle: string) => `More about the comment by ${handle}`,
  },
  basedOn: (title: string) => `Based on “${title}”`,
  more: 'More about this quilt',
  report: {
    quilt: 'Report this quilt',
    quiltReported: 'You reported this quilt',
    reported: 'Reported',
    hint: 'Its maker is not told who reported it.',
    reasons: {
      offensive: 'It is offensive',
      copied: 'It copies someone else’s work',
      spam: 'It is spam or advertising',
      other: 'Something else is wrong',
    },
    send: 'Send report',
    thanks: THANKS,
  },
  actions: {
    reportComment: (handle: string) => ({
      label: 'Report',
      spokenLabel: `Report the comment by ${handle}`,
      question: {
        title: 'Report this comment?',
        message: 'A moderator will read it. The writer is not told who reported it.',
        confirmLabel: 'Report',
      },
      done: THANKS,
    }),
    deleteComment: {
      label: 'Delete',
      spokenLabel: 'Delete your comment',
      question: {
        title: 'Delete your comment?',
        message: 'It will be gone for good.',
        confirmLabel: 'Delete',
        destructive: true,
      },
      done: 'Your comment is deleted.',
    },
    withdraw: (title: string, isPublished: boolean) => ({
      label: 'Withdraw',
      spokenLabel: `Withdraw ${title}`,
      question: {
        title: `Withdraw “${title}”?`,
        message: isPublished
          ? 'It will leave the Gallery, and links to it will stop working. Quilters keep the copies and patterns that they already have. You can submit it again.'
          : 'It will not be reviewed. You keep its pattern, and can submit it again.',
        confirmLabel: 'Withdraw',
        destructive: true,
      },
      done: `“${title}” is withdrawn.`,
    }),
    block: (handle: string) => ({
      label: `Block ${handle}`,
      question: {
        title: `Block ${handle}?`,
        message:
          'You will not see their quilts or comments, and they cannot comment on your quilts. You can undo this in Account.',
        confirmLabel: 'Block',
        destructive: true,
      },
      done: `${handle} is blocked.`,
    }),
    unblock: (handle: string) => ({
      label: 'Unblock',
      spokenLabel: `Unblock ${handle}`,
      done: `${handle} is unblocked.`,
    }),
  },
  blocked: {
    title: 'Blocked quilters',
    empty: { title: 'Nobody is blocked', message: 'To block a quilter, tap the three dots on their quilt or comment.' },
  },
  since: (date: string) => `Since ${date}`,
  submissions: {
    title: 'My Gallery quilts',
    empty: { title: 'Nothing submitted yet', message: 'Turn on Submit to store when you generate a pattern.' },
    view: 'See it in the Gallery',
    states: {
      pending: 'In review',
      approved: 'In the Gallery',
      hidden: 'Hidden for now',
      rejected: 'Not accepted',
      takenDown: 'Taken down by a moderator',
    },
  },
} as const;
