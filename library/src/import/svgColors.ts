import { mayTouch, type Region, regionArea, subtract, sumOf } from '@pressleaf/core';
import { blend, rgb, type Rgb } from 'culori';

export type Ink = Required<Rgb>;

// prettier-ignore
export const BLEND_MODES = [
  'multiply', 'screen', 'overlay', 'darken', 'lighten', 'color-dodge', 'color-burn', 'hard-light', 'soft-light',
  'difference', 'exclusion',
] as const;
export type BlendMode = (typeof BLEND_MODES)[number];

/** Ink with less opacity than this hardly tints other shapes, so it is kept only where it lies on the bare page. */
export const FAINT = 0.12;

export const WHITE: Ink = { mode: 'rgb', r: 1, g: 1, b: 1, alpha: 1 };

export const inkOf = (color = '#000', opacity = '1'): Ink => ({
  ...(rgb(color) ?? WHITE),
  alpha: color === 'none' ? 0 : Number(opacity),
});

/** Clear inks thin the result without tinting it. */
export function meanInk(parts: readonly (readonly [Ink, weight: number])[]): Ink {
  const total = (value: (ink: Ink) => number): number =>
    sumOf(parts, ([ink, weight]) => value(ink) * ink.alpha * weight);
  const coverage = total(() => 1);
  const channel = (name: 'r' | 'g' | 'b'): number => total(ink => ink[name]) / (coverage || 1);
  const alpha = coverage / (sumOf(parts, ([, weight]) => weight) || 1);
  return { mode: 'rgb', r: channel('r'), g: channel('g'), b: channel('b'), alpha };
}

/** Over an opaque ink. */
export const inkOver = (ink: Ink, beneath: Ink, mode?: BlendMode): Ink => ({
  ...blend([beneath, ink], mode),
  alpha: 1,
});

/** Each shape of a pattern, given back to front, counts for the area of it that shows. */
export function printInk(shapes: readonly { ink: Ink; region: Region }[]): Ink {
  const showing = shapes.map(({ ink, region }, index) => {
    const cover = shapes.slice(index + 1).filter(upper => upper.ink.alpha === 1 && mayTouch(region, upper.region));
    return {
      ink,
      area: regionArea(
        subtract(
          region,
          cover.flatMap(upper => upper.region),
        ),
      ),
    };
  });
  return { ...meanInk(showing.map(({ ink, area }) => [ink, area])), alpha: shapes.length > 0 ? 1 : 0 };
}
