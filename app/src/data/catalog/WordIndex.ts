import SearchableMap from 'minisearch/SearchableMap';
import { formsOf, tellingWords, withoutOneSlip, wordsOf } from './words';

/** An item's phrases, in groups from the most telling (its title) to the least. */
type PhrasesOf<Item> = (item: Item) => readonly (readonly string[])[];

/** A score for each item, by its place in the list. */
type Scores = Map<number, number>;

const GROUP_WEIGHTS = [8, 4, 3, 1];
const WHOLE_WORD = 3;
const SHORTEST_WITH_TYPO = 3;
const MOST_QUERY_WORDS = 8;

/**
 * Search as you type, forgiving of case, plurals and one typo. It takes only the word tree from MiniSearch, whose
 * ranking builds several objects for each hit: too slow without a JIT when one letter matches half of the library.
 */
export class WordIndex<Item> {
  private readonly words = new SearchableMap<Scores>();

  constructor(
    private readonly items: readonly Item[],
    phrasesOf: PhrasesOf<Item>,
  ) {
    // Tags and categories recur, so each phrase is split and looked up once.
    const entriesByPhrase = new Map<string, Scores[]>();
    items.forEach((item, place) =>
      phrasesOf(item).forEach((phrases, group) => {
        for (const phrase of phrases) {
          const entries = entriesByPhrase.get(phrase) ?? this.entriesFor(phrase);
          entriesByPhrase.set(phrase, entries);
          for (const scores of entries) if (!scores.has(place)) scores.set(place, GROUP_WEIGHTS[group] ?? 1);
        }
      }),
    );
  }

  /** Items that match every word, the best first. */
  search(query: string): Item[] {
    const typed = wordsOf(query).slice(0, MOST_QUERY_WORDS);
    const [first, ...others] = tellingWords(typed).map(word => this.matchWord(word));
    const scores: Scores = first ?? new Map();
    for (const other of others) {
      scores.forEach((score, place) => {
        const more = other.get(place);
        if (more) scores.set(place, score + more);
        else scores.delete(place);
      });
    }
    // "light house" finds the lighthouse.
    if (typed.length > 1) raise(scores, this.matchSpelling(typed.join('')), typed.length + 1);

    // Scores are few and small, so sorting one packed number for each hit needs no comparing function.
    const count = this.items.length;
    const packed: number[] = [];
    scores.forEach((score, place) => packed.push(place - score * count));
    const found: Item[] = [];
    Int32Array.from(packed)
      .sort()
      .forEach(rank => {
        const item = this.items[((rank % count) + count) % count];
        if (item) found.push(item);
      });
    return found;
  }

  /** A phrase is also filed run together, for "bluejay" and "pl1101". */
  private entriesFor(phrase: string): Scores[] {
    const words = wordsOf(phrase);
    const filed = words.length > 1 ? [...tellingWords(words), words.join('')] : words;
    return filed.map(word => this.words.fetch(word, () => new Map()));
  }

  private matchSpelling(word: string): Scores {
    const scores = this.matchStart(word, new Map());
    for (const form of formsOf(word)) raise(scores, this.words.get(form), WHOLE_WORD);
    return scores;
  }

  private matchStart(start: string, scores: Scores): Scores {
    for (const entry of this.words.atPrefix(start).values()) raise(scores, entry, 1);
    return scores;
  }

  /** Typos are tried only when the spelling finds nothing, so "moose" brings no goose. A number is never guessed at. */
  private matchWord(word: string): Scores {
    const scores = this.matchSpelling(word);
    if (scores.size > 0 || word.length < SHORTEST_WITH_TYPO || /\d/.test(word)) return scores;
    for (const form of formsOf(word)) {
      this.words.fuzzyGet(form, 1).forEach(([entry]) => raise(scores, entry, WHOLE_WORD));
      for (const mended of withoutOneSlip(form)) raise(scores, this.words.get(mended), WHOLE_WORD);
    }
    for (const mended of withoutOneSlip(word)) if (mended.length > SHORTEST_WITH_TYPO) this.matchStart(mended, scores);
    return scores;
  }
}

function raise(scores: Scores, entry: Scores | undefined, factor: number): void {
  entry?.forEach((weight, place) => {
    if (weight * factor > (scores.get(place) ?? 0)) scores.set(place, weight * factor);
  });
}
