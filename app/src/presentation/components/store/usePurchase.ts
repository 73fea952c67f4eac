import { useMutation, useQueryClient } from '@tanstack/react-query';
import { account } from '../../../data/account/account';
import { buyAndClaim, restorePurchases } from '../../../data/account/receipts';
import { PurchaseError, type Receipt } from '../../../domain/services';
import { showFailure, showToast } from '../../store/toastStore';
import { storeStrings } from '../../strings/store';

export interface Offer {
  readonly name: string;
  readonly detail: string;
  readonly price: string;
  readonly buy: () => Promise<Receipt>;
}

export interface Purchase {
  /** The name of the offer being bought. */
  readonly buying: string | undefined;
  readonly restoring: boolean;
  readonly busy: boolean;
  readonly buy: (offer: Offer) => void;
  readonly restore: () => void;
}

const mutationKey = ['purchase'];

function explain(error: unknown): void {
  if (!(error instanceof PurchaseError)) showFailure(error);
  else showToast(storeStrings.failures[error.reason], error.reason === 'cancelled' ? 'info' : 'error');
}

/** Says how it went, and gives whether the account was credited. */
async function buyAndTell(offer: Offer): Promise<boolean> {
  const result = await buyAndClaim(offer.buy);
  if (result === 'waiting') showToast(storeStrings.waiting);
  else if (result === 'refused') showToast(storeStrings.unverified, 'error');
  else showToast(storeStrings.added(offer.name), 'success');
  return result === 'credited' || result === 'known';
}

export function usePurchase(onCredited: () => void): Purchase {
  const queryClient = useQueryClient();
  const shared = {
    mutationKey,
    onError: explain,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: account.queryKey }),
  };
  const buying = useMutation({ ...shared, mutationFn: buyAndTell });
  const restoring = useMutation({ ...shared, mutationFn: restorePurchases });
  return {
    buying: buying.isPending ? buying.variables.name : undefined,
    restoring: restoring.isPending,
    busy: buying.isPending || restoring.isPending,
    buy: offer => {
      // A second tap can land before the buttons are drawn disabled.
      if (queryClient.isMutating({ mutationKey }) > 0) return;
      buying.mutate(offer, { onSuccess: credited => credited && onCredited() });
    },
    restore: () =>
      restoring.mutate(undefined, { onSuccess: count => showToast(storeStrings.restored(count), 'success') }),
  };
}
