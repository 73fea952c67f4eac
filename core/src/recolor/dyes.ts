import { clamp } from '../limits';
import type { Shade, Swatch } from './swatch';

/** Gives the color that a fabric should become. Its new lightness is already decided, so a dye sets only hue and chroma. */
export type Dye = (was: Swatch, lightness: number) => Shade;

/** A color in OKLCH, with lightness and chroma times 100. */
type Stop = readonly [lightness: number, chroma: number, hue: number];

/** Below this chroma a fabric is white, gray or black. */
export const NEUTRAL_CHROMA = 3;

export function shadeOf(l: number, chroma: number, hue: number): Shade {
  const radians = (hue * Math.PI) / 180;
  return { l, a: chroma * Math.cos(radians), b: chroma * Math.sin(radians) };
}

/** The straight lines through some points, given from left to right. It is level beyond the first and the last. */
export const curve =
  (...points: (readonly [number, number])[]) =>
  (x: number): number =>
    points.reduce((y, [toX, toY], index) => {
      const [fromX, fromY] = points[index - 1] ?? [-Infinity, 0];
      return index === 0 ? toY : y + (toY - fromY) * clamp((x - fromX) / (toX - fromX), { min: 0, max: 1 });
    }, 0);

/** One run of color from dark to light, whatever the fabric was. */
export function ramp(...stops: Stop[]): Dye {
  const shades = stops.map(stop => shadeOf(...stop));
  const along = (axis: 'a' | 'b'): ((l: number) => number) =>
    curve(...shades.map(shade => [shade.l, shade[axis]] as const));
  const [a, b] = [along('a'), along('b')];
  return (_, l) => ({ l, a: a(l), b: b(l) });
}

/** The fabric's own hue, duller or richer by a factor. */
export const ownHue =
  (factor: number): Dye =>
  ({ a, b }, l) => ({ l, a: a * factor, b: b * factor });

/** Each color, with the hue at which it gives way to the next. Pink lies on both sides of zero. */
const HUES = [
  ['pink', 10],
  ['red', 40],
  ['orange', 70],
  ['yellow', 108],
  ['green', 178],
  ['teal', 232],
  ['blue', 285],
  ['purple', 335],
] as const;

/** A dye for each color that a fabric may be. Grays, and any color that is left out, keep their hue. */
export const byHue =
  (dyes: Partial<Record<(typeof HUES)[number][0] | 'gray' | 'brown', Dye>>): Dye =>
  (was, l) => {
    const isBrown = was.chroma < 9.3 && was.hue > 30 && was.hue < 90;
    const color = isBrown ? 'brown' : (HUES.find(([, end]) => was.hue < end)?.[0] ?? 'pink');
    return (dyes[was.chroma < NEUTRAL_CHROMA ? 'gray' : color] ?? ownHue(1))(was, l);
  };

/** The same dye for all but grays and browns. */
export const everyHue = (dye: Dye): Dye => byHue(Object.fromEntries(HUES.map(([color]) => [color, dye])));
