import { counted, formatMoney, wordList } from '@pressleaf/core';
import { storeStrings } from './store';

const piecesAre = (pieces: number): string => `${counted(pieces, 'piece')} ${pieces === 1 ? 'is' : 'are'}`;

const FREE_AFTERWARD =
  'Once it is yours, the other paper, whole shapes, cutting mat files and a copy shop file are free.';

const SHAPES = {
  whole: { title: 'Whole shapes', subtitle: 'Each piece as drawn. Easier to move around, but the quilt is stiffer.' },
  trimmed: {
    title: 'Trimmed shapes',
    subtitle: 'Hidden cloth is cut away, so the quilt lies flat and takes less fusible.',
  },
};

export const shapesWords = (wholeShapes: boolean): typeof SHAPES.whole => SHAPES[wholeShapes ? 'whole' : 'trimmed'];

export const patternStrings = {
  generate: {
    title: 'Generate Pattern',
    action: 'Generate',
    footnote: `${FREE_AFTERWARD} So is the same quilt under a new name. Changing its pieces, fabrics or size makes it a new pattern.`,
  },
  download: { title: 'Download Pattern', action: 'Download', footnote: FREE_AFTERWARD },
  remake: {
    title: 'Another Version',
    action: 'Make this version',
    note: 'It is the quilt that you paid for, even if you have changed the design since. Both versions stay in My Patterns.',
  },
  summary: {
    pages: 'Pages',
    fusibleSheets: 'Fusible sheets',
    difficulty: 'Difficulty',
    notYet: '…',
    working: { title: 'Fabric cost', subtitle: 'Working it out…' },
    failed: 'The pages and fabric cost did not load.',
    tryAgain: 'Try again',
    signIn: {
      title: 'See what it takes',
      subtitle: 'Sign in to see the pages, difficulty and fabric cost before you pay.',
    },
    cost: (cents: number) => `Fabric cost: ${formatMoney(cents)}`,
    fabrics: (count: number, unpriced: number) =>
      unpriced > 0 ? `${counted(count, 'fabric')}, with ${unpriced} not priced` : `See the ${counted(count, 'fabric')}`,
    prices: 'At today’s kit prices',
    notSold: 'Not sold in kits',
    notIncluded: 'Backing and binding are included. Batting, thread and fusible web are not.',
    discontinued: (names: readonly string[]) => ({
      title: `${counted(names.length, 'fabric')} ${names.length === 1 ? 'is' : 'are'} discontinued`,
      message: `Kits no longer include ${wordList(names)}. You can swap in a close match when you order, for no gem.`,
    }),
  },
  wholeShapes: {
    label: SHAPES.whole.title,
    hint: 'Leave this off for a softer quilt. Turn it on to keep the cloth that other pieces hide.',
  },
  refused: (reason: string) => ({ title: 'Too intricate for a pattern', message: `${reason} No gem was spent.` }),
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
    more: 'More',
    letter: (name: string) => ({
      subject: `${name}: quilt pattern`,
      body: 'The pattern is attached. Print it at 100% (actual size), not “fit to page”.',
    }),
  },
  more: {
    title: 'More ways to make it',
    subtitle: 'All free with this pattern',
    mat: { title: 'Files for your cutting mat', subtitle: 'For a Cricut or Silhouette, one mat at a time.' },
    copyShop: { title: 'File for a copy shop', subtitle: 'Both guides on big sheets, to save taping.' },
    paper: (paper: string) => ({ title: `${paper} paper`, subtitle: `The same pattern, laid out for ${paper}.` }),
    making: 'Getting your files ready…',
  },
  mat: {
    title: 'Cutting Mat Files',
    question: 'What size is your mat?',
    size: 'Mat size',
    sizes: {
      '12x12': { title: '12×12 in', subtitle: 'The square mat that comes with most machines.' },
      '12x24': { title: '12×24 in', subtitle: 'The long mat. It takes larger pieces.' },
    },
    about:
      'You get an SVG and a DXF file for each mat, and a key to print that shows which fabric and pieces go on it. We’ll remember your size, and you can change it at any time.',
    printKey: 'Print key',
    export: 'Export files',
  },
  copyShop: {
    title: 'Copy Shop File',
    askFor: {
      letter: 'Ask the shop to print it at 100%, on paper 36 in wide.',
      a4: 'Ask the shop to print it at 100%, on A0 paper.',
    },
    send: 'Send or save',
  },
  outdated: { message: 'Piece numbers follow the updated pattern.', open: 'Open it' },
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
    open: 'Open My Patterns',
    remove: 'Remove from My Patterns',
    outdated: 'Earlier layout',
    downloaded: 'On this device',
    fromGallery: 'From the Gallery',
    reviews: { pending: 'In review', approved: 'In the Gallery', rejected: 'Not accepted for the Gallery' },
  },
} as const;
