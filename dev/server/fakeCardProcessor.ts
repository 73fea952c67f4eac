import { createHmac, randomBytes } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { found, type CardProcessor, type Checkout, type PaymentResult } from '@pressleaf/server';
import { z } from 'zod';

const SIGNATURE_HEADER = 'x-signature';

export const outcomeSchema = z.object({ outcome: z.enum(['paid', 'declined']) });

interface CheckoutSession extends Checkout {
  outcome?: PaymentResult['outcome'] | 'closed';
}

/** Behaves as a hosted checkout does: it takes the payment on a page of its own, then posts a signed result. */
export class FakeCardProcessor implements CardProcessor {
  private readonly secret = randomBytes(32);
  private readonly sessions = new Map<string, CheckoutSession>();

  async openCheckout(checkout: Checkout): Promise<string> {
    if (!this.sessions.has(checkout.orderId)) this.sessions.set(checkout.orderId, { ...checkout });
    return new URL(`/dev/checkout/${checkout.orderId}`, checkout.resultUrl).href;
  }

  async closeCheckout(orderId: string): Promise<void> {
    const session = this.sessions.get(orderId);
    if (session) session.outcome ??= 'closed';
  }

  async verifyResult(body: Buffer, headers: IncomingHttpHeaders): Promise<PaymentResult | null> {
    const text = body.toString();
    return headers[SIGNATURE_HEADER] === this.signatureOf(text) ? (JSON.parse(text) as PaymentResult) : null;
  }

  session(orderId: string): CheckoutSession {
    return found(this.sessions.get(orderId), 'checkout');
  }

  async settle(orderId: string, outcome: PaymentResult['outcome']): Promise<void> {
    const session = this.session(orderId);
    session.outcome ??= outcome;
    if (session.outcome === 'closed') return;
    const { amountCents, currency } = session;
    const body = JSON.stringify({ orderId, amountCents, currency, outcome: session.outcome });
    const headers = { 'Content-Type': 'application/json', [SIGNATURE_HEADER]: this.signatureOf(body) };
    const reply = await fetch(session.resultUrl, { method: 'POST', headers, body });
    if (!reply.ok) throw new Error(`The server refused the payment result: ${await reply.text()}`);
  }

  private signatureOf(body: string): string {
    return createHmac('sha256', this.secret).update(body).digest('hex');
  }
}
