import { counted, formatInches, formatMoney, type Fabric } from '@pressleaf/core';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ListedMotif } from '../../data/catalog';

const NO_BREAK_SPACE = '\u00a0';
const MOST_PIECES = { easy: 6, intermediate: 18 };

const pieces = (count: number): string => counted(count, 'piece');

const spoken = (...parts: (string | false)[]): string => parts.filter(Boolean).join(', ');

export const pickerStrings = {
  all: 'All',
  recent: 'Recent',
  clearSearch: 'Clear search',
  closerLook: 'Closer look',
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
  takes: ({ pieceCount, fabricCount }: ListedMotif) =>
    `${pieces(pieceCount)}, ${counted(fabricCount, 'fabric').replace(' ', NO_BREAK_SPACE)}`,
  difficulty: (count: number) =>
    count <= MOST_PIECES.easy ? 'Easy' : count <= MOST_PIECES.intermediate ? 'Intermediate' : 'Advanced',
  credit: (artist: string) => `Artwork by ${artist}`,
  unavailable: 'That motif could not be opened. Check your connection, then try again.',
  empty: {
    search: (query: string) => `No motifs match “${query}”. Try a simpler word, like bird or leaf.`,
    new: 'New motifs arrive each month. They will appear here once you are online.',
    recent: 'Motifs that you add to a quilt will wait here for next time.',
    starred: 'Hold a motif, then tap Star to keep it here.',
  },
} as const;

export const fabricStrings = {
  search: 'Search fabrics',
  searchHint: 'Name or SKU',
  shelves: 'Color families',
  inQuilt: 'In this quilt',
  discontinued: 'Discontinued',
  discontinuedNote: 'You can still design with it, but kits no longer include it.',
  use: 'Use this fabric',
  swatch: ({ name, discontinued }: Fabric) => spoken(name, discontinued && 'discontinued'),
  closerLook: ({ name }: Fabric) => `Closer look at ${name}`,
  skuAndPrice: ({ sku, pricePerYardCents }: Fabric) => `${sku} · ${formatMoney(pricePerYardCents)} a yard`,
  skuDiscontinued: ({ sku }: Fabric) => `${sku} · Discontinued`,
  facts: { sku: 'SKU', price: 'Price a yard', maker: 'Maker', repeat: 'Repeat' },
  repeat: (inches: number) => `${formatInches(inches)} in`,
  empty: {
    search: (query: string) => `No fabrics match “${query}”. Try a color, a name or a SKU.`,
    recent: 'Fabrics that you choose will wait here for next time.',
  },
} as const;
