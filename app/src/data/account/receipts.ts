import { creditSchema, entitlementSchema } from '@pressleaf/core/api';
import { reportError, services, type Receipt } from '../../domain/services';
import { api } from '../api/client';
import { isRefusal, OfflineError, reportIfUnexpected } from '../api/errors';
import { reload } from '../api/queryClient';
import { pagedSource, type Source } from '../api/source';
import { newId } from '../newId';
import { updateUser } from '../session/sessionState';
import { accountFolder, keysUnder, signedInUserId } from './accountFolder';

export const entitlements = pagedSource('/entitlements', entitlementSchema);

/** `waiting` means paid for, but the server has not answered. `known` means credited before. */
export type ClaimResult = 'credited' | 'known' | 'refused' | 'waiting';

const receiptsFolder = (): string => `${accountFolder(signedInUserId())}/receipts`;

/** The kept receipts that the server has refused since the app started. */
const refusedKeys = new Set<string>();

/** Counts the purchases that are paid for, but not on the account yet. */
export const uncreditedPurchases: Source<Record<'waiting' | 'refused', number>> = {
  queryKey: ['receipts'],
  async queryFn() {
    const keys = await keysUnder(receiptsFolder());
    const refused = keys.filter(key => refusedKeys.has(key)).length;
    return { waiting: keys.length - refused, refused };
  },
};

async function claim(receipt: Receipt): Promise<ClaimResult> {
  try {
    const { credited, entitlement, ...wallet } = await api.post('/entitlements', creditSchema, { receipt });
    updateUser({ id: entitlement.userId, ...wallet });
    for (const url of ['/patterns/quote', '/entitlements']) void reload({ queryKey: [url] });
    return credited ? 'credited' : 'known';
  } catch (error) {
    if (isRefusal(error, 'receipt_refused', 'invalid_input')) return 'refused';
    throw error;
  }
}

/** A refused receipt is kept too: money has changed hands, and the fault may be the server's. */
async function claimKept(key: string, receipt: Receipt): Promise<ClaimResult> {
  try {
    const result = await claim(receipt);
    if (result === 'refused') refusedKeys.add(key);
    else await services().storage.removeMany([key]).catch(reportError);
    return result;
  } finally {
    void reload({ queryKey: uncreditedPurchases.queryKey });
  }
}

/** The receipt is stored before it is sent, so that a purchase which is cut off is credited later. */
export async function buyAndClaim(buy: () => Promise<Receipt>): Promise<ClaimResult> {
  const key = `${receiptsFolder()}/${newId()}`;
  const receipt = await buy();
  await services().storage.set(key, receipt).catch(reportError);
  try {
    return await claimKept(key, receipt);
  } catch (error) {
    reportIfUnexpected(error);
    return 'waiting';
  }
}

/** Rejects only when offline. A receipt that cannot be verified just now holds up no other. */
export async function claimKeptReceipts(): Promise<void> {
  for (const key of await keysUnder(receiptsFolder())) {
    const receipt = await services().storage.get(key);
    try {
      if (receipt) await claimKept(key, receipt);
    } catch (error) {
      if (error instanceof OfflineError) throw error;
      reportIfUnexpected(error);
    }
  }
}

/** Gives the number of purchases that had not been credited before. */
export async function restorePurchases(): Promise<number> {
  let restored = 0;
  for (const receipt of await services().purchases.restore()) {
    if ((await claim(receipt)) === 'credited') restored += 1;
  }
  return restored;
}
