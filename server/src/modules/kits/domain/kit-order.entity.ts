import type { Address, KitOrder, KitOrderClosure, KitOrderLine, KitOrderStatus } from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { isoTime } from '../../../shared/time';

const SERIALS_START = Date.UTC(2026, 0, 1);

/**
 * An order's number counts hundredths of a second. A plain count of orders would go back with a restored backup, and
 * give out numbers that buyers already hold.
 */
export const nextSerial = (lastSerial: number | null, now: number): number =>
  Math.max((lastSerial ?? 0) + 1, Math.floor((now - SERIALS_START) / 10));

@Entity('kit_orders')
export class KitOrderRow {
  @PrimaryColumn('text') id!: string;
  @Column('integer') serial!: number;
  /** Null once the account is deleted: the sale stays on the books. */
  @Column('text', { nullable: true }) userId!: string | null;
  @Column('text') patternId!: string;
  @Column('text') designId!: string;
  @Column('text') name!: string;
  /** Tells a retry from a different order under the same id. */
  @Column('text') requestHash!: string;
  @Column('integer') totalCents!: number;
  @Column('text') currency!: string;
  @Column('text') status!: KitOrderStatus;
  /** Why it can never be paid. A failed order without one was declined, and another card may still pay it. */
  @Column('text', { nullable: true }) closure!: KitOrderClosure | null;
  @Column('text') refund!: KitOrder['refund'];
  @Column('text', { nullable: true }) checkoutUrl!: string | null;
  /** Set until the card processor has closed the checkout page of this closed order. */
  @Column('integer', { nullable: true }) closingDueSince!: number | null;
  /** Set until the buyer has been mailed about their payment. */
  @Column('integer', { nullable: true }) mailDueSince!: number | null;
  @Column('integer') createdAt!: number;
  @Column('simple-json', { nullable: true }) address!: Address | null;
  @Column('simple-json') lines!: KitOrderLine[];
}

/** A verified payment that no kit will be sent for. After a restore, its order may be unknown. */
@Entity('refunds')
export class RefundRow {
  @PrimaryColumn('text') orderId!: string;
  @PrimaryColumn('integer') amountCents!: number;
  @PrimaryColumn('text') currency!: string;
  @Column('text') reason!: KitOrderClosure | 'unknownOrder' | 'wrongAmount';
  @Column('integer') paidAt!: number;
  @Column('integer', { nullable: true }) refundedAt!: number | null;
}

export function presentOrder(row: KitOrderRow): KitOrder {
  const { id, patternId, designId, name, lines, totalCents, currency, status, closure, refund, address } = row;
  return {
    id,
    number: `KIT-${row.serial}`,
    patternId,
    designId,
    name,
    lines,
    totalCents,
    currency,
    status,
    closure,
    refund,
    address,
    checkoutUrl: status === 'pending' ? row.checkoutUrl : null,
    createdAt: isoTime(row.createdAt),
  };
}
