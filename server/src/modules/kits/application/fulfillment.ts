import { Injectable } from '@nestjs/common';
import type { KitOrder, KitOrderStatus } from '@pressleaf/core/api';
import { IsNull, Not } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { OperatorError } from '../../../shared/errors';
import { Clock } from '../../../shared/time';
import { KitOrderRow, presentOrder, RefundRow } from '../domain/kit-order.entity';
import { OrderCloser } from './order-closer';

const NOTHING_PERSONAL = { address: null, name: '', requestHash: '', checkoutUrl: null };

export interface DueRefund extends RefundRow {
  /** Null for an order that this database does not have. */
  readonly orderNumber: string | null;
}

/** Takes an order's number, with or without its prefix, or its id. */
function findOrder(tx: Tx, reference: string): Promise<KitOrderRow | null> {
  const serial = /^(?:KIT-?)?(\d+)$/i.exec(reference.trim())?.[1];
  return tx.findOneBy(KitOrderRow, serial ? { serial: Number(serial) } : { id: reference });
}

/** The publisher's side of orders. */
@Injectable()
export class Fulfillment {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly closer: OrderCloser,
  ) {}

  async list(status?: KitOrderStatus): Promise<KitOrder[]> {
    const where = status ? { status } : {};
    const rows = await this.database.read(tx => tx.find(KitOrderRow, { where, order: { serial: 'ASC' } }));
    return rows.map(presentOrder);
  }

  markShipped(reference: string): Promise<KitOrder> {
    return this.database.write(async tx => {
      const row = await findOrder(tx, reference);
      if (!row) throw new OperatorError(`There is no order ${reference}.`);
      if (row.refund !== 'none') throw new OperatorError(`Order ${reference} was closed. It is refunded, not shipped.`);
      if (row.status !== 'paid' && row.status !== 'shipped') throw new OperatorError(`Order ${reference} is not paid.`);
      await tx.update(KitOrderRow, { id: row.id }, { status: 'shipped', ...(row.userId ? {} : NOTHING_PERSONAL) });
      return presentOrder({ ...row, status: 'shipped' });
    });
  }

  refundsDue(): Promise<DueRefund[]> {
    return this.database.read(async tx => {
      const due: DueRefund[] = [];
      for (const refund of await tx.find(RefundRow, { where: { refundedAt: IsNull() }, order: { paidAt: 'ASC' } })) {
        const order = await tx.findOneBy(KitOrderRow, { id: refund.orderId });
        due.push({ ...refund, orderNumber: order && presentOrder(order).number });
      }
      return due;
    });
  }

  markRefunded(reference: string): Promise<void> {
    return this.database.write(async tx => {
      const orderId = (await findOrder(tx, reference))?.id ?? reference;
      const { affected } = await tx.update(
        RefundRow,
        { orderId, refundedAt: IsNull() },
        { refundedAt: this.clock.now() },
      );
      if (!affected) throw new OperatorError(`No refund is due for ${reference}.`);
      await tx.update(KitOrderRow, { id: orderId, refund: 'due' }, { refund: 'made' });
    });
  }

  /** For a deleted account. Its unpaid orders are cancelled, and a paid one keeps its address until it ships. */
  async forget(tx: Tx, userId: string): Promise<void> {
    await this.closer.close(tx, { userId }, 'cancelled');
    await tx.update(KitOrderRow, { userId, status: Not('paid') }, NOTHING_PERSONAL);
  }
}
