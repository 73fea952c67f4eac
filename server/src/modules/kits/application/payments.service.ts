import type { IncomingHttpHeaders } from 'node:http';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { kitOrderLink, type KitOrder } from '@pressleaf/core/api';
import { IsNull, Not } from 'typeorm';
import { CONFIG, type Config } from '../../../shared/config';
import { Database, type Tx } from '../../../shared/database/database';
import { ApiError, stackOf } from '../../../shared/errors';
import { SharedWork, withinSeconds } from '../../../shared/shared-work';
import { Clock } from '../../../shared/time';
import { CardProcessor, PAYMENT_RESULT_PATH, type PaymentResult } from '../domain/card-processor';
import { KitOrderRow, RefundRow } from '../domain/kit-order.entity';
import { OrderCloser } from './order-closer';
import { OrderFollowUp } from './order-follow-up';

@Injectable()
export class PaymentsService {
  private readonly logger = new Logger('Payments');
  private readonly opening = new SharedWork<void>();

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(CardProcessor) private readonly processor: CardProcessor | null,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly closer: OrderCloser,
    private readonly followUp: OrderFollowUp,
  ) {}

  get isOpen(): boolean {
    return this.processor !== null;
  }

  requireProcessor(): CardProcessor {
    if (!this.processor) throw new ApiError('ordering_closed', 'Kit ordering is not open yet.');
    return this.processor;
  }

  openCheckout(order: KitOrder): Promise<void> {
    const processor = this.requireProcessor();
    return this.opening.run(order.id, () =>
      withinSeconds(this.config.VENDOR_TIMEOUT_SEC, this.askForCheckout(processor, order)).catch(error => {
        this.logger.error(`No checkout opened for order ${order.number}`, stackOf(error));
        throw new ApiError('checkout_unavailable', 'The payment page did not open. Nothing was charged.');
      }),
    );
  }

  /** The only way that an order becomes paid. */
  async takeResult(body: Buffer, headers: IncomingHttpHeaders): Promise<void> {
    const verifying = this.requireProcessor().verifyResult(body, headers);
    const result = await withinSeconds(this.config.VENDOR_TIMEOUT_SEC, verifying);
    if (!result) throw new ApiError('bad_request', 'That payment result could not be verified.');
    const isForTotal = await this.database.write(tx =>
      this.record(tx, { ...result, currency: result.currency.toUpperCase() }),
    );
    this.followUp.catchUp({ id: result.orderId });
    if (!isForTotal) throw new ApiError('bad_request', 'That payment is not for the total of the order.');
  }

  private async askForCheckout(processor: CardProcessor, { id, totalCents, currency, name }: KitOrder): Promise<void> {
    const checkoutUrl = await processor.openCheckout({
      orderId: id,
      amountCents: totalCents,
      currency,
      description: `Fabric kit for ${name}`,
      resultUrl: this.config.PUBLIC_URL + PAYMENT_RESULT_PATH,
      returnUrl: kitOrderLink(id),
    });
    await this.database.write(async tx => {
      await tx.update(KitOrderRow, { id, closure: IsNull() }, { checkoutUrl });
      // The order may have been closed while the processor was still opening its page.
      await tx.update(KitOrderRow, { id, closure: Not(IsNull()) }, { closingDueSince: this.clock.now() });
    });
    this.followUp.catchUp({ id });
  }

  /**
   * Results can repeat and come out of order: a payment overrides a decline, and nothing overrides a payment. Gives
   * false when the amount is not the order's total.
   */
  private async record(tx: Tx, result: PaymentResult): Promise<boolean> {
    const { orderId: id, outcome, amountCents, currency } = result;
    await this.closer.closeIfDiscontinued(tx, { id });
    const order = await tx.findOneBy(KitOrderRow, { id });
    const isForTotal = !order || (amountCents === order.totalCents && currency === order.currency);
    const mailDueSince = this.clock.now();

    if (outcome === 'declined') {
      if (isForTotal) await tx.update(KitOrderRow, { id, status: 'pending' }, { status: 'failed' });
    } else if (!order || !isForTotal) {
      await this.markForRefund(tx, result, order ? 'wrongAmount' : 'unknownOrder');
    } else if (order.closure) {
      await this.markForRefund(tx, result, order.closure);
      await tx.update(KitOrderRow, { id, refund: 'none' }, { refund: 'due', mailDueSince });
    } else if (order.status === 'pending' || order.status === 'failed') {
      await tx.update(KitOrderRow, { id }, { status: 'paid', mailDueSince });
    }
    return isForTotal;
  }

  private async markForRefund(tx: Tx, result: PaymentResult, reason: RefundRow['reason']): Promise<void> {
    const payment = { orderId: result.orderId, amountCents: result.amountCents, currency: result.currency };
    if (await tx.existsBy(RefundRow, payment)) return;
    await tx.insert(RefundRow, { ...payment, reason, paidAt: this.clock.now(), refundedAt: null });
    this.logger.warn(`A payment for order ${payment.orderId} must be refunded. See "admin orders refunds".`);
  }
}
