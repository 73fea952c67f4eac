import { clamp } from '../limits';

/** The value that this share of them lie below. */
export const quantile = (values: readonly number[], share: number): number =>
  Float64Array.from(values).sort()[Math.floor(share * values.length)] ?? 0;

/** How far a value has gone from one bound to the other, from 0 to 1. */
export const shareBetween = (value: number, from: number, to: number): number =>
  clamp((value - from) / (to - from), { min: 0, max: 1 });

export const indexOfLeast = (costs: readonly number[]): number => costs.indexOf(Math.min(...costs));
