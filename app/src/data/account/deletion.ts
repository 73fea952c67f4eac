import { accountStatusSchema } from '@pressleaf/core/api';
import { Mutex } from 'async-mutex';
import { isBefore } from 'date-fns/isBefore';
import { services } from '../../domain/services';
import { api, noReply } from '../api/client';
import { isRefusal } from '../api/errors';
import { designStore } from '../designs';
import { currentUser, endSession } from '../session/sessionState';
import { fabricPictures, shelfStore } from '../shelves';
import { accountsWithFolders, removeAccountFolder, signedInUserId } from './accountFolder';
import { readOwner } from './owner';

/** Needs no token. A 401 proves nothing: a signed-out session gets one too, and so does an account lost in a restore. */
export const isAccountDeleted = async (userId: string): Promise<boolean> =>
  (await api.get(`/accounts/${userId}/status`, accountStatusSchema)).deleted;

const accountsOnDevice = async (): Promise<string[]> => [
  ...new Set([...(await accountsWithFolders()), ...designStore().ownerIds()]),
];

/** An address has one account at a time, so these are gone too, even if the server only lost them in a restore. */
async function earlierAccountsOf(userId: string): Promise<string[]> {
  const owners = await Promise.all((await accountsOnDevice()).map(id => readOwner(services().storage, id)));
  const latest = owners.find(owner => owner?.id === userId);
  return owners.flatMap(owner =>
    latest && owner?.email === latest.email && isBefore(owner.createdAt, latest.createdAt) ? owner.id : [],
  );
}

/** The account's own folder goes last, so that work which is cut off is found and finished later. */
async function erase(userId: string): Promise<void> {
  for (const id of [...(await earlierAccountsOf(userId)), userId]) {
    await designStore().forgetAccount(id);
    await shelfStore().forgetAccount(id);
    await removeAccountFolder(id);
  }
  await fabricPictures().eraseUnused();
}

export async function deleteAccount(): Promise<void> {
  const userId = signedInUserId();
  try {
    await api.delete('/account', noReply);
  } catch (error) {
    // An earlier try may have landed, with only its reply lost.
    if (!isRefusal(error, 'signed_out') || !(await isAccountDeleted(userId))) throw error;
  }
  await Promise.all([endSession(), erase(userId)]);
}

/** Finds the deletions that this device did not hear of, or did not finish. */
export class DeletionCheck {
  private readonly turn = new Mutex();
  private readonly accountIds = new Set<string>();
  private hasListed = false;

  /** Storage is searched for accounts only once, so each sign-in must be reported here. */
  watch(userId: string): void {
    this.accountIds.add(userId);
  }

  /** Gives the ids of the accounts that it erased. */
  eraseDeleted(): Promise<string[]> {
    return this.turn.runExclusive(async () => {
      if (!this.hasListed) for (const id of await accountsOnDevice()) this.watch(id);
      this.hasListed = true;
      const erased: string[] = [];
      for (const id of [...this.accountIds]) {
        if (id === currentUser()?.id || !(await isAccountDeleted(id))) continue;
        await erase(id);
        this.accountIds.delete(id);
        erased.push(id);
      }
      return erased;
    });
  }
}
