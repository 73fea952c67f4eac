import { randomInt } from 'node:crypto';

export const PUBLISHER_HANDLE = 'Pressleaf';
export const ANONYMOUS_HANDLE = 'Anonymous quilter';

export function isReservedHandle(handle: string): boolean {
  const letters = handle.normalize('NFKD').replace(/[^a-z]/gi, '');
  return /pressleaf|^anonymous/i.test(letters);
}

/** A GLOB pattern for the handle in any letter case. SQLite's own NOCASE knows only A to Z. */
export const inAnyCase = (handle: string): string =>
  handle.replace(/\p{L}/gu, letter => {
    const cases = [letter, letter.toLowerCase(), letter.toUpperCase()];
    return `[${cases.filter(each => each.length === letter.length).join('')}]`;
  });

const COLORS = ['Indigo', 'Marigold', 'Teal', 'Coral', 'Sage', 'Plum', 'Amber', 'Russet', 'Violet', 'Jade'];
const SUBJECTS = ['Heron', 'Thimble', 'Fern', 'Bobbin', 'Wren', 'Poppy', 'Spool', 'Willow', 'Otter', 'Stitch'];

const anyOf = (words: string[]): string => words[randomInt(words.length)] ?? '';

/** A first handle owes nothing to the e-mail address. */
export const randomHandle = (): string => `${anyOf(COLORS)}${anyOf(SUBJECTS)}${randomInt(100, 100_000)}`;
