import { BACKDROP_TAG, groupBy, sumOf } from '@pressleaf/core';
import memoizeOne from 'memoize-one';
import type { ListedMotif } from './types';

/** Tags that name a place, pastime or occasion. Those on one line count as the same. Colors and poses say nothing here. */
const THEMES = [
  'woodland, forest, north woods, lodge',
  'pond, marsh, wetland, swamp',
  'lake',
  'river, stream',
  'ocean, sea',
  'reef, underwater',
  'beach, seaside',
  'nautical, coast, harbor',
  'farm, barnyard, pasture, countryside',
  'western, ranch, rodeo',
  'desert, southwest',
  'mountain, alpine, rocky mountains',
  'meadow, prairie, wildflower',
  'garden, cottage garden, gardening, pollinator',
  'backyard',
  'safari, savanna',
  'jungle, rainforest',
  'tropical, hawaii, hawaiian',
  'arctic, antarctic, snow',
  'japanese, zen',
  'australia',
  'night, celestial, night sky',
  'sky, weather, aircraft',
  'rain, april showers',
  'space, outer space',
  'camping, hiking',
  'fishing, angler',
  'construction',
  'road trip, automobile, highway, dirt road',
  'railroad',
  'vehicle',
  'landscape',
  'home',
  'emergency, first responder',
  'dinosaur, dino, lava',
  'fairy tale, fantasy',
  'pirate, pirates, desert island',
  'circus, carnival, fair, county fair',
  'baby shower, newborn',
  'nursery, toy',
  'dog, puppy, canine',
  'cat, kitty',
  'pet',
  'sewing, knitting, craft',
  'music',
  'ballet, dance',
  'sport, game',
  'school, library',
  'kitchen, baking, dessert',
  'tea',
  'fruit, orchard',
  'vegetable',
  'picnic, cookout',
  'folk art, traditional, pennsylvania dutch',
  'shape',
  'border, lettering',
  'family',
  'faith, christian',
  'jewish',
  'muslim, islamic',
  'wedding',
  'birthday, party',
  'valentine, love',
  'irish',
  'easter',
  'fiesta',
  'patriotic',
  'halloween',
  'thanksgiving, harvest',
  'christmas',
  'spring',
  'summer',
  'autumn, fall',
  'winter',
];

/** A motif with the first tag is offered a part with the second, to sit on or to be finished with. */
const PARTS_NEEDED = [
  ['songbird', 'limb'],
  ['parrot', 'limb'],
  ['owl', 'perch'],
  ['perch', 'songbird'],
  ['flower head', 'flower stem'],
  ['stem', 'flower head'],
  ['corner', 'edging'],
  ['edging', 'corner'],
] as const;

const MOST = { companions: 10, parts: 4, subjectsWeighed: 16, backdrops: 3, ofOneCategory: 3 };

const THEME_OF_TAG = new Map(THEMES.flatMap(theme => theme.split(', ').map(tag => [tag, theme] as const)));

const themesOf = ({ title, tags }: ListedMotif): string[] => [
  ...new Set([...tags, ...title.toLowerCase().split(' ')].flatMap(tag => THEME_OF_TAG.get(tag) ?? [])),
];

const motifsByTheme = memoizeOne((motifs: readonly ListedMotif[]) =>
  groupBy(
    motifs.flatMap(motif => themesOf(motif).map(theme => ({ motif, theme }))),
    ({ theme }) => theme,
  ),
);

/** Those that share a theme with the motif, the closest first. A rare theme counts for more than a common one. */
function relatedTo(motif: ListedMotif, motifs: readonly ListedMotif[]): ListedMotif[] {
  const links = themesOf(motif).flatMap(theme => {
    const members = motifsByTheme(motifs).get(theme) ?? [];
    return members.map(member => ({ other: member.motif, weight: 1 / Math.sqrt(members.length) }));
  });
  return [...groupBy(links, ({ other }) => other)]
    .filter(([other]) => other.id !== motif.id)
    .map(([other, shared]) => ({ other, score: sumOf(shared, ({ weight }) => weight) }))
    .sort((a, b) => b.score - a.score)
    .map(({ other }) => other);
}

/** What would make a scene with the motif: parts that it needs, a backdrop, and then a mix of other subjects. */
export function companionsOf(motif: ListedMotif, motifs: readonly ListedMotif[]): ListedMotif[] {
  const related = relatedTo(motif, motifs);
  const tagged = (tag: string, among: readonly ListedMotif[]): ListedMotif[] =>
    among.filter(({ id, tags }) => id !== motif.id && tags.includes(tag));
  const parts = PARTS_NEEDED.filter(([tag]) => motif.tags.includes(tag)).flatMap(([, partTag]) =>
    [...new Set(tagged(partTag, [...related, ...motifs]))].slice(0, MOST.parts),
  );
  const subjects = related.filter(({ tags }) => !tags.includes(BACKDROP_TAG)).slice(0, MOST.subjectsWeighed);
  const mixed = [...groupBy(subjects, ({ category }) => category).values()].flatMap(alike =>
    alike.slice(0, MOST.ofOneCategory),
  );
  const backdrops = tagged(BACKDROP_TAG, related).slice(0, MOST.backdrops);
  const shelfMates = motifs.filter(({ id, category }) => id !== motif.id && category === motif.category);
  const ordered = [
    ...parts,
    ...backdrops,
    ...subjects.filter(other => mixed.includes(other)),
    ...subjects,
    ...shelfMates,
  ];
  return [...new Set(ordered)].slice(0, MOST.companions);
}
