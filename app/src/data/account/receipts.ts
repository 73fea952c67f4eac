import { creditSchema, entitlementSchema } from '@pressleaf/core/api';
import { reportError, services, type Receipt } from '../../domain/services';
import { api } from '../api/client';
import { isRefusal, reportIfUnexpected } from '../api/errors';
import { pagedSource } from '../api/source';
import { newId } from '../newId';
import { updateUser } from '../session/sessionState';
import { accountFolder, keysUnder, signedInUserId } from './accountFolder';

export const entitlements = pagedSource('/entitlements', entitlementSchema);

/** `waiting` means paid for, but the server has not answered. `known` means credited before. */
type ClaimResult = 'credited' | 'known' | 'refused' | 'waiting';

const receiptsFolder = (userId: string): string => `${accountFolder(userId)}/receipts`;

async function claim(receipt: Receipt): Promise<ClaimResult> {
  try {
    const { credited, entitlement, ...wallet } = await api.post('/entitlements', creditSchema, { receipt });
    updateUser({ id: entitlement.userId, ...wallet });
    return credited ? 'credited' : 'known';
  } catch (error) {
    if (isRefusal(error, 'receipt_refused', 'invalid_input')) return 'refused';
    throw error;
  }
}

/** A refused receipt is kept too: money has changed hands, and the fault may be the server's. */
async function claimKept(key: string, receipt: Receipt): Promise<ClaimResult> {
  const result = await claim(receipt);
  if (result !== 'refused') await services().storage.removeMany([key]).catch(reportError);
  return result;
}

/** The receipt is stored before it is sent, so that a purchase which is cut off is credited later. */
export async function buyAndClaim(buy: () => Promise<Receipt>): Promise<ClaimResult> {
  const key = `${receiptsFolder(signedInUserId())}/${newId()}`;
  const receipt = await buy();
  await services().storage.set(key, receipt).catch(reportError);
  try {
    return await claimKept(key, receipt);
  } catch (error) {
    reportIfUnexpected(error);
    return 'waiting';
  }
}

export async function claimKeptReceipts(): Promise<void> {
  for (const key of await keysUnder(receiptsFolder(signedInUserId()))) {
    const receipt = await services().storage.get(key);
    if (receipt) await claimKept(key, receipt);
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
