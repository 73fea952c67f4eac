import { LIMITS } from '../limits';
import type { Alphabet } from '../schema/alphabet';

const LINE_LENGTH = 40;
const MOST_LINES = 8;

/** Marks that keyboards type, each list after the plainer mark that stands in when an alphabet lacks them. */
const STAND_INS: readonly (readonly [plain: string, typed: string])[] = [
  ["'", '‘’‚‛‹›′`´ʼʻ〈〉'],
  ['"', '“”„‟«»″「」『』《》〝〞〟'],
  ['-', '‐‑‒–—―−'],
  ['...', '…⋯'],
];

/** Soft hyphens, joiners and direction marks, which arrive by pasting. */
const UNSEEN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f]|\ufe0f/g;

/** Typed text as it will be set: in the alphabet's own marks, with single spaces and no blank lines at either end. */
export function tidyLettering(typed: string, { glyphs }: Alphabet): string {
  const known = [...typed.replace(UNSEEN, '')].map(mark =>
    glyphs[mark] ? mark : (STAND_INS.find(([, marks]) => marks.includes(mark))?.[0] ?? mark),
  );
  const lines = known
    .join('')
    .normalize('NFKC')
    .trim()
    .split(/\r\n|[\n\r\u2028\u2029]/);
  return lines.map(line => line.trim().replace(/\s+/g, ' ')).join('\n');
}

/** Why the text cannot be set in this alphabet, if it cannot. */
export function letteringProblem(typed: string, alphabet: Alphabet): string | null {
  const text = tidyLettering(typed, alphabet);
  const lines = text.split('\n');
  if (text === '') return 'Type a word to add';
  if (text.length > LIMITS.letteringLength) return `Use at most ${LIMITS.letteringLength} characters`;
  if (lines.length > MOST_LINES) return `Use at most ${MOST_LINES} lines`;
  if (lines.some(line => line.length > LINE_LENGTH)) return `Use at most ${LINE_LENGTH} characters in a line`;
  const unknown = new Set([...text].filter(character => /\S/.test(character) && !alphabet.glyphs[character]));
  return unknown.size > 0 ? `This alphabet has no ${[...unknown].join(' ')}` : null;
}
