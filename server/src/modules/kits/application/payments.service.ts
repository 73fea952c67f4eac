import type { IncomingHttpHeaders } from 'node:http';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { kitOrderLink, type KitOrder } from '@pressleaf/core/api';
import { CONFIG, type Config } from '../../../shared/config';
import { Database, type Tx } from '../../../shared/database/database';
import { ApiError, codeOf, found, stackOf } from '../../../shared/errors';
import { Mailer, type Mail } from '../../../shared/mailer';
import { SharedWork } from '../../../shared/shared-work';
import { UsersService } from '../../users/application/users.service';
import { CardProcessor, PAYMENT_RESULT_PATH, type PaymentResult } from '../domain/card-processor';
import { KitOrderRow, presentOrder } from '../domain/kit-order.entity';
import { confirmationMail } from '../domain/order-text';

@Injectable()
export class PaymentsService {
  private readonly logger = new Logger('Payments');
  private readonly opening = new SharedWork<void>();

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(CardProcessor) private readonly processor: CardProcessor | null,
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly users: UsersService,
  ) {}

  get isOpen(): boolean {
    return this.processor !== null;
  }

  requireProcessor(): CardProcessor {
    if (!this.processor) throw new ApiError('ordering_closed', 'Kit ordering is not open yet.');
    return this.processor;
  }

  openCheckout(order: KitOrder): Promise<void> {
    return this.opening.run(order.id, async () => {
      const checkoutUrl = await this.requireProcessor()
        .openCheckout({
          orderId: order.id,
          amountCents: order.totalCents,
          currency: order.currency,
          description: `Fabric kit for ${order.name}`,
          resultUrl: this.config.PUBLIC_URL + PAYMENT_RESULT_PATH,
          returnUrl: kitOrderLink(order.id),
        })
        .catch(error => {
          this.logger.error(`No checkout opened for order ${order.number}`, stackOf(error));
          throw new ApiError('checkout_unavailable', 'The payment page did not open. Nothing was charged.');
        });
      await this.database.write(tx => tx.update(KitOrderRow, { id: order.id }, { checkoutUrl }));
    });
  }

  /** The only way that an order becomes paid. */
  async takeResult(body: Buffer, headers: IncomingHttpHeaders): Promise<void> {
    const result = await this.requireProcessor().verifyResult(body, headers);
    if (!result) throw new ApiError('bad_request', 'That payment result could not be verified.');
    const confirmation = await this.database.write(tx => this.record(tx, result));
    if (!confirmation) return;
    await this.mailer.send(confirmation).catch(error => {
      this.logger.error(`The confirmation of order ${result.orderId} could not be mailed: ${codeOf(error)}`);
    });
  }

  /** Results can repeat and come out of order: a payment overrides a decline, and nothing overrides a payment. */
  private async record(tx: Tx, { orderId: id, outcome, amountCents, currency }: PaymentResult): Promise<Mail | null> {
    const order = found(await tx.findOneBy(KitOrderRow, { id }), 'order');
    if (amountCents !== order.totalCents || currency.toUpperCase() !== order.currency) {
      this.logger.error(`A payment result for order ${id} has the wrong amount`);
      throw new ApiError('bad_request', 'That payment is not for the total of the order.');
    }
    if (order.status === 'paid' || order.status === 'shipped') return null;
    await tx.update(KitOrderRow, { id }, { status: outcome === 'paid' ? 'paid' : 'failed' });
    if (outcome !== 'paid' || !order.userId) return null;
    return confirmationMail((await this.users.get(tx, order.userId)).email, presentOrder(order));
  }
}
