import type { Address, KitOrder, KitOrderLine, KitOrderStatus } from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { isoTime } from '../../../shared/time';

export const FIRST_SERIAL = 1001;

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
  @Column('text', { nullable: true }) checkoutUrl!: string | null;
  @Column('integer') createdAt!: number;
  @Column('simple-json', { nullable: true }) address!: Address | null;
  @Column('simple-json') lines!: KitOrderLine[];
}

export function presentOrder(row: KitOrderRow): KitOrder {
  const { id, patternId, designId, name, lines, totalCents, currency, status, address } = row;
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
    address,
    checkoutUrl: status === 'pending' ? row.checkoutUrl : null,
    createdAt: isoTime(row.createdAt),
  };
}
