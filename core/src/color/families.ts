import { oklchOf, type Color } from './colors';

/** Each family, with the OKLCH hue at which it gives way to the next. Pink lies on both sides of zero. */
const HUE_BANDS = {
  Pink: 10,
  Red: 38,
  Orange: 72,
  Yellow: 114,
  Lime: 135,
  Green: 175,
  Teal: 218,
  Blue: 268,
  Indigo: 290,
  Purple: 335,
};

/** Brown is a dull orange or yellow. The lighter it is, the duller it must be, or it is peach or butter. */
const isBrown = (lightness: number, chroma: number, hue: number): boolean =>
  hue >= 35 && hue < 90 && chroma < (lightness > 0.82 ? 0.06 : lightness > 0.65 ? 0.1 : 0.116);

/** The family that a color is filed under. Sky, Water and Multi say what a print shows, so no color gives them. */
export function colorFamilyOf(color: Color): string {
  const { l: lightness, c: chroma, h: hue = 0 } = oklchOf(color);
  if (chroma < (lightness > 0.9 ? 0.015 : 0.025)) return 'Gray';
  if (isBrown(lightness, chroma, hue)) return 'Brown';
  // A pale red is pink, a dark pink is burgundy, and a dark lemon is olive.
  if (hue < 25 && lightness > 0.75) return 'Pink';
  if (hue < HUE_BANDS.Pink && lightness < 0.42) return 'Red';
  if (hue > 100 && hue < HUE_BANDS.Yellow && lightness < 0.8) return 'Lime';
  return Object.entries(HUE_BANDS).find(([, end]) => hue < end)?.[0] ?? 'Pink';
}
