import { Controller, Get, Post } from '@nestjs/common';
import { creditSchema, entitlementSchema, pageOf, pageQuerySchema, receiptClaimSchema } from '@pressleaf/core/api';
import type { Credit, Entitlement, Page, PageQuery, ReceiptClaim } from '@pressleaf/core/api';
import { UserId } from '../../../shared/http/access';
import { BodyOf, QueryOf, Returns } from '../../../shared/http/schemas';
import { EntitlementsService } from '../application/entitlements.service';

@Controller('entitlements')
export class StoreController {
  constructor(private readonly entitlements: EntitlementsService) {}

  @Post()
  @Returns(creditSchema)
  claim(@UserId() userId: string, @BodyOf(receiptClaimSchema) { receipt }: ReceiptClaim): Promise<Credit> {
    return this.entitlements.claim(userId, receipt);
  }

  @Get()
  @Returns(pageOf(entitlementSchema))
  history(@UserId() userId: string, @QueryOf(pageQuerySchema) query: PageQuery): Promise<Page<Entitlement>> {
    return this.entitlements.history(userId, query);
  }
}
