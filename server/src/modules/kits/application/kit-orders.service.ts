import { Injectable } from '@nestjs/common';
import type { KitChoice, KitOrder, KitQuote, NewKitOrder, Page, PageQuery } from '@pressleaf/core/api';
import { In } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { findPage, mapPage } from '../../../shared/database/paging';
import { ApiError, found, notFound } from '../../../shared/errors';
import { digest } from '../../../shared/text';
import { Clock } from '../../../shared/time';
import { Artwork } from '../../catalog/application/artwork';
import { PatternMaterials, type PatternCloth } from '../../patterns/application/pattern-materials';
import { PatternsService } from '../../patterns/application/patterns.service';
import { UsersService } from '../../users/application/users.service';
import { KitOrderRow, nextSerial, presentOrder } from '../domain/kit-order.entity';
import { orderLinesOf, priceKit } from '../domain/kit-quote';
import { OrderCloser } from './order-closer';
import { OrderFollowUp } from './order-follow-up';
import { PaymentsService } from './payments.service';

const hashOf = ({ patternId, swaps, address, atHome }: NewKitOrder): string =>
  digest(JSON.stringify([patternId, Object.entries(swaps).sort(), address, ...atHome.toSorted()]));

@Injectable()
export class KitOrdersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly artwork: Artwork,
    private readonly patterns: PatternsService,
    private readonly materials: PatternMaterials,
    private readonly payments: PaymentsService,
    private readonly closer: OrderCloser,
    private readonly followUp: OrderFollowUp,
  ) {}

  async quote(userId: string, choice: KitChoice): Promise<KitQuote> {
    const pattern = await this.materials.of(userId, choice.patternId);
    const { fabrics, lastOrder } = await this.database.read(async tx => ({
      fabrics: await this.artwork.fabrics(tx),
      lastOrder: await tx.findOne(KitOrderRow, { where: { userId }, order: { serial: 'DESC' } }),
    }));
    const kit = priceKit(pattern, fabrics, choice);
    return { ...kit, orderingOpen: this.payments.isOpen, address: lastOrder?.address ?? null };
  }

  async place(userId: string, request: NewKitOrder): Promise<KitOrder> {
    const pattern = await this.materials.of(userId, request.patternId);
    await this.database.write(async tx => {
      const earlier = await tx.findOneBy(KitOrderRow, { id: request.id });
      if (!earlier) await this.create(tx, userId, pattern, request);
      else if (earlier.userId !== userId) throw notFound('order');
      else if (earlier.requestHash !== hashOf(request)) {
        throw new ApiError('order_changed', 'This order was already placed with other details. Start a new order.');
      }
    });
    this.followUp.catchUp({ userId });
    return this.withCheckout(userId, request.id);
  }

  /** Gives a pending order its checkout page, if the processor has not opened one yet. */
  async withCheckout(userId: string, id: string): Promise<KitOrder> {
    const order = await this.get(userId, id);
    if (order.status !== 'pending' || order.checkoutUrl) return order;
    await this.payments.openCheckout(order);
    return this.get(userId, id);
  }

  /** An order that was paid meanwhile stays paid, as the reply shows. */
  async cancel(userId: string, id: string): Promise<KitOrder> {
    await this.database.write(tx => this.closer.close(tx, { id, userId }, 'cancelled'));
    this.followUp.catchUp({ id, userId });
    return this.get(userId, id);
  }

  get(userId: string, id: string): Promise<KitOrder> {
    return this.database.write(async tx => {
      await this.closer.closeIfDiscontinued(tx, { id, userId });
      return presentOrder(found(await tx.findOneBy(KitOrderRow, { id, userId }), 'order'));
    });
  }

  list(userId: string, query: PageQuery): Promise<Page<KitOrder>> {
    return this.database.write(async tx => {
      await this.closer.closeIfDiscontinued(tx, { userId });
      return mapPage(await findPage(tx, KitOrderRow, { userId }, query), presentOrder);
    });
  }

  private async create(tx: Tx, userId: string, pattern: PatternCloth, request: NewKitOrder): Promise<void> {
    const { id, patternId, address } = request;
    const kit = priceKit(pattern, await this.artwork.fabrics(tx), request);
    const lines = orderLinesOf(kit, request.expectedTotalCents);
    this.payments.requireProcessor();
    await this.users.requireLive(tx, userId);
    // A new order, as after a corrected address, replaces any for the same quilt that was left unpaid.
    const sameQuilt = await this.patterns.idsOfSameQuilt(tx, userId, patternId);
    await this.closer.close(tx, { userId, patternId: In(sameQuilt) }, 'replaced');
    const createdAt = this.clock.now();
    await tx.insert(KitOrderRow, {
      ...kit,
      lines,
      id,
      serial: nextSerial(await tx.maximum(KitOrderRow, 'serial'), createdAt),
      userId,
      patternId,
      designId: pattern.designId,
      requestHash: hashOf(request),
      status: 'pending',
      refund: 'none',
      address,
      createdAt,
    });
  }
}
