import { z } from 'zod';

export const uuidSchema = z.guid();

/** Motif, piece and fabric ids. They become file names, so they hold no dot or slash. */
export const slugSchema = z
  .string()
  .max(48)
  .regex(/^[A-Za-z0-9][A-Za-z0-9_-]*$/, 'Use letters, digits and hyphens only');

/** The id of a motif or fabric that a design carries with it starts with this. */
export const OWN_PREFIX = 'own-';

export type NewId = () => string;

/** Text as an id: "Mother’s Café" gives "mothers-cafe". The default length leaves room in an id for a number. */
export const slugOf = (text: string, maxLength = 44): string =>
  text
    .normalize('NFKD')
    .replace(/[\p{Mark}'’]/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, maxLength)
    .replace(/^-|-$/g, '');
