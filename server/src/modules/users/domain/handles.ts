import { randomInt } from 'node:crypto';
import {
  assignIncrementingIds,
  pattern,
  RegExpMatcher,
  resolveConfusablesTransformer,
  resolveLeetSpeakTransformer,
  skipNonAlphabeticTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';

export const PUBLISHER_HANDLE = 'Pressleaf';
export const ANONYMOUS_HANDLE = 'Anonymous quilter';

/** Words that claim authority anywhere in a handle, however they are spelled: "M0derator", "Press-Leaf Team". */
const staffWords = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds([pattern`press?eaf`, pattern`moderator`, pattern`administrator`]),
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    resolveLeetSpeakTransformer(),
    toAsciiLowerCaseTransformer(),
    skipNonAlphabeticTransformer(),
  ],
});

/** Words that claim it only when the handle has no others, so that "Stafford" and "Mod Quilter" stay free. */
const STAFF_TITLE =
  /^(the|gallery|site|app|customer)?(admins?|mods?|moderation|staff|support|publisher|official|team)+$/i;

/** Whether other quilters could take the handle's owner for staff, or for a deleted account. */
export function isReservedHandle(handle: string): boolean {
  const letters = handle.normalize('NFKD').replace(/\P{L}/gu, '');
  return (
    staffWords.hasMatch(handle) ||
    staffWords.hasMatch(letters) ||
    STAFF_TITLE.test(letters) ||
    /^anonymous/i.test(letters)
  );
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

/** A new account's handle is random, so that it reveals nothing of the e-mail address. */
export const randomHandle = (): string => `${anyOf(COLORS)}${anyOf(SUBJECTS)}${randomInt(100, 100_000)}`;
