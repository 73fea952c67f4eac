import { counted, formatInches, LIMITS } from '@pressleaf/core';

export const shelfStrings = {
  change: 'Change',
  rename: 'Rename',
  delete: 'Delete',
  deleteQuestion: (name: string) => ({
    title: `Delete “${name}”?`,
    message: 'It leaves this shelf on all your devices. Quilts that already use it keep it.',
    confirmLabel: 'Delete',
    destructive: true,
  }),
  notStoredYet: 'This device is full, so it is not saved yet. Keep the app open and free some space.',
  rights: {
    title: 'Share your own artwork?',
    message:
      'If this quilt is approved, its own shapes and fabric pictures will be public, and other quilters can use them. ' +
      'Submit it only if you made them, or have the right to share them.',
    confirmLabel: 'I have the right',
  },
} as const;

export const myFabricStrings = {
  shelf: 'My fabrics',
  hint: 'Hold a fabric to change or delete it',
  empty: 'Design with your own cloth.',
  add: 'Add a fabric',
  addCaption: 'Add',
  tips: 'Press the fabric and lay it flat in daylight. Hold the phone straight above it, about a foot away. A ruler along one edge will help you give its size.',
  crop: { title: 'Crop a square', hint: 'Drag the corners until only fabric is inside.', next: 'Next' },
  making: 'Evening out the light…',
  details: 'Name your fabric',
  changeTitle: 'Change your fabric',
  changeNote: 'A quilt that already uses it takes these changes when you pick the fabric again.',
  preview: 'Your fabric, repeated as it will be on a quilt',
  darker: 'Darker',
  lighter: 'Lighter',
  namePlaceholder: 'Blue gingham',
  width: 'Width of the square you cropped',
  widthHint: 'Measure it on the cloth, so that the print shows at its true size.',
  directional: { label: 'One-way print', hint: 'Its pieces are cut the way that the screen shows them.' },
  cropAgain: 'Crop again',
  saved: (name: string) => `“${name}” is in My fabrics.`,
  onlyMine: 'Use only my fabrics',
  tooFew: (least: number) => `First add at least ${least} of your own to My fabrics, in the editor’s Fabric panel.`,
  yours: 'Your fabric',
  leftOutOfKit: (count: number) =>
    `This kit leaves out ${counted(count, 'photographed fabric')}, which we do not sell. The pattern says how much you need.`,
  filedUnder: 'Filed under',
  notInKits: 'This is your own fabric. A pattern says how much you need, and a kit leaves it out.',
} as const;

export const myMotifStrings = {
  shelf: 'My motifs',
  empty:
    'Keep your own motifs here for any quilt. Select something on a quilt, then tap Shape and Save motif. Or import an SVG drawing.',
  saveTitle: 'Save to My motifs',
  saved: (name: string) => `“${name}” is in My motifs.`,
  savedSeveral: (count: number) => `${count} motifs are in My motifs.`,
  notDownloaded: 'Some of this artwork is not downloaded yet. Go online, then try again.',
  import: {
    title: 'Import an SVG',
    intro:
      'Choose a drawing from Files, and we will turn it into pieces that you can cut. Simple filled shapes work best. The file is sent to our server, which does not keep it.',
    choose: 'Choose a file',
    chooseAnother: 'Other file',
    tooLarge: `That file is over the ${LIMITS.svgBytes / 2 ** 20} MB limit. Delete any photos in it and simplify its paths.`,
    working: 'Turning it into pieces…',
    refused: 'This file cannot be used',
    size: 'Longer side',
    sizeHint: 'A larger size keeps finer details.',
    inches: (inches: number) => `${formatInches(inches)} in`,
    pages: 'Pages',
    changes: 'What was changed',
    matched: 'Matched each color to a batik.',
    moreChanges: (count: number) => `Show ${counted(count, 'more change')}`,
    save: (count: number) => (count === 1 ? 'Save motif' : `Save ${count} motifs`),
  },
} as const;
