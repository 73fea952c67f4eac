import type { IncomingHttpHeaders } from 'node:http';
import { Controller, Get, Headers, Param, Post } from '@nestjs/common';
import {
  kitChoiceSchema,
  kitOrderSchema,
  kitQuoteSchema,
  newKitOrderSchema,
  pageOf,
  pageQuerySchema,
} from '@pressleaf/core/api';
import type { KitChoice, KitOrder, KitQuote, NewKitOrder, Page, PageQuery } from '@pressleaf/core/api';
import { Open, UserId } from '../../../shared/http/access';
import { HourlyLimit } from '../../../shared/http/hourly-limit';
import { BodyBytes, BodyOf, QueryOf, Returns, ReturnsNothing } from '../../../shared/http/schemas';
import { KitOrdersService } from '../application/kit-orders.service';
import { PaymentsService } from '../application/payments.service';
import { PAYMENT_RESULT_PATH } from '../domain/card-processor';

@Controller()
export class KitOrdersController {
  constructor(
    private readonly orders: KitOrdersService,
    private readonly payments: PaymentsService,
  ) {}

  @Post('kit-orders/quote')
  @HourlyLimit('kitQuotes')
  @Returns(kitQuoteSchema)
  quote(@UserId() userId: string, @BodyOf(kitChoiceSchema) choice: KitChoice): Promise<KitQuote> {
    return this.orders.quote(userId, choice);
  }

  @Post('kit-orders')
  @HourlyLimit('kitOrders')
  @Returns(kitOrderSchema, 201)
  place(@UserId() userId: string, @BodyOf(newKitOrderSchema) order: NewKitOrder): Promise<KitOrder> {
    return this.orders.place(userId, order);
  }

  @Get('kit-orders')
  @Returns(pageOf(kitOrderSchema))
  list(@UserId() userId: string, @QueryOf(pageQuerySchema) query: PageQuery): Promise<Page<KitOrder>> {
    return this.orders.list(userId, query);
  }

  @Get('kit-orders/:id')
  @Returns(kitOrderSchema)
  get(@UserId() userId: string, @Param('id') id: string): Promise<KitOrder> {
    return this.orders.get(userId, id);
  }

  @Post('kit-orders/:id/checkout')
  @Returns(kitOrderSchema)
  checkout(@UserId() userId: string, @Param('id') id: string): Promise<KitOrder> {
    return this.orders.withCheckout(userId, id);
  }

  @Post('kit-orders/:id/cancel')
  @Returns(kitOrderSchema)
  cancel(@UserId() userId: string, @Param('id') id: string): Promise<KitOrder> {
    return this.orders.cancel(userId, id);
  }

  @Post(PAYMENT_RESULT_PATH)
  @Open()
  @ReturnsNothing()
  paymentResult(@BodyBytes() body: Buffer, @Headers() headers: IncomingHttpHeaders): Promise<void> {
    return this.payments.takeResult(body, headers);
  }
}
