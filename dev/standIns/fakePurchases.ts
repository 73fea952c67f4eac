import { currentUser } from '@pressleaf/app/src/data/session/sessionState';
import { PurchaseError, type PurchaseService, type Receipt } from '@pressleaf/app/src/domain/services';
import { PRODUCTS, type Product } from '@pressleaf/core/api';

export type FakeOutcome = 'succeed' | 'cancel' | 'refuse' | 'unavailable' | 'stall';

interface Options {
  readonly apiUrl: string;
  /** Asked at each purchase, and again every so often for as long as it answers `stall`. */
  readonly chooseOutcome: () => Promise<FakeOutcome>;
}

const FAILURES = { cancel: 'cancelled', refuse: 'refused', unavailable: 'unavailable' } as const;
const STALL_MS = 2000;
const PRICES: Record<string, string> = {
  'gems-1': '$6.99',
  'gems-5': '$27.99',
  'gems-12': '$54.99',
  'pass-30': '$19.99',
  'pass-365': '$99.99',
};

const priceOf = (product: Product): string => PRICES[product.id] ?? '$1.00';
const gemPacks = PRODUCTS.filter(product => product.kind === 'gems');
const passes = PRODUCTS.filter(product => product.kind === 'pass');

/** A billing vendor that takes no money. The dev server signs its receipts and remembers them for Restore. */
export function createFakePurchases({ apiUrl, chooseOutcome }: Options): PurchaseService {
  async function askVendor<Reply>(query: string, request?: RequestInit): Promise<Reply> {
    let outcome = await chooseOutcome();
    while (outcome === 'stall') {
      await new Promise(resolve => setTimeout(resolve, STALL_MS));
      outcome = await chooseOutcome();
    }
    if (outcome !== 'succeed') throw new PurchaseError(FAILURES[outcome]);
    const response = await fetch(`${apiUrl}/dev/receipts${query}`, request).catch(() => null);
    if (!response?.ok) throw new PurchaseError('unavailable');
    return response.json();
  }

  async function buy(productId: string | undefined): Promise<Receipt> {
    const { receipt } = await askVendor<{ receipt: Receipt }>('', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ userId: currentUser()?.id, productId }),
    });
    return receipt;
  }

  return {
    loadProducts: async () => ({
      gemPacks: gemPacks.map(pack => ({ id: pack.id, gems: pack.quantity, price: priceOf(pack) })),
      passes: passes.map(pass => ({ days: pass.daysGranted, price: priceOf(pass) })),
    }),
    buyGems: buy,
    buyPass: days => buy(passes.find(pass => pass.daysGranted === days)?.id),
    async restore() {
      const bought = await askVendor<{ receipt: Receipt }[]>(`?userId=${currentUser()?.id}`);
      return bought.map(({ receipt }) => receipt);
    },
  };
}
