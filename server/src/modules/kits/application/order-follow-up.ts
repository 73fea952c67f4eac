import { Inject, Injectable, Logger } from '@nestjs/common';
import { MoreThan } from 'typeorm';
import { CONFIG, type Config } from '../../../shared/config';
import { Database, type Tx } from '../../../shared/database/database';
import { codeOf } from '../../../shared/errors';
import { Mailer, type Mail } from '../../../shared/mailer';
import { BackgroundWork, SharedWork, withinSeconds } from '../../../shared/shared-work';
import { Clock, DAY_MS, MINUTE_MS } from '../../../shared/time';
import { UsersService } from '../../users/application/users.service';
import { CardProcessor } from '../domain/card-processor';
import { KitOrderRow, presentOrder } from '../domain/kit-order.entity';
import { paymentMail } from '../domain/order-text';
import { OrderCloser } from './order-closer';

const GIVE_UP_AFTER_MS = 30 * DAY_MS;

/**
 * Closes checkout pages and mails buyers. An order's row says what is still due, so whatever a vendor refuses, or a
 * restart cuts off, is tried again every minute.
 */
@Injectable()
export class OrderFollowUp {
  private readonly background = new BackgroundWork(new Logger('Orders'));
  private readonly closing = new SharedWork<void>();
  private readonly mailing = new SharedWork<void>();

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(CardProcessor) private readonly processor: CardProcessor | null,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly users: UsersService,
    private readonly closer: OrderCloser,
  ) {}

  start(): void {
    this.background.start(MINUTE_MS, () => this.catchUp());
  }

  stop(): Promise<void> {
    return this.background.stop();
  }

  /** Starts whatever is due for these orders, or for all. It does not wait for any vendor. */
  catchUp(orders: { id?: string; userId?: string } = {}): void {
    this.background.run('Orders could not be followed up', async () => {
      const recently = MoreThan(this.clock.now() - GIVE_UP_AFTER_MS);
      const due = await this.database.write(async tx => {
        await this.closer.closeIfDiscontinued(tx, { ...orders, status: 'pending' });
        return tx.findBy(KitOrderRow, [
          { ...orders, closingDueSince: recently },
          { ...orders, mailDueSince: recently },
        ]);
      });
      for (const { id, closingDueSince, mailDueSince } of due) {
        const close = (): Promise<void> => this.closing.run(id, () => this.closeCheckout(id));
        const mail = (): Promise<void> => this.mailing.run(id, () => this.mailBuyer(id));
        if (closingDueSince) this.background.run(`The checkout of order ${id} could not be closed yet`, close);
        if (mailDueSince) this.background.run(`The buyer of order ${id} could not be mailed yet`, mail);
      }
    });
  }

  private async closeCheckout(id: string): Promise<void> {
    if (!this.processor) return;
    await withinSeconds(this.config.VENDOR_TIMEOUT_SEC, this.processor.closeCheckout(id));
    await this.database.write(tx => tx.update(KitOrderRow, { id }, { closingDueSince: null }));
  }

  private async mailBuyer(id: string): Promise<void> {
    const mail = await this.database.read(tx => this.mailDueFor(tx, id));
    if (mail) {
      // The mail server's own message can quote the address, which must stay out of the log.
      await this.mailer.send(mail).catch(error => Promise.reject(new Error(`Mail failed with ${codeOf(error)}`)));
    }
    await this.database.write(tx => tx.update(KitOrderRow, { id }, { mailDueSince: null }));
  }

  private async mailDueFor(tx: Tx, id: string): Promise<Mail | null> {
    const order = await tx.findOneBy(KitOrderRow, { id });
    if (!order?.userId || !order.mailDueSince) return null;
    return paymentMail((await this.users.get(tx, order.userId)).email, presentOrder(order));
  }
}
