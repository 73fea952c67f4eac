import pluralize from 'pluralize';

const FILLERS = new Set(['a', 'an', 'and', 'in', 'of', 'on', 'the', 'with']);

/** What quilters type, and the word that the library has for it. */
const SYNONYMS = new Map([
  ['xmas', 'christmas'],
  ['puppy', 'dog'],
  ['doggy', 'dog'],
  ['kitty', 'cat'],
  ['kitten', 'cat'],
  ['bunny', 'rabbit'],
  ['pony', 'horse'],
  ['ladybird', 'ladybug'],
  ['fall', 'autumn'],
  ['autumn', 'fall'],
  ['grey', 'gray'],
]);

/** Lower case, with accents and apostrophes dropped. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Fillers are dropped, unless nothing else is left: "an" may be the start of "anchor". */
export function tellingWords(words: readonly string[]): readonly string[] {
  const telling = words.filter(word => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

export function formsOf(word: string): string[] {
  const singular = pluralize.singular(word);
  const synonym = SYNONYMS.get(word) ?? SYNONYMS.get(singular);
  return [...new Set([word, singular, pluralize.plural(singular), synonym ?? word])];
}

/** The word as it would be without one slip: two letters swapped, one too many, or a double typed once. */
export const withoutOneSlip = (word: string): string[] =>
  [...word].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [before + after.slice(0, 1) + letter + after.slice(1), before + after, before + letter + letter + after];
  });
