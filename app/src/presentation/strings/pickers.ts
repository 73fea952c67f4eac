import { counted, formatInches, formatMoney, type Difficulty, type MotifSummary } from '@pressleaf/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ListedMotif } from '../../data/catalog';
import { isSold, type ListedFabric } from '../../data/catalog/ownListings';
import { myFabricStrings } from './shelves';

const NO_BREAK_SPACE = '\u00a0';

const pieces = (count: number): string => counted(count, 'piece');

const spoken = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(', ');

export const pickerStrings = {
  all: 'All',
  recent: 'Recent',
  clearSearch: 'Clear search',
  closerLook: 'Closer look',
  difficulty: 'Difficulty',
  anyDifficulty: 'Any',
  guessed: (query: string, guess: string) => `Nothing matches “${query}”. Our best guess is “${guess}”.`,
  withCount: (label: string, count: number) => `${label} · ${count}`,
} as const;

export const motifStrings = {
  title: 'Motifs',
  hint: 'Tap to add. Hold for a closer look.',
  search: 'Search motifs',
  shelves: 'Motif categories',
  new: 'New',
  starred: 'Starred',
  star: 'Star',
  unstar: 'Unstar',
  add: 'Add to quilt',
  month: (date: string) => format(parseISO(date), 'MMMM yyyy'),
  pieces,
  tile: ({ title, pieceCount, isNew }: ListedMotif, isStarred: boolean) =>
    spoken(title, pieces(pieceCount), isNew && 'new', isStarred && 'starred'),
  facts: { size: 'Size', smallest: 'Smallest to cut', difficulty: 'Difficulty', takes: 'Takes' },
  takes: ({ pieceCount, fabricCount }: MotifSummary) =>
    `${pieces(pieceCount)}, ${counted(fabricCount, 'fabric').replace(' ', NO_BREAK_SPACE)}`,
  withScenery: 'With its scenery',
  companions: 'Goes with',
  credit: (artist: string) => `Artwork by ${artist}`,
  unavailable: 'That motif could not be opened. Check your connection, then try again.',
  empty: {
    search: (query: string) => `No motifs match “${query}”. Try a simpler word, like bird or leaf.`,
    difficulty: (difficulty: Difficulty, others: number) =>
      `Nothing here is ${difficulty.toLowerCase()}. Tap Any to see ${counted(others, 'other motif')}.`,
    new: 'New motifs arrive each month. They will appear here once you are online.',
    recent: 'Motifs that you add to a quilt will wait here for next time.',
    starred: 'Hold a motif, then tap Star to keep it here.',
  },
} as const;

export const fabricStrings = {
  search: 'Search fabrics',
  searchHint: 'Color, use, name or SKU',
  shelves: 'Color families',
  namesakes: 'Only the name matches',
  inQuilt: 'In this quilt',
  discontinued: 'Discontinued',
  discontinuedNote: 'You can still design with it, but kits no longer include it.',
  use: 'Use this fabric',
  swatch: ({ name, discontinued }: ListedFabric) => spoken(name, discontinued && 'discontinued'),
  closerLook: ({ name }: ListedFabric) => `Closer look at ${name}`,
  howSold: (fabric: ListedFabric) => {
    if (!isSold(fabric)) return myFabricStrings.yours;
    return `${fabric.sku} · ${fabric.discontinued ? 'Discontinued' : `${formatMoney(fabric.pricePerYardCents)} a yard`}`;
  },
  facts: { sku: 'SKU', price: 'Price a yard', maker: 'Maker', repeat: 'Repeat' },
  repeat: (inches: number) => `${formatInches(inches)} in`,
  empty: {
    search: (query: string) => `No fabrics match “${query}”. Try a color like light blue, or a use like fur.`,
    recent: 'Fabrics that you choose will wait here for next time.',
  },
} as const;
