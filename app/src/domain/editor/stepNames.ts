/** The names of undo steps, which are stored with the history. A bare verb is followed by what it was done to. */
export const stepNames = {
  add: 'Add',
  move: 'Move',
  resize: 'Resize',
  stretch: 'Stretch',
  reshape: 'Reshape',
  restore: 'Restore shape of',
  cut: 'Cut',
  join: 'Join',
  cutOut: 'Cut out',
  outline: 'Outline',
  rename: 'Rename',
  rotate: 'Rotate',
  flip: 'Flip',
  raise: 'Bring forward',
  lower: 'Send back',
  duplicate: 'Duplicate',
  remove: 'Delete',
  lock: 'Lock',
  unlock: 'Unlock',
  tuck: 'Tuck in',
  untuck: 'Untuck',
  group: 'Group',
  ungroup: 'Ungroup',
  breakApart: 'Break apart',
  align: 'Align',
  space: 'Space out',
  wreath: 'Make a wreath',
  fabric: 'Change fabric of',
  swap: 'Swap a fabric',
  blockSize: 'Resize block',
} as const;

export type StepName = keyof typeof stepNames;

export const stepLabel = (step: StepName, subject: string): string => `${stepNames[step]} ${subject}`;
