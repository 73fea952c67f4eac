import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { EntitlementsService } from './application/entitlements.service';
import { ReceiptsService } from './application/receipts.service';
import { StoreController } from './presentation/store.controller';

@Module({ imports: [UsersModule], controllers: [StoreController], providers: [EntitlementsService, ReceiptsService] })
export class StoreModule {}
