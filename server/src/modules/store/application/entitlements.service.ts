import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  GRANT_PRODUCT_ID,
  type Credit,
  type Entitlement,
  type Page,
  type PageQuery,
  type Product,
  type User,
} from '@pressleaf/core/api';
import { Column, Entity, PrimaryColumn } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { findPage, mapPage } from '../../../shared/database/paging';
import { Clock, isoTime } from '../../../shared/time';
import { UsersService } from '../../users/application/users.service';
import { receiptRefused, type Purchase } from '../domain/receipt-verifier';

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

export type Goods = Omit<Product, 'id'>;

const present = (row: EntitlementRow): Entitlement => ({ ...row, createdAt: isoTime(row.createdAt) });

/** Adds gems and passes to accounts, and keeps the history of them. */
@Injectable()
export class EntitlementsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
  ) {}

  /** A transaction is credited once, however often it is sent. */
  credit(purchase: Purchase, goods: Goods): Promise<Credit> {
    const { userId, transactionId } = purchase;
    return this.database.write(async tx => {
      const earlier = await tx.findOneBy(EntitlementRow, { transactionId });
      if (earlier && earlier.userId !== userId) throw receiptRefused();
      const row = earlier ?? (await this.add(tx, purchase, goods));
      const { gemBalance, passExpiresAt, hasActivePass } = await this.users.get(tx, userId);
      return { gemBalance, passExpiresAt, hasActivePass, credited: !earlier, entitlement: present(row) };
    });
  }

  /** A gift from staff. */
  grant(email: string, goods: Goods): Promise<User> {
    return this.database.write(async tx => {
      const { id: userId } = await this.users.namedByStaff(tx, email);
      await this.add(tx, { userId, productId: GRANT_PRODUCT_ID, transactionId: `grant-${randomUUID()}` }, goods);
      return this.users.get(tx, userId);
    });
  }

  async history(userId: string, query: PageQuery): Promise<Page<Entitlement>> {
    return mapPage(await this.database.read(tx => findPage(tx, EntitlementRow, { userId }, query)), present);
  }

  private async add(tx: Tx, { userId, productId, transactionId }: Purchase, goods: Goods): Promise<EntitlementRow> {
    const row = { ...goods, id: randomUUID(), userId, productId, transactionId, createdAt: this.clock.now() };
    await this.users.grant(tx, userId, goods);
    await tx.insert(EntitlementRow, row);
    return row;
  }
}
