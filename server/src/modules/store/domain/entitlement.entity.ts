import type { Product } from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('entitlements')
export class EntitlementRow {
  @PrimaryColumn('text') id!: string;
  @Column('text') userId!: string;
  @Column('text') productId!: string;
  @Column('text') kind!: Product['kind'];
  @Column('integer') quantity!: number;
  @Column('integer') daysGranted!: number;
  @Column('text') transactionId!: string;
  @Column('integer') createdAt!: number;
}
