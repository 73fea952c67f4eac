import { counted } from '@pressleaf/core';

export const moderationStrings = {
  title: 'Moderation',
  queue: 'Queue',
  queues: { submissions: 'Designs', comments: 'Comments' },
  empty: {
    submissions: { title: 'No designs to review', message: 'Designs that quilters submit to the store wait here.' },
    comments: { title: 'No reported comments', message: 'Comments that quilters report wait here.' },
  },
  approve: 'Approve',
  reject: 'Reject',
  decided: {
    submissions: { approve: 'Approved. It is in the Gallery now.', reject: 'Rejected. It stays out of the Gallery.' },
    comments: { approve: 'Approved. The comment is showing.', reject: 'Rejected. The comment is hidden.' },
  },
  source: (title: string) => `Customized from ${title}`,
  commentBy: (handle: string) => `the comment by ${handle}`,
  commentOn: (handle: string, title: string) => `${handle}, on ${title}`,
  reports: (count: number, hidden: boolean) => counted(count, 'report') + (hidden ? ' · hidden' : ''),
} as const;
