interface GemPack {
  readonly id: string;
  readonly gems: number;
  /** As the phone's store words it, in the buyer's currency. */
  readonly price: string;
}

interface PassOffer {
  readonly days: number;
  readonly price: string;
}

interface Products {
  readonly gemPacks: readonly GemPack[];
  readonly passes: readonly PassOffer[];
}

/** Opaque to the app. The server verifies it. */
export type Receipt = string;

type PurchaseFailure = 'cancelled' | 'unavailable' | 'refused';

export class PurchaseError extends Error {
  readonly reason: PurchaseFailure;

  constructor(reason: PurchaseFailure) {
    super(`Purchase ${reason}`);
    this.reason = reason;
  }
}

/** Each call resolves, or rejects with a PurchaseError. */
export interface PurchaseService {
  /** Set by the service that ships until a billing vendor is handed in. The Store then says that buying is not open. */
  readonly hasNoVendor?: true;
  loadProducts(): Promise<Products>;
  buyGems(packId: string): Promise<Receipt>;
  buyPass(days: number): Promise<Receipt>;
  restore(): Promise<Receipt[]>;
}
