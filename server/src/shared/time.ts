export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Times are milliseconds since 1970, in memory and in the database. */
export abstract class Clock {
  abstract now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

export const isoTime = (time: number): string => new Date(time).toISOString();

export const isoDate = (time: number): string => isoTime(time).slice(0, 10);
