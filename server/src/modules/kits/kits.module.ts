import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { PatternsModule } from '../patterns/patterns.module';
import { UsersModule } from '../users/users.module';
import { Fulfillment } from './application/fulfillment';
import { KitOrdersService } from './application/kit-orders.service';
import { OrderCloser } from './application/order-closer';
import { OrderFollowUp } from './application/order-follow-up';
import { PaymentsService } from './application/payments.service';
import { KitOrdersController } from './presentation/kit-orders.controller';

@Module({
  imports: [CatalogModule, PatternsModule, UsersModule],
  controllers: [KitOrdersController],
  providers: [Fulfillment, KitOrdersService, OrderCloser, OrderFollowUp, PaymentsService],
  exports: [Fulfillment],
})
export class KitsModule {}
