import { Injectable } from '@nestjs/common';
import type { Fabric } from '@pressleaf/core';
import type { KitChoice, KitOrder, KitOrderLine, KitQuote, KitQuoteLine, NewKitOrder } from '@pressleaf/core/api';
import type { Page, PageQuery } from '@pressleaf/core/api';
import { Database, type Tx } from '../../../shared/database/database';
import { findPage, mapPage } from '../../../shared/database/paging';
import { digest } from '../../../shared/text';
import { ApiError, found, notFound } from '../../../shared/errors';
import { Clock } from '../../../shared/time';
import { Artwork } from '../../catalog/application/artwork';
import { snapshotOf } from '../../patterns/application/snapshot';
import { FIRST_SERIAL, KitOrderRow, presentOrder } from '../domain/kit-order.entity';
import { priceKit, requireOrderable, type PricedKit } from '../domain/kit-quote';
import { PaymentsService } from './payments.service';

function toOrderLine({ fabric, buyYards, priceCents }: KitQuoteLine): KitOrderLine {
  const { id: fabricId, name, manufacturer, sku } = fabric;
  return { fabricId, name, manufacturer, sku, yards: buyYards, priceCents };
}

const hashOf = ({ patternId, swaps, address }: NewKitOrder): string =>
  digest(JSON.stringify([patternId, Object.entries(swaps).sort(), address]));

/** An unpaid order has no checkout while one of its fabrics is discontinued. */
function presentToBuyer(row: KitOrderRow, fabrics: ReadonlyMap<string, Fabric>): KitOrder {
  const isBlocked = row.status === 'pending' && row.lines.some(line => fabrics.get(line.fabricId)?.discontinued);
  return presentOrder(isBlocked ? { ...row, status: 'failed' } : row);
}

@Injectable()
export class KitOrdersService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly artwork: Artwork,
    private readonly payments: PaymentsService,
  ) {}

  quote(userId: string, choice: KitChoice): Promise<KitQuote> {
    return this.database.read(async tx => {
      const { kit } = await this.price(tx, userId, choice);
      const lastOrder = await tx.findOne(KitOrderRow, { where: { userId }, order: { serial: 'DESC' } });
      return { ...kit, orderingOpen: this.payments.isOpen, address: lastOrder?.address ?? null };
    });
  }

  async place(userId: string, request: NewKitOrder): Promise<KitOrder> {
    const order = await this.database.write(async tx => {
      const earlier = await tx.findOneBy(KitOrderRow, { id: request.id });
      if (!earlier) return presentOrder(await this.create(tx, userId, request));
      if (earlier.userId !== userId) throw notFound('order');
      if (earlier.requestHash !== hashOf(request)) {
        throw new ApiError('order_changed', 'This order was already placed with other details. Start a new order.');
      }
      return presentToBuyer(earlier, await this.artwork.fabrics(tx));
    });
    if (order.status === 'pending' && !order.checkoutUrl) await this.payments.openCheckout(order);
    return this.get(userId, order.id);
  }

  get(userId: string, id: string): Promise<KitOrder> {
    return this.database.read(async tx => {
      const row = found(await tx.findOneBy(KitOrderRow, { id, userId }), 'order');
      return presentToBuyer(row, await this.artwork.fabrics(tx));
    });
  }

  list(userId: string, query: PageQuery): Promise<Page<KitOrder>> {
    return this.database.read(async tx => {
      const fabrics = await this.artwork.fabrics(tx);
      return mapPage(await findPage(tx, KitOrderRow, { userId }, query), row => presentToBuyer(row, fabrics));
    });
  }

  private async price(tx: Tx, ownerId: string, choice: KitChoice): Promise<{ kit: PricedKit; designId: string }> {
    const design = await snapshotOf(tx, { id: choice.patternId, ownerId });
    return { kit: priceKit(design, await this.artwork.catalogFor(tx, design), choice.swaps), designId: design.id };
  }

  private async create(tx: Tx, userId: string, request: NewKitOrder): Promise<KitOrderRow> {
    const { kit, designId } = await this.price(tx, userId, request);
    requireOrderable(kit, request.expectedTotalCents);
    this.payments.requireProcessor();
    // A new order, as after a corrected address, replaces any that was left unpaid.
    await tx.update(KitOrderRow, { userId, patternId: request.patternId, status: 'pending' }, { status: 'failed' });
    const lastSerial = await tx.maximum(KitOrderRow, 'serial');
    const row: KitOrderRow = {
      ...kit,
      lines: kit.lines.map(toOrderLine),
      id: request.id,
      serial: lastSerial ? lastSerial + 1 : FIRST_SERIAL,
      userId,
      patternId: request.patternId,
      designId,
      requestHash: hashOf(request),
      status: 'pending',
      checkoutUrl: null,
      address: request.address,
      createdAt: this.clock.now(),
    };
    await tx.insert(KitOrderRow, row);
    return row;
  }
}
