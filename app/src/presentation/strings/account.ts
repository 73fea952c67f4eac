import { counted } from '@pressleaf/core';
import type { StorageUse } from '@pressleaf/core/api';

const megabytes = (bytes: number): string => (Math.ceil(bytes / 100_000) / 10).toLocaleString('en-US');

export const accountStrings = {
  title: 'Account',
  guest: {
    title: 'You’re designing as a guest',
    message: 'Sign in to save your designs to the cloud, get patterns and join in at the Gallery.',
  },
  handle: {
    change: 'Change handle',
    field: 'Handle',
    hint: 'Other quilters see this name, never your e-mail address.',
  },
  paper: 'Paper size',
  storage: {
    title: 'Cloud storage',
    use: ({ usedBytes, limitBytes }: StorageUse) => `${megabytes(usedBytes)} of ${megabytes(limitBytes)} MB used`,
    unknown: 'Shown once you are connected',
  },
  suspended: {
    title: 'You are suspended from the Gallery',
    message:
      'Your quilts and comments are hidden, and you cannot post. Your designs and patterns are not affected. To appeal, use Contact us below.',
  },
  legal: { terms: 'Terms of use', privacy: 'Privacy policy', 'delete-account': 'About deleting an account' },
  contact: 'Contact us',
  noMailApp: (email: string) => `No mail app opened. Write to ${email}.`,
  signOut: 'Sign out',
  unsynced: (designs: number) => ({
    title: 'Sign out?',
    message: `Changes to ${counted(designs, 'design')} are not in the cloud yet. They will wait on this device until you sign in again.`,
    confirmLabel: 'Sign out',
  }),
  deletion: {
    action: 'Delete account',
    question: {
      title: 'Delete your account?',
      message:
        'Your designs, fabrics, motifs, patterns, gems, pass, comments and favorites will be gone for good, from this device too. Quilts that you published stay in the Gallery without your name.',
      confirmLabel: 'Delete forever',
    },
    done: 'Your account has been deleted.',
  },
  feedback: {
    title: 'Feedback',
    category: 'What is it about?',
    categories: {
      feature: 'A feature',
      fabric: 'A fabric',
      content: 'Artwork or videos',
      patternError: 'A pattern error',
    },
    message: 'Message',
    design: 'Link a design (optional)',
    whichDesign: 'Which design?',
    noDesign: 'No design',
    send: 'Send feedback',
    sent: { title: 'Thank you', message: 'Your feedback has been sent.' },
  },
  credits: {
    title: 'Credits',
    artwork: 'Artwork',
    motifs: (count: number, areLetters: boolean, license: string) =>
      `${counted(count, areLetters ? 'letter' : 'motif')} · ${license}`,
    fabrics: 'Fabrics',
    batiks: (count: number) => counted(count, 'batik'),
    fonts: 'Fonts and icons',
    fontMakers: [
      { title: 'Fraunces', subtitle: 'The Fraunces Project Authors · SIL Open Font License 1.1' },
      { title: 'Inter', subtitle: 'The Inter Project Authors · SIL Open Font License 1.1' },
      { title: 'Lucide', subtitle: 'Lucide Icons and Contributors · ISC License' },
    ],
  },
} as const;
