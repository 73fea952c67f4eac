import { motifDifficulty } from '@pressleaf/core';
import memoizeOne from 'memoize-one';
import { motifsByCategory } from '../shelves';
import type { ListedMotif } from '../types';
import { WordIndex, type Found } from './WordIndex';
import { wordsOf } from './words';

/** What is true of every motif in a category whose name is not: "cat" must not find all of Dogs and cats. */
const CATEGORY_WORDS = new Map(
  Object.entries({
    'Wild animals': ['wild animal', 'wildlife'],
    'Dogs and cats': ['pet', 'animal'],
    'Farm and pets': ['animal'],
    'Sea and shore': ['sea'],
    'Insects and pond': [],
    'Leaves and plants': ['plant', 'botanical'],
    'Land, water and sky': ['scenery', 'nature'],
    'Buildings and boats': [],
    'Babies and children': ['baby', 'child'],
    'Dinosaurs and fantasy': [],
    'Hobbies, music and sports': ['hobby'],
    'Kitchen and garden': [],
    'Fruit and harvest': ['harvest', 'food'],
    'Holidays and home': ['holiday'],
    'Occasions and faith': ['occasion'],
    'Folk and medallions': ['folk art', 'medallion'],
    'Parts and borders': ['part'],
  }),
);

/** The first tag says what a motif is, as does a category of one word, so these outrank the other tags. */
function motifPhrases(motif: ListedMotif): string[][] {
  const { title, category, tags, pack } = motif;
  const isKind = !category.includes(' ');
  const categoryWords = isKind ? [] : (CATEGORY_WORDS.get(category) ?? [category]);
  return [
    [title],
    isKind ? [category, ...tags.slice(0, 1)] : tags.slice(0, 1),
    [...tags.slice(1), ...categoryWords, motifDifficulty(motif), ...(pack ? [pack.title] : [])],
  ];
}

/** Builds the index, once for each list, and gives the function that searches it. */
export const motifSearch = memoizeOne((motifs: readonly ListedMotif[]) => {
  const index = new WordIndex(motifs, motifPhrases);
  const categories = new Map([...motifsByCategory(motifs)].map(([name, items]) => [wordsOf(name).join(), items]));
  return (query: string): Found<ListedMotif> => {
    const words = wordsOf(query);
    const items = words.length > 1 && categories.get(words.join());
    return items ? { items } : index.search(query);
  };
});
