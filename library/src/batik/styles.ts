import type { Step } from './cloth';
import { crackle, salt, sunlitNet, waxResist, woodgrain } from './finishes';
import { billow, mottle, streak } from './grounds';
import type { WaxPattern } from './pen';
import { bamboo, basket, currents, grasses, kawung, ripples, scallops, stars } from './stamps/allover';
import { blossoms, daisies, dandelions, mums, sunflowers } from './stamps/blooms';
import { butterflies, dragonflies, feathers, paisley, shells, snowflakes } from './stamps/figures';
import { fern, ginkgo, leaves, maple, needles, sprigs } from './stamps/foliage';
import { beads, dots, pebbles, rice, spirals } from './stamps/marks';
import { scatter, type Stamp } from './stamps/scatter';

interface Style {
  readonly steps: readonly Step[];
  readonly repeatIn: number;
  readonly pricePerYardCents: number;
  /** Whether the cloth looks wrong on its side. */
  readonly directional: boolean;
}

const dyed = (...finishes: Step[]): Style => ({
  steps: [mottle, ...finishes],
  repeatIn: 8,
  pricePerYardCents: 1250,
  directional: false,
});
const waxed = (pattern: WaxPattern): Style => ({ ...dyed(waxResist(pattern)), pricePerYardCents: 1400 });
const stamped = (stamp: Stamp): Style => waxed(scatter(stamp));
const scenic = (...steps: Step[]): Style => ({ steps, repeatIn: 24, pricePerYardCents: 1550, directional: true });
const oneWay = (style: Style): Style => ({ ...style, directional: true });

export const STYLES = {
  wash: dyed(),
  salt: dyed(salt),
  crackle: dyed(crackle),
  woodgrain: oneWay(dyed(woodgrain)),

  beads: stamped(beads),
  blossoms: stamped(blossoms),
  butterflies: stamped(butterflies),
  daisies: stamped(daisies),
  dandelions: stamped(dandelions),
  dots: stamped(dots),
  dragonflies: stamped(dragonflies),
  feathers: stamped(feathers),
  fern: stamped(fern),
  ginkgo: stamped(ginkgo),
  leaves: stamped(leaves),
  maple: stamped(maple),
  mums: stamped(mums),
  needles: stamped(needles),
  paisley: stamped(paisley),
  pebbles: stamped(pebbles),
  rice: stamped(rice),
  shells: stamped(shells),
  snowflakes: stamped(snowflakes),
  spirals: stamped(spirals),
  sprigs: stamped(sprigs),
  sunflowers: stamped(sunflowers),

  bamboo: oneWay(waxed(bamboo)),
  basket: waxed(basket),
  grasses: oneWay(waxed(grasses)),
  kawung: waxed(kawung),
  scallops: oneWay(waxed(scallops)),

  streak: scenic(streak),
  clouds: scenic(billow),
  stars: scenic(billow, waxResist(stars)),
  ripple: scenic(streak, waxResist(ripples, 0.85)),
  currents: scenic(streak, waxResist(currents, 0.65)),
  shallows: scenic(billow, sunlitNet),
} satisfies Record<string, Style>;

export type StyleName = keyof typeof STYLES;

const LEAFY = ['leaf', 'botanical'];

/** What each style's print shows, in the words that people search for. A plain wash shows nothing. */
export const STYLE_TAGS: Record<StyleName, string[] | undefined> = {
  wash: undefined,
  salt: ['speckled'],
  crackle: ['crackle', 'marble'],
  woodgrain: ['woodgrain'],
  beads: ['beads', 'dots', 'circles'],
  blossoms: ['blossoms', 'flower'],
  butterflies: ['butterflies'],
  daisies: ['daisies', 'flower'],
  dandelions: ['dandelions', 'flower'],
  dots: ['polka dots', 'spots'],
  dragonflies: ['dragonflies'],
  feathers: ['feathers'],
  fern: ['ferns', ...LEAFY],
  ginkgo: ['ginkgo', ...LEAFY],
  leaves: LEAFY,
  maple: ['maple', ...LEAFY],
  mums: ['mums', 'flower'],
  needles: ['pine needles'],
  paisley: ['paisley'],
  pebbles: ['pebbles'],
  rice: ['rice', 'flecks'],
  shells: ['shells'],
  snowflakes: ['snowflakes', 'winter'],
  spirals: ['spirals', 'swirls'],
  sprigs: ['sprigs', ...LEAFY],
  sunflowers: ['sunflowers', 'flower'],
  bamboo: ['bamboo'],
  basket: ['basket weave', 'woven', 'geometric'],
  grasses: ['reeds'],
  kawung: ['geometric', 'tiles'],
  scallops: ['scallops', 'fish scales', 'shingles', 'roof'],
  streak: ['streaks', 'stripes'],
  clouds: ['clouds'],
  stars: ['stars', 'night'],
  ripple: ['ripples', 'lake', 'pond', 'ocean'],
  currents: ['waves', 'river', 'ocean'],
  shallows: ['pool', 'ocean'],
};
