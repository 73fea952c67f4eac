import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module';
import { UsersModule } from '../users/users.module';
import { Fulfillment } from './application/fulfillment';
import { KitOrdersService } from './application/kit-orders.service';
import { PaymentsService } from './application/payments.service';
import { KitOrdersController } from './presentation/kit-orders.controller';

@Module({
  imports: [CatalogModule, UsersModule],
  controllers: [KitOrdersController],
  providers: [Fulfillment, KitOrdersService, PaymentsService],
  exports: [Fulfillment],
})
export class KitsModule {}
