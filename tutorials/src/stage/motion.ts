import { bearingDeg, clamp, distance, pointAlong, sumOf, type Point } from '@pressleaf/core';
import type { Polyline } from '@pressleaf/pattern/layout';

export const mix = (from: number, to: number, t: number): number => from + (to - from) * t;

/** 0 until `from`, 1 after `to`, and steady between. */
export const during = (t: number, from: number, to: number): number =>
  clamp((t - from) / (to - from), { min: 0, max: 1 });

/** The same, with a soft start and stop. */
export const eased = (t: number, from = 0, to = 1): number => (1 - Math.cos(Math.PI * during(t, from, to))) / 2;

/** Whether a move is under way, so that its tool is in the picture. */
export const underWay = (t: number): boolean => t > 0 && t < 1;

/** How far one of several things has got, when each starts as the one before is halfway. */
export const inTurn = (t: number, index: number, count: number): number =>
  eased(t, index / (count + 1), (index + 2) / (count + 1));

export function partOf(line: Polyline, share: number): Polyline {
  const steps = line.map((point, index) => distance(line[index - 1] ?? point, point));
  let left = share * sumOf(steps, step => step);
  for (const [index, point] of line.entries()) {
    const step = steps[index] ?? 0;
    if (step > left) return [...line.slice(0, index), pointAlong(line[index - 1] ?? point, point, left / step)];
    left -= step;
  }
  return line;
}

const LOOK_AHEAD = 0.025;

/** Where a tool that follows a line is, and its heading, smoothed so that it swings round corners. */
export function toolOn(line: Polyline, share: number): Point & { readonly deg: number } {
  const at = (part: number): Point => partOf(line, during(part, 0, 1)).at(-1) ?? { x: 0, y: 0 };
  return { ...at(share), deg: bearingDeg(at(share - LOOK_AHEAD), at(share + LOOK_AHEAD)) };
}
