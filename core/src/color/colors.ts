// This entry is culori as one file. Metro does no tree shaking, so `culori/fn` would add some 200 modules to the app.
import {
  differenceCiede2000,
  formatHex,
  lab65,
  oklab,
  oklch,
  clampChroma,
  type Lab65,
  type Oklab,
  type Oklch,
  type Rgb,
} from 'culori/require';

export type Lab = Lab65;
export type { Oklab, Oklch };
export { clampChroma, formatHex, oklab };

/** A CSS color such as `#rrggbb`, or one that is already converted. */
export type Color = string | Lab65 | Oklab | Oklch | Rgb;

const ciede2000 = differenceCiede2000();

/** In CIELAB, where lightness runs from 0 to 100. Text that is no color gives black. */
export const labOf = (color: Color): Lab65 => lab65(color) ?? { mode: 'lab65', l: 0, a: 0, b: 0 };

/** As lightness, chroma and hue, for changing one and keeping the others. */
export const oklchOf = (color: Color): Oklch => oklch(labOf(color));

/** How different two colors look, in CIEDE2000 units. Convert with `labOf` first to compare a color many times. */
export const colorDistance = (one: Color, other: Color): number => ciede2000(one, other);

/** The fabrics that look most like a color, nearest first. */
export function nearestFabrics<Cloth extends { readonly color: string }>(
  color: Color,
  fabrics: readonly Cloth[],
  count = 1,
): Cloth[] {
  const lab = labOf(color);
  return fabrics
    .map(fabric => ({ fabric, distance: colorDistance(lab, fabric.color) }))
    .sort((a, b) => a.distance - b.distance)
    .slice(0, count)
    .map(({ fabric }) => fabric);
}
