import {
  sessionSchema,
  userSchema,
  type AccountChange,
  type CodeEntry,
  type CodeRequest,
  type User,
} from '@pressleaf/core/api';
import { api, noReply } from '../api/client';
import type { Source } from '../api/source';
import { beginSession, updateUser } from '../session/sessionState';
import { claimKeptReceipts } from './receipts';

export const requestCode = (request: CodeRequest): Promise<void> => api.post('/auth/request-code', noReply, request);

export async function signIn(entry: CodeEntry): Promise<void> {
  await beginSession(await api.post('/auth/verify', sessionSchema, entry));
}

/** Loading it also brings the session's user up to date, with any purchase that was cut off. */
export const account: Source<User> = {
  queryKey: ['/account'],
  async queryFn() {
    await claimKeptReceipts();
    const user = await api.get('/account', userSchema);
    updateUser(user);
    return user;
  },
};

export async function changeAccount(change: AccountChange): Promise<void> {
  updateUser(await api.patch('/account', userSchema, change));
}
