import { format } from 'date-fns/format';

export const syncStrings = {
  state: {
    local: 'On this device',
    pending: 'Waiting to sync',
    synced: 'Synced',
    conflict: 'Choose a copy',
    problem: 'Could not sync',
  },
  /** Under the design's name in the editor, where there is little room. */
  saved: {
    local: 'Saved',
    pending: 'Saved here',
    synced: 'Saved, synced',
    conflict: 'Saved here',
    problem: 'Saved here',
  },
  stopped: 'Your designs could not sync',
  problem: (name: string | undefined) => (name ? `“${name}” could not sync` : 'A design could not be downloaded'),
  broughtBack: (name: string) => `“${name}” is back, because it was changed on another device.`,
  deletedElsewhere: (name: string) =>
    `“${name}” was deleted on another device. You can restore it from Recently deleted.`,
  fetching: { title: 'Getting your designs…', message: 'Any that are saved to your account will appear in a moment.' },
  notFetched: {
    title: 'Waiting for your designs',
    message: 'Any that are saved to your account will appear once this device can sync. You can start a new one now.',
  },
  conflict: {
    title: 'Changed on two devices',
    choose: 'Choose',
    question: (name: string) => `Choose which copy to keep of “${name}”.`,
    this: { title: 'This device', keep: 'Keep this one' },
    other: { title: 'Other device', keep: 'Keep the other' },
    both: 'Keep both',
    keptOne: 'The copy that you did not keep is in Recently deleted.',
    keptBoth: (copyName: string) => `This device’s copy is now “${copyName}”.`,
    picture: (side: string, name: string) => `${side}’s copy of ${name}`,
    changedAt: (isoTime: string) => format(isoTime, 'MMM d, h:mm a'),
  },
} as const;
