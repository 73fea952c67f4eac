import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { PRODUCTS, type Credit, type Entitlement, type Page, type PageQuery } from '@pressleaf/core/api';
import { Database } from '../../../shared/database/database';
import { findPage, mapPage } from '../../../shared/database/paging';
import { ApiError } from '../../../shared/errors';
import { Clock, isoTime } from '../../../shared/time';
import { UsersService } from '../../users/application/users.service';
import { EntitlementRow } from '../domain/entitlement.entity';
import { ReceiptVerifier } from '../domain/receipt-verifier';

const refused = (): ApiError => new ApiError('receipt_refused', 'That purchase could not be verified.');

const present = (row: EntitlementRow): Entitlement => ({ ...row, createdAt: isoTime(row.createdAt) });

@Injectable()
export class EntitlementsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly receipts: ReceiptVerifier,
    private readonly users: UsersService,
  ) {}

  async claim(userId: string, receipt: string): Promise<Credit> {
    const purchase = await this.receipts.verify(receipt);
    const product = PRODUCTS.find(({ id }) => id === purchase?.productId);
    if (purchase?.userId !== userId || !product) throw refused();
    const { productId, transactionId } = purchase;

    return this.database.write(async tx => {
      const earlier = await tx.findOneBy(EntitlementRow, { transactionId });
      if (earlier && earlier.userId !== userId) throw refused();
      const createdAt = this.clock.now();
      const row = earlier ?? { ...product, id: randomUUID(), userId, productId, transactionId, createdAt };
      if (!earlier) {
        await this.users.grant(tx, userId, product);
        await tx.insert(EntitlementRow, row);
      }
      const { gemBalance, passExpiresAt, hasActivePass } = await this.users.get(tx, userId);
      return { gemBalance, passExpiresAt, hasActivePass, credited: !earlier, entitlement: present(row) };
    });
  }

  async history(userId: string, query: PageQuery): Promise<Page<Entitlement>> {
    return mapPage(await this.database.read(tx => findPage(tx, EntitlementRow, { userId }, query)), present);
  }
}
