import { services } from '../../domain/services';
import { signedOut } from '../api/errors';
import { currentUser } from '../session/sessionState';

/** Refuses a guest just as the server would. */
export function signedInUserId(): string {
  const user = currentUser();
  if (!user) throw signedOut();
  return user.id;
}

const ACCOUNTS = 'accounts';

/** Storage keys and file names under this belong to one account, and go when it is deleted. */
export const accountFolder = (userId: string): string => `${ACCOUNTS}/${userId}`;

export const keysUnder = async (folder: string): Promise<string[]> =>
  (await services().storage.keys()).filter(key => key.startsWith(`${folder}/`));

export const accountsWithFolders = async (): Promise<Set<string>> =>
  new Set((await keysUnder(ACCOUNTS)).flatMap(key => key.split('/')[1] ?? []));

/** The files go first, since only the keys tell that they are there. */
export async function removeAccountFolder(userId: string): Promise<void> {
  await services().files.remove(accountFolder(userId));
  await services().storage.removeMany(await keysUnder(accountFolder(userId)));
}
