import { distance } from 'fastest-levenshtein';

/** Spellings that sound alike, each with the one that stands for them. Vowels are what people get wrong most. */
const SOUNDS = [
  [/ph/g, 'f'],
  [/^pt/, 't'],
  [/hua/g, 'wa'],
  [/chr/g, 'kr'],
  [/(s?ch|sh)+s?/g, 'x'],
  [/c(?=[eiy])|z/g, 's'],
  [/ck?|q/g, 'k'],
  [/h/g, ''],
  [/[aeiouy]+/g, 'a'],
  [/(.)\1/g, '$1'],
] as const;

const soundOf = (word: string): string => SOUNDS.reduce((text, [from, to]) => text.replace(from, to), word);

/** The first letters that the word could be meant to have: "kardinal" may begin with a c. */
const likelyInitials = (word: string): string =>
  ['cks', 'fpt', 'gj', 'aeiou'].find(alike => alike.includes(word.charAt(0))) ?? word.charAt(0);

/** The word as it would be without one slip: two letters swapped, one too many, or a double typed once. */
export const withoutOneSlip = (word: string): string[] =>
  [...word].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [before + after.slice(0, 1) + letter + after.slice(1), before + after, before + letter + letter + after];
  });

const lettersOf = (word: string): string => [...word].sort().join('');

/** In a short word they carry the meaning: a truck is not a track. */
const firstVowelsOf = (word: string): string | undefined => /[aeiou]+/.exec(word)?.[0];

const KEYBOARD = 'qwertyuiop asdfghjkl zxcvbnm';

/** Whether each wrong letter is on the key beside the right one. */
const isNearMiss = (typed: string, word: string): boolean =>
  [...typed].every((letter, at) => Math.abs(KEYBOARD.indexOf(letter) - KEYBOARD.indexOf(word.charAt(at))) <= 1);

/** How unlikely it is that someone meant `word` and typed this, or Infinity if it is not believable. */
function unlikelihood(typed: string, word: string): number {
  const { length } = typed;
  const edits = Math.abs(word.length - length) > 2 ? Infinity : distance(typed, word);
  if (edits > (length < 7 ? 2 : 4)) return Infinity;
  const isSameWord = length > 5 || (edits === 1 && firstVowelsOf(word) === firstVowelsOf(typed));
  const soundsAlike = isSameWord && soundOf(word) === soundOf(typed);
  if (soundsAlike || lettersOf(word) === lettersOf(typed)) return withoutOneSlip(typed).includes(word) ? 0 : edits / 4;
  if (length >= 8) return edits <= 2 ? edits : Infinity;
  // A short word with one letter changed is usually another word: "truck" is no mistake for "trunk" or "trick".
  const isSlip = edits === 1 && (word.length === length ? isSameWord && isNearMiss(typed, word) : length > 4);
  return isSlip ? 1 : Infinity;
}

/** One bit for each letter that the word has. */
function letterBitsOf(word: string): number {
  let bits = 0;
  for (let at = 0; at < word.length; at++) bits |= 1 << (word.charCodeAt(at) % 32);
  return bits;
}

const MOST_UNSHARED_LETTERS = 3;

function sharesMostLetters(oneBits: number, otherBits: number): boolean {
  let unshared = oneBits ^ otherBits;
  for (let count = 0; count < MOST_UNSHARED_LETTERS; count++) unshared &= unshared - 1;
  return unshared === 0;
}

export class Speller {
  private readonly byInitial = new Map<string, { word: string; bits: number }[]>();

  learn(word: string): void {
    const words = this.byInitial.get(word.charAt(0)) ?? [];
    words.push({ word, bits: letterBitsOf(word) });
    this.byInitial.set(word.charAt(0), words);
  }

  /** The known word that a misspelled one most likely stands for. */
  correct(typed: string): string | undefined {
    const typedBits = letterBitsOf(typed);
    // Weighing a word is slow without a JIT, so most are ruled out by their letters alone.
    return [...likelyInitials(typed)]
      .flatMap(initial => this.byInitial.get(initial)?.filter(({ bits }) => sharesMostLetters(bits, typedBits)) ?? [])
      .map(({ word }) => ({ word, score: unlikelihood(typed, word) }))
      .filter(({ score }) => score < Infinity)
      .sort((a, b) => a.score - b.score)[0]?.word;
  }
}
