import { counted, formatSize } from '@pressleaf/core';
import type { GalleryItem } from '@pressleaf/core/api';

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
    report: 'Report',
    reportBy: (handle: string) => `Report the comment by ${handle}`,
    reported: 'Reported',
    reportQuestion: {
      title: 'Report this comment?',
      message: 'A moderator will read it. The writer is not told who reported it.',
      confirmLabel: 'Report',
    },
    thanks: 'Thank you. A moderator will take a look.',
  },
} as const;
