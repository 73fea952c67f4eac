import type { Motif } from '@pressleaf/core';
import bundledMotifs from '@pressleaf/library/catalog/motifs.json';
import fc from 'fast-check';
import { listMotifs } from '../../src/data/catalog/listing';
import { motifSearch } from '../../src/data/catalog/search/motifSearch';
import { aBundle, aMotif } from './artwork';

const titled = (title: string, category: string, ...tags: string[]): Motif => aMotif(title, { title, category, tags });

const motifs = listMotifs(
  aBundle([
    titled('Ruby-throated Hummingbird', 'Birds', 'garden', 'flower'),
    titled('Canada Goose', 'Birds'),
    titled('Blue Jay', 'Birds'),
    titled('Howling Wolf', 'Wild animals', 'moon'),
    titled('Bull Moose', 'Wild animals'),
    titled('Beagle', 'Farm and pets', 'dog'),
    titled('Sleeping Puppy', 'Farm and pets'),
    titled('Cattails', 'Leaves and plants'),
    titled('Tabby Cat', 'Farm and pets'),
    titled('Lady’s Slipper', 'Flowers', 'garden'),
    titled('Piñon Pine', 'Trees'),
    titled('Full Moon', 'Land, water and sky'),
    titled('Lighthouse', 'Buildings and boats'),
    titled('Anchor', 'Buildings and boats'),
    titled('Stocking', 'Holidays and home', 'christmas'),
  ]),
  new Map(),
);
const titlesFor = (query: string) => motifSearch(motifs)(query).items.map(motif => motif.title);

describe('motif search', () => {
  it.each([
    'HUMMINGBIRD',
    ' hum ',
    'humingbird',
    'humingbirds',
    'huming',
    'hummingbrid',
    'hummingberd',
    'humming bird',
  ])('finds the hummingbird by "%s"', query => expect(titlesFor(query)).toEqual(['Ruby-throated Hummingbird']));

  it.each([
    ['xmas', ['Stocking']],
    ['X-mas', ['Stocking']],
    ['puppies', ['Sleeping Puppy', 'Beagle']],
    ['geese', ['Canada Goose']],
    ['wolves', ['Howling Wolf']],
    ['moose', ['Bull Moose']],
    ['bluejay', ['Blue Jay']],
    ['light house', ['Lighthouse']],
    ["lady's slipper", ['Lady’s Slipper']],
    ['lady slipper', ['Lady’s Slipper']],
    ['pinon', ['Piñon Pine']],
    ['an', ['Anchor', 'Beagle', 'Sleeping Puppy', 'Tabby Cat', 'Howling Wolf', 'Bull Moose']],
    ['bird in the garden', ['Ruby-throated Hummingbird']],
    ['cat', ['Tabby Cat', 'Cattails']],
    ['moon', ['Full Moon', 'Howling Wolf']],
    ['flowers', ['Lady’s Slipper', 'Ruby-throated Hummingbird']],
    ['dgo', ['Beagle']],
    ['submarine', []],
    ['mouse', []],
    ['farm and pets', ['Beagle', 'Sleeping Puppy', 'Tabby Cat']],
    ['?!', []],
    ['constructor', []],
  ])('answers "%s" with %j', (query, titles) => expect(titlesFor(query)).toEqual(titles));

  it.each([
    ['mooses', undefined],
    ['hum', undefined],
    ['a quilt pattern of a wolf', undefined],
    ['humingbird', 'hummingbird'],
    ['tabby kat', 'tabby cat'],
    ['purple moose', 'moose'],
    ['howling wolf on a surfboard', 'howling wolf'],
  ])('owns up to a guess for "%s": %s', (query, guess) => {
    expect(motifSearch(motifs)(query)).toEqual({ items: expect.arrayContaining([expect.anything()]), guess });
  });

  it('takes any text, and lists no motif twice', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), query => {
        const titles = titlesFor(query);
        expect(new Set(titles).size).toBe(titles.length);
      }),
    );
  });

  it('keeps each bundled motif in sight at every keystroke of its title', () => {
    const library = listMotifs({ motifSummaries: bundledMotifs }, new Map());
    const search = motifSearch(library);
    const lost = library.flatMap(motif =>
      [...motif.title]
        .map((_, end) => motif.title.slice(0, end + 1))
        .filter(typed => !search(typed).items.includes(motif)),
    );
    expect(library.length).toBeGreaterThan(0);
    expect(lost).toEqual([]);
  });
});
