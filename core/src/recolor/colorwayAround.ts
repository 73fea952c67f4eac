import { clamp } from '../limits';
import type { Colorway } from './colorwayRecipe';
import { everyHue, NEUTRAL_CHROMA, ramp, shadeOf, type Dye } from './dyes';
import { swatchOf, type UsableFabric } from './swatch';

/** The share of the way that a hue turns toward the featured one. Leaves and water must still be known for what they are. */
const TURN = { natural: 0.15, thing: 0.5, flower: 0.75 };

/** A colorway that features one fabric. The sky and the borders echo it, and everything else leans toward its hue. */
export function colorwayAround(featured: UsableFabric): Colorway {
  const { hue, chroma } = swatchOf(featured);
  const leaning = (share: number): Dye =>
    everyHue((was, l) => {
      const apart = chroma < NEUTRAL_CHROMA ? 0 : ((hue - was.hue + 540) % 360) - 180;
      // Opposite hues already go together, and half way between them lies a color that goes with neither.
      const turn = share * apart * clamp((150 - Math.abs(apart)) / 40, { min: 0, max: 1 });
      return shadeOf(l, Math.min(1.3 * was.chroma, (2 * was.chroma + chroma) / 3), was.hue + turn);
    });
  const natural = leaning(TURN.natural);
  const echo = ramp(
    [22, 0.6 * chroma, hue],
    [55, chroma, hue],
    [80, 0.7 * chroma, hue],
    [96, Math.min(3, chroma), hue],
  );
  return {
    name: featured.name,
    featured,
    spares: ['light'],
    lightness: was => was,
    dyes: {
      thing: leaning(TURN.thing),
      flower: leaning(TURN.flower),
      water: natural,
      foliage: natural,
      evergreen: natural,
      creature: natural,
      sky: echo,
      background: echo,
      border: echo,
      trim: echo,
    },
  };
}
