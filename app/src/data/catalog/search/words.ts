import pluralize from 'pluralize';

/** Words that say nothing about what is wanted, as in "a quilt pattern for Valentine's Day". */
const FILLERS = new Set([
  ...['a', 'an', 'and', 'day', 'for', 'in', 'my', 'of', 'on', 'or', 'the', 'very', 'with'],
  ...['applique', 'batik', 'color', 'colour', 'design', 'fabric', 'motif', 'pattern', 'picture', 'quilt'].flatMap(
    noun => [noun, `${noun}s`],
  ),
]);

/** What quilters type, and the word that the library has for it. */
const SYNONYMS = new Map(
  Object.entries({
    autumn: ['fall'],
    cat: ['kitty', 'kitten'],
    child: ['kid', 'grandchild', 'grandkid'],
    christmas: ['xmas'],
    dark: ['deep', 'darker'],
    dog: ['puppy', 'doggy', 'doggie'],
    easy: ['beginner', 'simple', 'quick'],
    faith: ['religious', 'religion'],
    fall: ['autumn'],
    fourth: ['4th'],
    flower: ['floral'],
    gray: ['grey'],
    kid: ['child'],
    light: ['pale', 'lighter'],
    ocean: ['sea'],
    rabbit: ['bunny'],
    horse: ['pony'],
    insect: ['bug'],
    ladybug: ['ladybird'],
    medium: ['mid'],
    sea: ['ocean'],
    vegetable: ['veggie', 'veggies'],
  }).flatMap(([ours, typed]) => typed.map(word => [word, ours] as const)),
);

/** Lower case, with accents and apostrophes dropped. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Fillers are dropped, unless nothing else is left: "an" may be the start of "anchor". */
export function withoutFillers(words: readonly string[]): readonly string[] {
  const rest = words.filter(word => !FILLERS.has(word));
  return rest.length > 0 ? rest : words;
}

/** As typed, in the singular and in the plural. */
export function formsOf(word: string): string[] {
  const singular = pluralize.singular(word);
  return [...new Set([word, singular, pluralize.plural(singular)])];
}

export function synonymsOf(word: string): string[] {
  const synonym = SYNONYMS.get(word) ?? SYNONYMS.get(pluralize.singular(word));
  return synonym ? formsOf(synonym) : [];
}
