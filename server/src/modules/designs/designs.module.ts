import { Module } from '@nestjs/common';
import { QuotaModule } from '../quota/quota.module';
import { UsersModule } from '../users/users.module';
import { DesignsService } from './application/designs.service';
import { DesignsController } from './presentation/designs.controller';

@Module({
  imports: [QuotaModule, UsersModule],
  controllers: [DesignsController],
  providers: [DesignsService],
  exports: [DesignsService],
})
export class DesignsModule {}
