import { characterCount } from '@pressleaf/core/api';
import { format } from 'date-fns/format';

const NO_BREAK_SPACE = '\u00a0';

const unbroken = (text: string): string => text.replace(/ /g, NO_BREAK_SPACE);

export const formatDate = (isoTime: string): string => unbroken(format(isoTime, 'MMM d, yyyy'));

/** Short facts on one line, which wraps between them and never inside one. */
export const dotted = (...facts: string[]): string => facts.map(unbroken).join(`${NO_BREAK_SPACE}· `);

/** Counts characters under a field, once they are worth watching. */
export function lengthHint(text: string, most: number): string | undefined {
  const length = characterCount(text.trim());
  return length > most * 0.8 ? `${length} of ${most} characters` : undefined;
}

export const commonStrings = {
  appName: 'Pressleaf',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  name: 'Name',
  save: 'Save',
  retry: 'Retry',
  loading: 'Loading…',
  offline: { title: "You're offline", message: 'Check your connection, then try again.' },
  failure: { title: 'This did not load', message: 'Something went wrong. Please try again.' },
  unavailable: { title: 'Not available', action: 'Go back' },
  showMore: 'Show more',
  cutOff: 'The download did not finish, so nothing was kept. Please try again.',
  discard: {
    title: 'Discard what you typed?',
    message: 'It will not be kept.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep typing',
  },
  facts: { size: 'Finished size', pieces: 'Pieces', fabrics: 'Fabrics' },
  crash: {
    title: 'Pressleaf hit a snag',
    saving: 'Saving your work…',
    saved: 'Your designs are saved on this device.',
    notSaved: 'Your latest changes could not be saved yet. Keep the app open and it will try again.',
    action: 'Back to My Designs',
  },
  startFailed: {
    title: 'Pressleaf could not start',
    message: 'It could not read its data on this device. Free some storage space, then try again.',
  },
  tabs: { MyDesigns: 'My Designs', Gallery: 'Gallery', Videos: 'Videos', Account: 'Account' },
} as const;
