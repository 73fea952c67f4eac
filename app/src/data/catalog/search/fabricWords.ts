import { BOLD_PRINT, colorFamilyOf, oklchOf } from '@pressleaf/core';
import type { ListedFabric } from '../ownListings';
import { everydayNamesOf } from './colorNames';

/** A fabric's mean color in OKLCH, the family that this color belongs to, and how its print looks. */
interface Look {
  readonly l: number;
  readonly c: number;
  readonly h: number;
  readonly family: string;
  readonly isCalm: boolean;
  /** Calm, and with no figure stamped on it as far as we know. */
  readonly isPlain: boolean;
}

type Rules = Readonly<Record<string, (look: Look) => boolean>>;

const between = (value: number, min: number, max: number): boolean => value >= min && value <= max;
const isWarm = ({ h, c }: Look): boolean => between(h, 30, 90) && c > 0.015;
const isGreen = ({ family }: Look): boolean => family === 'Green' || family === 'Lime';
const isNeutral = (look: Look): boolean => look.family === 'Gray' || (isWarm(look) && look.c < 0.06);

/** The lightness below which a family's cloth is called dark, and above which light. A dark yellow is still fairly light. */
const VALUE_STEPS: Readonly<Record<string, readonly [dark: number, light: number]>> = {
  Yellow: [0.74, 0.87],
  Orange: [0.62, 0.78],
  Pink: [0.6, 0.76],
  Red: [0.48, 0.68],
  Brown: [0.46, 0.63],
};
const USUAL_STEPS = [0.47, 0.7] as const;

function valueOf({ l, family }: Look): string {
  const [dark, light] = VALUE_STEPS[family] ?? USUAL_STEPS;
  return l < dark ? 'dark' : l > light ? 'light' : 'medium';
}

/** Each key lists words that mean the same. */
const COLORS: Rules = {
  white: ({ l, c }) => l > 0.92 && c < 0.021,
  black: ({ l, c }) => l < 0.32 && c < 0.025,
  gray: ({ family, l }) => family === 'Gray' && between(l, 0.28, 0.93),
  blue: ({ family }) => family === 'Indigo',
  green: ({ family }) => family === 'Lime',
  neutral: isNeutral,
  pastel: ({ l, c }) => l > 0.82 && between(c, 0.02, 0.1),
  'bright, vivid': ({ l, c }) => l > 0.52 && c > 0.14,
  'muted, dusty, soft': ({ l, c }) => between(l, 0.5, 0.82) && between(c, 0.025, 0.085),
  'jewel tone': look => between(look.l, 0.35, 0.56) && look.c > 0.1 && !isWarm(look),
  'earth tone, earthy': ({ l, c, h }) => between(l, 0.35, 0.75) && between(c, 0.03, 0.13) && between(h, 35, 120),
  'low volume, background': ({ l, isCalm }) => isCalm && l > 0.88,
  'solid, plain': ({ isPlain }) => isPlain,
  'calm, tonal, tone on tone, blender': ({ isCalm }) => isCalm,
  'bold, print': ({ isCalm }) => !isCalm,
};

const USES: Rules = {
  'skin tone, flesh tone, face, portrait': ({ l, c, h, isPlain }) =>
    isPlain && between(h, 33, 72) && between(l, 0.2, 0.95) && between(c, between(l, 0.36, 0.86) ? 0.045 : 0.018, 0.092),
  'fur, hair, animal': look =>
    look.isPlain && (look.family === 'Gray' || (isWarm(look) && look.c < (look.l < 0.62 ? 0.15 : 0.11))),
  'bark, wood, tree trunk, branch': look => isWarm(look) && between(look.l, 0.28, 0.66) && look.c < 0.095,
  'stone, rock, pebble': look => isNeutral(look) && between(look.l, 0.38, 0.86) && look.c < 0.05,
  'soil, dirt, ground': look => look.family === 'Brown' && look.isCalm && look.l < 0.58,
  'grass, foliage, leaf, meadow': look => isGreen(look) && between(look.l, 0.35, 0.8) && look.c > 0.06,
  'snow, ice, cloud': ({ l, c, h }) => l > 0.88 && (c < 0.012 || (c < 0.045 && between(h, 200, 290))),
  'autumn, harvest': ({ l, c, h }) => between(h, 33, 92) && between(l, 0.4, 0.77) && c > 0.1,
  'spring, easter, baby': ({ l, c, family }) => l > 0.8 && between(c, 0.035, 0.13) && family !== 'Brown',
  'summer, tropical': ({ l, c }) => between(l, 0.62, 0.9) && c > 0.13,
  winter: ({ l, c, h }) => l > 0.78 && c < 0.06 && between(h, 215, 290),
  christmas: ({ l, c, h }) =>
    between(l, 0.36, 0.58) && ((between(h, 15, 30) && c > 0.15) || (between(h, 140, 165) && c > 0.07)),
  halloween: ({ l, c, h }) => (between(h, 42, 62) && c > 0.16) || (l < 0.26 && c < 0.02),
};

const RULES = Object.entries({ ...COLORS, ...USES }).map(([words, holds]) => ({ words: words.split(', '), holds }));

/** What a quilter might call a fabric. All of it is worked out from the cloth, so a supplier's fabrics are found too. */
export function wordsForFabric({ color, colorFamily, boldness = 0, directional, tags = [] }: ListedFabric): string[] {
  const mean = oklchOf(color);
  const isScenic = colorFamily === 'Sky' || colorFamily === 'Water';
  const family = isScenic ? colorFamilyOf(mean) : colorFamily;
  const isCalm = boldness < BOLD_PRINT;
  const isPlain = isCalm && !directional && tags.length === 0;
  const look = { l: mean.l, c: mean.c, h: mean.h ?? 0, family, isCalm, isPlain };
  // The mean of many colors is none of them.
  if (colorFamily === 'Multi') return ['multi', 'multicolor', 'rainbow', valueOf(look), ...tags];
  const isSunset = colorFamily === 'Sky' && !between(look.h, 100, 295);
  return [
    // Gray has a rule of its own, because its family also holds the whites and blacks.
    ...(isScenic ? [colorFamily, family] : [colorFamily]).filter(name => name !== 'Gray'),
    valueOf(look),
    ...everydayNamesOf(mean),
    ...RULES.flatMap(({ words, holds }) => (holds(look) ? words : [])),
    ...(isSunset ? ['sunset', 'sunrise', 'dawn', 'dusk'] : []),
    ...tags,
  ];
}
