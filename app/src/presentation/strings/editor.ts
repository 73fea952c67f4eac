import { counted, LETTERS_CATEGORY, objectName, objectsOf, unitsOf, type PlacedPiece } from '@pressleaf/core';

/** "Red Fox", "Lettering", "Poppy group" or "3 objects". */
export function nameOfPieces(pieces: readonly PlacedPiece[]): string {
  const [first, second] = objectsOf(pieces);
  if (first && !second) return objectName(first);
  const units = unitsOf(pieces).length;
  if (!first || units > 1) return counted(units, 'object');
  if (pieces.every(({ motif }) => motif.category === LETTERS_CATEGORY)) return 'Lettering';
  return `${first.pieces[0].motif.title} group`;
}

/** "Red Fox: tail", or just "Letter H" for a motif of one piece. */
export const nameOfPiece = ({ motif, piece }: PlacedPiece): string =>
  motif.pieces.length > 1 ? `${motif.title}: ${piece.name}` : motif.title;

export const editorStrings = {
  title: 'Editor',
  saveState: { saving: 'Saving…', failed: 'Not saved' },
  saveFailed: 'Your latest changes are not saved yet. Free some storage space; Pressleaf keeps trying.',
  recovered: {
    title: 'Restored from the last good copy',
    message: 'This design’s file was damaged. Your very last change may be missing.',
  },
  unreadable: {
    title: 'This design cannot be opened',
    message: 'It was deleted, or its file on this device is damaged. Your other designs are not affected.',
  },
  share: 'Share',
  shareFailed: 'The picture could not be shared. Please try again.',
  generate: { short: 'Pattern', full: 'Generate Pattern' },
  undo: 'Undo',
  redo: 'Redo',
  canvas: {
    quilt: (size: string) => `Quilt, ${size}`,
    fit: 'Fit quilt to screen',
    deselect: 'Deselect',
    selectAll: 'Select all',
    pick: 'Tap objects to select them',
    draw: 'Draw a closed shape',
    handles: { move: 'Move handle', resize: 'Resize handle', rotate: 'Rotate handle' },
    position: (across: string, down: string) => `${across} in across, ${down} in down`,
    locked: (name: string) => `${name}, locked`,
  },
  parts: { background: 'Background', backing: 'Backing', border: (number: number) => `Border ${number}` },
  hints: {
    next: 'Next',
    last: 'Got it',
    texts: [
      'Tap Motifs to add some artwork. Your design saves by itself.',
      'Drag an object to move it. Tap it twice to pick one piece.',
      'Pinch to zoom. Drag the background to look around.',
    ],
  },
  /** A tool's full name, then the shorter one under its icon. */
  tools: {
    motifs: ['Motifs'],
    fabric: ['Fabric'],
    borders: ['Borders'],
    layers: ['Layers'],
    palette: ['Palette'],
    size: ['Block size', 'Size'],
    lettering: ['Lettering'],
    draw: ['Draw'],
    pick: ['Select several', 'Select'],
    pickMore: ['Select more'],
    values: ['Values in gray', 'Values'],
    snap: ['Snap to guides', 'Snap'],
    history: ['History'],
    adjust: ['Adjust'],
    more: ['More'],
    flipH: ['Flip horizontally', 'Flip H'],
    flipV: ['Flip vertically', 'Flip V'],
    forward: ['Bring forward', 'Forward'],
    back: ['Send back', 'Back'],
    duplicate: ['Duplicate'],
    remove: ['Delete'],
    removePiece: ['Delete piece'],
    toFront: ['To front'],
    toBack: ['To back'],
    quarterTurn: ['Rotate 90°'],
    lock: ['Lock'],
    unlock: ['Unlock'],
    tuck: ['Under borders'],
    untuck: ['Over borders'],
    group: ['Group'],
    ungroup: ['Ungroup'],
    breakApart: ['Break apart'],
    wreath: ['Wreath'],
    alignLeft: ['Align left', 'Left'],
    alignCenter: ['Align center', 'Center'],
    alignRight: ['Align right', 'Right'],
    alignTop: ['Align top', 'Top'],
    alignMiddle: ['Align middle', 'Middle'],
    alignBottom: ['Align bottom', 'Bottom'],
    spaceAcross: ['Space across'],
    spaceDown: ['Space down'],
  },
  /** Names of undo steps. A verb is followed by the name of what it was done to. */
  steps: {
    add: 'Add',
    move: 'Move',
    resize: 'Resize',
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
    draw: 'Draw a shape',
    fabric: 'Change fabric of',
    swap: 'Swap a fabric',
    blockSize: 'Resize block',
  },
} as const;

export type ToolName = keyof typeof editorStrings.tools;
export type StepName = keyof typeof editorStrings.steps;

export const stepLabel = (step: StepName, subject: string | readonly PlacedPiece[]): string =>
  `${editorStrings.steps[step]} ${typeof subject === 'string' ? subject : nameOfPieces(subject)}`;
