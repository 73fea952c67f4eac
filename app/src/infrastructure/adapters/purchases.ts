import { PurchaseError, type PurchaseService } from '../../domain/services';

const unavailable = (): Promise<never> => Promise.reject(new PurchaseError('unavailable'));

/** Sells nothing. The publisher hands in a billing vendor's service in its place, in app/index.ts. */
export const noPurchases: PurchaseService = {
  hasNoVendor: true,
  loadProducts: unavailable,
  buyGems: unavailable,
  buyPass: unavailable,
  restore: unavailable,
};
