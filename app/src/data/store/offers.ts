import { storeStatusSchema } from '@pressleaf/core/api';
import { services, type Receipt } from '../../domain/services';
import { buyAndClaim, type ClaimResult } from '../account/receipts';
import { api } from '../api/client';
import type { Source } from '../api/source';

export interface Offer {
  readonly kind: 'gems' | 'pass';
  /** Gems, or days. */
  readonly amount: number;
  readonly price: string;
  readonly pay: () => Promise<Receipt>;
}

/** What is for sale. Nothing is, while the app has no billing vendor or the server could not verify its receipts. */
export const offers: Source<Offer[]> = {
  queryKey: ['offers'],
  async queryFn() {
    const { purchases } = services();
    if (purchases.hasNoVendor || !(await api.get('/store', storeStatusSchema)).buyingOpen) return [];
    const { gemPacks, passes } = await purchases.loadProducts();
    return [
      ...gemPacks.map(({ id, gems, price }): Offer => ({
        kind: 'gems',
        amount: gems,
        price,
        pay: () => purchases.buyGems(id),
      })),
      ...passes.map(({ days, price }): Offer => ({
        kind: 'pass',
        amount: days,
        price,
        pay: () => purchases.buyPass(days),
      })),
    ];
  },
};

let underWay: Promise<ClaimResult> | undefined;

/** One purchase runs at a time. A second tap, which can land before the buttons are disabled, joins the first. */
export const buy = (offer: Offer): Promise<ClaimResult> =>
  (underWay ??= buyAndClaim(offer.pay).finally(() => (underWay = undefined)));
