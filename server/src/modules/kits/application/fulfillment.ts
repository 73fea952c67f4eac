import { Injectable } from '@nestjs/common';
import type { KitOrder, KitOrderStatus } from '@pressleaf/core/api';
import { Not } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { OperatorError } from '../../../shared/errors';
import { KitOrderRow, presentOrder } from '../domain/kit-order.entity';

const NOTHING_PERSONAL = { address: null, name: '', requestHash: '', checkoutUrl: null };

/** The publisher's side of orders. */
@Injectable()
export class Fulfillment {
  constructor(private readonly database: Database) {}

  async list(status?: KitOrderStatus): Promise<KitOrder[]> {
    const where = status ? { status } : {};
    const rows = await this.database.read(tx => tx.find(KitOrderRow, { where, order: { serial: 'ASC' } }));
    return rows.map(presentOrder);
  }

  /** Takes an order's number, with or without its prefix, or its id. */
  markShipped(reference: string): Promise<KitOrder> {
    const serial = /^(?:KIT-?)?(\d+)$/i.exec(reference.trim())?.[1];
    return this.database.write(async tx => {
      const row = await tx.findOneBy(KitOrderRow, serial ? { serial: Number(serial) } : { id: reference });
      if (!row) throw new OperatorError(`There is no order ${reference}.`);
      if (row.status !== 'paid' && row.status !== 'shipped') throw new OperatorError(`Order ${reference} is not paid.`);
      await tx.update(KitOrderRow, { id: row.id }, { status: 'shipped', ...(row.userId ? {} : NOTHING_PERSONAL) });
      return presentOrder({ ...row, status: 'shipped' });
    });
  }

  /** A parcel that is paid for keeps its address until it ships. */
  async forget(tx: Tx, userId: string): Promise<void> {
    await tx.update(KitOrderRow, { userId, status: Not('paid') }, NOTHING_PERSONAL);
  }
}
