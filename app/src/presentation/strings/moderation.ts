import { counted } from '@pressleaf/core';

export const moderationStrings = {
  title: 'Moderation',
  queue: 'Queue',
  queues: { submissions: 'Designs', quilts: 'Reported quilts', comments: 'Comments', suspended: 'Suspended' },
  empty: {
    submissions: { title: 'No designs to review', message: 'Designs that quilters submit to the store wait here.' },
    quilts: { title: 'No reported quilts', message: 'Gallery quilts that quilters report wait here.' },
    comments: {
      title: 'No reported comments',
      message: 'Comments that are reported, or held for their language, wait here.',
    },
    suspended: {
      title: 'Nobody is suspended',
      message: 'To suspend a quilter, tap the three dots on their quilt or comment.',
    },
  },
  approve: 'Approve',
  reject: 'Reject',
  decided: {
    submissions: { approve: 'Approved. It is in the Gallery now.', reject: 'Rejected. It stays out of the Gallery.' },
    quilts: { approve: 'Approved. The quilt is showing.', reject: 'Rejected. The quilt is taken down.' },
    comments: { approve: 'Approved. The comment is showing.', reject: 'Rejected. The comment is hidden.' },
  },
  source: (title: string) => `Customized from ${title}`,
  commentBy: (handle: string) => `the comment by ${handle}`,
  commentOn: (handle: string, title: string) => `${handle}, on ${title}`,
  reports: (count: number, hidden: boolean) => counted(count, 'report') + (hidden ? ' · hidden' : ''),
  held: 'Held for its language',
  reasons: { offensive: 'Offensive', copied: 'Copied', spam: 'Spam', other: 'Something else' },
  more: (subject: string) => `More about ${subject}`,
  actions: {
    takeDown: (what: 'quilt' | 'comment') => ({
      label: `Take down this ${what}`,
      question: {
        title: `Take down this ${what}?`,
        message: 'It will leave the Gallery for everyone. This cannot be undone.',
        confirmLabel: 'Take down',
        destructive: true,
      },
      done: `The ${what} is taken down.`,
    }),
    suspend: (handle: string) => ({
      label: `Suspend ${handle}`,
      question: {
        title: `Suspend ${handle}?`,
        message:
          'Their quilts and comments will be hidden, and they cannot post until a moderator lifts it. They keep their designs and patterns.',
        confirmLabel: 'Suspend',
        destructive: true,
      },
      done: `${handle} is suspended.`,
    }),
    liftSuspension: (handle: string) => ({
      label: 'Lift',
      spokenLabel: `Lift the suspension of ${handle}`,
      done: `${handle} can post again.`,
    }),
  },
} as const;
