import { counted } from '@pressleaf/core';
import { storeStrings } from './store';

const piecesAre = (pieces: number): string => `${counted(pieces, 'piece')} ${pieces === 1 ? 'is' : 'are'}`;

export const patternStrings = {
  generate: { title: 'Generate Pattern', action: 'Generate' },
  download: { title: 'Download Pattern', action: 'Download' },
  cost: {
    gem: '1 pattern gem',
    pass: 'Free with your pass',
    owned: 'Free: you already own this pattern',
    checking: 'Checking the cost…',
    unknown: '1 pattern gem, or free with a pass',
    guest: 'You’ll sign in first.',
    balance: (gemBalance: number, gemsHeld: number) =>
      `You have ${counted(gemBalance, 'gem')}${gemsHeld > 0 ? `, with ${storeStrings.held(gemsHeld)}` : ''}.`,
  },
  papers: { letter: 'Letter', a4: 'A4' },
  contents: {
    title: (paper: string) => `${paper} PDF and SVG cut files`,
    subtitle: 'Materials, steps, and full-size tracing and fusing guides.',
  },
  oneVersion:
    'Making this same quilt again is free, even under a new name. Changing its pieces, fabrics or size makes it a new pattern.',
  submit: { label: 'Submit to store', hint: 'Offer this design to other quilters in the Gallery, after a review.' },
  submission: {
    waiting: 'Submitted. My Patterns will show how the review goes.',
    repeated: 'This version was submitted before. Change the design to submit it again.',
  },
  noMotifs: { title: 'This quilt has no motifs yet', message: 'Its pattern would have nothing to trace or fuse.' },
  tooSmall: {
    title: (pieces: number) => `${piecesAre(pieces)} too small to cut`,
    message: (motifs: readonly string[]) => `Stitch or ink them instead, or go back to enlarge: ${motifs.join(', ')}.`,
  },
  offQuilt: {
    title: (pieces: number) => `${piecesAre(pieces)} outside the quilt`,
    message: (motifs: readonly string[]) =>
      `The pattern leaves out what is not on the quilt. Go back to move: ${motifs.join(', ')}.`,
  },
  progress: { starting: 'Getting ready…', generating: 'Drawing your pattern…' },
  failed: (cause: string | null) => ({
    title: 'The pattern could not be made',
    message: `No gem was spent. ${cause ?? 'Something went wrong on our side, so please try again.'}`,
  }),
  retrying: { title: 'Trying again', message: 'You can leave this screen. The pattern will be in My Patterns.' },
  afterLeaving: {
    ready: (name: string) => `“${name}” is ready in My Patterns.`,
    failed: (name: string) => `“${name}” could not be made. No gem was spent. Retry it in My Patterns.`,
  },
  viewer: {
    title: 'Pattern',
    opening: 'Opening…',
    fetching: 'Getting your pattern…',
    unreadable: { title: 'This copy would not open', message: 'Retry downloads a fresh one, at no cost.' },
    printHint: (paper: string) => `Print at 100% on ${paper} paper`,
    page: (page: number, count: number) => `Page ${page} of ${count}`,
    goTo: {
      title: 'Go to page',
      field: 'Page number',
      range: (count: number) => `Enter a number from 1 to ${count}`,
      action: 'Go',
    },
    previous: 'Previous page',
    next: 'Next page',
    mail: 'E-mail',
    save: 'Save to Files',
    saved: 'Pattern saved.',
    exportCuts: 'Export SVG cut files',
    exportCutsShort: 'Export SVG',
    orderKit: 'Order Kit',
    letter: (name: string) => ({
      subject: `${name}: quilt pattern`,
      body: 'The pattern is attached. Print it at 100% (actual size), not “fit to page”.',
    }),
  },
  mine: {
    title: 'My Patterns',
    short: 'Patterns',
    empty: {
      title: 'No patterns yet',
      message: 'Generate one from a design of your own, or download one from the Gallery.',
    },
    browse: 'Browse the Gallery',
    beingMade: 'Being made',
    failed: 'Could not be made',
    remove: 'Remove from My Patterns',
    downloaded: 'On this device',
    fromGallery: 'From the Gallery',
    reviews: { pending: 'In review', approved: 'In the Gallery', rejected: 'Not accepted for the Gallery' },
  },
} as const;
