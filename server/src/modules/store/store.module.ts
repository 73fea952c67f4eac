import { Controller, Get, Module, Post } from '@nestjs/common';
import {
  creditSchema,
  entitlementSchema,
  pageOf,
  pageQuerySchema,
  receiptClaimSchema,
  storeStatusSchema,
  type Credit,
  type Entitlement,
  type Page,
  type PageQuery,
  type ReceiptClaim,
  type StoreStatus,
} from '@pressleaf/core/api';
import { UserId } from '../../shared/http/access';
import { BodyOf, QueryOf, Returns } from '../../shared/http/schemas';
import { UsersModule } from '../users/users.module';
import { EntitlementsService } from './application/entitlements.service';
import { ReceiptsService } from './application/receipts.service';

@Controller()
class StoreController {
  constructor(
    private readonly entitlements: EntitlementsService,
    private readonly receipts: ReceiptsService,
  ) {}

  @Get('store')
  @Returns(storeStatusSchema)
  status(): StoreStatus {
    return this.receipts.status;
  }

  @Post('entitlements')
  @Returns(creditSchema)
  claim(@UserId() userId: string, @BodyOf(receiptClaimSchema) { receipt }: ReceiptClaim): Promise<Credit> {
    return this.receipts.claim(userId, receipt);
  }

  @Get('entitlements')
  @Returns(pageOf(entitlementSchema))
  history(@UserId() userId: string, @QueryOf(pageQuerySchema) query: PageQuery): Promise<Page<Entitlement>> {
    return this.entitlements.history(userId, query);
  }
}

@Module({ imports: [UsersModule], controllers: [StoreController], providers: [EntitlementsService, ReceiptsService] })
export class StoreModule {}
