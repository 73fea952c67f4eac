// GET    /account                -> User
// PATCH  /account  AccountChange -> User; handle_taken
// DELETE /account                -> 204
// GET    /account/storage        -> StorageUse
// GET    /contact  open          -> Contact
// GET    /terms, /privacy, /delete-account  open -> a web page
// GET    /accounts/:id/status  open -> AccountStatus
import { z } from 'zod';
import { timeSchema } from './values';

export const paperSchema = z.enum(['letter', 'a4'], 'Choose letter or a4 paper');
export type Paper = z.infer<typeof paperSchema>;

export const roleSchema = z.enum(['quilter', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

const HANDLE_LENGTH = 'Use 3 to 24 characters';

/** It has no @, so an e-mail address cannot be one. A leading @, as people type handles, is dropped. */
const handleSchema = z
  .string()
  .overwrite(handle => handle.normalize().trim().replace(/^@/, '').replace(/\s+/g, ' '))
  .min(3, HANDLE_LENGTH)
  .max(24, HANDLE_LENGTH)
  .regex(/^[\p{L}\p{N}][\p{L}\p{M}\p{N} _.'’-]*$/u, 'Use letters, numbers, spaces, hyphens and underscores');

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  handle: z.string(),
  role: roleSchema,
  gemBalance: z.int(),
  /** Stays set after the pass has run out. */
  passExpiresAt: timeSchema.nullable(),
  /** By the server's clock. */
  hasActivePass: z.boolean(),
  paper: paperSchema,
  /** A moderator has stopped this account from posting in the gallery. */
  isSuspended: z.boolean().default(false),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;

export const accountChangeSchema = z.strictObject({ handle: handleSchema, paper: paperSchema }).partial();
export type AccountChange = z.infer<typeof accountChangeSchema>;

export const accountStatusSchema = z.object({
  /** False for a live account and an unknown id alike. */
  deleted: z.boolean(),
});
export type AccountStatus = z.infer<typeof accountStatusSchema>;

export const storageUseSchema = z.object({ usedBytes: z.int(), limitBytes: z.int() });
export type StorageUse = z.infer<typeof storageUseSchema>;

/** Where to write to the publisher. */
export const contactSchema = z.object({ email: z.string() });
export type Contact = z.infer<typeof contactSchema>;

/** Each is served at `/NAME`. */
export const LEGAL_PAGES = ['terms', 'privacy', 'delete-account'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];
