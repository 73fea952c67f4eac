import { randomInt } from 'node:crypto';

export const PUBLISHER_HANDLE = 'Pressleaf';
export const ANONYMOUS_HANDLE = 'Anonymous quilter';

export function isReservedHandle(handle: string): boolean {
  const letters = handle.normalize('NFKD').replace(/[^a-z]/gi, '');
  return /pressleaf|^anonymous/i.test(letters);
}

const COLORS = ['Indigo', 'Marigold', 'Teal', 'Coral', 'Sage', 'Plum', 'Amber', 'Russet', 'Violet', 'Jade'];
const SUBJECTS = ['Heron', 'Thimble', 'Fern', 'Bobbin', 'Wren', 'Poppy', 'Spool', 'Willow', 'Otter', 'Stitch'];

const anyOf = (words: string[]): string => words[randomInt(words.length)] ?? '';

/** A first handle owes nothing to the e-mail address. */
export const randomHandle = (): string => `${anyOf(COLORS)}${anyOf(SUBJECTS)}${randomInt(100, 100_000)}`;
