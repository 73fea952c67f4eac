import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

/** What quilters really write about, but the library's word list would flag. A term covers its plural too. */
const INNOCENT_TERMS = {
  plants: ['pussy willow', 'pussy toes', 'cockscomb', 'rapeseed', 'shiitake'],
  birds: ['blue tit', 'coal tit', 'crested tit', 'marsh tit', 'willow tit', 'tailed tit', 'footed boob', 'dickcissel'],
  animals: ['pussy cat', 'shitzu', 'moby dick'],
  sewing: ['fagoting', 'faggoting', 'retardant', 'assort'],
  sayings: ['tit for tat', 'annals'],
};

const spellingsOf = (term: string): string[] => [' ', '-', ''].map(joint => term.replaceAll(' ', joint));

const { blacklistedTerms, whitelistedTerms = [] } = englishDataset.build();
const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...new Set(Object.values(INNOCENT_TERMS).flat().flatMap(spellingsOf))],
});

/** Finds English profanity and slurs, also when they are disguised, as with digits for letters. */
export const isAbusive = (text: string): boolean => matcher.hasMatch(text);
