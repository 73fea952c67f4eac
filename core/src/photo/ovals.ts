import { meanOf } from '../collections';
import { boxOfPoints } from '../geometry/box';
import type { Point } from '../geometry/point';
import type { Ring } from '../geometry/region';
import type { Spot } from './grid';

/** An ellipse, as a circle that is stretched. With both stretches at 0 it is round. */
export interface Oval extends Spot {
  /** The share by which it is wider, and less tall. */
  readonly wide: number;
  /** The same along the diagonal that runs down to the right. */
  readonly slant: number;
}

export const unitCircle = (count: number): Point[] =>
  Array.from({ length: count }, (_, step) => {
    const angle = (2 * Math.PI * step) / count;
    return { x: Math.cos(angle), y: Math.sin(angle) };
  });

/** Where a point of the unit disc lies in an oval. */
export const inOval = ({ x, y, radius, wide, slant }: Oval, unit: Point): Point => ({
  x: x + radius * ((1 + wide) * unit.x + slant * unit.y),
  y: y + radius * ((1 - wide) * unit.y + slant * unit.x),
});

const OUTLINE = unitCircle(32);

export const ovalRing = (oval: Oval): Ring => OUTLINE.map(unit => inOval(oval, unit));

/** Points on rings about an oval's center, at these multiples of its size. */
export const ringsOf = (oval: Oval, scales: readonly number[]): Point[] =>
  scales.flatMap(scale => ovalRing({ ...oval, radius: scale * oval.radius }));

export const grown = (oval: Oval, pixels: number): Oval => ({ ...oval, radius: oval.radius + pixels });

/** How far out a point lies: 0 at the oval's center, and 1 on its edge. */
export function reachOf({ x, y, radius, wide, slant }: Oval, point: Point): number {
  const dx = point.x - x;
  const dy = point.y - y;
  return (
    Math.hypot((1 - wide) * dx - slant * dy, (1 + wide) * dy - slant * dx) /
    (radius * (1 - wide * wide - slant * slant))
  );
}

/** The centers of the pixels inside it. */
export function pixelsIn(oval: Oval): Point[] {
  const { left, top, right, bottom } = boxOfPoints(ovalRing(oval));
  const pixels: Point[] = [];
  for (let y = Math.floor(top) + 0.5; y < bottom; y++) {
    for (let x = Math.floor(left) + 0.5; x < right; x++) pixels.push({ x, y });
  }
  return pixels.filter(pixel => reachOf(oval, pixel) <= 1);
}

/** The oval with the same center, area and lean as some pixels. */
export function ovalOfPixels(pixels: readonly Point[]): Oval {
  const [x, y] = [meanOf(pixels, pixel => pixel.x), meanOf(pixels, pixel => pixel.y)];
  const across = meanOf(pixels, pixel => (pixel.x - x) ** 2);
  const down = meanOf(pixels, pixel => (pixel.y - y) ** 2);
  const both = meanOf(pixels, pixel => (pixel.x - x) * (pixel.y - y));
  const spread = 1 + across + down + 2 * Math.sqrt(Math.max(0, across * down - both * both));
  return {
    x,
    y,
    radius: Math.sqrt(pixels.length / Math.PI),
    wide: (across - down) / spread,
    slant: (2 * both) / spread,
  };
}
