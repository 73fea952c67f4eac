/** Gives numbers from 0 up to 1. */
export type Random = () => number;

export const TURN = Math.PI * 2;

export const between = (random: Random, low: number, high: number): number => low + random() * (high - low);

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));
