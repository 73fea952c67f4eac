import { sumOf } from '../collections';
import { labOf, type Color } from '../color/colors';
import type { Pixels } from '../geometry/pixels';
import type { Point } from '../geometry/point';
import type { Work } from '../work';
import { eachRow, fillMargin, gridOf, indexAt, type Grid } from './grid';

/** CIELAB with less weight on color, since a likeness lies mostly in its lights and darks. */
export interface Shade {
  l: number;
  a: number;
  b: number;
}

const COLOR_WEIGHT = 0.7;
/** Pixels hold shades in whole steps, because an engine without a JIT is much quicker with integers. */
export const STEPS = 8;

export interface LabImage {
  readonly grid: Grid;
  readonly l: Int32Array;
  readonly a: Int32Array;
  readonly b: Int32Array;
  /** The lightness before its contrast was raised. */
  readonly plainL: Int32Array;
  readonly opaque: Uint8Array;
}

export function shadeOf(color: Color): Shade {
  const { l, a, b } = labOf(color);
  return { l, a: a * COLOR_WEIGHT, b: b * COLOR_WEIGHT };
}

export function shadeAt({ grid, l, a, b }: LabImage, point: Point): Shade {
  const at = indexAt(grid, point);
  return { l: (l[at] ?? 0) / STEPS, a: (a[at] ?? 0) / STEPS, b: (b[at] ?? 0) / STEPS };
}

/** Each counts by its size, if it has one. */
export function meanShade(shades: readonly (Shade & { size?: number })[]): Shade {
  const total = sumOf(shades, ({ size = 1 }) => size);
  const mean = (axis: keyof Shade): number => sumOf(shades, shade => shade[axis] * (shade.size ?? 1)) / total;
  return { l: mean('l'), a: mean('a'), b: mean('b') };
}

export function squaredDifference(one: Shade, other: Shade): number {
  const l = one.l - other.l;
  const a = one.a - other.a;
  const b = one.b - other.b;
  return l * l + a * a + b * b;
}

/** The squared color difference between two pixels, in steps. */
export function squaredStep({ l, a, b }: LabImage, at: number, other: number): number {
  const dl = (l[at] ?? 0) - (l[other] ?? 0);
  const da = (a[at] ?? 0) - (a[other] ?? 0);
  const db = (b[at] ?? 0) - (b[other] ?? 0);
  return dl * dl + da * da + db * db;
}

export function* toLabImage(pixels: Pixels): Work<LabImage> {
  const { data, width } = pixels;
  const grid = gridOf(pixels);
  const [l, a, b] = [new Int32Array(grid.length), new Int32Array(grid.length), new Int32Array(grid.length)];
  const opaque = new Uint8Array(grid.length);
  const level = (byte: number): number => (data[byte] ?? 0) / 255;
  yield* eachRow(grid, (start, end, y) => {
    for (let at = start, byte = y * width * 4; at < end; at++, byte += 4) {
      const shade = shadeOf({ mode: 'rgb', r: level(byte), g: level(byte + 1), b: level(byte + 2) });
      l[at] = shade.l * STEPS;
      a[at] = shade.a * STEPS;
      b[at] = shade.b * STEPS;
      opaque[at] = level(byte + 3) > 0.5 ? 1 : 0;
    }
  });
  for (const channel of [l, a, b]) fillMargin(grid, channel);
  return { grid, l, a, b, plainL: l, opaque };
}
