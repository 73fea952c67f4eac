import { z } from 'zod';

export const uuidSchema = z.guid();

/** Motif, piece and fabric ids. They become file names, so they hold no dot or slash. */
export const slugSchema = z
  .string()
  .max(48)
  .regex(/^[A-Za-z0-9][A-Za-z0-9_-]*$/, 'Use letters, digits and hyphens only');

export type NewId = () => string;
