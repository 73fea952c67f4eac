import type { Point } from '@pressleaf/core';

/** `'x,y x,y! x,y'`, where `!` marks a corner and a third number is a stroke's width; or the same as arrays. */
export type Points = string | readonly (readonly number[])[];

export interface GuidePoint extends Point {
  readonly width: number;
  readonly corner: boolean;
}

/** A point without a width keeps that of the point before. A repeated point is skipped. */
export function parsePoints(points: Points): GuidePoint[] {
  const words = typeof points === 'string' ? points.trim().split(/\s+/) : points.map(numbers => numbers.join(','));
  const parsed: GuidePoint[] = [];
  for (const word of words) {
    const before = parsed.at(-1);
    const numbers = word
      .replace('!', '')
      .split(',')
      .map(text => (text === '' ? NaN : Number(text)));
    const [x, y, width = before?.width ?? 0] = numbers;
    if (x === undefined || y === undefined || numbers.length > 3 || !numbers.every(Number.isFinite)) {
      throw new Error(`"${word}" is not a point: write x,y or x,y,width, with spaces only between points`);
    }
    if (before?.x !== x || before.y !== y) parsed.push({ x, y, width, corner: word.includes('!') });
  }
  return parsed;
}

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export const mix = (from: number, to: number, t: number): number => from + (to - from) * t;

/** 0, 1, … count - 1. */
export const range = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

/** The point at a distance and bearing from x,y. In a template string it prints as `x,y`. */
export const polar = (x: number, y: number, radius: number, degrees: number): [number, number] => [
  x + radius * Math.cos(radians(degrees)),
  y + radius * Math.sin(radians(degrees)),
];
