import { cached } from '../cached';
import { PHOTOS_CATEGORY } from '../photo/finish';
import { isBackdrop } from '../quilt/objects';
import type { PlacedPiece } from '../quilt/placedPieces';
import { LETTERS_CATEGORY, type Motif, type MOTIF_CATEGORIES } from '../schema/motif';
import type { Swatch } from './swatch';

/**
 * What a part of the quilt is a picture of, which decides how a colorway treats it: autumn turns a green leaf gold, but
 * not a green fir or frog. `light` is the sun, the moon, stars and lamps, and `trim` is a narrow border or the binding.
 */
export type Role =
  | 'sky'
  | 'water'
  | 'land'
  | 'foliage'
  | 'evergreen'
  | 'wood'
  | 'snow'
  | 'light'
  | 'flower'
  | 'creature'
  | 'thing'
  | 'lettering'
  | 'background'
  | 'border'
  | 'trim';

const categories = (...names: ((typeof MOTIF_CATEGORIES)[number] | typeof PHOTOS_CATEGORY)[]): ReadonlySet<string> =>
  new Set(names);
const anyWord = (words: string): RegExp => new RegExp(`\\b(${words.replaceAll(' ', '|')})(e?s)?\\b`, 'i');

/** What was made from a photo is most often a pet or a person. */
const CREATURES = categories(
  'Birds',
  'Wild animals',
  'Dogs and cats',
  'Farm and pets',
  'Insects and pond',
  'People',
  PHOTOS_CATEGORY,
);
const PLANTS = categories('Flowers', 'Leaves and plants', 'Trees');
const FLOWERS = categories('Flowers');
const LANDSCAPE = categories('Land, water and sky');

const WORDS = {
  /** Among a motif's pieces, these show a creature in a mixed category, such as a dragon, a crab or an angel. */
  body: anyWord('eye beak muzzle hair tentacle fluke skin'),
  foliage: anyWord(
    'leaf leaves leaflet foliage grass lawn pasture meadow tree bush shrub hedge stem vine reed pad moss',
  ),
  evergreen: anyWord('fir pine spruce cypress redwood evergreen conifer holly mistletoe cactus succulent palm kelp'),
  wood: anyWord('branch twig bark log stump perch'),
  water: anyWord('water lake pond pool river sea ocean wave ripple swell surf waterfall wake'),
  land: anyWord('rock stone boulder ground sand bank hill ledge'),
  snow: anyWord('snow snowcap snowdrift snowflake cloud foam whitecap'),
  light: anyWord('sun moon star lamp lantern window flame circle'),
};

const isGreen = ({ hue, chroma }: Swatch): boolean => chroma > 3 && hue > 105 && hue < 180;
const isBlue = ({ hue, chroma }: Swatch): boolean => chroma > 3 && hue >= 180 && hue < 285;
const isGlowing = ({ l, hue, chroma }: Swatch): boolean => l > 60 && chroma > 3 && hue > 20 && hue <= 105;
const isBrown = ({ hue, chroma }: Swatch): boolean => chroma < 10.5 && hue > 30 && hue < 90;

const isCreature = cached(({ category, pieces }: Motif): boolean => {
  const mayBe = !PLANTS.has(category) && !LANDSCAPE.has(category) && category !== LETTERS_CATEGORY;
  return CREATURES.has(category) || (mayBe && pieces.some(({ name }) => WORDS.body.test(name)));
});

/** The ids of the objects that are animals or people. */
export const creatureIdsOf = (pieces: readonly PlacedPiece[]): Set<string> =>
  new Set(pieces.filter(({ motif }) => isCreature(motif)).map(({ placement }) => placement.objectId));

/** The branch, grass or water that comes with a bird or a barn. Both its name and its color must say so. */
function settingRole(name: string, swatch: Swatch): Role | undefined {
  if (isGreen(swatch) && WORDS.evergreen.test(name)) return 'evergreen';
  if (isGreen(swatch) && WORDS.foliage.test(name)) return 'foliage';
  if (isBlue(swatch) && WORDS.water.test(name)) return 'water';
  if (isBrown(swatch) && WORDS.wood.test(name)) return 'wood';
  return undefined;
}

function landscapeRole(words: string, swatch: Swatch): Role {
  if (isGreen(swatch)) return 'foliage';
  if (swatch.depicts === 'water' || (WORDS.water.test(words) && isBlue(swatch))) return 'water';
  return swatch.depicts ?? (WORDS.foliage.test(words) ? 'foliage' : 'land');
}

function plantRole({ motif, piece }: PlacedPiece, swatch: Swatch): Role {
  if (isGreen(swatch)) return 'foliage';
  if (isBrown(swatch) || WORDS.wood.test(piece.name)) return 'wood';
  return WORDS.foliage.test(`${motif.title} ${piece.name}`) && swatch.hue > 10 && swatch.hue < 180
    ? 'foliage'
    : 'flower';
}

/** Judged from the motif's category and title, the piece's name and its present fabric. */
export function pieceRole(placed: PlacedPiece, swatch: Swatch | undefined, isOfCreature: boolean): Role {
  const { motif, piece } = placed;
  if (motif.category === LETTERS_CATEGORY) return 'lettering';
  if (!swatch) return 'thing';
  const setting = settingRole(piece.name, swatch);
  if (isOfCreature) return setting ?? 'creature';
  if (
    isGreen(swatch) &&
    WORDS.evergreen.test(PLANTS.has(motif.category) ? [motif.title, ...motif.tags].join() : motif.title)
  ) {
    return 'evergreen';
  }
  // A flower in bloom has green leaves, whatever the season.
  if (isGreen(swatch) && FLOWERS.has(motif.category)) return 'evergreen';
  if (setting) return setting;
  const words = `${motif.title} ${piece.name}`;
  if (swatch.chroma < 7 && swatch.l > 55 && WORDS.snow.test(words)) return 'snow';
  if (PLANTS.has(motif.category)) return plantRole(placed, swatch);
  if (isGlowing(swatch) && WORDS.light.test(words)) return 'light';
  if (LANDSCAPE.has(motif.category) || isBackdrop(placed)) return landscapeRole(words, swatch);
  return WORDS.land.test(piece.name) ? landscapeRole(words, swatch) : 'thing';
}

/** A plain background behind hills or water is their sky. */
export const backgroundRole = (pieces: readonly PlacedPiece[], swatch: Swatch | undefined): Role =>
  swatch?.depicts ?? (pieces.some(isBackdrop) ? 'sky' : 'background');
