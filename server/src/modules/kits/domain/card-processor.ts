import type { IncomingHttpHeaders } from 'node:http';

export const PAYMENT_RESULT_PATH = '/kit-orders/payment-result';

interface Charge {
  readonly orderId: string;
  readonly amountCents: number;
  readonly currency: string;
}

export interface Checkout extends Charge {
  readonly description: string;
  /** Where the processor posts its result. */
  readonly resultUrl: string;
  /** Leads back into the app. */
  readonly returnUrl: string;
}

export interface PaymentResult extends Charge {
  readonly outcome: 'paid' | 'declined';
}

/** Card numbers go to the processor's own page, never to the app or this server. */
export abstract class CardProcessor {
  /** Returns that page's address. It can be asked twice for one order: use `orderId` as the idempotency key. */
  abstract openCheckout(checkout: Checkout): Promise<string>;
  /**
   * Stops the order's page from taking a payment. Resolve if it has no page, or one that is already closed or paid.
   * After a rejection it is asked again.
   */
  abstract closeCheckout(orderId: string): Promise<void>;
  /** Checks the signature on what was posted to `resultUrl`. Null unless it is a genuine result. */
  abstract verifyResult(body: Buffer, headers: IncomingHttpHeaders): Promise<PaymentResult | null>;
}
