import { z } from 'zod';
import type { KeyValueStorage } from '../../domain/services';
import { parseRecord } from '../storedJson';
import { accountFolder } from './accountFolder';

const ownerSchema = z.object({ id: z.string(), email: z.string(), createdAt: z.string() });
/** Whose an account's folder is. Unlike the session, it outlasts a sign-out. */
export type Owner = z.infer<typeof ownerSchema>;

const ownerKey = (id: string): string => `${accountFolder(id)}/owner`;

export const rememberOwner = (storage: KeyValueStorage, { id, email, createdAt }: Owner): Promise<void> =>
  storage.set(ownerKey(id), JSON.stringify({ id, email, createdAt }));

export const readOwner = async (storage: KeyValueStorage, id: string): Promise<Owner | null> =>
  parseRecord(ownerSchema, await storage.get(ownerKey(id)));
