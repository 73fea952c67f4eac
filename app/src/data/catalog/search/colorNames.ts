import { oklchOf, type Oklch } from '@pressleaf/core';
import memoizeOne from 'memoize-one';

/**
 * Everyday names for colors, with one or two examples of each as it looks in dyed cloth. A name is run together if its
 * words must not count by themselves: "off white" finds `offwhite`, but "white" does not.
 */
const EXAMPLES = {
  'cream, ivory, offwhite, ecru, eggshell, bone, muslin': '#f8f1e0 #efe2c4',
  'beige, natural, linen, oatmeal, champagne': '#e6d5b8 #d6c2a4',
  'tan, sand, camel, khaki': '#d2b48c #b8946a',
  'taupe, greige': '#a8957f #857062',
  'caramel, toffee, cinnamon': '#b07438',
  'chocolate, coffee, mocha': '#6a432e #40261a',
  'rust, copper, burnt orange, auburn, reddishbrown': '#b5501e #8c3c18',
  'terra cotta, brick, clay': '#c8704a #a84828',
  'burgundy, maroon, wine, merlot, oxblood': '#7c162c #521224',
  'crimson, ruby, cherry, cranberry': '#b0182c',
  'scarlet, tomato': '#dc3028',
  'coral, salmon': '#f08470',
  'peach, apricot': '#fac8a0',
  'blush, babypink': '#f6d2d6',
  'rose, dusty pink': '#d8909c #c06a80',
  'hot pink, fuchsia, magenta, cerise': '#e04090 #b42078',
  'raspberry, berry': '#b02458 #841c4c',
  mauve: '#b48ca8 #a0687c',
  'lavender, lilac': '#d8c8ec #b09cd0',
  'violet, amethyst': '#8454bc #68309c',
  'plum, eggplant, aubergine, grape': '#60386c #3c1844',
  periwinkle: '#a0a8e8',
  'navy, midnight blue': '#1c2c58 #121c3c',
  'royal blue, cobalt, sapphire': '#2048ac',
  'denim, steel blue, slate': '#587498',
  'skyblue, babyblue, powder blue': '#b4d6f0 #88bcec',
  'aqua, cyan, turquoise': '#88d8d4 #30b4b8',
  'mint, seafoam': '#b8e6cc',
  sage: '#a4b89c #809478',
  'emerald, jade, kelly green': '#1c8850 #38a060',
  'forest green, hunter green, pine, evergreen': '#205434 #123824',
  'olive, moss, army green': '#767c38 #4c5424',
  chartreuse: '#b8d03c',
  'gold, golden, amber, honey': '#e0a830',
  'mustard, ochre': '#c89c20',
  'lemon, butter': '#f8e458 #faeca0',
  'bronze, brass': '#a07c24 #74561c',
  'bluegreen, greenblue, peacock': '#28a098 #106c6c',
  'bluegray, bluegrey, grayblue, greyblue': '#a0b0c4 #66809c #435872',
  'yellowgreen, limegreen': '#c0dc60 #8cc038',
  silver: '#c4c8cc',
  charcoal: '#3e4044',
};

const TOLERANCE = { lightness: 0.075, hueDeg: 14, leastChroma: 0.018, shareOfChroma: 0.3 };

/** Converted on first use, so that launching the app does not wait for it. */
const namedColors = memoizeOne(() =>
  Object.entries(EXAMPLES).map(([names, colors]) => ({
    names: names.split(', '),
    examples: colors.split(' ').map(oklchOf),
  })),
);

function looksLike(color: Oklch, example: Oklch): boolean {
  if (Math.abs(color.l - example.l) > TOLERANCE.lightness) return false;
  if (Math.abs(color.c - example.c) > Math.max(TOLERANCE.leastChroma, example.c * TOLERANCE.shareOfChroma))
    return false;
  // A gray has no hue to speak of.
  if (example.c < TOLERANCE.leastChroma) return true;
  const turn = Math.abs((color.h ?? 0) - (example.h ?? 0));
  return Math.min(turn, 360 - turn) <= TOLERANCE.hueDeg;
}

export const everydayNamesOf = (color: Oklch): string[] =>
  namedColors().flatMap(({ names, examples }) => (examples.some(example => looksLike(color, example)) ? names : []));
