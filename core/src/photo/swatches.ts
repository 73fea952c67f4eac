import { sumOf } from '../collections';
import { BOLD_PRINT } from '../color/boldness';
import type { FabricLook } from '../schema/fabric';
import { shadeOf, type Shade } from './labImage';

export interface Swatch extends Shade {
  readonly fabric: FabricLook;
  /** What counts against it whatever it stands for, as a squared color difference. */
  readonly handicap: number;
  readonly matchesColor: boolean;
}

const HANDICAP = { ofBoldPrint: 150, ofAnyPrint: 300, ofDirection: 50 };
/** A wrong hue is noticed most, then a color gone gray, and least a color that is too rich. */
const COLOR_MISS = { hue: 4, dull: 2, rich: 1.4 };
/** The same miss matters half as much between colors of this chroma as between grays. */
const VIVID_CHROMA = 20;
const PHOTO_LIGHTNESS = { min: 8, max: 95 };

function swatchOf(fabric: FabricLook): Swatch {
  const { l, a, b } = shadeOf(fabric.color);
  const print = HANDICAP.ofBoldPrint * ((fabric.boldness ?? BOLD_PRINT) / BOLD_PRINT) ** 3;
  const handicap = Math.min(print, HANDICAP.ofAnyPrint) + (fabric.directional ? HANDICAP.ofDirection : 0);
  return { l, a, b, fabric, handicap, matchesColor: true };
}

/** The darkest stands for the photo's darkest and the lightest for its lightest. Those of an odd hue are avoided. */
function asValues(swatches: readonly Swatch[]): Swatch[] {
  const values = swatches.map(({ l }) => l);
  const darkest = Math.min(...values);
  const stretch = (PHOTO_LIGHTNESS.max - PHOTO_LIGHTNESS.min) / (Math.max(...values) - darkest || 1);
  const hue = Math.atan2(
    sumOf(swatches, ({ b }) => b),
    sumOf(swatches, ({ a }) => a),
  );
  return swatches.map(({ l, a, b, fabric, handicap }) => {
    const offHue = Math.hypot(a, b) * 2 * Math.sin((Math.atan2(b, a) - hue) / 2);
    return {
      l: PHOTO_LIGHTNESS.min + (l - darkest) * stretch,
      a,
      b,
      fabric,
      handicap: handicap + 2 * offHue ** 2,
      matchesColor: false,
    };
  });
}

export function swatchesOf(fabrics: readonly FabricLook[], valuesOnly: boolean): Swatch[] {
  const swatches = fabrics.map(swatchOf);
  return valuesOnly ? asValues(swatches) : swatches;
}

/** How badly a fabric stands for a shade. It runs some 100,000 times for each preview, too many for CIEDE2000. */
export function mismatch({ l, a, b }: Shade, swatch: Swatch): number {
  const lightness = (l - swatch.l) * (l - swatch.l) + swatch.handicap;
  if (!swatch.matchesColor) return lightness;
  const wanted = Math.sqrt(a * a + b * b);
  const offered = Math.sqrt(swatch.a * swatch.a + swatch.b * swatch.b);
  const hue = COLOR_MISS.hue * 2 * (wanted * offered - a * swatch.a - b * swatch.b);
  const chroma = (wanted > offered ? COLOR_MISS.dull : COLOR_MISS.rich) * (wanted - offered) * (wanted - offered);
  return lightness + (hue + chroma) / (1 + (wanted * offered) / (VIVID_CHROMA * VIVID_CHROMA));
}
