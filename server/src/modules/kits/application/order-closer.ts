import { Injectable } from '@nestjs/common';
import type { KitOrderClosure } from '@pressleaf/core/api';
import { In, IsNull, type FindOptionsWhere } from 'typeorm';
import type { Tx } from '../../../shared/database/database';
import { Clock } from '../../../shared/time';
import { Artwork } from '../../catalog/application/artwork';
import { KitOrderRow } from '../domain/kit-order.entity';

type Orders = FindOptionsWhere<KitOrderRow>;

const stillPayable = (orders: Orders): Orders => ({ status: In(['pending', 'failed']), closure: IsNull(), ...orders });

/** Ends unpaid orders for good. `OrderFollowUp` then has the card processor close their checkout pages. */
@Injectable()
export class OrderCloser {
  constructor(
    private readonly clock: Clock,
    private readonly artwork: Artwork,
  ) {}

  /** Leaves alone any that are paid or already closed. */
  async close(tx: Tx, orders: Orders, closure: KitOrderClosure): Promise<void> {
    await tx.update(KitOrderRow, stillPayable(orders), {
      status: 'failed',
      closure,
      closingDueSince: this.clock.now(),
    });
  }

  /** Staff discontinue fabrics from another process, so the server looks before it shows an order or takes its payment. */
  async closeIfDiscontinued(tx: Tx, orders: Orders): Promise<void> {
    const rows = await tx.findBy(KitOrderRow, stillPayable(orders));
    if (rows.length === 0) return;
    const fabrics = await this.artwork.fabrics(tx);
    for (const { id, lines } of rows) {
      if (lines.some(line => fabrics.get(line.fabricId)?.discontinued)) await this.close(tx, { id }, 'discontinued');
    }
  }
}
