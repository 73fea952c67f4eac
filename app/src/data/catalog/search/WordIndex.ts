import SearchableMap from 'minisearch/SearchableMap';
import { Speller, withoutOneSlip } from './spelling';
import { formsOf, synonymsOf, withoutFillers, wordsOf } from './words';

/** An item's phrases, in up to three groups from the most important (its title) to the least. */
type PhrasesOf<Item> = (item: Item) => readonly (readonly string[])[];

/** A score for each item, by its place in the list. */
type Scores = Map<number, number>;

interface Match {
  /** The word that was looked up, which is not the typed one if its spelling was corrected. */
  readonly word: string;
  readonly scores: Scores;
}

export interface Found<Item> {
  readonly items: Item[];
  /** What was looked up instead, if the query as typed matched nothing. */
  readonly guess?: string;
}

const GROUP_WEIGHTS = [12, 5, 2];
/** "Rose" is more a rose than "Rose of Sharon" is. */
const WHOLE_PHRASE = 2;
/** A finished word, even in a tag, comes before a longer one that only begins the same way. */
const WHOLE_WORD = 8;
const SYNONYM = 4;
const SHORTEST_WITH_TYPO = 3;
const SHORTEST_START_WITH_TYPO = 6;
const MOST_QUERY_WORDS = 8;

/**
 * Search as you type, forgiving of case, plurals and misspellings. It takes only the word tree from MiniSearch, whose
 * ranking builds several objects for each hit: too slow without a JIT when one letter matches half of the library.
 */
export class WordIndex<Item> {
  private readonly words = new SearchableMap<Scores>();
  private readonly speller = new Speller();
  /** How to write each phrase that is filed run together. */
  private readonly spacedPhrases = new Map<string, string>();

  constructor(
    private readonly items: readonly Item[],
    phrasesOf: PhrasesOf<Item>,
  ) {
    // Tags and categories recur, so each phrase is split and looked up once.
    const entriesByPhrase = new Map<string, Scores[]>();
    items.forEach((item, place) =>
      phrasesOf(item).forEach((phrases, group) => {
        const weight = GROUP_WEIGHTS[group] ?? 1;
        for (const phrase of phrases) {
          const entries = entriesByPhrase.get(phrase) ?? this.entriesFor(phrase);
          entriesByPhrase.set(phrase, entries);
          entries.forEach((scores, index) =>
            scores.set(place, (scores.get(place) ?? 0) + weight * (index === 0 ? WHOLE_PHRASE : 1)),
          );
        }
      }),
    );
  }

  /** Items that match every word as it is spelled, the best first. */
  matching(query: string): Item[] {
    const typed = wordsOf(query);
    const scores = inCommon(this.matchEach(typed));
    // "light house" finds the lighthouse.
    if (typed.length > 1) raise(scores, this.matchSpelling(typed.join('')), typed.length + 1);
    return this.ranked(scores);
  }

  /** The matching items or, if there are none, a guess: it corrects some words and leaves others out. */
  search(query: string): Found<Item> {
    const items = this.matching(query);
    // A long number, such as a SKU, is never guessed at.
    if (items.length > 0 || /\d{3}/.test(query)) return { items };
    const matches = this.matchEach(wordsOf(query));
    const kept = thoseThatAgree(matches.map(match => (match.scores.size > 0 ? match : this.corrected(match))));
    const guess = kept.map(({ word }) => this.spacedPhrases.get(word) ?? word).join(' ');
    return guess ? { items: this.ranked(inCommon(kept)), guess } : { items: [] };
  }

  /** Scores are few and small, so sorting one packed number for each hit needs no comparing function. */
  private ranked(scores: Scores): Item[] {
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

  /** First the whole phrase, run together for "bluejay" and "pl1101", and then each of its words. */
  private entriesFor(phrase: string): Scores[] {
    const words = wordsOf(phrase);
    const filed = words.length > 1 ? [words.join(''), ...words] : words;
    if (words.length > 1) this.spacedPhrases.set(words.join(''), phrase.toLowerCase());
    return filed.map(word =>
      this.words.fetch(word, () => {
        this.speller.learn(word);
        return new Map();
      }),
    );
  }

  private matchEach(typed: readonly string[]): Match[] {
    return withoutFillers(typed.slice(0, MOST_QUERY_WORDS)).map(word => ({ word, scores: this.matchSpelling(word) }));
  }

  private matchSpelling(word: string): Scores {
    const scores: Scores = new Map();
    for (const entry of this.words.atPrefix(word).values()) raise(scores, entry, 1);
    for (const form of formsOf(word)) raise(scores, this.words.get(form), WHOLE_WORD);
    for (const synonym of synonymsOf(word)) raise(scores, this.words.get(synonym), SYNONYM);
    return scores;
  }

  private corrected(match: Match): Match {
    const typed = match.word;
    if (typed.length < SHORTEST_WITH_TYPO) return match;
    const word =
      this.speller.correct(typed) ??
      withoutOneSlip(typed).find(
        start => start.length >= SHORTEST_START_WITH_TYPO && this.words.atPrefix(start).size > 0,
      );
    return word ? { word, scores: this.matchSpelling(word) } : match;
  }
}

function raise(scores: Scores, entry: Scores | undefined, factor: number): void {
  entry?.forEach((weight, place) => {
    if (weight * factor > (scores.get(place) ?? 0)) scores.set(place, weight * factor);
  });
}

/** The items that every word matches, with their scores added up. */
function inCommon([first, ...others]: readonly Match[]): Scores {
  const scores = first && others.length === 0 ? first.scores : new Map(first?.scores);
  for (const other of others) {
    scores.forEach((score, place) => {
      const more = other.scores.get(place);
      if (more) scores.set(place, score + more);
      else scores.delete(place);
    });
  }
  return scores;
}

/** As many of the words as still match something together. It works back from the last, which is usually the subject. */
const thoseThatAgree = (matches: readonly Match[]): Match[] =>
  matches.reduceRight<Match[]>((kept, match) => (inCommon([match, ...kept]).size > 0 ? [match, ...kept] : kept), []);
