import { Controller, Get, Post } from '@nestjs/common';
import {
  creditSchema,
  entitlementSchema,
  pageOf,
  pageQuerySchema,
  productListSchema,
  PRODUCTS,
  receiptClaimSchema,
} from '@pressleaf/core/api';
import type { Credit, Entitlement, Page, PageQuery, ProductList, ReceiptClaim } from '@pressleaf/core/api';
import { Open, UserId } from '../../../shared/http/access';
import { BodyOf, QueryOf, Returns } from '../../../shared/http/schemas';
import { EntitlementsService } from '../application/entitlements.service';

@Controller()
export class StoreController {
  constructor(private readonly entitlements: EntitlementsService) {}

  @Get('products')
  @Open()
  @Returns(productListSchema)
  products(): ProductList {
    return { items: [...PRODUCTS] };
  }

  @Post('entitlements')
  @Returns(creditSchema)
  claim(@UserId() userId: string, @BodyOf(receiptClaimSchema) { receipt }: ReceiptClaim): Promise<Credit> {
    return this.entitlements.claim(userId, receipt);
  }

  @Get('entitlements')
  @Returns(pageOf(entitlementSchema))
  history(@UserId() userId: string, @QueryOf(pageQuerySchema) query: PageQuery): Promise<Page<Entitlement>> {
    return this.entitlements.history(userId, query);
  }
}
