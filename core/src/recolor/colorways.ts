import { clamp } from '../limits';
import type { Colorway } from './colorwayRecipe';
import { byHue, curve, everyHue, ownHue, ramp, shadeOf, type Dye } from './dyes';
import {
  AFTERGLOW,
  BLUE,
  BROWN,
  CRIMSON,
  DUSK,
  EMERALD,
  FALL_LEAVES,
  FERN,
  FROST,
  GOLD,
  GRAY,
  INDIGO,
  LEAF,
  LEMON,
  MINT,
  OLIVE,
  PEACH,
  PLUM,
  ROSE,
  RUST,
  SAPPHIRE,
  SLATE,
  SPRUCE,
  TEAL,
  VIOLET,
  WINE,
} from './ramps';

const DEEP_BORDERS = { min: 0, max: 52 };

const AUTUMN: Colorway = {
  name: 'Autumn',
  borderLightness: DEEP_BORDERS,
  lightness: curve([15, 15], [80, 79], [90, 86], [100, 98]),
  prints: ['turning-leaves', 'october-woods', 'sugar-maple', 'harvest-fair', 'bonfire', 'last-ember'],
  dyes: {
    thing: byHue({
      pink: WINE,
      red: WINE,
      orange: RUST,
      yellow: GOLD,
      green: OLIVE,
      teal: SPRUCE,
      blue: PLUM,
      purple: PLUM,
    }),
    creature: byHue({ pink: WINE, red: WINE, yellow: GOLD, green: OLIVE, teal: SPRUCE, blue: BROWN, purple: PLUM }),
    flower: byHue({ pink: RUST, red: CRIMSON, orange: RUST, yellow: GOLD, blue: PLUM, purple: PLUM, gray: BROWN }),
    sky: ramp([30, 8, 290], [48, 10, 300], [64, 15, 35], [85, 11, 76], [95, 5, 86]),
    water: ramp([30, 5, 225], [50, 7, 205], [76, 6, 218], [92, 4, 170]),
    land: byHue({ teal: SPRUCE, blue: BROWN, purple: PLUM, pink: RUST }),
    foliage: FALL_LEAVES,
    evergreen: OLIVE,
    wood: BROWN,
    light: byHue({ red: RUST, orange: RUST, yellow: GOLD }),
    snow: ramp([55, 4, 70], [80, 4, 76], [96, 2, 88]),
    background: ramp([26, 5, 40], [45, 7, 55], [75, 9, 78], [92, 5, 86]),
    border: FALL_LEAVES,
    trim: GOLD,
  },
};

/** The lightest that a night sky can be. What was darker than the sky must still fit below it. */
const NIGHT_SKY = 49;

const NIGHT: Colorway = {
  name: 'Night',
  lightness: (was, background) => {
    const sky = clamp(background, { min: 30, max: 96 });
    const night = Math.min(NIGHT_SKY, 0.75 * sky);
    return curve([10, 15], [0.55 * sky, 0.76 * night], [sky, night], [98, 88])(was);
  },
  prints: ['winter-night', 'moon-garden', 'night-flight', 'midnight-maple', 'navy'],
  // Darkened, a moon or a yellow flower would only turn brown, and a teacup would sink into its background.
  spares: ['light', 'flower', 'thing', 'lettering'],
  dyes: {
    thing: byHue({ pink: ROSE, red: CRIMSON, orange: VIOLET, yellow: VIOLET, green: SLATE, gray: SLATE, brown: SLATE }),
    sky: ramp([26, 8, 270], [48, 12, 268], [80, 5, 268]),
    water: ramp([26, 6, 260], [48, 9, 248], [80, 4, 250]),
    land: INDIGO,
    foliage: SPRUCE,
    evergreen: SPRUCE,
    wood: ownHue(0.6),
    snow: SLATE,
    background: INDIGO,
    border: INDIGO,
    trim: SLATE,
  },
};

const WINTER: Colorway = {
  name: 'Winter',
  lightness: curve([15, 15], [55, 56], [64, 69], [78, 86], [100, 99]),
  prints: ['winter-night', 'snow-flurry', 'silver-thaw', 'blue-spruce', 'ice-pond', 'blue-jay', 'blue-willow'],
  dyes: {
    thing: byHue({
      pink: CRIMSON,
      red: CRIMSON,
      orange: CRIMSON,
      yellow: FROST,
      green: SPRUCE,
      teal: SLATE,
      blue: SLATE,
      purple: INDIGO,
      brown: FROST,
    }),
    flower: byHue({ pink: CRIMSON, red: CRIMSON, orange: CRIMSON, yellow: FROST, purple: INDIGO }),
    sky: ramp([28, 7, 264], [58, 6, 270], [92, 2, 265]),
    water: ramp([30, 6, 255], [60, 7, 245], [78, 4, 245], [92, 3, 225]),
    land: SLATE,
    foliage: FROST,
    evergreen: SPRUCE,
    wood: ownHue(0.35),
    snow: FROST,
    light: ramp([60, 10, 10], [82, 8, 15], [88, 8, 92], [96, 4, 97]),
    background: BLUE,
    border: BLUE,
    trim: FROST,
  },
};

const SPRING: Colorway = {
  name: 'Spring',
  lightness: curve([15, 20], [38, 50], [60, 69], [80, 85], [100, 99]),
  prints: [
    'cherry-blossom',
    'sweet-pea',
    'apple-blossom',
    'crocus',
    'tea-rose',
    'cosmos',
    'rhubarb',
    'lagoon',
    'fall-aster',
    'hosta',
  ],
  dyes: {
    thing: byHue({
      pink: ROSE,
      red: ROSE,
      orange: PEACH,
      yellow: LEMON,
      green: LEAF,
      teal: TEAL,
      blue: BLUE,
      purple: VIOLET,
    }),
    sky: ramp([40, 11, 268], [75, 10, 245], [92, 4, 220]),
    water: ramp([36, 8, 245], [62, 10, 220], [82, 8, 205], [95, 2, 197]),
    land: byHue({ red: PEACH, orange: PEACH, teal: TEAL, blue: INDIGO, purple: VIOLET }),
    foliage: LEAF,
    evergreen: EMERALD,
    wood: BROWN,
    snow: ownHue(1),
    light: LEMON,
    background: ramp([35, 7, 200], [60, 9, 190], [88, 6, 135], [96, 4, 118]),
    border: byHue({
      red: ROSE,
      pink: ROSE,
      purple: ROSE,
      orange: ROSE,
      green: ROSE,
      yellow: LEAF,
      teal: VIOLET,
      blue: TEAL,
      gray: TEAL,
      brown: TEAL,
    }),
    trim: ramp([40, 12, 350], [70, 15, 355], [84, 8, 0], [92, 9, 98]),
  },
};

const SUNSET: Colorway = {
  name: 'Sunset',
  borderLightness: DEEP_BORDERS,
  lightness: curve([15, 15], [45, 38], [75, 63], [90, 77], [100, 95]),
  prints: ['elderberry', 'nightshade', 'sangria', 'beet-root', 'tropical-punch', 'desert-bloom', 'carnival'],
  dyes: {
    thing: byHue({
      pink: ROSE,
      red: CRIMSON,
      orange: RUST,
      yellow: RUST,
      green: PLUM,
      teal: DUSK,
      blue: DUSK,
      purple: VIOLET,
      gray: DUSK,
      brown: WINE,
    }),
    sky: AFTERGLOW,
    water: DUSK,
    land: byHue({ red: WINE, orange: WINE, brown: WINE, teal: DUSK, blue: VIOLET, purple: PLUM, gray: DUSK }),
    foliage: ramp([24, 4, 170], [38, 7, 124], [52, 9, 100], [66, 12, 80], [90, 8, 80]),
    evergreen: ramp([24, 4, 190], [40, 7, 130], [64, 11, 90], [90, 8, 85]),
    wood: RUST,
    snow: ramp([50, 9, 305], [70, 8, 10], [88, 7, 55]),
    light: ramp([50, 19, 25], [66, 18, 42], [76, 17, 62], [86, 15, 88], [95, 8, 95]),
    background: ramp([28, 9, 310], [55, 12, 335], [76, 10, 15], [88, 7, 40]),
    border: ramp([28, 10, 320], [42, 14, 352], [66, 17, 22], [85, 10, 55]),
    trim: AFTERGLOW,
  },
};

const JEWELS = {
  pink: ROSE,
  red: CRIMSON,
  orange: RUST,
  yellow: GOLD,
  green: EMERALD,
  teal: TEAL,
  blue: SAPPHIRE,
  purple: VIOLET,
};

const JEWEL: Colorway = {
  name: 'Jewel',
  borderLightness: DEEP_BORDERS,
  lightness: curve([15, 15], [45, 39], [75, 66], [90, 83], [100, 97]),
  prints: [
    'stained-glass',
    'jewel',
    'peacock-court',
    'royal-paisley',
    'ginkgo-jewel',
    'mardi-gras',
    'sapphire',
    'sangria',
  ],
  dyes: {
    thing: byHue(JEWELS),
    sky: ownHue(2.2),
    water: ownHue(1.6),
    wood: RUST,
    snow: ownHue(1.5),
    background: byHue({ ...JEWELS, gray: TEAL, brown: GOLD }),
    light: ramp([50, 19, 27], [70, 17, 55], [84, 16, 86]),
    border: byHue({ ...JEWELS, red: ROSE, green: TEAL, teal: VIOLET, gray: VIOLET, brown: VIOLET }),
    trim: byHue({ ...JEWELS, gray: GOLD, brown: GOLD }),
  },
};

const soft: Dye = ({ hue }, l) => shadeOf(l, curve([70, 14], [86, 9], [96, 3])(l), hue);

const PASTEL: Colorway = {
  name: 'Pastel',
  borderLightness: { min: 72, max: 100 },
  lightness: curve([15, 48], [38, 64], [60, 76], [80, 87], [100, 98]),
  prints: [
    'watercolor-wash',
    'butterfly-house',
    'tutti-frutti',
    'wisteria',
    'chicory',
    'forget-me-not',
    'flamingo',
    'damselfly',
  ],
  dyes: {
    thing: everyHue(soft),
    foliage: MINT,
    evergreen: MINT,
    wood: ownHue(0.8),
    snow: ownHue(0.8),
    light: LEMON,
    border: soft,
  },
};

/** With no hue to set them apart, shapes need a paler background than they did. */
const paleBackground = (was: number, background: number): number =>
  background > 60 && background < 90
    ? curve([15, 15], [background - 4, background - 8], [background, Math.min(91, background + 8)], [100, 99])(was)
    : was;

const oneColor = (name: string, dye: Dye): Colorway => ({
  name,
  lightness: paleBackground,
  dyes: { thing: dye },
  isOneColor: true,
});

export const COLORWAYS: readonly Colorway[] = [
  AUTUMN,
  NIGHT,
  WINTER,
  SPRING,
  SUNSET,
  JEWEL,
  PASTEL,
  oneColor('Blues', BLUE),
  oneColor('Teals', TEAL),
  oneColor('Greens', FERN),
  oneColor('Reds', CRIMSON),
  oneColor('Purples', VIOLET),
  oneColor('Browns', BROWN),
  oneColor('Grays', GRAY),
];
