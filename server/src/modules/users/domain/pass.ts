import { DAY_MS } from '../../../shared/time';

export const isPassActive = (expiresAt: number | null, now: number): boolean => expiresAt !== null && now < expiresAt;

/** An active pass is extended from its expiry, and any other from now. */
export const extendedPass = (expiresAt: number | null, days: number, now: number): number =>
  Math.max(expiresAt ?? now, now) + days * DAY_MS;
